import { passwordField, type Staff } from '@clinic/core';

import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { Text } from '@/components/Text';
import { useBackButton } from '@/components/useBackButton';
import { useFormAction } from '@/hooks/useFormAction';
import { replaceForgottenPin } from '@/stores/signIn';

import { NO_PIN, NewPinFields, newPinSchema } from '../shared/NewPinFields';

const schema = newPinSchema.safeExtend({ password: passwordField });

function OwnerPinReset({ ownerId }: { ownerId: string }) {
  const { control, submit, busy, error } = useFormAction({
    schema,
    initial: { password: '', ...NO_PIN },
    work: ({ password, pin }) => replaceForgottenPin(ownerId, password, pin),
  });
  return (
    <>
      <Text className="px-1" tone="muted" variant="subhead">
        Sign in to choose a new PIN. All work saved on this device is kept.
      </Text>
      <FormField control={control} label="Owner’s password" name="password" secureTextEntry />
      <NewPinFields control={control} onSubmit={submit} />
      <Notice message={error} />
      <Button busy={busy} label="Sign in and set PIN" onPress={submit} />
    </>
  );
}

export function ForgotPinScreen({ person, onClose }: { person: Staff; onClose: () => void }) {
  useBackButton(onClose);
  return (
    <Page onBack={onClose} title="Forgot PIN">
      {person.role === 'owner' ? (
        <OwnerPinReset ownerId={person.id} />
      ) : (
        <Hero
          icon="key-outline"
          message={`The Owner can set a new PIN for ${person.displayName} in Settings, under Staff.`}
          title="Ask the Owner"
        />
      )}
    </Page>
  );
}
