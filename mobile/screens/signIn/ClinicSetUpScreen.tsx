import { clinicSchema, staffSchema } from '@clinic/core';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormAction } from '@/hooks/useFormAction';
import { abandonSetUp, createClinic } from '@/stores/signIn';

import { CountryField } from '../shared/CountryField';
import { NO_PIN, NewPinFields, newPinSchema } from '../shared/NewPinFields';

const schema = newPinSchema.safeExtend({
  clinicName: clinicSchema.shape.name,
  country: clinicSchema.shape.country,
  ownerName: staffSchema.shape.displayName,
});

export function ClinicSetUpScreen() {
  const { control, submit, busy, error } = useFormAction({
    schema,
    initial: { clinicName: '', country: '', ownerName: '', ...NO_PIN },
    work: createClinic,
  });
  return (
    <Page onBack={abandonSetUp} title="Set up your clinic">
      <FormField autoCapitalize="words" control={control} label="Clinic name" name="clinicName" />
      <Controller
        control={control}
        name="country"
        render={(props) => <CountryField {...props} />}
      />
      <Text className="px-1 pt-2" tone="muted" variant="subhead">
        Everyone who shares this device unlocks it with their own PIN. Start with yours, and add
        colleagues later in Settings.
      </Text>
      <FormField autoCapitalize="words" control={control} label="Your name" name="ownerName" />
      <NewPinFields control={control} onSubmit={submit} />
      <Notice message={error} />
      <Button busy={busy} label="Create clinic" onPress={submit} />
    </Page>
  );
}
