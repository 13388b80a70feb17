import type { Staff } from '@clinic/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useClinic } from '@/hooks/clinic';

import { SyncLine } from '../shared/SyncLine';
import { SignInScreen } from '../signIn/SignInScreen';
import { ForgotPinScreen } from './ForgotPinScreen';
import { UnlockPanel } from './UnlockPanel';
import { useWhenLeftAlone } from './useWhenLeftAlone';

export function LockScreen() {
  const clinic = useClinic();
  const [detour, setDetour] = useState<'signIn' | { forgotten: Staff } | null>(null);
  const back = () => setDetour(null);
  const signIn = () => setDetour('signIn');

  useWhenLeftAlone(back);

  if (detour === 'signIn') return <SignInScreen onClose={back} sameClinicOnly />;
  if (detour) return <ForgotPinScreen onClose={back} person={detour.forgotten} />;
  return (
    <UnlockPanel
      footer={(person) => (
        <View className="max-w-full items-center">
          <View className="flex-row flex-wrap justify-center">
            <Button
              disabled={!person}
              label="Forgot PIN"
              look="plain"
              onPress={() => person && setDetour({ forgotten: person })}
              small
            />
            <Button label="Owner sign-in" look="plain" onPress={signIn} small />
          </View>
          <SyncLine onSignIn={signIn} />
        </View>
      )}
      title={clinic?.name ?? 'Locked'}
    />
  );
}
