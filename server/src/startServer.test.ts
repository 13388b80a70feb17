import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { addChart, addChartWithMedia } from './testing/charts';
import { PASSWORD, outcomeOf } from './testing/client';
import { someJpeg } from './testing/images';
import { create } from './testing/records';
import {
  Site,
  filesUnder,
  onEachStorage,
  onEmbeddedStorage,
  onSharedStorage,
} from './testing/site';

onEachStorage((site) => {
  test('records, media, cursors and sign-ins survive a restart', async () => {
    const clinic = await site.openClinic();
    const { photo } = await addChartWithMedia(clinic);
    const before = await clinic.device.pull(clinic.cursor);
    await site.stop();
    await site.start();
    expect(await clinic.device.pull(clinic.cursor)).toEqual(before);
    expect(await outcomeOf(clinic.device.download(photo.record.mediaKey))).toBe('200');
    expect(await site.visitor.succeed('GET', '/health')).toEqual({ status: 'ok' });
  });

  test('data in a newer format is refused', async () => {
    await site.stop();
    const future = { name: '9999', timestamp: '2099-01-01T00:00:00.000Z' };
    await site.inDatabase((db) => db.insertInto('format_versions').values(future).execute());
    await expect(site.start()).rejects.toThrow('newer storage format');
  });
});

onEmbeddedStorage((site) => {
  test('the data is private to its user, and to one server', async () => {
    await addChartWithMedia(await site.openClinic());
    const { dataDir } = site.options;
    const readable = [dataDir, ...filesUnder(dataDir)].filter(
      (file) => statSync(file).mode & 0o077,
    );
    expect(readable).toEqual([]);
    await expect(site.startAnother()).rejects.toThrow('A server is using');
  });
});

onSharedStorage((site) => {
  test('two servers share sign-ins, grants, records and media', async () => {
    const clinic = await site.openClinic();
    const { photo } = await addChartWithMedia(clinic);
    const elsewhere = clinic.owner.at(await site.startAnother());
    expect(await elsewhere.verdicts(create(clinic.make.staff()))).toEqual(['ok']);
    expect(await elsewhere.pull()).toEqual(await clinic.device.pull());
    expect(await outcomeOf(elsewhere.download(photo.record.mediaKey))).toBe('200');
    await elsewhere.call('POST', '/auth/owner/sign-out');
    expect(await outcomeOf(clinic.device.call('GET', '/sync'))).toBe('401 unauthorized');
  });

  test('two servers share the sign-in limit', async () => {
    const visitors = [site.visitor, site.visitor.at(await site.startAnother())];
    const guesses = Array.from({ length: 20 }, (_, at) =>
      visitors[at % 2].signIn('ada@example.com'),
    );
    expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test('the server outlives the loss of its database connections', async () => {
    const { device } = await site.openClinic();
    await site.inDatabase((db) =>
      sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
          WHERE datname = current_database() AND pid <> pg_backend_pid()`.execute(db),
    );
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('200');
  });

  test('a wrong database or bucket stops the start, with the reason', async () => {
    const { databaseUrl, s3 } = site.options;
    const open = (wrong) => new Site().open({ databaseUrl, s3, ...wrong });
    await expect(open({ databaseUrl: `${databaseUrl}_absent` })).rejects.toThrow(
      /DATABASE_URL.*does not exist/,
    );
    await expect(open({ s3: { ...s3, bucket: 'absent' } })).rejects.toThrow('it does not exist');
    await expect(open({ s3: { ...s3, secretAccessKey: 'wrong' } })).rejects.toThrow(
      'keys were refused',
    );
  });
});

test('logs name routes and faults, and no person, secret or record', async () => {
  let logged = '';
  const site = await new Site().open({ log: (line) => (logged += line) });
  const clinic = await site.openClinic();
  const { patient, photo } = await addChart(clinic, { lastName: 'Quillfeather' });
  await site.visitor.signIn(clinic.email, 'guess');
  await site.visitor.call('GET', `/Quillfeather?token=${clinic.account.token}`);
  await clinic.device.call('POST', '/sync/push', Buffer.from('{"Quillfeather'));

  // A file where the patient's folder should be makes the upload fail, with their id in the error.
  const clinicFolder = path.join(site.options.dataDir, 'media', patient.record.clinicId);
  mkdirSync(clinicFolder, { recursive: true });
  writeFileSync(path.join(clinicFolder, patient.record.id), '');
  const { body } = await clinic.device.upload(photo.record.mediaKey, await someJpeg());
  await site.stop();

  expect(body).toEqual({
    code: 'internal',
    message: expect.not.stringContaining(patient.record.id),
  });
  expect(logged).toContain('"route":"/media/:key","status":500');
  expect(logged).toContain('EEXIST');
  for (const secret of [
    'Quillfeather',
    clinic.email,
    PASSWORD,
    clinic.account.token,
    patient.record.id,
  ]) {
    expect(logged).not.toContain(secret);
  }
});
