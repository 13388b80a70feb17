import {
  SCOPES,
  type Consent,
  type Purpose,
  type Scope,
  type Withdrawal,
} from '../records/chartRecords';
import { compareText } from '../text';

export type ConsentRecords = { consents: Consent[]; withdrawals: Withdrawal[] };

type Signed = {
  consentId: string;
  scopes: Scope[];
  expiresAt: string | null;
  /** Two forms were signed apart, so only what both allow holds. */
  signedApart: boolean;
};

/** What the records say, whatever the time. Small enough to keep in the patient list's index. */
export type ConsentStanding =
  { kind: 'none' } | { kind: 'withdrawn' } | ({ kind: 'active' } & Signed);

export type ConsentState = ConsentStanding | ({ kind: 'expired' } & Signed);

export const SCOPE_FOR_PURPOSE = {
  patient: 'patient_share',
  internal: 'training',
  marketing: 'marketing',
} as const satisfies Record<Purpose, Scope>;

export const STATE_REASONS = {
  none: 'No consent on file',
  withdrawn: 'Consent withdrawn',
  expired: 'Consent expired',
} as const;

const SCOPE_REASONS = {
  patient: 'No patient sharing consent',
  internal: 'No internal training consent',
  marketing: 'No marketing consent',
} as const;

export type BlockReason =
  (typeof STATE_REASONS)[keyof typeof STATE_REASONS] | (typeof SCOPE_REASONS)[Purpose];

export type ConsentDecision =
  { allowed: true; consentId: string } | { allowed: false; reason: BlockReason };

export const newestSignedFirst = (a: Consent, b: Consent): number =>
  Date.parse(b.signedAt) - Date.parse(a.signedAt) || compareText(b.id, a.id);

/** The consents that no other follows, newest first. Clocks can be wrong, so `follows` decides. */
export function latestConsents(consents: Consent[]): Consent[] {
  const followed = new Set(consents.flatMap((consent) => consent.follows));
  return consents.filter((consent) => !followed.has(consent.id)).sort(newestSignedFirst);
}

export const hasExpired = (expiresAt: string | null, now: Date): boolean =>
  !!expiresAt && !(now.getTime() < Date.parse(expiresAt));

export function consentStanding({ consents, withdrawals }: ConsentRecords): ConsentStanding {
  const latest = latestConsents(consents);
  const [newest] = latest;
  if (!newest) return { kind: 'none' };

  const followsAll = (consent: Consent) =>
    withdrawals.every(({ id }) => consent.follows.includes(id));
  if (!latest.every(followsAll)) return { kind: 'withdrawn' };

  const expiries = latest.flatMap(({ expiresAt }) => expiresAt ?? []);
  return {
    kind: 'active',
    consentId: newest.id,
    scopes: SCOPES.filter((scope) => latest.every(({ scopes }) => scopes.includes(scope))),
    expiresAt: expiries.sort((a, b) => Date.parse(a) - Date.parse(b))[0] ?? null,
    signedApart: latest.some(({ id }) => id !== newest.id),
  };
}

export const standingAt = (standing: ConsentStanding, now: Date): ConsentState =>
  standing.kind === 'active' && hasExpired(standing.expiresAt, now)
    ? { ...standing, kind: 'expired' }
    : standing;

/** The one reading of a patient's consent, shared by the badge, the history and the export gate. */
export const consentState = (history: ConsentRecords, now: Date): ConsentState =>
  standingAt(consentStanding(history), now);

export function consentFor(purpose: Purpose, history: ConsentRecords, now: Date): ConsentDecision {
  const state = consentState(history, now);
  if (state.kind !== 'active') return { allowed: false, reason: STATE_REASONS[state.kind] };
  return state.scopes.includes(SCOPE_FOR_PURPOSE[purpose])
    ? { allowed: true, consentId: state.consentId }
    : { allowed: false, reason: SCOPE_REASONS[purpose] };
}
