import { View } from 'react-native';

import { PrivateInput } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-well pl-3">
      <Icon color="muted" name="search" size={18} />
      <PrivateInput
        aria-label={label}
        autoCapitalize="none"
        autoFocus={autoFocus}
        className="min-h-target flex-1 text-black"
        enterKeyHint="search"
        onChangeText={onChange}
        placeholder={label}
        role="searchbox"
        value={value}
      />
      {value !== '' && (
        <Tappable
          aria-label="Clear search"
          className="items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon color="muted" name="close-circle" size={18} />
        </Tappable>
      )}
    </View>
  );
}
