import { SECOND_MS } from '@clinic/core';
import { useEffect, useState } from 'react';

const START_TIMEOUT_MS = 15 * SECOND_MS;

/** The viewfinder's state. `attempt` is its key, so a restart mounts a fresh camera. */
export function usePreview() {
  const [state, setState] = useState<'starting' | 'live' | 'failed'>('starting');
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (state !== 'starting') return;
    const timer = setTimeout(() => setState('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return {
    state,
    attempt,
    onReady: () => setState('live'),
    onFail: () => setState('failed'),
    restart: () => {
      setState('starting');
      setAttempt((count) => count + 1);
    },
  };
}
