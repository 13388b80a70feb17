import { useMemo } from 'react';

import { syncStatus } from '@/services/sync/status';

import { useSession, useSnapshot } from './session';
import { useWhileShown } from './useWhileShown';

export const useQueueItems = () => useSnapshot(({ queue }) => queue.items);

/** When this device last held everything that the server did. Null before its first sync ends. */
export const useSyncedAt = () => useSnapshot(({ state }) => state.syncedAt);

export const useSignInRefused = () => useSnapshot(({ state }) => state.signIn?.refused ?? false);

function useSyncActivity() {
  const { subscribe, getState } = useSession().sync.activity;
  return useWhileShown(subscribe, getState);
}

export const useSyncProgress = () => useSyncActivity().progress;

export function useSyncStatus() {
  const activity = useSyncActivity();
  const items = useQueueItems();
  const refused = useSignInRefused();
  return useMemo(() => syncStatus(items, refused, activity), [items, refused, activity]);
}
