import { AGE_STATEMENT, CHOICES_HEADING, SCOPES, SCOPE_WORDING, toggleScope } from '@clinic/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldLabel, FieldNote } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { ChoiceRow } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { SignatureImage } from '../consent/FormDocument';
import { SignatureSheet } from './SignatureSheet';
import type { Answering } from './useSigning';

type AnswerProps = Pick<Answering, 'control'>;

export function ScopeChoices({ control }: AnswerProps) {
  const { field, fieldState } = useController({ control, name: 'scopes' });
  return (
    <View className="gap-2">
      <Text className="px-1" role="heading" variant="title3">
        {CHOICES_HEADING}
      </Text>
      <Card>
        {SCOPES.map((scope) => (
          <ChoiceRow
            checked={field.value.includes(scope)}
            detail={SCOPE_WORDING[scope].meaning}
            key={scope}
            kind="checkbox"
            onPress={() => field.onChange(toggleScope(field.value, scope))}
            title={SCOPE_WORDING[scope].label}
          />
        ))}
      </Card>
      <FieldNote error={fieldState.error?.message} />
    </View>
  );
}

export function AgeConfirmation({ control }: AnswerProps) {
  const { field, fieldState } = useController({ control, name: 'adultConfirmed' });
  return (
    <View className="gap-2">
      <Card>
        <ChoiceRow
          checked={field.value}
          kind="checkbox"
          onPress={() => field.onChange(!field.value)}
          title={AGE_STATEMENT}
        />
      </Card>
      <FieldNote error={fieldState.error?.message} />
    </View>
  );
}

/** The pad opens in a sheet, where no scrolling can take a stroke away from it. */
export function SignatureBox({ control }: AnswerProps) {
  const { field, fieldState } = useController({ control, name: 'ink' });
  const [padIsOpen, setPadIsOpen] = useState(false);
  const { image } = field.value;
  const prompt = image ? 'Sign again' : 'Tap to sign';
  return (
    <View className="gap-1.5">
      <FieldLabel label="Signature" />
      <Tappable
        aria-label={prompt}
        className={clsx(
          'items-center gap-1 rounded-xl border-2 border-dashed bg-white px-3',
          image ? 'py-2' : 'py-9',
          fieldState.error ? 'border-red' : 'border-avatar-top',
        )}
        onPress={() => {
          Keyboard.dismiss();
          setPadIsOpen(true);
        }}
      >
        {image ? <SignatureImage uri={image} /> : <Icon name="create-outline" size={28} />}
        <Text strong tone="action" variant="subhead">
          {prompt}
        </Text>
      </Tappable>
      <FieldNote error={fieldState.error?.message} />
      {padIsOpen && (
        <SignatureSheet
          onClose={() => setPadIsOpen(false)}
          onSigned={(ink) => {
            field.onChange(ink);
            setPadIsOpen(false);
          }}
        />
      )}
    </View>
  );
}
