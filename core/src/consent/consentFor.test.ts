import { PURPOSES } from '../records/chartRecords';
import { canBeWithdrawn, consentHistory } from './consentHistory';
import { consentFor, consentState } from './consentState';
import { NOW, day, history, signed, withdrawn } from './testing/histories';

const NO_PATIENT = 'No patient sharing consent';
const NO_INTERNAL = 'No internal training consent';
const NO_MARKETING = 'No marketing consent';
const all = (outcome) => [outcome, outcome, outcome];

/** For patient, internal and marketing: the consent that allows it, or the reason. */
const outcomes = (records, now = NOW) =>
  PURPOSES.map((purpose) => consentFor(purpose, history(...records), now)).map((decision) =>
    decision.allowed ? decision.consentId : decision.reason,
  );

const statuses = (records) =>
  consentHistory(history(...records), NOW)
    .map(({ consent, status }) => `${consent.id} ${status}`)
    .join(', ');

const A = signed('A', ['marketing']);
const clinicalB = signed('B', [], { after: [A] });
const wideB = signed('B', ['training', 'marketing'], { signedAt: day(2) });
const wideC = signed('C', ['patient_share', 'training'], { signedAt: day(3) });

describe.each([
  ['no consent', [], all('No consent on file'), ''],
  ['A clinical only', [signed('A', [])], [NO_PATIENT, NO_INTERNAL, NO_MARKETING], 'A current'],
  [
    'A marketing, then B share with patient',
    [A, signed('B', ['patient_share'], { after: [A] })],
    ['B', NO_INTERNAL, NO_MARKETING],
    'B current, A replaced',
  ],
  [
    'A marketing, then B clinical, B withdrawn',
    [A, clinicalB, withdrawn(clinicalB)],
    all('Consent withdrawn'),
    'B withdrawn, A replaced',
  ],
  [
    'A withdrawn, then C marketing',
    [A, withdrawn(A), signed('C', ['marketing'], { after: [A, withdrawn(A)] })],
    [NO_PATIENT, NO_INTERNAL, 'C'],
    'C current, A withdrawn',
  ],
  [
    'A, then B; A withdrawn on a device that lacked B',
    [A, signed('B', ['marketing'], { after: [A], signedAt: day(15) }), withdrawn(A)],
    all('Consent withdrawn'),
    'B withdrawn, A withdrawn',
  ],
  [
    'A withdrawn; C signed on a device that lacked the withdrawal',
    [A, withdrawn(A), signed('C', ['marketing'], { signedAt: day(15) })],
    all('Consent withdrawn'),
    'C withdrawn, A withdrawn',
  ],
  ['B and C signed apart', [wideB, wideC], [NO_PATIENT, 'C', NO_MARKETING], 'C current, B current'],
  [
    'B and C signed apart, B now expired',
    [{ ...wideB, expiresAt: day(5) }, wideC],
    all('Consent expired'),
    'C expired, B expired',
  ],
  [
    'B and C signed apart, B withdrawn',
    [wideB, wideC, withdrawn(wideB)],
    all('Consent withdrawn'),
    'C withdrawn, B withdrawn',
  ],
  [
    'B and C signed apart, then D marketing',
    [wideB, wideC, signed('D', ['marketing'], { after: [wideB, wideC] })],
    [NO_PATIENT, NO_INTERNAL, 'D'],
    'D current, C replaced, B replaced',
  ],
  [
    'A without expiry, then B, now expired',
    [A, signed('B', ['marketing'], { after: [A], expiresAt: day(5) })],
    all('Consent expired'),
    'B expired, A replaced',
  ],
  [
    'A expired and withdrawn',
    [{ ...A, expiresAt: day(5) }, withdrawn(A)],
    all('Consent withdrawn'),
    'A withdrawn',
  ],
  [
    'A, then B clinical on a device whose clock is a year slow',
    [A, { ...clinicalB, signedAt: day(-365) }],
    [NO_PATIENT, NO_INTERNAL, NO_MARKETING],
    'B current, A replaced',
  ],
  [
    'A withdrawn on a device whose clock is a year fast',
    [A, withdrawn(A, day(365))],
    all('Consent withdrawn'),
    'A withdrawn',
  ],
])('%s', (_history, records, expectedOutcomes, expectedStatuses) => {
  test('decides each purpose', () => expect(outcomes(records)).toEqual(expectedOutcomes));
  test('reads the same in the history', () => expect(statuses(records)).toBe(expectedStatuses));
});

test('a consent ends at the very moment of its expiry', () => {
  const records = [{ ...A, expiresAt: NOW.toISOString() }];
  expect(outcomes(records, new Date(NOW.getTime() - 1))).toContain('A');
  expect(outcomes(records)).toEqual(all('Consent expired'));
});

test('only forms signed apart ask for a new signature', () => {
  expect(consentState(history(wideB, wideC), NOW)).toMatchObject({ signedApart: true });
  expect(consentState(history(A, clinicalB), NOW)).toMatchObject({ signedApart: false });
});

test.each([
  ['the latest', [A, clinicalB], ['B']],
  ['either of two signed apart', [wideB, wideC], ['C', 'B']],
  ['the latest though expired', [{ ...A, expiresAt: day(5) }], ['A']],
  ['none twice', [A, clinicalB, withdrawn(clinicalB)], []],
])('which form can be withdrawn: %s', (_case, records, ids) => {
  const entries = consentHistory(history(...records), NOW).filter(canBeWithdrawn);
  expect(entries.map(({ consent }) => consent.id)).toEqual(ids);
});
