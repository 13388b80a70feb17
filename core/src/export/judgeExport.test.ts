import { judgeExport } from './judgeExport';

const PHOTOS = [
  { id: 'plain', takenInError: null, neverForMarketing: false },
  { id: 'private', takenInError: null, neverForMarketing: true },
  { id: 'mistake', takenInError: { reason: 'Wrong patient' }, neverForMarketing: false },
];

function outcomes(purpose, scopes) {
  const consent = { id: 'A', scopes, follows: [], expiresAt: null, signedAt: '2027-01-01' };
  const history = { consents: [consent], withdrawals: [] };
  const { allowed, blocked } = judgeExport(purpose, PHOTOS, history, new Date('2027-01-07'));
  expect(allowed.length + blocked.size).toBe(PHOTOS.length);
  return PHOTOS.map((photo) => (allowed.includes(photo) ? 'allowed' : blocked.get(photo.id)));
}

test.each([
  ['patient', 'patient_share', 'allowed'],
  ['internal', 'training', 'allowed'],
  ['marketing', 'marketing', 'Never for marketing'],
])('with consent for %s, only a photo’s marks block it', (purpose, scope, privatePhoto) => {
  expect(outcomes(purpose, ['clinical', scope])).toEqual([
    'allowed',
    privatePhoto,
    'Taken in error',
  ]);
});

test('without consent, its reason blocks every photo', () => {
  expect(outcomes('marketing', ['clinical', 'training'])).toEqual(
    Array(3).fill('No marketing consent'),
  );
});
