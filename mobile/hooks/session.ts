import { createContext, use, useMemo } from 'react';

import type { Snapshot } from '@/services/local/LocalRecords';
import type { Session } from '@/stores/session';

import { useWhileShown } from './useWhileShown';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs an open clinic.');
  return session;
}

export const useWorkspace = () => useSession().workspace;

/** A part of the local data that is held in memory. `select` must not build a new object. */
export function useSnapshot<T>(select: (snapshot: Snapshot) => T): T {
  const { records } = useWorkspace();
  return useWhileShown(records.subscribe, () => select(records.snapshot));
}

/** The trusted time, moving in steps of about ten seconds. For display: actions ask the clock. */
export function useNow(): Date {
  const latestSeen = useSnapshot(({ state }) => state.clock.latestSeen);
  return useMemo(() => new Date(latestSeen), [latestSeen]);
}
