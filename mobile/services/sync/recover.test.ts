import { DAY_MS } from '@clinic/core';

import { SampleClinic } from '../../../demo/SampleClinic';
import { TestServer } from '../../../e2e/support/TestServer';
import { PinGuard } from '../access/pins';
import { authApi } from '../api/authApi';
import { deletePatient, editStaff, purgePatient, resetPin } from '../ownerActions';
import { TestDevice, jpegFor } from './testing/TestDevice';

let server, clinic, device, nurse;

beforeEach(async () => {
  server = new TestServer();
  await server.start();
  clinic = await SampleClinic.create(server.url);
  nurse = await clinic.addStaff({ name: 'Noor', pin: '1111' });
  device = await TestDevice.join(clinic);
});

afterEach(() => server.remove());

test('after a restore, a device sends back records, edits, media and staff changes', async () => {
  const patient = await device.addPatient();
  const consent = await device.sign(patient);
  await device.sync.everything();
  const stale = await TestDevice.join(clinic);
  await server.backUp();

  await device.withdraw(consent);
  await device.editPatient(patient, { phone: '0161 496 0000' });
  const photo = await device.takePhoto(await device.addPatient());
  await editStaff(device, nurse.id, { active: false });
  await resetPin(device, clinic.founding.owner.id, '9090');
  await device.sync.everything();
  await server.restoreBackup();

  await expect(device.sync.everything()).rejects.toMatchObject({ code: 'unauthorized' });
  await device.signIn();
  await device.sync.everything();
  // A device that saw none of it recovers later, and undoes nothing.
  await stale.signIn();

  expect(await stale.chart(patient)).toMatchObject({
    patient: { phone: '0161 496 0000' },
    withdrawals: [{ consentId: consent.id }],
  });
  expect(await stale.workspace.media.bytes(photo.mediaKey)).toEqual(await jpegFor(photo.mediaKey));
  expect(stale.snapshot.clinicRecords.staff.find(({ id }) => id === nurse.id).active).toBe(false);
  expect(await new PinGuard(stale.workspace).judge(clinic.founding.owner.id, '9090')).toEqual({
    kind: 'accepted',
  });
  expect([...device.snapshot.queue.items, ...stale.snapshot.queue.items]).toEqual([]);
});

test('a patient purged after the backup is purged again', async () => {
  const patient = await device.addPatient();
  const photo = await device.takePhoto(patient);
  await device.sync.everything();
  await server.backUp();
  await deletePatient(device, patient.id);
  server.clockAheadMs = 31 * DAY_MS;
  await device.signIn();
  await purgePatient(device, patient.id);

  await server.restoreBackup();
  await device.signIn();
  await clinic.signInAgain();
  expect(await clinic.stored('patient')).toEqual([]);
  await expect(clinic.storedMedia(photo.mediaKey)).rejects.toMatchObject({ code: 'purged' });
});

test('without a grant, the withdrawal still returns and a disabled person stays disabled', async () => {
  const consent = await device.sign(await device.addPatient());
  await device.sync.everything();
  await server.backUp();
  await device.withdraw(consent);
  await editStaff(device, nurse.id, { active: false });
  await server.restoreBackup();

  const signedIn = await authApi.signIn(clinic.connection, clinic.credentials);
  await expect(device.sync.signedIn({ ...signedIn, grant: 'lapsed' }).synced).rejects.toMatchObject(
    { code: 'unauthorized' },
  );
  await clinic.signInAgain();
  expect(await clinic.stored('withdrawal')).toHaveLength(1);
  expect(device.snapshot.clinicRecords.staff.find(({ id }) => id === nurse.id).active).toBe(false);

  await device.signIn();
  expect(await clinic.stored('staff')).toContainEqual(
    expect.objectContaining({ id: nurse.id, active: false }),
  );
});
