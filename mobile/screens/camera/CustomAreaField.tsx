import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { PrivateInput } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { useBackButton } from '@/components/useBackButton';

import type { AreaChoice } from './useAreaChoice';

/** Lies over the top of the frame, where no keyboard reaches and nothing has to move for it. */
export function CustomAreaField({ choice }: { choice: AreaChoice }) {
  const close = () => choice.setNaming(null);
  const add = () => void choice.settle();
  useBackButton(close);
  return (
    <View className="absolute inset-x-0 top-0 gap-2 bg-black px-3 py-2">
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" label="Cancel" look="night" onPress={close} />
        <PrivateInput
          aria-invalid={!!choice.naming?.error}
          aria-label="Custom area"
          autoFocus
          className="min-h-target flex-1 rounded-xl bg-white px-3 text-black"
          onChangeText={(typed) => choice.setNaming({ typed })}
          onSubmitEditing={add}
          placeholder="Custom area"
          returnKeyType="done"
          value={choice.naming?.typed}
        />
        <IconButton icon="checkmark" label="Use this area" look="filled" onPress={add} />
      </View>
      <Notice message={choice.naming?.error} />
    </View>
  );
}
