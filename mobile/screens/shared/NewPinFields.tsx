import { PIN_LENGTH, pinField } from '@clinic/core';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/Field';

export const newPinSchema = z
  .object({ pin: pinField, pinAgain: pinField })
  .refine(({ pin, pinAgain }) => pin === pinAgain, {
    path: ['pinAgain'],
    error: 'The two PINs differ.',
  });

export const NO_PIN = { pin: '', pinAgain: '' };

type NewPinFieldsProps<Typed extends typeof NO_PIN, Cleaned> = {
  control: Control<Typed, unknown, Cleaned>;
  onSubmit: () => void;
};

export function NewPinFields<Typed extends typeof NO_PIN, Cleaned>({
  control,
  onSubmit,
}: NewPinFieldsProps<Typed, Cleaned>) {
  const shared = {
    className: 'flex-1',
    control: control as unknown as Control<typeof NO_PIN>,
    inputMode: 'numeric',
    secureTextEntry: true,
  } as const;
  return (
    <View className="flex-row gap-3">
      <FormField
        hint={`${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`}
        label="New PIN"
        name="pin"
        {...shared}
      />
      <FormField label="Repeat PIN" name="pinAgain" onSubmitEditing={onSubmit} {...shared} />
    </View>
  );
}
