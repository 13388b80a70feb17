import { followedWithdrawal, openTakedowns } from './takedowns';
import { NOW, day, history, signed, withdrawn } from './testing/histories';

const A = signed('A', ['patient_share', 'training', 'marketing']);
const again = signed('C', ['training', 'marketing'], { after: [A, withdrawn(A)] });

const exported = (purpose, onDay, fields = {}) => ({
  id: purpose,
  purpose,
  photoIds: ['lips', 'neck'],
  consentId: 'A',
  createdAt: day(onDay),
  ...fields,
});
const exportLogs = [exported('patient', 2), exported('internal', 3), exported('marketing', 4)];

const listed = (records, chart = {}) =>
  openTakedowns(
    { ...history(...records), exportLogs, photos: [], takedowns: [], ...chart },
    NOW,
  ).map(({ exportLog, photoIds, reasons }) => `${exportLog.id} ${photoIds}: ${reasons}`);

test('exports that consent still covers are not listed', () => {
  expect(listed([A])).toEqual([]);
  expect(listed([A, withdrawn(A), again])).toEqual([]);
});

test.each([
  ['Consent withdrawn', [A, withdrawn(A)]],
  ['Consent expired', [{ ...A, expiresAt: day(5) }]],
])('%s lists marketing and internal exports, newest first', (reason, records) => {
  expect(listed(records)).toEqual([
    `marketing lips,neck: ${reason}`,
    `internal lips,neck: ${reason}`,
  ]);
});

test.each([
  ['signed after', [A]],
  ['signed apart', []],
])('a narrower form %s lists only the purpose that it dropped', (_how, after) => {
  expect(listed([A, signed('B', ['training'], { after })])).toEqual([
    'marketing lips,neck: No marketing consent',
  ]);
});

test('a photo marked later is listed alone', () => {
  expect(listed([A], { photos: [{ id: 'neck', neverForMarketing: true }] })).toEqual([
    'marketing neck: Never for marketing',
  ]);
  expect(listed([A], { photos: [{ id: 'lips', takenInError: { reason: 'Not her' } }] })).toEqual([
    'marketing lips: Taken in error',
    'internal lips: Taken in error',
  ]);
});

test('ticking off covers only those photos of that export', () => {
  const takedowns = [{ exportLogId: 'marketing', photoIds: ['neck'] }];
  expect(listed([A, withdrawn(A)], { takedowns })).toEqual([
    'marketing lips: Consent withdrawn',
    'internal lips,neck: Consent withdrawn',
  ]);
});

test.each([
  ['before the withdrawal', exported('marketing', 9), false],
  ['at the same moment', exported('marketing', 10), true],
  ['after it', exported('patient', 11), true],
  ['after it, under a form that followed it', exported('marketing', 11, { consentId: 'C' }), false],
])('whether an export made %s is flagged', (_when, log, flagged) => {
  expect(followedWithdrawal(log, history(A, withdrawn(A, day(10)), again))).toBe(flagged);
});

test('a flagged export outlasts a new signature, until it is ticked off', () => {
  const records = [A, withdrawn(A, day(10)), again];
  const late = { exportLogs: [exported('marketing', 11)] };
  expect(listed(records, late)).toEqual(['marketing lips,neck: Exported after a withdrawal']);

  const takedowns = [{ exportLogId: 'marketing', photoIds: ['lips', 'neck'] }];
  expect(listed(records, { ...late, takedowns })).toEqual([]);
});
