import { MINUTE_MS, type EntitlementVerdict } from '@clinic/core';

import type { Workspace } from '../workspace';
import { DEFAULT_AUTO_LOCK_MINUTES, type Standing } from './accessMachine';

export function standingOf({ records, clock }: Workspace, verdict: EntitlementVerdict): Standing {
  const { state, clinicRecords } = records.snapshot;
  const { clinic, staff } = clinicRecords;
  const signedIn =
    state.signIn !== null && clock.now().getTime() < Date.parse(state.signIn.expiresAt);
  return {
    account: !signedIn ? 'signedOut' : verdict === 'entitled' ? 'open' : 'gated',
    ownerId: staff.find(({ role }) => role === 'owner')?.id ?? null,
    activeStaffIds: staff.filter(({ active }) => active).map(({ id }) => id),
    autoLockMs: (clinic?.autoLockMinutes ?? DEFAULT_AUTO_LOCK_MINUTES) * MINUTE_MS,
  };
}
