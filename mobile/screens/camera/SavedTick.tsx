import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Icon } from '@/components/Icon';

const SHOWN_MS = 700;

/** Lasts a moment, and takes no touches. */
export function SavedTick({ area, onEnd }: { area: string; onEnd: () => void }) {
  const text = `${area} saved`;
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => end(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View className="absolute inset-0 items-center justify-center gap-2 px-2" pointerEvents="none">
      <View className="size-22 items-center justify-center rounded-full bg-mint">
        <Icon color="black" name="checkmark" size={48} />
      </View>
      <Caption role="status" text={text} />
    </View>
  );
}
