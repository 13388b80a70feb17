import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { reportActivity } from '@/platform/activity';
import { colors } from '@/theme/tokens';

import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** On a shared device, the keyboard must not learn or offer what anyone typed before. */
export function PrivateInput({ className, onChangeText, ...props }: InputProps) {
  return (
    <TextInput
      autoCapitalize={props.secureTextEntry || props.inputMode ? 'none' : 'sentences'}
      autoComplete="off"
      autoCorrect={false}
      className={clsx('min-w-0 font-inter text-body web:outline-none', className)}
      importantForAutofill="no"
      onChangeText={(text) => {
        reportActivity();
        onChangeText?.(text);
      }}
      placeholderTextColor={colors.muted}
      spellCheck={false}
      textContentType="none"
      {...props}
    />
  );
}

export const FieldLabel = ({ label }: { label: string }) => (
  <Text className="px-1" strong tone="soft" variant="footnote">
    {label}
  </Text>
);

export function FieldNote({ error, hint }: { error?: string | null; hint?: string }) {
  if (!error && !hint) return null;
  return (
    <Text
      className="px-1"
      role={error ? 'alert' : undefined}
      tone={error ? 'danger' : 'muted'}
      variant="footnote"
    >
      {error || hint}
    </Text>
  );
}

export type FieldProps = InputProps & {
  label: string;
  hint?: string;
  error?: string | null;
  /** For a box whose error is shown under the group that it belongs to. */
  invalid?: boolean;
};

export function Field({
  label,
  hint,
  error,
  invalid = !!error,
  className,
  onBlur,
  ...props
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx('gap-1.5', className)}>
      <FieldLabel label={label} />
      <PrivateInput
        aria-invalid={invalid}
        aria-label={label}
        className={clsx(
          'rounded-xl border bg-white px-4 py-3 text-black',
          props.multiline ? 'min-h-24' : 'min-h-control',
          invalid ? 'border-red' : focused ? 'border-blue' : 'border-avatar-top',
        )}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        onFocus={() => setFocused(true)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

type FormFieldProps<Typed extends FieldValues, Cleaned> = Omit<FieldProps, 'ref' | 'value'> & {
  control: Control<Typed, unknown, Cleaned>;
  name: FieldPathByValue<Typed, string | null>;
  onInputMounted?: (input: TextInput | null) => void;
};

export function FormField<Typed extends FieldValues, Cleaned>({
  control,
  name,
  onChangeText,
  onInputMounted,
  ...props
}: FormFieldProps<Typed, Cleaned>) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      ref={(input) => {
        ref(input);
        onInputMounted?.(input);
      }}
      value={value}
      {...props}
    />
  );
}
