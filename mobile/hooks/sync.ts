import { useMemo } from 'react';
import { useStore } from 'zustand';

import { syncStatus } from '@/services/sync/status';

import { useSession, useSnapshot } from './session';

export const useQueueItems = () => useSnapshot(({ queue }) => queue.items);

/** When this device last held everything that the server did. Null before its first sync ends. */
export const useSyncedAt = () => useSnapshot(({ state }) => state.syncedAt);

export const useSignInRefused = () => useSnapshot(({ state }) => state.signIn?.refused ?? false);

export const useSyncProgress = () =>
  useStore(useSession().sync.activity, ({ progress }) => progress);

export function useSyncStatus() {
  const activity = useStore(useSession().sync.activity);
  const items = useQueueItems();
  const refused = useSignInRefused();
  return useMemo(() => syncStatus(items, refused, activity), [items, refused, activity]);
}
