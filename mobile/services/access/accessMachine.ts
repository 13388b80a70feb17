import { GRANT_LIFE_MS, MINUTE_MS, SECOND_MS } from '@clinic/core';

import type { Moment } from '@/platform/ports';
import type { Presence } from '@/platform/presence';

export const DEFAULT_AUTO_LOCK_MINUTES = 5;
const PERMISSION_DIALOG_MS = 30 * SECOND_MS;

/** What the clinic's data allows, whoever holds the device. */
export type Standing = {
  account: 'signedOut' | 'gated' | 'open';
  ownerId: string | null;
  activeStaffIds: string[];
  autoLockMs: number;
};

export type Signing = { patientId: string; templateId: string; witnessStaffId: string };

type Holder =
  | {
      kind: 'staff';
      staffId: string;
      /** Where leaving patient mode returns to. */ patientId?: string;
    }
  | { kind: 'patient'; signing: Signing };

export type AccessState = {
  standing: Standing;
  holder: Holder | null;
  activeAt: Moment;
  /** The Owner's re-authentication. It exists only here, in memory. */
  grant: { value: string; at: Moment } | null;
  presence: Presence;
  /** When the app's own camera permission dialog opened, while it is open. */
  permissionDialogAt: Moment | null;
};

export type AccessEvent =
  | { type: 'standingChanged'; standing: Standing }
  | { type: 'pinAccepted'; staffId: string }
  | { type: 'ownerVerified'; grant: string; at: Moment }
  | { type: 'grantRefused' }
  | { type: 'handedOver'; patientId: string; templateId: string }
  | { type: 'presenceChanged'; presence: Presence }
  | { type: 'permissionDialog'; open: boolean }
  | { type: 'activity' }
  | { type: 'tick' }
  | { type: 'lock' };

/** Which screens may be mounted. */
export type Access = 'signedOut' | 'gated' | 'locked' | 'staff' | 'patient';

export const SIGNED_OUT: Standing = {
  account: 'signedOut',
  ownerId: null,
  activeStaffIds: [],
  autoLockMs: DEFAULT_AUTO_LOCK_MINUTES * MINUTE_MS,
};

/** Nothing of this state is stored, so a cold start has no holder and no grant. */
export const coldStart = (now: Moment): AccessState => ({
  standing: SIGNED_OUT,
  holder: null,
  activeAt: now,
  grant: null,
  presence: 'active',
  permissionDialogAt: null,
});

export function accessOf({ standing, holder }: AccessState): Access {
  // Neither the gate nor a lapsed sign-in interrupts a signing.
  if (holder?.kind === 'patient') return 'patient';
  if (standing.account !== 'open') return standing.account;
  return holder ? 'staff' : 'locked';
}

export const isOwnerHolding = ({ holder, standing }: AccessState): boolean =>
  holder?.kind === 'staff' && holder.staffId === standing.ownerId;

/** The longer of the two clocks' answers. A clock set back counts as forever. */
const elapsed = (since: Moment, now: Moment): number =>
  now.wall < since.wall ? Infinity : Math.max(now.wall - since.wall, now.steady - since.steady);

export const msUntilAutoLock = ({ standing, activeAt }: AccessState, now: Moment): number =>
  standing.autoLockMs - elapsed(activeAt, now);

const locked = (state: AccessState): AccessState =>
  state.holder || state.grant ? { ...state, holder: null, grant: null } : state;

const inPermissionDialog = ({ permissionDialogAt }: AccessState, now: Moment) =>
  permissionDialogAt !== null && elapsed(permissionDialogAt, now) < PERMISSION_DIALOG_MS;

/** Takes away whatever the time, the app's presence or the clinic's data no longer allows. */
function enforced(state: AccessState, now: Moment): AccessState {
  const { holder, grant, standing, presence } = state;
  const away = presence === 'background' && !inPermissionDialog(state, now);
  const dismissed =
    holder?.kind === 'staff' &&
    (standing.account === 'signedOut' || !standing.activeStaffIds.includes(holder.staffId));
  if (away || dismissed || msUntilAutoLock(state, now) <= 0) return locked(state);

  // The gate has no PIN pad, so there the password alone shows who the Owner is.
  const mayHoldGrant = holder ? isOwnerHolding(state) : standing.account === 'gated';
  const grantLapsed = grant && (!mayHoldGrant || elapsed(grant.at, now) >= GRANT_LIFE_MS);
  return grantLapsed ? { ...state, grant: null } : state;
}

function applied(state: AccessState, event: AccessEvent, now: Moment): AccessState {
  const { holder } = state;
  switch (event.type) {
    case 'standingChanged':
      return { ...state, standing: event.standing };
    case 'pinAccepted': {
      const patientId = holder?.kind === 'patient' ? holder.signing.patientId : undefined;
      return {
        ...state,
        holder: { kind: 'staff', staffId: event.staffId, patientId },
        grant: null,
        activeAt: now,
      };
    }
    case 'ownerVerified':
      return { ...state, grant: { value: event.grant, at: event.at }, activeAt: now };
    case 'grantRefused':
      return { ...state, grant: null };
    case 'handedOver': {
      if (holder?.kind !== 'staff' || accessOf(state) !== 'staff') return state;
      const signing = {
        patientId: event.patientId,
        templateId: event.templateId,
        witnessStaffId: holder.staffId,
      };
      return { ...state, holder: { kind: 'patient', signing }, activeAt: now };
    }
    case 'presenceChanged':
      return { ...state, presence: event.presence };
    case 'permissionDialog':
      return { ...state, permissionDialogAt: event.open ? now : null };
    case 'activity':
      return { ...state, activeAt: now };
    case 'lock':
      return locked(state);
    case 'tick':
      return state;
  }
}

/** Deadlines are judged before the event as well, so that a touch after a long sleep revives nothing. */
export const nextAccess = (state: AccessState, event: AccessEvent, now: Moment): AccessState =>
  enforced(applied(enforced(state, now), event, now), now);
