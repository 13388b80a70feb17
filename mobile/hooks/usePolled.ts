import { useSyncExternalStore } from 'react';

function everyQuarterSecond(listener: () => void) {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

/** A value read from a clock, such as a countdown's whole seconds. It renders only on a change. */
export const usePolled = <T extends number | boolean | null>(read: () => T): T =>
  useSyncExternalStore(everyQuarterSecond, read);
