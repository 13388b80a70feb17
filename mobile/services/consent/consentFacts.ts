import {
  SCOPES,
  SCOPE_WORDING,
  formatDate,
  formatDateTime,
  type HistoryEntry,
  type Patient,
  type Scope,
} from '@clinic/core';
import partition from 'lodash/partition';

import { fullName } from '../patients/patientDetails';

export type Fact = { label: string; value: string };

const SHARING_SCOPES = SCOPES.filter((scope) => scope !== 'clinical');
const listOf = (scopes: Scope[]) => scopes.map((scope) => SCOPE_WORDING[scope].label).join(', ');

export function describeScopes(scopes: Scope[]) {
  const [allowed, refused] = partition(SHARING_SCOPES, (scope) => scopes.includes(scope));
  return { allowed: listOf(allowed) || SCOPE_WORDING.clinical.label, refused: listOf(refused) };
}

/** What the record and the patient's copy both say about a consent, beside its wording. */
export function consentFacts(
  { consent, withdrawal }: HistoryEntry,
  patient: Patient,
  staffName: (staffId: string) => string,
): Fact[] {
  const { allowed, refused } = describeScopes(consent.scopes);
  const where = withdrawal?.consentId === consent.id ? '' : ', on another of the patient’s forms';
  const facts = {
    Patient: `${fullName(patient)}\nBorn ${formatDate(patient.dateOfBirth)}`,
    'Withdrawn on':
      withdrawal &&
      `${formatDateTime(withdrawal.withdrawnAt)}\nRecorded by ${staffName(withdrawal.staffId)}${where}`,
    Reason: withdrawal?.reason,
    'Agreed to': allowed,
    'Did not agree to': refused,
    Signed: formatDateTime(consent.signedAt),
    'End date': consent.expiresAt && formatDate(consent.expiresAt),
    Witness: staffName(consent.witnessStaffId),
    'Form version': String(consent.templateVersion),
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : []));
}
