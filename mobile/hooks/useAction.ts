import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { messageOf } from '@/services/errors';

export type Action<Input> = {
  /** Does nothing while a run is under way, so a double tap acts once. */
  run: (input: Input) => void;
  busy: boolean;
  succeeded: boolean;
  /** Why the last run failed, in words for staff. */
  error: string | null;
  /** What it threw, for a screen that can offer more than words. */
  failure: unknown;
  reset: () => void;
};

/** The callbacks are skipped if the screen has gone, while the work itself always finishes. */
export function useAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  {
    onDone,
    onFail,
  }: { onDone?: (result: Result) => void; onFail?: (message: string) => void } = {},
): Action<Input> {
  const running = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input: Input) => work(input),
    onSettled: () => void (running.current = false),
  });
  return {
    run(input) {
      if (running.current) return;
      running.current = true;
      mutate(input, {
        onSuccess: (result) => onDone?.(result),
        onError: (failure) => onFail?.(messageOf(failure)),
      });
    },
    busy: isPending,
    succeeded: isSuccess,
    error: error && messageOf(error),
    failure: error,
    reset,
  };
}
