import { HOUR_MS, MINUTE_MS } from '@clinic/core';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';

import { dropPhotoCopies } from '@/platform/photoCopies';
import { localClinic } from '@/testing/localClinic';
import { memoryDevice } from '@/testing/memoryDevice';
import { disk, files } from '@/testing/phone/fileSystem';

import { newId } from '../ids';
import { openWorkspace } from '../workspace';
import { exportPhotos } from './exportPhotos';
import { keepExportFilesSwept } from './sweep';
import { addConsentedVisit } from './testing/consentedVisit';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/phone/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache() {}, clearDiskCache() {} } }));
jest.mock('@sentry/react-native', () => ({}));

const never = () => new Promise(() => {});
let clinic, visit, faults, stop;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['setImmediate', 'nextTick'] });
  disk.full = false;
  await dropPhotoCopies();
  shareAsync.mockReset().mockResolvedValue(undefined);
  const phone = memoryDevice();
  faults = phone.faults;
  clinic = await localClinic(phone.device);
  visit = await addConsentedVisit(clinic, ['Lips', 'Neck']);
  stop = new AbortController();
});
afterEach(() => jest.useRealTimers());

const run = (means = {}, photoIds = visit.photos.map(({ id }) => id)) =>
  exportPhotos(
    { patientId: clinic.patientId, purpose: 'marketing', photoIds, blockedCount: 0 },
    {
      sync: { records: () => Promise.reject(new Error('Offline')) },
      currentActor: () => clinic.actor,
      watermark: null,
      signal: stop.signal,
      onProgress() {},
      ...means,
    },
  );

/** As the app would find them after being killed. */
async function storedLogs() {
  const { device, identity } = clinic.workspace;
  const { records } = await openWorkspace(device, identity);
  return (await records.chart(clinic.patientId)).exportLogs;
}

async function expectNothingToLeave(exporting, message) {
  await expect(exporting).rejects.toThrow(message);
  expect(shareAsync).not.toHaveBeenCalled();
  expect([...files.keys()]).toEqual([]);
  expect(await storedLogs()).toEqual([]);
}

function whileLastPhotoIsRead(happen) {
  const { media } = clinic.workspace;
  const read = media.bytes.bind(media);
  jest
    .spyOn(media, 'bytes')
    .mockImplementationOnce(read)
    .mockImplementationOnce(async (key) => {
      const bytes = await read(key);
      await happen();
      return bytes;
    });
}

const arrive = (type, record) => clinic.arrive([{ type, record }]);
const withdraw = () => arrive('withdrawal', visit.build.withdrawal(visit.consent));
const markLips = (mark) => arrive('photo', { ...visit.photos[0], ...mark });
const signAgain = (scopes, fields = {}) =>
  arrive(
    'consent',
    visit.build.consent(visit.patient, scopes, { follows: [visit.consent.id], ...fields }),
  );

test('the file is whole and the log is stored before the sheet opens', async () => {
  let zip, logs;
  shareAsync.mockImplementation(async (uri) => {
    faults.onWrite = never;
    zip = await JSZip.loadAsync(files.get(uri).bytes, { checkCRC32: true });
    logs = await storedLogs();
  });
  await run();
  expect(await zip.file('002-visit-1-neck.jpg').async('nodebuffer')).toEqual(visit.jpegs[1]);
  expect(logs).toMatchObject([
    {
      purpose: 'marketing',
      photoIds: visit.photos.map(({ id }) => id),
      consentId: visit.consent.id,
      staffId: clinic.owner.id,
    },
  ]);
});

describe.each([
  ['a withdrawal', withdraw, 'Consent withdrawn'],
  ['a narrower form', () => signAgain(['training']), 'No marketing consent'],
  [
    'a deletion',
    () => arrive('patient', { ...visit.patient, deletedAt: new Date().toISOString() }),
    'has been deleted',
  ],
  ['a marketing mark', () => markLips({ neverForMarketing: true }), /Lips.*Never for marketing/],
  ['an error mark', () => markLips({ takenInError: { reason: 'Wrong' } }), /Lips.*Taken in error/],
])('%s stops everything', (_, happen, message) => {
  test('when the brief sync brings it', () =>
    expectNothingToLeave(run({ sync: { records: happen } }), message));

  test('when it arrives with the file almost done', () => {
    whileLastPhotoIsRead(happen);
    return expectNothingToLeave(run(), message);
  });
});

test('a consent that expires while the file is prepared stops it', async () => {
  await signAgain(['marketing'], { expiresAt: new Date(Date.now() + HOUR_MS).toISOString() });
  whileLastPhotoIsRead(() => jest.advanceTimersByTime(HOUR_MS));
  await expectNothingToLeave(run(), 'Consent expired');
});

test('a long export syncs again before it is handed over', async () => {
  const records = jest.fn().mockResolvedValueOnce(undefined).mockImplementation(withdraw);
  whileLastPhotoIsRead(() => jest.advanceTimersByTime(MINUTE_MS));
  await expectNothingToLeave(run({ sync: { records } }), 'Consent withdrawn');
});

test('a server that never answers holds the export up for 3 s', async () => {
  const records = () => {
    void Promise.resolve().then(() => jest.advanceTimersByTime(3000));
    return never();
  };
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await run({ sync: { records } }, [visit.photos[0].id]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a device that has never finished a sync exports nothing', async () => {
  await clinic.workspace.records.updateState(() => ({ syncedAt: null }));
  await expectNothingToLeave(run(), 'first sync');
});

test('no photos, another patient’s photo and a 201st photo are each refused', async () => {
  await expectNothingToLeave(run({}, []), 'Select photos');
  const { device } = clinic.workspace;
  await expectNothingToLeave(run({}, [visit.photos[0].id, newId(device)]), 'Select photos');

  const ids = Array.from({ length: 201 }, () => newId(device));
  await clinic.arrive(ids.map((id) => ({ type: 'photo', record: { ...visit.photos[0], id } })));
  await expectNothingToLeave(run({}, ids), 'up to 200');
});

test('Cancel does not wait for a stalled read, and frees the next export', async () => {
  whileLastPhotoIsRead(() => {
    stop.abort();
    return never();
  });
  await expectNothingToLeave(run(), 'stopped');
  await run({ signal: new AbortController().signal });
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a lock or a change of hands while preparing abandons the export', async () => {
  const startedByOwner = () => jest.fn().mockReturnValueOnce(clinic.actor);
  const locked = startedByOwner().mockImplementation(() => {
    throw new Error('The device is locked.');
  });
  await expectNothingToLeave(run({ currentActor: locked }), 'locked');
  const colleague = startedByOwner().mockReturnValue({ ...clinic.actor, staffId: 'other' });
  await expectNothingToLeave(run({ currentActor: colleague }), 'stopped');
});

test('missing originals are all named, and their thumbnails never stand in', async () => {
  await clinic.workspace.media.folder.remove(visit.photos.map(({ mediaKey }) => mediaKey));
  await expectNothingToLeave(run(), /originals of Lips .*, Neck .*Connect to fetch them/);
});

test('a damaged original is reported', async () => {
  await clinic.workspace.media.add(visit.photos[1].mediaKey, visit.jpegs[1].subarray(0, 900));
  await expectNothingToLeave(run(), /Neck .* is damaged/);
});

test('a watermark that fails or shrinks the photo is never replaced by an unmarked one', async () => {
  const failing = () => Promise.reject(new Error('No snapshot'));
  await expectNothingToLeave(run({ watermark: failing }), 'watermark couldn’t be drawn');
  const shrinking = () => clinic.workspace.media.bytes(visit.photos[0].thumbKey);
  await expectNothingToLeave(run({ watermark: shrinking }), 'watermark couldn’t be drawn');
});

test('with no room for the file, or for the log, nothing leaves', async () => {
  whileLastPhotoIsRead(() => (disk.full = true));
  await expectNothingToLeave(run(), 'storage may be full');
  disk.full = false;

  const { onWrite } = faults;
  faults.onWrite = jest.fn(onWrite).mockRejectedValueOnce(new Error('No space left on device'));
  await expectNothingToLeave(run(), 'storage may be full');
});

test('a file that a purge clears away half written is not logged', async () => {
  const currentActor = jest
    .fn()
    .mockReturnValueOnce(clinic.actor)
    .mockImplementation(() => {
      void dropPhotoCopies();
      return clinic.actor;
    });
  await expectNothingToLeave(run({ currentActor }), 'cleared from this device');
});

test('a second export is refused while one runs, but not by a sheet that never reports', async () => {
  const opened = new Promise((resolve) =>
    shareAsync.mockImplementationOnce(() => {
      resolve();
      return never();
    }),
  );
  const first = run();
  await expect(run()).rejects.toThrow('still under way');
  await opened;
  await jest.advanceTimersByTimeAsync(2000);
  await first;
  await run();
  expect(await storedLogs()).toHaveLength(2);
});

test('a sheet that refuses to open is reported, and its file is deleted', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
  await expect(run()).rejects.toThrow('share sheet didn’t open');
  expect(files.size).toBe(0);
});

test('a file stays for an hour, and is then swept', async () => {
  await run();
  keepExportFilesSwept();
  jest.advanceTimersByTime(58 * MINUTE_MS);
  expect(files.size).toBe(1);
  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(files.size).toBe(0);
});

test.each([2, -2])('a launch %i hours from the export sweeps its file', async (hours) => {
  await run();
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  keepExportFilesSwept();
  expect(files.size).toBe(0);
});

test('a purge or a sign-out drops export files at once', async () => {
  await run();
  expect(files.size).toBe(1);
  await dropPhotoCopies();
  expect(files.size).toBe(0);
});
