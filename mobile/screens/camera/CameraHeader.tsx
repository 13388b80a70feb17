import { consentStanding, formatDate } from '@clinic/core';
import { memo } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/session';
import { fullName } from '@/services/patients/patientDetails';

import { useStaffNavigation } from '../routes';
import { ConsentBadge } from '../shared/ConsentBadge';
import type { OpenChart } from '../shared/WithChart';

type CameraHeaderProps = { chart: OpenChart; canFinish: boolean; onDone: () => void };

/** Who is being photographed. It never leaves the screen. */
export const CameraHeader = memo(function CameraHeader({
  chart,
  canFinish,
  onDone,
}: CameraHeaderProps) {
  const navigation = useStaffNavigation();
  return (
    <View className="px-3 pb-1.5 pt-1.5">
      <View className="flex-row items-center gap-2">
        <View className="w-16 items-start">
          <IconButton
            icon="chevron-back"
            label="Back"
            look="night"
            onPress={() => navigation.goBack()}
          />
        </View>
        <Text className="flex-1 text-center" role="heading" tone="white" variant="headline">
          {fullName(chart.patient)}
        </Text>
        <Button disabled={!canFinish} label="Done" look="done" onPress={onDone} small />
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-0.5">
        <Text tone="pale" variant="caption">{`Born ${formatDate(chart.patient.dateOfBirth)}`}</Text>
        <ConsentBadge now={useNow()} standing={consentStanding(chart)} />
      </View>
    </View>
  );
});
