import { countOf } from '@clinic/core';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ChoiceRow } from '@/components/Row';
import { Page } from '@/components/Screen';
import { useClinic } from '@/hooks/clinic';
import { useAction } from '@/hooks/useAction';
import { editClinic } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';

const MINUTES = [1, 2, 5, 10, 15, 30];

export function AutoLockScreen({ navigation }: SettingsScreenProps<'AutoLock'>) {
  const clinic = useClinic();
  const { run, error } = useAction((autoLockMinutes: number) =>
    editClinic(requireOwner(), { autoLockMinutes }),
  );
  return (
    <Page onBack={() => navigation.goBack()} title="Auto-lock">
      <View role="radiogroup">
        <Card
          footer="This applies to all the clinic’s devices. They also lock whenever the app goes to the background."
          title="Lock when idle for"
        >
          {MINUTES.map((minutes) => (
            <ChoiceRow
              checked={minutes === clinic?.autoLockMinutes}
              key={minutes}
              kind="radio"
              onPress={() => run(minutes)}
              title={countOf(minutes, 'minute')}
            />
          ))}
        </Card>
      </View>
      <Notice message={error} />
    </Page>
  );
}
