import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Icon } from '@/components/Icon';

const SHOWN_MS = 700;

/** Shows for a moment after it mounts, and takes no touches. */
export function SavedTick({ area }: { area: string }) {
  const [shown, setShown] = useState(true);
  const text = `${area} saved`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text]);

  if (!shown) return null;
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 px-2" pointerEvents="none">
      <View className="size-22 items-center justify-center rounded-full bg-mint">
        <Icon color="black" name="checkmark" size={48} />
      </View>
      <Caption role="status" text={text} />
    </View>
  );
}
