import { SECOND_MS, type OpenForm } from '@clinic/core';
import { useFormState } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Column, Header, Screen } from '@/components/Screen';
import { reportActivity } from '@/platform/activity';

import { FormDocument } from '../consent/FormDocument';
import { AgeConfirmation, ScopeChoices, SignatureBox } from './answerFields';
import type { Answering } from './useSigning';

const PARTS = [
  ['scopes', 'your choices'],
  ['adultConfirmed', 'your age'],
  ['signedName', 'your name'],
  ['ink', 'your signature'],
] as const;

/** Beside Submit, because the errors themselves may have scrolled out of sight. */
function StillNeeded({ control }: Pick<Answering, 'control'>) {
  'use no memo'; // `errors` changes in place.
  const { errors } = useFormState({ control });
  const missing = PARTS.flatMap(([name, words]) => (errors[name] ? words : [])).join(', ');
  return <Notice message={missing && `Still needed above: ${missing}.`} tone="caution" />;
}

type ConsentFormProps = {
  form: OpenForm;
  patientName: string | undefined;
  answering: Answering;
  onDecline: () => void;
  onLeave: () => void;
};

export function ConsentForm({
  form,
  patientName,
  answering,
  onDecline,
  onLeave,
}: ConsentFormProps) {
  const { control, submit, busy, error } = answering;
  return (
    <Screen>
      <Header
        right={<IconButton icon="lock-closed" label="Staff unlock" onPress={onLeave} />}
        title={patientName}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScroll={reportActivity}
        scrollEventThrottle={SECOND_MS}
      >
        <Column className="gap-5 px-4 pb-8 pt-1">
          <FormDocument clinicName={form.clinicName} title={form.title} wording={form.wording} />
          <ScopeChoices control={control} />
          <AgeConfirmation control={control} />
          <FormField
            autoCapitalize="words"
            control={control}
            enterKeyHint="done"
            label="Printed name"
            name="signedName"
          />
          <SignatureBox control={control} />
          <View className="gap-2">
            <StillNeeded control={control} />
            <Notice message={error} />
            <Button busy={busy} label="Submit" onPress={submit} />
            <Button disabled={busy} label="I don’t agree" look="grey" onPress={onDecline} />
          </View>
        </Column>
      </ScrollView>
    </Screen>
  );
}
