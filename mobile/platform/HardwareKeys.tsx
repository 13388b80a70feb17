import { TextInput } from 'react-native';

export type HardwareKeysProps = { onKey: (key: string) => void };

// One character stays in the field, so that Backspace has something to delete.
const FILLER = ' ';

/** Hears an attached keyboard, through an unseen field that never opens the on-screen one. */
export function HardwareKeys({ onKey }: HardwareKeysProps) {
  return (
    <TextInput
      aria-hidden
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      caretHidden
      importantForAutofill="no"
      keyboardType="number-pad"
      onChangeText={(text) => onKey(text.at(-1) ?? 'Backspace')}
      showSoftInputOnFocus={false}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
      value={FILLER}
    />
  );
}
