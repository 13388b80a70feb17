import { formatDate, readBirthDate, type BirthDateParts } from '@clinic/core';
import { useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View, type TextInput } from 'react-native';

import { FieldNote, FormField } from '@/components/Field';
import { Text } from '@/components/Text';
import type { PatientDraft } from '@/services/local/deviceState';
import type { PatientDetails } from '@/services/patients/patientDetails';

type Part = keyof BirthDateParts;

type BirthDateFieldsProps = Pick<
  UseFormReturn<PatientDraft, unknown, PatientDetails>,
  'control' | 'trigger'
>;

/** Three boxes that move on by themselves, and the date read back with its month as a word. */
export function BirthDateFields({ control, trigger }: BirthDateFieldsProps) {
  const [day, month, year] = useWatch({ control, name: ['day', 'month', 'year'] });
  const error = useFormState({ control }).errors.year?.message;
  const read = readBirthDate({ day, month, year });

  // The form's own `setFocus` waits a turn, in which a quick typist's next digit would go astray.
  const [inputs] = useState(() => new Map<Part, TextInput | null>());

  const box = (name: Part, next?: Part) =>
    ({
      control,
      name,
      error: null,
      invalid: !!error,
      inputMode: 'numeric',
      onInputMounted: (input: TextInput | null) => inputs.set(name, input),
      onChangeText(text: string) {
        if (error) void trigger('year');
        // Two digits, or one and a separator, complete a box.
        if (next && /\d[\d\s./-]$/.test(text)) inputs.get(next)?.focus();
      },
    }) as const;

  return (
    <View aria-label="Date of birth" className="gap-1.5" role="group">
      <Text className="px-1" strong variant="subhead">
        Date of birth
      </Text>
      <View className="flex-row gap-3">
        <FormField className="flex-[4]" label="Day" placeholder="DD" {...box('day', 'month')} />
        <FormField
          className="flex-[5]"
          label="Month"

          placeholder="MM"
          {...box('month', 'year')}
        />
        <FormField className="flex-[6]" label="Year" placeholder="YYYY" {...box('year')} />
      </View>
      <FieldNote
        error={error}
        hint={'date' in read ? `Born ${formatDate(read.date)}` : 'Day, then month, then year'}
      />
    </View>
  );
}
