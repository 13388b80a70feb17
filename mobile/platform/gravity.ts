import type { Gravity } from '@clinic/core';
import { DeviceMotion } from 'expo-sensors';

const INTERVAL_MS = 60;

/** Silent on a device that has no motion sensor. */
export function onGravity(listener: (gravity: Gravity) => void): () => void {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
    // Android leaves the field out until its sensor has reported.
    if (accelerationIncludingGravity) listener(accelerationIncludingGravity);
  });
  return () => subscription.remove();
}
