import { isLevel, leanOf } from '@clinic/core';
import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { onGravity } from '@/platform/gravity';
import { haptics } from '@/platform/haptics';

export const ThirdsGrid = () => (
  <View className="absolute inset-0" pointerEvents="none">
    <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/25" />
    <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/25" />
  </View>
);

/** A line along the horizon. Without a motion sensor, or pointing down, there is none. */
export function Level() {
  const [lean, setLean] = useState<number | null>(null);
  useEffect(() => {
    let wasLevel = false;
    return onGravity((gravity) => {
      const degrees = leanOf(gravity);
      const level = degrees !== null && isLevel(degrees, wasLevel);
      if (level && !wasLevel) haptics.tap();
      wasLevel = level;
      setLean(level ? 0 : degrees && Math.round(degrees * 2) / 2);
    });
  }, []);

  if (lean === null) return null;
  return (
    <View className="absolute inset-0 items-center justify-center" pointerEvents="none">
      <View
        accessible
        aria-label={lean ? `Tilted ${Math.abs(lean)}° ${lean > 0 ? 'right' : 'left'}` : 'Level'}
        className={clsx('h-0.5 w-2/5 rounded-full', lean ? 'bg-white/80' : 'bg-yellow')}
        role="img"
        style={{ transform: [{ rotate: `${-lean}deg` }] }}
      />
    </View>
  );
}
