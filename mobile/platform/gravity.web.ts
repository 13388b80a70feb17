import type { Gravity } from '@clinic/core';

import { onWindowEvents } from './windowEvents.web';

/** Browsers disagree on the vector's sign, which makes no difference to a level. */
export const onGravity = (listener: (gravity: Gravity) => void) =>
  onWindowEvents(['devicemotion'], ({ accelerationIncludingGravity: pull }: DeviceMotionEvent) =>
    listener({ x: pull?.x ?? 0, y: pull?.y ?? 0, z: pull?.z ?? 0 }),
  );
