import { memoryDevice } from '@/testing/memoryDevice';

import { Documents } from './documents';
import { migrate } from './migrations';

function openStore() {
  const { device, disk, faults } = memoryDevice();
  const store = device.openStore('test');
  return { store, faults, values: disk.stores.get('test'), reopen: () => new Documents(store) };
}

test.each(['', 'x'])(
  'a document of several megabytes spills, with no emoji cut in two (%j)',
  async (prefix) => {
    const { reopen, values } = openStore();
    const text = prefix + '💉'.repeat(600_000) + '同'.repeat(400_000);
    await reopen().write(new Map([['chart', text]]));
    expect(values.size).toBeGreaterThan(3);

    const documents = reopen();
    expect((await documents.read('chart')) === text).toBe(true);
    await documents.write(new Map([['chart', 'small']]));
    expect([...values]).toEqual([['chart', '"small"']]);
  },
);

test('removed text is gone even if the removal of its keys fails', async () => {
  const { reopen, store, values } = openStore();
  store.removeMany = () => Promise.reject(new Error('Interrupted'));
  const documents = reopen();
  await documents.write(new Map([['chart', 'name'.repeat(200_000)]]));
  await documents.write(new Map([['chart', undefined]]));
  expect([...values.values()].join('')).toBe('');
  expect(await reopen().read('chart')).toBeUndefined();
});

test('a read error is never taken for an empty store', async () => {
  const { reopen, store } = openStore();
  store.getMany = () => Promise.reject(new Error('Row too big'));
  await expect(reopen().read('chart')).rejects.toThrow('Row too big');
});

test('each migration runs once, a failed one runs again, and a newer format is left alone', async () => {
  const { reopen, faults, values } = openStore();
  const steps = [
    async () => new Map([['count', 1]]),
    async (documents) => new Map([['count', (await documents.read('count')) + 1]]),
  ];
  await migrate(reopen(), steps.slice(0, 1));
  const { onWrite } = faults;
  faults.onWrite = () => Promise.reject(new Error('No space left on device'));
  await expect(migrate(reopen(), steps)).rejects.toMatchObject({ code: 'storage_failed' });
  faults.onWrite = onWrite;
  await migrate(reopen(), steps);
  await migrate(reopen(), steps);

  await expect(migrate(reopen(), steps.slice(0, 1))).rejects.toMatchObject({
    code: 'newer_format',
  });
  expect(Object.fromEntries(values)).toEqual({ count: '2', format: '2' });
});
