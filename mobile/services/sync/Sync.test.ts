import { DAY_MS, TEXT_LIMITS, consentFor } from '@clinic/core';
import { startStandIn } from '@clinic/server/src/standIn';
import range from 'lodash/range';

import { OWNER, SampleClinic } from '../../../demo/SampleClinic';
import { PinGuard } from '../access/pins';
import { Installation } from '../account/Installation';
import { signOut } from '../account/signOut';
import { addStaff, deletePatient, editClinic, purgePatient, resetPin } from '../ownerActions';
import { saveWork } from '../saveWork';
import { localSubscription } from '../subscription/localSubscription';
import { keepUnfinished } from '../unfinished';
import { syncStatus } from './status';
import { answer, deliver, interceptRequests } from './testing/network';
import { TestDevice } from './testing/TestDevice';
import { FAILED_AFTER } from './uploads';

let server, serverAheadMs, clinic, device;

beforeEach(async () => {
  serverAheadMs = 0;
  server = await startStandIn({ now: () => new Date(Date.now() + serverAheadMs) });
  clinic = await SampleClinic.create(server.url);
  device = await TestDevice.join(clinic);
});

afterEach(async () => {
  interceptRequests(deliver);
  await server.close();
});

const statusOf = ({ snapshot, sync }) =>
  syncStatus(snapshot.queue.items, snapshot.state.signIn.refused, sync.activity.getState()).text;
const mediaOn = async ({ workspace }) =>
  (await workspace.media.folder.list()).map(({ key }) => key).sort();

test('offline work waits, counted by record, and is sent once the server is back', async () => {
  server.switches.offline = true;
  const patient = await device.addPatient();
  await device.takePhoto(patient);
  await expect(device.sync.everything()).rejects.toMatchObject({ code: 'offline' });
  expect(statusOf(device)).toBe('3 waiting · Offline');
  expect((await device.chart(patient)).photos).toMatchObject([{ uploadState: 'pending' }]);

  server.switches.offline = false;
  await device.sync.everything();
  expect(statusOf(device)).toBe('Up to date');
  expect(await clinic.stored('photo')).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a photo is failed after repeated errors, and a later sync uploads it', async () => {
  const patient = await device.addPatient();
  const [stuck] = [await device.takePhoto(patient), await device.takePhoto(patient)];
  const mend = interceptRequests(async (request) =>
    request.url.includes(stuck.thumbKey) ? answer(request, 502, '') : deliver(request),
  );
  const states = async () =>
    (await device.chart(patient)).photos.map(({ uploadState }) => uploadState);
  for (let tries = 0; tries < FAILED_AFTER; tries++) {
    expect((await states())[0]).toBe('pending');
    await expect(device.sync.everything()).rejects.toMatchObject({ code: 'unavailable' });
  }
  expect(await states()).toEqual(['failed', 'uploaded']);

  mend();
  await device.sync.everything();
  expect(await states()).toEqual(['uploaded', 'uploaded']);
});

test.each([
  ['airplane mode', false, 'pending'],
  ['an unreachable server', true, 'failed'],
])('repeated tries with %s (connected: %s) leave a photo %s', async (_, connected, uploadState) => {
  device.hardware.device.isConnected = async () => connected;
  server.switches.offline = true;
  const patient = await device.addPatient();
  await device.takePhoto(patient);
  for (let tries = 0; tries < FAILED_AFTER; tries++)
    await expect(device.sync.everything()).rejects.toThrow();
  expect((await device.chart(patient)).photos).toMatchObject([{ uploadState }]);

  server.switches.offline = false;
  await device.sync.everything();
  expect((await device.chart(patient)).photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a hung upload does not delay a withdrawal', async () => {
  const patient = await device.addPatient();
  const consent = await device.sign(patient);
  await new Promise((uploadBegan) => {
    interceptRequests((request) =>
      request.method === 'put' ? new Promise(() => uploadBegan(null)) : deliver(request),
    );
    void device.sync.everything();
  });
  await device.withdraw(consent);
  await device.sync.records();
  expect(await clinic.stored('withdrawal')).toHaveLength(1);
});

test('a Wi-Fi sign-in page that answers 200 confirms nothing', async () => {
  const patient = await device.addPatient();
  await device.takePhoto(patient);
  for (const method of ['post', 'put']) {
    interceptRequests(async (request) =>
      request.method === method ? answer(request, 200, '<html>') : deliver(request),
    );
    await expect(device.sync.everything()).rejects.toMatchObject({ code: 'bad_reply' });
    expect(device.snapshot.queue.items).toHaveLength(method === 'post' ? 4 : 1);
  }
});

test('a 401 keeps the queue and asks for the Owner', async () => {
  await device.addPatient();
  server.switches.unauthorized = true;
  await expect(device.sync.everything()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(statusOf(device)).toBe('1 waiting · The Owner must sign in again');

  server.switches.unauthorized = false;
  await device.signIn();
  expect(statusOf(device)).toBe('Up to date');
  expect(await clinic.stored('patient')).toHaveLength(1);
});

test('a refused record is set aside with its dependants, blocks nothing, and goes once corrected', async () => {
  const minor = await device.addPatient({ dateOfBirth: `${new Date().getFullYear() - 5}-01-01` });
  await device.takePhoto(minor);
  const other = await device.addPatient();
  await device.sync.everything();
  expect(statusOf(device)).toBe('3 set aside by the server');
  expect(await clinic.stored('patient')).toEqual([other]);

  await device.editPatient(minor, { dateOfBirth: '1990-01-01' });
  await device.sync.retry();
  expect(statusOf(device)).toBe('Up to date');
  expect(await clinic.stored('photo')).toMatchObject([
    { patientId: minor.id, uploadState: 'uploaded' },
  ]);
});

test('a refused edit is dropped when a later edit of that field is stored', async () => {
  const patient = await device.addPatient();
  await device.editPatient(patient, { dateOfBirth: `${new Date().getFullYear() - 5}-01-01` });
  await device.sync.everything();
  await device.editPatient(patient, { dateOfBirth: '1990-01-01' });
  await device.sync.everything();
  expect(statusOf(device)).toBe('Up to date');
  expect((await device.chart(patient)).patient.dateOfBirth).toBe('1990-01-01');
});

test('edits to different fields merge', async () => {
  const patient = await device.addPatient();
  await device.sync.records();
  const second = await TestDevice.join(clinic);
  await device.editPatient(patient, { phone: '0161 496 0000' });
  await second.editPatient(patient, { notes: 'Prefers mornings' });
  for (const each of [device, second, device]) await each.sync.records();
  for (const each of [device, second]) {
    expect((await each.chart(patient)).patient).toMatchObject({
      phone: '0161 496 0000',
      notes: 'Prefers mornings',
    });
  }
});

test('pushes stay within the limits, and a pull of several pages counts as synced only at its end', async () => {
  const patient = await device.addPatient();
  const bodySnapshot = '同'.repeat(TEXT_LIMITS.templateBody);
  const create = [
    ...range(250).map(() => ({
      type: 'consent',
      record: clinic.build.consent(patient, [], { bodySnapshot }),
    })),
    ...range(700).map(() => ({ type: 'visit', record: clinic.build.visit(patient) })),
  ];
  const second = await TestDevice.join(clinic);
  const { syncedAt } = second.snapshot.state;
  await saveWork(device.workspace, patient.id, () => ({ create }));
  await device.sync.records();
  expect(statusOf(device)).toBe('Up to date');

  let pages = 0;
  const mend = interceptRequests((request) =>
    pages++ ? Promise.reject(new Error('Lost')) : deliver(request),
  );
  await expect(second.sync.records()).rejects.toMatchObject({ code: 'offline' });
  expect(second.snapshot.state.syncedAt).toBe(syncedAt);
  mend();
  await second.sync.records();
  await second.restart();
  expect(await second.chart(patient)).toEqual(await device.chart(patient));
});

test('the Owner’s changes need a connection and a fresh grant, and are never queued', async () => {
  server.switches.offline = true;
  await expect(editClinic(device, { name: 'Offline' })).rejects.toMatchObject({ code: 'offline' });
  server.switches.offline = false;
  serverAheadMs = 5 * 60_000 + 1;
  await expect(editClinic(device, { name: 'Stale' })).rejects.toMatchObject({
    code: 'reauth_required',
  });
  expect(device.snapshot.queue.items).toEqual([]);
  expect(device.snapshot.clinicRecords.clinic.name).toBe('Juniper Skin Clinic');
});

test('the cache and the queue hold no PIN hash, salt, password, token or grant', async () => {
  await addStaff(device, { id: crypto.randomUUID(), displayName: 'Noor', pin: '739215' });
  await resetPin(device, clinic.founding.owner.id, '864203');
  await device.takePhoto(await device.addPatient());
  const hashes = (await clinic.stored('staff')).flatMap(({ pinHash, pinSalt }) => [
    pinHash,
    pinSalt,
  ]);
  expect(hashes).toHaveLength(4);
  for (const secret of [
    ...hashes,
    '"739215"',
    '"864203"',
    OWNER.password,
    device.token,
    device.grant,
  ]) {
    expect(device.storedText()).not.toContain(secret);
  }
  expect([...device.hardware.disk.secrets.values()].join()).toContain(hashes[0]);
});

test('a lost PIN hash refuses every PIN until the Owner signs in', async () => {
  device.hardware.disk.secrets.clear();
  await device.restart();
  const judge = () => new PinGuard(device.workspace).judge(clinic.founding.owner.id, OWNER.pin);
  expect(await judge()).toEqual({ kind: 'noPinOnDevice' });
  await device.signIn();
  expect(await judge()).toEqual({ kind: 'accepted' });
});

test('the cache evicts the least recently used files, and never an unsent one', async () => {
  const patient = await device.addPatient();
  const [used, unused] = [await device.takePhoto(patient), await device.takePhoto(patient)];
  await device.sync.everything();
  const unsent = await device.takePhoto(patient);
  device.clockAheadMs = 1000;
  const { length } = await device.workspace.media.bytes(used.mediaKey);

  await device.workspace.media.trim(length);
  expect(await mediaOn(device)).toEqual([used.mediaKey, unsent.mediaKey, unsent.thumbKey].sort());
  expect(await device.workspace.media.bytes(unused.mediaKey)).toHaveLength(length);
});

test('a device that was offline through a purge erases its copy and brings nothing back', async () => {
  const patient = await device.addPatient({ lastName: 'Vanishing' });
  await device.takePhoto(patient);
  await device.sync.everything();
  const stale = await TestDevice.join(clinic);
  await stale.takePhoto(patient);
  await stale.editPatient(patient, { notes: 'Ms Vanishing rang' });
  keepUnfinished(stale.workspace, {
    kind: 'details',
    patientId: patient.id,
    typed: { lastName: 'Vanishing-Smith' },
  });

  // A chart so large that it spills, on a device that has not opened it since it started.
  const visits = range(100).map(() => ({
    ...clinic.build.visit(patient),
    note: 'Vanishing '.repeat(399).trim(),
  }));
  await saveWork(stale.workspace, patient.id, () => ({
    create: visits.map((record) => ({ type: 'visit', record })),
  }));
  await stale.restart();

  await deletePatient(device, patient.id);
  await expect(purgePatient(device, patient.id)).rejects.toMatchObject({ code: 'purge_too_early' });
  serverAheadMs = 31 * DAY_MS;
  await device.signIn();
  await purgePatient(device, patient.id);
  await stale.signIn();
  await stale.sync.everything();

  for (const each of [device, stale]) {
    expect(each.storedText()).not.toMatch(/vanishing/i);
    expect(await mediaOn(each)).toEqual([]);
    expect(statusOf(each)).toBe('Up to date');
  }
  await clinic.signInAgain();
  expect([...(await clinic.stored('patient')), ...(await clinic.stored('photo'))]).toEqual([]);
  await expect(stale.takePhoto(patient)).rejects.toMatchObject({ code: 'purged' });
  expect(await mediaOn(stale)).toEqual([]);
});

test('a device too full to store a pull still sends its withdrawal', async () => {
  await device.withdraw(await device.sign(await device.addPatient()));
  device.hardware.faults.onWrite = () => Promise.reject(new Error('No space left on device'));
  await expect(device.sync.records()).rejects.toMatchObject({ code: 'storage_failed' });
  const history = {
    consents: await clinic.stored('consent'),
    withdrawals: await clinic.stored('withdrawal'),
  };
  expect(consentFor('marketing', history, new Date())).toEqual({
    allowed: false,
    reason: 'Consent withdrawn',
  });
});

test('signing out keeps unsynced work, and erases the copy once the server holds everything', async () => {
  const leave = async () => signOut(await Installation.open(device.hardware.device), device.sync);
  await device.takePhoto(await device.addPatient());
  server.switches.offline = true;
  await leave();
  expect([...device.hardware.disk.secrets.values()]).not.toContain(device.token);

  server.switches.offline = false;
  await device.restart();
  await device.signIn();
  await leave();
  expect(await clinic.stored('photo')).toMatchObject([{ uploadState: 'uploaded' }]);
  expect(device.storedText()).not.toContain('Lindqvist');
  expect(await mediaOn(device)).toEqual([]);
  expect(device.hardware.disk.secrets.size).toBe(0);
});

test('a clinic has one trial and one plan across its devices, and a check fails offline', async () => {
  await clinic.setSubscription('expired');
  const second = await TestDevice.join(clinic);
  const [here, there] = [device, second].map(({ sync, grant }) =>
    localSubscription(sync, () => grant),
  );
  expect(await here.getEntitlement()).toMatchObject({ status: 'expired' });
  await expect(there.startTrial()).rejects.toMatchObject({ code: 'trial_used' });

  const bought = await here.purchase('monthly');
  expect(bought.status).toBe('active');
  expect(await there.restore()).toEqual(bought);

  server.switches.offline = true;
  await expect(here.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
});
