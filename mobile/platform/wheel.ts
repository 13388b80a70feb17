import type { View } from 'react-native';

/** `x` and `y` are the pointer's place in the view. */
export type WheelListener = (turn: { deltaY: number; x: number; y: number }) => void;

/** On a phone or tablet, a trackpad arrives as an ordinary pinch, and there is no wheel to hear. */
export const onWheel: (view: View, listener: WheelListener) => () => void = () => () => undefined;
