import { useEffect, useEffectEvent } from 'react';

import { onBack } from '@/platform/backButton';

/** While the caller is mounted, the system's Back does this and nothing else. */
export function useBackButton(listener: () => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onBack(() => hear()), []);
}
