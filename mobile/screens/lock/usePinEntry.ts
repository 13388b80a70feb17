import { PIN_LENGTH, SECOND_MS } from '@clinic/core';
import { useEffect, useRef, useState } from 'react';

import { DELETE_KEY } from '@/components/PinPad';
import { useSession } from '@/hooks/session';
import { usePolled } from '@/hooks/usePolled';
import { haptics } from '@/platform/haptics';
import type { PinVerdict } from '@/services/access/pins';
import { messageOf } from '@/services/errors';
import { dispatchAccess } from '@/stores/access';

function problemWith(verdict: PinVerdict): string | null {
  if (verdict.kind === 'noPinOnDevice')
    return 'This device has lost your PIN. The Owner must sign in to fetch it.';
  if (verdict.kind !== 'wrong') return null;
  return `Wrong PIN. ${verdict.triesLeft} ${verdict.triesLeft === 1 ? 'try' : 'tries'} left.`;
}

/** One person's typing at the pad. Mount it afresh for another. */
export function usePinEntry(staffId: string | undefined) {
  const { pins } = useSession();
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const cooldownSeconds = usePolled(() =>
    staffId ? Math.ceil(pins.cooldownLeftMs(staffId) / SECOND_MS) : 0,
  );

  // A verdict that arrives after a lock or a change of person must not let anyone in.
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  function show(typed: string, message: string | null) {
    digits.current = typed;
    setCount(typed.length);
    setProblem(message);
  }

  function onKey(key: string) {
    if (key === DELETE_KEY) return show(digits.current.slice(0, -1), null);
    if (!staffId || digits.current.length === PIN_LENGTH.max) return;
    show(digits.current + key, null);
    pins.judge(staffId, digits.current).then(
      (verdict) => {
        if (verdict.kind === 'incomplete' || !mounted.current) return;
        if (verdict.kind === 'accepted')
          return void dispatchAccess({ type: 'pinAccepted', staffId });
        haptics.refusal();
        show('', problemWith(verdict));
      },
      (error: unknown) => show('', messageOf(error)),
    );
  }

  return { count, problem, cooldownSeconds, onKey };
}
