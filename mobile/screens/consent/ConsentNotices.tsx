import { consentState, countOf } from '@clinic/core';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useNow } from '@/hooks/session';

import { useStaffNavigation } from '../routes';
import type { OpenChart } from '../shared/WithChart';

type ConsentNoticesProps = { chart: OpenChart; takedownCount: number; onShowTakedowns: () => void };

/** What staff must act on, at the very top of the patient's page. */
export function ConsentNotices({ chart, takedownCount, onShowTakedowns }: ConsentNoticesProps) {
  const navigation = useStaffNavigation();
  const state = consentState(chart, useNow());
  const signedApart = 'signedApart' in state && state.signedApart;
  if (!signedApart && takedownCount === 0) return null;
  return (
    <View className="gap-2 px-4 pb-4">
      {takedownCount > 0 && (
        <Notice
          message={`Photos from ${countOf(takedownCount, 'export')} may no longer be used and must be taken down.`}
        >
          <Button label="Show the takedown list" look="danger" onPress={onShowTakedowns} small />
        </Notice>
      )}
      {signedApart && (
        <Notice
          message="Forms were signed on separate devices, so only what all of them allow applies. Ask the patient to sign again."
          tone="caution"
        >
          <Button
            label="Sign a new form"
            look="white"
            onPress={() => navigation.navigate('ChooseTemplate', { patientId: chart.patient.id })}
            small
          />
        </Notice>
      )}
    </View>
  );
}
