import type { Consent, Scope, Withdrawal } from '../../records/chartRecords';

export const day = (number: number) => new Date(Date.UTC(2027, 0, number)).toISOString();
export const NOW = new Date(day(20));

type Signed = Partial<Consent> & { /** What the signing device held. */ after?: { id: string }[] };

/** Only the fields that the rules read. */
export const signed = (id: string, scopes: Scope[], { after = [], ...fields }: Signed = {}) =>
  ({
    id,
    scopes: ['clinical', ...scopes],
    signedAt: day(1),
    expiresAt: null,
    follows: after.map((record) => record.id),
    ...fields,
  }) as Consent;

export const withdrawn = ({ id }: Consent, withdrawnAt = day(10)) =>
  ({ id: `withdrawal of ${id}`, consentId: id, withdrawnAt }) as Withdrawal;

export const history = (...records: (Consent | Withdrawal)[]) => ({
  consents: records.filter((record) => 'scopes' in record),
  withdrawals: records.filter((record) => 'consentId' in record),
});
