import { useEffect, useEffectEvent } from 'react';

import type { HardwareKeysProps } from './HardwareKeys';
import { onWindowEvents } from './windowEvents.web';

export function HardwareKeys({ onKey }: HardwareKeysProps) {
  const hear = useEffectEvent(({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) => {
    if (!repeat && !ctrlKey && !metaKey) onKey(key);
  });
  useEffect(() => onWindowEvents(['keydown'], (event: KeyboardEvent) => hear(event)), []);
  return null;
}
