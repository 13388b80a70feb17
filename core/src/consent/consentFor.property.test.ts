import fc from 'fast-check';

import { consentHistory } from './consentHistory';
import { consentFor } from './consentState';
import { day, history, signed, withdrawn } from './testing/histories';

// Three devices with wrong clocks sign, withdraw and sync in part. The oracle shares nothing with
// the rule: it never reads `follows`, and tells what came after what from vector clocks.

const DEVICES = [0, 1, 2];
const NEEDS = {
  patient: ['patient_share', 'No patient sharing consent'],
  internal: ['training', 'No internal training consent'],
  marketing: ['marketing', 'No marketing consent'],
};

const cameBefore = (first, second) =>
  first !== second && first.vector.every((count, device) => count <= second.vector[device]);

function oracle(purpose, events, today) {
  const signings = events.filter(({ kind }) => kind === 'sign');
  if (signings.length === 0) return { allowed: false, reason: 'No consent on file' };

  const [scope, scopeMissing] = NEEDS[purpose];
  const objections = new Set();
  let deciding;
  for (const signing of signings) {
    if (signings.some((other) => cameBefore(signing, other))) continue;
    for (const event of events) {
      if (event.kind === 'withdraw' && !cameBefore(event, signing)) {
        objections.add('Consent withdrawn');
      }
    }
    if (signing.endsOn !== null && today >= signing.endsOn) objections.add('Consent expired');
    if (!signing.ticked.includes(scope)) objections.add(scopeMissing);
    if (!deciding || signing.record.signedAt > deciding.record.signedAt) deciding = signing;
  }
  const reason = ['Consent withdrawn', 'Consent expired', scopeMissing].find((each) =>
    objections.has(each),
  );
  return reason ? { allowed: false, reason } : { allowed: true, consentId: deciding.record.id };
}

/** Yields what the acting device holds after each step. */
function* play(steps) {
  const server = [];
  const devices = DEVICES.map(() => ({ held: new Set(), unsent: [], cursor: 0 }));
  for (const [at, step] of steps.entries()) {
    const device = devices[step.device];
    const held = [...device.held];
    const after = held.map(({ record }) => record);
    const time = new Date(Date.parse(day(step.clockSays)) + at).toISOString();

    const make = (record) => {
      const vector = DEVICES.map((each) => Math.max(0, ...held.map((event) => event.vector[each])));
      vector[step.device]++;
      const event = { ...step, vector, record: { ...record, id: `record ${at}` } };
      device.held.add(event);
      device.unsent.push(event);
    };

    if (step.kind === 'sign') {
      const expiresAt = step.endsOn === null ? null : day(step.endsOn);
      make(signed('', step.ticked, { after, signedAt: time, expiresAt }));
    } else if (step.kind === 'withdraw') {
      const last = held.findLast(({ kind }) => kind === 'sign');
      if (last) make(withdrawn(last.record, time));
    } else {
      server.push(...device.unsent.splice(0, step.pushed));
      const page = server.slice(device.cursor, device.cursor + step.pulled);
      page.forEach((event) => device.held.add(event));
      device.cursor += page.length;
    }
    yield { events: [...device.held].sort((a, b) => a.arrival - b.arrival), today: step.clockSays };
  }
}

const anyDay = fc.integer({ min: 1, max: 30 });
const anyStep = fc.record({
  kind: fc.constantFrom('sign', 'sign', 'withdraw', 'sync', 'sync', 'sync'),
  device: fc.constantFrom(...DEVICES),
  clockSays: anyDay,
  ticked: fc.subarray(['patient_share', 'training', 'marketing']),
  endsOn: fc.option(anyDay, { freq: 2 }),
  pushed: fc.nat(4),
  pulled: fc.nat(8),
  arrival: fc.nat(),
});

test('no history allows an export that the rules forbid, or refuses one that they allow', () => {
  const seen = new Set();
  const agreesWithOracle = (steps) => {
    for (const { events, today } of play(steps)) {
      const records = history(...events.map(({ record }) => record));
      const now = new Date(day(today));
      const current = consentHistory(records, now).filter(({ status }) => status === 'current');
      for (const purpose of Object.keys(NEEDS)) {
        const expected = oracle(purpose, events, today);
        expect(consentFor(purpose, records, now)).toEqual(expected);
        expect(current.length > 0).toBe(expected.allowed || expected.reason === NEEDS[purpose][1]);
        seen.add(expected.reason ?? (current.length > 1 ? 'allowed by two' : 'allowed'));
      }
    }
  };
  const anyHistory = fc.array(anyStep, { maxLength: 30, size: 'max' });
  fc.assert(fc.property(anyHistory, agreesWithOracle), { seed: 4, numRuns: 300 });
  // All six reasons, and an export allowed by one form and by two signed apart.
  expect(seen.size).toBe(8);
});
