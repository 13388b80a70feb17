import type { Size } from '@clinic/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { adjustable } from '@/components/adjustable';
import { Icon } from '@/components/Icon';
import { sizes } from '@/theme/tokens';

/** `share` moves with the finger on the UI thread. `percent` is where it last came to rest. */
export function useDividerPlace() {
  const [percent, setPercent] = useState(50);
  return { share: useSharedValue(0.5), percent, setPercent };
}

type DividerProps = { place: ReturnType<typeof useDividerPlace>; pane: Size };

/** Shows only what lies left of the divider. A window slides, so the photo is never laid out again. */
export function LeftOfDivider({
  place: { share },
  pane: { width, height },
  whole,
  children,
}: DividerProps & { whole: boolean; children: ReactNode }) {
  const windowSlide = useAnimatedStyle(() => ({
    transform: [{ translateX: whole ? 0 : (share.get() - 1) * width }],
  }));
  const counterSlide = useAnimatedStyle(() => ({
    transform: [{ translateX: whole ? 0 : (1 - share.get()) * width }],
  }));
  return (
    <Animated.View style={[{ width, height, overflow: 'hidden' }, windowSlide]}>
      <Animated.View style={counterSlide}>{children}</Animated.View>
    </Animated.View>
  );
}

export function Divider({
  place: { share, percent, setPercent },
  pane: { width, height },
}: DividerProps) {
  const grabOffset = useSharedValue(0);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX }) => grabOffset.set(absoluteX - share.get() * width))
    .onUpdate(({ absoluteX }) => share.set(clamp((absoluteX - grabOffset.get()) / width, 0, 1)))
    .onFinalize(() => scheduleOnRN(setPercent, Math.round(share.get() * 100)));
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          { position: 'absolute', top: 0, left: -sizes.target / 2, width: sizes.target, height },
          following,
        ]}
      >
        <View
          {...adjustable({
            label: 'Divider',
            value: percent,
            text: `${percent}% of the later photo`,
            min: 0,
            max: 100,
            step: 5,
            onChange(to) {
              share.set(to / 100);
              setPercent(to);
            },
          })}
          className="flex-1 items-center web:cursor-ew-resize"
        >
          <View className="w-0.5 flex-1 bg-white" />
          <View className="absolute bottom-6 h-9 w-target flex-row items-center justify-center rounded-full bg-white shadow-md">
            <Icon color="black" name="code" size={20} />
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
