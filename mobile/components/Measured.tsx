import type { Size } from '@clinic/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Takes the room that is left, and centres in it what its children draw for that size. */
export function Measured({ children }: { children: (space: Size) => ReactNode }) {
  const [space, setSpace] = useState<Size | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser, a screen that is covered by another measures nothing.
        if (layout.width && layout.height) setSpace({ width: layout.width, height: layout.height });
      }}
    >
      <View className="absolute inset-0 items-center justify-center">
        {space && children(space)}
      </View>
    </View>
  );
}
