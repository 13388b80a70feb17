import { useEffect, useEffectEvent } from 'react';

import { usePolled } from '@/hooks/usePolled';
import { moment } from '@/platform/moment';
import { msUntilAutoLock } from '@/services/access/accessMachine';
import { useAccessStore } from '@/stores/access';

/**
 * Calls back whenever an unlocked device would lock. The lock's own forms close then, so that a
 * typed password doesn't wait there for the next person.
 */
export function useWhenLeftAlone(listener: () => void): void {
  const hear = useEffectEvent(listener);
  const idle = usePolled(() => msUntilAutoLock(useAccessStore.getState(), moment()) <= 0);
  useEffect(() => {
    if (idle) hear();
  }, [idle]);
  useEffect(
    () => useAccessStore.subscribe(({ presence }) => presence === 'background' && hear()),
    [],
  );
}
