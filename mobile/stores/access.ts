import { create } from 'zustand';

import { moment } from '@/platform/moment';
import {
  coldStart,
  nextAccess,
  type AccessEvent,
  type AccessState,
} from '@/services/access/accessMachine';
import { Problem } from '@/services/errors';

export const useAccessStore = create<AccessState>(() => coldStart(moment()));

export function dispatchAccess(event: AccessEvent): AccessState {
  useAccessStore.setState((state) => nextAccess(state, event, moment()), true);
  return useAccessStore.getState();
}

export const lockDevice = (): void => void dispatchAccess({ type: 'lock' });

/** Android reports the background while its permission dialog is up. This alone excuses that. */
export async function withPermissionDialog<T>(ask: () => Promise<T>): Promise<T> {
  dispatchAccess({ type: 'permissionDialog', open: true });
  try {
    return await ask();
  } finally {
    // The answer can arrive just before the app is back in front.
    const endOnceInFront = ({ presence }: AccessState) => {
      if (presence === 'background') return;
      stopWatching();
      dispatchAccess({ type: 'permissionDialog', open: false });
    };
    const stopWatching = useAccessStore.subscribe(endOnceInFront);
    endOnceInFront(useAccessStore.getState());
  }
}

export function requireGrant(): string {
  const { grant } = dispatchAccess({ type: 'tick' });
  if (!grant) throw new Problem('reauth_required', 'The Owner must enter their password again.');
  return grant.value;
}
