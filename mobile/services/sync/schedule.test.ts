import { MAYA, localClinic } from '@/testing/localClinic';
import { memoryDevice } from '@/testing/memoryDevice';

import { savePatient } from '../patients/patientDetails';
import { scheduleSync } from './schedule';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => jest.useRealTimers());

async function scheduled(succeeds) {
  const { actor, workspace } = await localClinic(memoryDevice().device);
  const start = Date.now();
  const seconds = [];
  const schedule = scheduleSync(workspace.records, async () => {
    seconds.push((Date.now() - start) / 1000);
    if (!succeeds()) throw new Error('Offline');
  });
  return { actor, seconds, ...schedule };
}

test('it runs at once, every 30 s and after a change, until stopped', async () => {
  const { actor, seconds, stop } = await scheduled(() => true);
  await jest.advanceTimersByTimeAsync(61_000);
  await savePatient(actor, crypto.randomUUID(), MAYA, null);
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(seconds).toEqual([0, 30, 60, 61.2]);
});

test('failures back off, up to the usual interval', async () => {
  const { seconds } = await scheduled(() => false);
  await jest.advanceTimersByTimeAsync(95_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});
