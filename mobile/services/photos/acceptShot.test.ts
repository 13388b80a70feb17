import { HOUR_MS } from '@clinic/core';

import { localClinic } from '@/testing/localClinic';
import { memoryDevice } from '@/testing/memoryDevice';

import { newId } from '../ids';
import { openWorkspace } from '../workspace';
import { acceptShot } from './acceptShot';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

async function inClinic() {
  const time = { wall: new Date(2026, 5, 1, 22, 30).getTime(), steady: 0 };
  const { device, faults } = memoryDevice(() => ({ ...time }));
  const clinic = await localClinic(device);
  const shotOf = (area, fields = {}) => ({
    id: newId(device),
    patientId: clinic.patientId,
    area,
    capturedAt: new Date(time.wall).toISOString(),
    photo: { width: 1536, height: 2048, bytes: new Uint8Array([1]) },
    thumbnail: new Uint8Array([2]),
    alignment: Promise.resolve(null),
    ...fields,
  });
  const chart = () => clinic.workspace.records.chart(clinic.patientId);
  const anHourPasses = () =>
    Object.assign(time, { wall: time.wall + HOUR_MS, steady: time.steady + HOUR_MS });
  return { ...clinic, device, faults, shotOf, chart, anHourPasses };
}

test('a visit begins at its first photo and ends at midnight', async () => {
  const { actor, shotOf, chart, anHourPasses } = await inClinic();
  for (const area of ['Lips', 'Neck', 'Thighs']) {
    await acceptShot(actor, shotOf(area));
    anHourPasses();
  }
  const { visits, photos } = await chart();
  expect(photos.map(({ visitId }) => visitId)).toEqual([visits[0].id, visits[0].id, visits[1].id]);
});

test('accepting one shot twice saves one photo, one visit and one chip', async () => {
  const { actor, workspace, shotOf, chart } = await inClinic();
  const shot = shotOf('Jawline left');
  await Promise.all([acceptShot(actor, shot), acceptShot(actor, shot)]);
  expect(await chart()).toMatchObject({ visits: [{}], photos: [{ id: shot.id }] });
  expect(workspace.records.snapshot.clinicRecords.areas).toMatchObject([{ name: 'Jawline left' }]);
});

test.each([0, 1, 2, 3])(
  'an app that dies after %i writes keeps all of a photo, or none',
  async (writes) => {
    const { actor, workspace, device, faults, patientId, shotOf } = await inClinic();
    let left = writes;
    faults.onWrite = async (write) => {
      if (left-- <= 0) throw new Error('Killed');
      write();
    };
    const [{ status }] = await Promise.allSettled([acceptShot(actor, shotOf('Lips'))]);
    expect(status).toBe(writes === 3 ? 'fulfilled' : 'rejected');

    const { records, media } = await openWorkspace(device, workspace.identity);
    const { photos, visits } = await records.chart(patientId);
    const kept = status === 'fulfilled' ? 1 : 0;
    expect([photos.length, visits.length, records.snapshot.state.unfinished.length]).toEqual([
      kept,
      kept,
      kept,
    ]);
    expect(records.snapshot.queue.unsentMediaKeys().size).toBe(kept * 2);
    for (const { mediaKey } of photos)
      expect(await media.folder.read(mediaKey)).toEqual(new Uint8Array([1]));
  },
);

test('Accept doesn’t wait for the alignment, which joins the photo when it comes', async () => {
  const { actor, workspace, shotOf, chart } = await inClinic();
  const ghost = shotOf('Lips');
  await acceptShot(actor, ghost);
  let measured;
  await acceptShot(
    actor,
    shotOf('Lips', { ghost, alignment: new Promise((resolve) => (measured = resolve)) }),
  );
  expect((await chart()).photos[1].alignment).toBeNull();

  const alignment = { referencePhotoId: ghost.id, scale: 1.02, rotation: 0, dx: 0.01, dy: 0 };
  measured(alignment);
  await new Promise(workspace.records.subscribe);
  expect((await chart()).photos[1].alignment).toEqual(alignment);
});

test('a patient deleted during review gains no photo and no file', async () => {
  const { actor, workspace, arrive, device, shotOf, chart } = await inClinic();
  const { patient } = await chart();
  const deleted = { ...patient, id: newId(device), deletedAt: patient.createdAt };
  await arrive([{ type: 'patient', record: deleted }]);
  await expect(acceptShot(actor, shotOf('Lips', { patientId: deleted.id }))).rejects.toThrow(
    'This patient has been deleted.',
  );
  expect(await workspace.media.folder.list()).toEqual([]);
});
