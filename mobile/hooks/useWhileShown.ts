import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

type Subscribe = (listener: () => void) => () => void;

/** Reads a store. A screen that another one covers skips its changes, and catches up when shown. */
export function useWhileShown<T>(subscribe: Subscribe, read: () => T): T {
  const navigation = use(NavigationContext);
  const subscribeWhileShown = useCallback<Subscribe>(
    (listener) => {
      const stops = [
        subscribe(() => (navigation?.isFocused() ?? true) && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(subscribeWhileShown, read);
}
