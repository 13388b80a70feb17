import { SECOND_MS, judgeEntitlement } from '@clinic/core';
import isEqual from 'lodash/isEqual';

import { onActivity } from '@/platform/activity';
import { onConnectionChange } from '@/platform/network';
import { dropPhotoCopies } from '@/platform/photoCopies';
import { SIGNED_OUT } from '@/services/access/accessMachine';
import { PinGuard } from '@/services/access/pins';
import { standingOf } from '@/services/access/standing';
import { reportError } from '@/services/crashReports';
import { messageOf } from '@/services/errors';
import { CLOCK_SAVE_INTERVAL_MS } from '@/services/local/TrustedClock';
import { cacheEntitlement } from '@/services/subscription/cacheEntitlement';
import { localSubscription } from '@/services/subscription/localSubscription';
import type { SubscriptionService } from '@/services/subscription/SubscriptionService';
import { scheduleSync, type SyncSchedule } from '@/services/sync/schedule';
import type { Sync } from '@/services/sync/Sync';
import type { Workspace } from '@/services/workspace';

import { dispatchAccess, requireGrant, useAccessStore } from './access';
import { useEntitlementStore } from './entitlement';

/** An open clinic, with everything that runs for it whether the device is locked or not. */
export type Session = {
  workspace: Workspace;
  sync: Sync;
  pins: PinGuard;
  subscription: SubscriptionService;
  syncNow: () => void;
  stop: () => void;
};

type Stop = () => void;

function keepAccessCurrent(workspace: Workspace): Stop[] {
  const { records, clock } = workspace;

  function judge() {
    const verdict = judgeEntitlement(records.snapshot.state.entitlement, clock.now());
    useEntitlementStore.setState({ verdict });
    const standing = standingOf(workspace, verdict);
    const unchanged = isEqual(standing, useAccessStore.getState().standing);
    dispatchAccess(unchanged ? { type: 'tick' } : { type: 'standingChanged', standing });
  }

  function tick() {
    judge();
    const unsaved = clock.now().getTime() - records.snapshot.state.clock.latestSeen;
    if (unsaved < CLOCK_SAVE_INTERVAL_MS - SECOND_MS) return;
    // On a full disk the next tick tries again, and the sync line already says what is wrong.
    records.updateState(() => ({ clock: clock.toStored() })).catch(() => undefined);
  }

  tick();
  const timer = setInterval(tick, SECOND_MS);
  return [
    () => clearInterval(timer),
    records.subscribe(judge),
    onActivity(() => dispatchAccess({ type: 'activity' })),
    () => dispatchAccess({ type: 'standingChanged', standing: SIGNED_OUT }),
  ];
}

function keepSynced(sync: Sync, { syncNow, stop }: SyncSchedule): Stop[] {
  return [
    stop,
    onConnectionChange(syncNow),
    useAccessStore.subscribe(({ presence }, before) => {
      if (presence === 'active' && before.presence !== 'active') syncNow();
    }),
    sync.activity.subscribe((now, before) => {
      for (const slot of ['recordsError', 'mediaError'] as const) {
        const isNew = !before[slot] || messageOf(before[slot]) !== messageOf(now[slot]);
        if (now[slot] && isNew) reportError(now[slot], 'sync');
      }
    }),
  ];
}

function dropCopiesOnPurge({ records }: Workspace): Stop {
  let { purges } = records.snapshot.clinicRecords;
  return records.subscribe(() => {
    if (purges === records.snapshot.clinicRecords.purges) return;
    ({ purges } = records.snapshot.clinicRecords);
    void dropPhotoCopies();
  });
}

export function startSession(sync: Sync): Session {
  const { workspace } = sync;
  const subscription = localSubscription(sync, requireGrant);
  const schedule = scheduleSync(workspace.records, () =>
    Promise.all([sync.everything(), cacheEntitlement(workspace, subscription.getEntitlement())]),
  );
  const stops = [
    ...keepSynced(sync, schedule),
    dropCopiesOnPurge(workspace),
    ...keepAccessCurrent(workspace),
  ];
  return {
    workspace,
    sync,
    subscription,
    pins: new PinGuard(workspace),
    syncNow: schedule.syncNow,
    stop: () => stops.forEach((stop) => stop()),
  };
}
