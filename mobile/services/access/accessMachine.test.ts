import fc from 'fast-check';

import { accessOf, coldStart, nextAccess } from './accessMachine';

const MINUTE = 60_000;
const OPEN = {
  account: 'open',
  ownerId: 'owner',
  activeStaffIds: ['owner', 'nurse'],
  autoLockMs: 5 * MINUTE,
};

function device(standing = OPEN) {
  const now = { wall: 1e12, steady: 0 };
  let state = coldStart({ ...now });
  const send = (type, fields = {}) =>
    accessOf((state = nextAccess(state, { type, ...fields }, { ...now })));
  send('standingChanged', { standing });
  return {
    now,
    send,
    state: () => state,
    pin: (staffId) => send('pinAccepted', { staffId }),
    password: () => send('ownerVerified', { grant: 'grant', at: { ...now } }),
    handOver: () => send('handedOver', { patientId: 'p', templateId: 't' }),
    pass(wall, steady = wall) {
      now.wall += wall;
      now.steady += steady;
    },
  };
}

test.each([
  ['five idle minutes', 5 * MINUTE, 5 * MINUTE, 'locked'],
  ['a moment less', 5 * MINUTE - 1, 5 * MINUTE - 1, 'staff'],
  ['a sleep that stops the steady clock', 60 * MINUTE, 0, 'locked'],
  ['a clock set back', -MINUTE, 1000, 'locked'],
  ['a clock held back while time passes', 1000, 5 * MINUTE, 'locked'],
])('a touch after %s', (_, wall, steady, expected) => {
  const { pin, pass, send } = device();
  pin('nurse');
  pass(wall, steady);
  expect(send('activity')).toBe(expected);
});

test.each([
  [29_000, 'staff'],
  [30_000, 'locked'],
])('back from %d ms in the permission dialog: %s', (ms, expected) => {
  const { pin, pass, send } = device();
  pin('nurse');
  send('permissionDialog', { open: true });
  send('presenceChanged', { presence: 'background' });
  pass(ms, 0);
  expect(send('presenceChanged', { presence: 'active' })).toBe(expected);
});

test.each(['gated', 'signedOut'])('becoming %s waits for a signing to end', (account) => {
  const { pin, handOver, send } = device();
  pin('nurse');
  handOver();
  expect(send('standingChanged', { standing: { ...OPEN, account } })).toBe('patient');
  expect(pin('nurse')).toBe(account);
});

test('the witness is who handed over, and whoever takes the device back returns to the patient', () => {
  const { pin, handOver, state } = device();
  pin('nurse');
  handOver();
  expect(state().holder.signing.witnessStaffId).toBe('nurse');
  pin('owner');
  expect(state().holder).toEqual({ kind: 'staff', staffId: 'owner', patientId: 'p' });
});

test('a grant lasts five minutes, however busy the Owner is', () => {
  const { pin, password, pass, send, state } = device();
  pin('owner');
  password();
  pass(4 * MINUTE);
  send('activity');
  expect(state().grant).not.toBeNull();
  pass(MINUTE);
  expect(send('activity')).toBe('staff');
  expect(state().grant).toBeNull();
});

const person = fc.constantFrom('owner', 'owner', 'nurse', 'stranger');
const standing = fc.record({
  account: fc.constantFrom('open', 'open', 'open', 'gated', 'signedOut'),
  ownerId: fc.constant('owner'),
  activeStaffIds: fc.constantFrom(['owner'], ['owner', 'nurse']),
  autoLockMs: fc.constantFrom(MINUTE, 5 * MINUTE, 30 * MINUTE),
});
const event = fc.oneof(
  { weight: 2, arbitrary: fc.tuple(fc.constant('pinAccepted'), fc.record({ staffId: person })) },
  { weight: 2, arbitrary: fc.constant(['ownerVerified']) },
  {
    weight: 3,
    arbitrary: fc.tuple(
      fc.constantFrom('activity', 'activity', 'tick', 'lock', 'handedOver', 'grantRefused'),
    ),
  },
  fc.tuple(fc.constant('standingChanged'), fc.record({ standing })),
  fc.tuple(
    fc.constant('presenceChanged'),
    fc.record({ presence: fc.constantFrom('active', 'active', 'unfocused', 'background') }),
  ),
  fc.tuple(fc.constant('permissionDialog'), fc.record({ open: fc.boolean() })),
);
const rarely = (arbitrary) => fc.oneof({ weight: 8, arbitrary: fc.constant(0) }, arbitrary);
const step = fc.record({
  event,
  awake: fc.oneof({ weight: 4, arbitrary: fc.nat(20_000) }, fc.nat(6 * MINUTE)),
  jump: rarely(fc.integer({ min: -10 * MINUTE, max: 10 * MINUTE })),
});

test('no path reaches staff screens without a right PIN, or a grant without a fresh password', () => {
  const reached = { staff: 0, settings: 0 };
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      const { now, send, pass, password, handOver, state } = device();
      const history = [];
      for (const {
        event: [type, fields],
        awake,
        jump,
      } of steps) {
        pass(awake + jump, awake);
        const access =
          type === 'ownerVerified'
            ? password()
            : type === 'handedOver'
              ? handOver()
              : send(type, fields);
        history.push({ type, ...fields, ...now, access, limit: state().standing.autoLockMs });
        const since = (wanted) =>
          history.slice(history.findLastIndex((past) => past.type === wanted));

        if (access === 'staff') {
          reached.staff += 1;
          const [pin, ...later] = since('pinAccepted');
          expect(pin).toMatchObject({ type: 'pinAccepted', staffId: state().holder.staffId });
          expect(state().standing.activeStaffIds).toContain(pin.staffId);
          expect(
            later.filter(
              (past) => past.type === 'lock' || !['staff', 'gated'].includes(past.access),
            ),
          ).toEqual([]);
          const active = history.findLast((past) =>
            ['pinAccepted', 'activity', 'ownerVerified'].includes(past.type),
          );
          expect(Math.max(now.steady - active.steady, now.wall - active.wall)).toBeLessThan(
            history.at(-1).limit,
          );
          if (state().presence === 'background') {
            expect(now.steady - since('permissionDialog')[0].steady).toBeLessThan(30_000);
            expect(since('permissionDialog')[0].open).toBe(true);
          }
        }
        if (state().grant) {
          expect(['staff', 'gated']).toContain(access);
          if (access === 'staff') reached.settings += 1;
          expect(state().holder?.staffId ?? 'owner').toBe('owner');
          const [verified, ...later] = since('ownerVerified');
          expect(verified.type).toBe('ownerVerified');
          expect(Math.max(now.steady - verified.steady, now.wall - verified.wall)).toBeLessThan(
            5 * MINUTE,
          );
          expect(
            later.filter(
              (past) => ['lock', 'pinAccepted'].includes(past.type) || past.access === 'patient',
            ),
          ).toEqual([]);
        }
      }
    }),
    { seed: 5, numRuns: 400 },
  );
  expect(reached.staff).toBeGreaterThan(1000);
  expect(reached.settings).toBeGreaterThan(200);
});
