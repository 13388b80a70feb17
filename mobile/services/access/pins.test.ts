import { OWNER_PIN, localClinic } from '@/testing/localClinic';
import { memoryDevice } from '@/testing/memoryDevice';

import { openWorkspace } from '../workspace';
import { PinGuard, makePinSecret } from './pins';

const NURSE_PIN = '123456';
let now, hardware, guard, ownerId, nurseId, restart;

beforeEach(async () => {
  now = { wall: Date.UTC(2027, 0, 1), steady: 0 };
  hardware = memoryDevice(() => ({ ...now }));
  const { workspace, owner, arrive } = await localClinic(hardware.device);
  [ownerId, nurseId] = [owner.id, crypto.randomUUID()];
  await arrive([
    {
      type: 'staff',
      record: {
        ...owner,
        id: nurseId,
        role: 'staff',
        ...(await makePinSecret(hardware.device, NURSE_PIN)),
      },
    },
  ]);
  restart = async () => {
    now.steady = 0;
    guard = new PinGuard(await openWorkspace(hardware.device, workspace.identity));
  };
  await restart();
});

async function fail(times) {
  for (let time = 1; time < times; time++) await guard.judge(ownerId, '9999');
  return guard.judge(ownerId, '9999');
}

test('PINs are strings, and a six-digit one does not fail at its fourth digit', async () => {
  expect(await guard.judge(ownerId, '42')).toEqual({ kind: 'incomplete' });
  expect(await guard.judge(ownerId, OWNER_PIN)).toEqual({ kind: 'accepted' });
  expect(await guard.judge(nurseId, '1234')).toEqual({ kind: 'incomplete' });
  expect(await guard.judge(nurseId, NURSE_PIN)).toEqual({ kind: 'accepted' });
});

test('the same PIN hashes differently each time, and a bad one is refused', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => makePinSecret(hardware.device, '1234')),
  );
  expect(first.pinHash).not.toBe(second.pinHash);
  for (const pin of ['123', '1234567', '12a4']) {
    await expect(makePinSecret(hardware.device, pin)).rejects.toThrow('A PIN is 4 to 6 digits.');
  }
});

test('five failures refuse even the right PIN for 60 s, and colleagues can still unlock', async () => {
  expect(await fail(4)).toEqual({ kind: 'wrong', triesLeft: 1 });
  expect(await fail(1)).toEqual({ kind: 'coolingDown' });
  now.steady += 59_999;
  expect(await guard.judge(ownerId, OWNER_PIN)).toEqual({ kind: 'coolingDown' });
  expect(await guard.judge(nurseId, NURSE_PIN)).toEqual({ kind: 'accepted' });
  now.steady += 1;
  expect(await guard.judge(ownerId, OWNER_PIN)).toEqual({ kind: 'accepted' });
});

test('failures and the cooldown survive a restart, and a right PIN clears them', async () => {
  await fail(3);
  await guard.judge(ownerId, OWNER_PIN);
  await restart();
  await fail(4);
  await restart();
  expect(await fail(1)).toEqual({ kind: 'coolingDown' });
  now.wall += 20_000;
  await restart();
  expect(guard.cooldownLeftMs(ownerId)).toBe(40_000);
});

test('changing the clock neither ends the wait nor makes it longer than 60 s', async () => {
  await fail(5);
  now.wall += 3_600_000;
  expect(guard.cooldownLeftMs(ownerId)).toBe(60_000);
  now.wall -= 9_000_000;
  await restart();
  expect(guard.cooldownLeftMs(ownerId)).toBe(60_000);
});

test('a full disk gives no extra tries', async () => {
  hardware.faults.onWrite = () => Promise.reject(new Error('No space left on device'));
  expect(await fail(5)).toEqual({ kind: 'coolingDown' });
});
