import type { Size } from '@clinic/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { onWheel, type WheelListener } from '@/platform/wheel';

import { adjustable } from './adjustable';

/** `x` and `y` are shares of a pane's size, so the same detail stays in view when that changes. */
type Viewpoint = { scale: number; x: number; y: number };
export type Zoom = SharedValue<Viewpoint>;

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const WHEEL_TO_DOUBLE = 300;
const KEY_PANS: Record<string, [number, number]> = {
  ArrowLeft: [0.2, 0],
  ArrowRight: [-0.2, 0],
  ArrowUp: [0, 0.2],
  ArrowDown: [0, -0.2],
};

export const useZoom = (): Zoom => useSharedValue({ scale: 1, x: 0, y: 0 });

/** Stops where the picture's edge meets the pane's. */
function panned({ scale, x, y }: Viewpoint, byX: number, byY: number): Viewpoint {
  'worklet';
  const slack = (scale - 1) / 2;
  return {
    scale,
    x: Math.min(slack, Math.max(-slack, x + byX)),
    y: Math.min(slack, Math.max(-slack, y + byY)),
  };
}

/** Keeps what lies under the focus, given from the pane's centre, where it is. */
function scaled(from: Viewpoint, factor: number, focusX: number, focusY: number): Viewpoint {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, from.scale * factor));
  const growth = scale / from.scale - 1;
  return panned(
    { scale, x: from.x, y: from.y },
    (from.x - focusX) * growth,
    (from.y - focusY) * growth,
  );
}

type ZoomSurfaceProps = { zoom: Zoom; pane: Size; children: ReactNode };

/**
 * Takes pinch, drag, double tap, wheel and keys for one pane or a row of them. Fingers move the
 * picture on the UI thread, and React hears only where they end.
 */
export function ZoomSurface({ zoom, pane: { width, height }, children }: ZoomSurfaceProps) {
  const [percent, setPercent] = useState(100);

  function zoomAt(factor: number, x: number, y: number) {
    'worklet';
    const next = scaled(zoom.get(), factor, (x % width) / width - 0.5, y / height - 0.5);
    zoom.set(next);
    return Math.round(next.scale * 100);
  }

  const fingers = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, focalX, focalY))
      .onEnd(() => scheduleOnRN(setPercent, Math.round(zoom.get().scale * 100))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        zoom.set(panned(zoom.get(), changeX / width, changeY / height)),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) =>
        scheduleOnRN(setPercent, zoomAt(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)),
      ),
  );

  const surface = useRef<View>(null);
  const turnWheel = useEffectEvent<WheelListener>(({ deltaY, x, y }) =>
    setPercent(zoomAt(2 ** (-deltaY / WHEEL_TO_DOUBLE), x, y)),
  );
  useEffect(() => onWheel(surface.current!, (turn) => turnWheel(turn)), []);

  function panByKey(event: KeyboardEvent) {
    const by = event.shiftKey && KEY_PANS[event.key];
    if (!by) return;
    event.stopPropagation();
    zoom.set(panned(zoom.get(), ...by));
  }

  return (
    <View ref={surface} {...{ onKeyDownCapture: panByKey }}>
      {children}
      <GestureDetector gesture={fingers}>
        <View
          {...adjustable({
            label: 'Zoom',
            value: percent,
            text: `${percent}%`,
            min: 100,
            max: MAX_SCALE * 100,
            step: 50,
            onChange: (to) =>
              setPercent(zoomAt(to / 100 / zoom.get().scale, width / 2, height / 2)),
          })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

/** One pane, whose content follows `zoom`. */
export function ZoomPane({ zoom, pane: { width, height }, children }: ZoomSurfaceProps) {
  const following = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] };
  });
  return (
    <View className="overflow-hidden bg-black" style={{ width, height }}>
      <Animated.View style={[{ width, height }, following]}>{children}</Animated.View>
    </View>
  );
}
