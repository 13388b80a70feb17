import type { Consent, Withdrawal } from '../records/chartRecords';
import { compareText } from '../text';
import {
  consentState,
  latestConsents,
  newestSignedFirst,
  type ConsentRecords,
} from './consentState';

export const CONSENT_STATUS_LABELS = {
  current: 'Current',
  replaced: 'Replaced',
  withdrawn: 'Withdrawn',
  expired: 'Expired',
} as const;
export type ConsentStatus = keyof typeof CONSENT_STATUS_LABELS;

export type HistoryEntry = {
  consent: Consent;
  status: ConsentStatus;
  /** What ended it: its own withdrawal, or another form's that its signing device lacked. */
  withdrawal: Withdrawal | null;
};

/** Every form that the patient signed, with the ones that decide exports first. */
export function consentHistory(records: ConsentRecords, now: Date): HistoryEntry[] {
  const latest = latestConsents(records.consents);
  const older = records.consents.filter((each) => !latest.includes(each)).sort(newestSignedFirst);
  const withdrawals = [...records.withdrawals].sort((a, b) =>
    compareText(a.withdrawnAt, b.withdrawnAt),
  );
  const unanswered = withdrawals.find(({ id }) =>
    latest.some(({ follows }) => !follows.includes(id)),
  );
  const { kind } = consentState(records, now);

  function entry(consent: Consent, otherwise: ConsentStatus, ended?: Withdrawal): HistoryEntry {
    const withdrawal = withdrawals.find(({ consentId }) => consentId === consent.id) ?? ended;
    return {
      consent,
      status: withdrawal ? 'withdrawn' : otherwise,
      withdrawal: withdrawal ?? null,
    };
  }
  return [
    ...latest.map((each) => entry(each, kind === 'expired' ? 'expired' : 'current', unanswered)),
    ...older.map((each) => entry(each, 'replaced')),
  ];
}

/** An expired form counts: a clock that ran ahead may yet be corrected, and would revive it. */
export const canBeWithdrawn = ({ status }: HistoryEntry): boolean =>
  status === 'current' || status === 'expired';
