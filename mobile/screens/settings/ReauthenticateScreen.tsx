import { useIsFocused } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen, ScrollColumn } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useIsOwner } from '@/hooks/clinic';
import { lockDevice } from '@/stores/access';

import { useOwnerPassword } from '../shared/ownerPassword';

function PasswordForm() {
  const { field, action, error } = useOwnerPassword();
  return (
    <>
      {field}
      <Notice message={error} />
      <Button {...action} />
    </>
  );
}

export function ReauthenticateScreen() {
  const isOwner = useIsOwner();
  // Behind another tab, the field must neither take the keyboard nor keep a half-typed password.
  if (!useIsFocused()) return null;
  return (
    <Screen>
      <ScrollColumn centred>
        <Hero
          icon="shield-checkmark-outline"
          message={
            isOwner
              ? 'Enter your password to open Settings for five minutes.'
              : 'Settings open only for the Owner, with their own PIN and password.'
          }
          title="Owner re-authentication"
        />
        {isOwner ? (
          <PasswordForm />
        ) : (
          <Button label="Change user" look="tinted" onPress={lockDevice} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
