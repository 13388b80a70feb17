import { appendFileSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS } from '@clinic/core';

import { backup, restore } from '..';
import { addChart, addChartWithMedia, deletionOf, mediaKeysOf } from '../testing/charts';
import { outcomeOf } from '../testing/client';
import { create, patch, recover } from '../testing/records';
import { Site, filesHolding, filesUnder, temporaryFolder } from '../testing/site';

const site = new Site();
let dataDir, folder, clinic, chart;
beforeEach(async () => {
  ({ dataDir } = (await site.open()).options);
  folder = path.join(temporaryFolder(), "Monday's backup");
  clinic = await site.openClinic();
  chart = await addChartWithMedia(clinic, { lastName: 'Quillfeather' });
});

const photoIn = (root) =>
  filesUnder(root).find((file) => file.endsWith(chart.photo.record.mediaKey));

async function restoreAndSignIn() {
  await site.stop();
  await restore(folder, dataDir);
  await site.start();
  return site.visitor.signedIn(clinic.email);
}

test('a backup made while serving is private, and rebuilds a lost data folder', async () => {
  await addChart(clinic);
  const { entries, cursor } = await clinic.device.pull();
  const photo = readFileSync(photoIn(dataDir));
  expect(await backup(dataDir, folder)).toMatchObject({ mediaFiles: 3 });
  expect([folder, ...filesUnder(folder)].filter((file) => statSync(file).mode & 0o077)).toEqual([]);
  await site.stop();
  rmSync(dataDir, { recursive: true });

  const device = await restoreAndSignIn();
  expect((await device.pull()).entries).toEqual(entries);
  expect((await device.download(chart.photo.record.mediaKey)).body.equals(photo)).toBe(true);
  expect(await outcomeOf(clinic.device.call('GET', '/sync'))).toBe('401 unauthorized');
  expect(await outcomeOf(device.call('GET', `/sync?since=${cursor}`))).toBe('409 server_restored');
});

test('each restore of one backup starts a history of its own', async () => {
  await backup(dataDir, folder);
  const { cursor } = await (await restoreAndSignIn()).pull();
  await expect((await restoreAndSignIn()).pull(cursor)).rejects.toThrow('server_restored');
});

test('a device hands back what the backup lacks, and newer photos are still there', async () => {
  await backup(dataDir, folder);
  const later = await addChartWithMedia(clinic);
  const withdrawal = clinic.make.withdrawal(chart.consent);
  await clinic.owner.add(withdrawal, clinic.make.staff());
  await clinic.owner.push([patch(chart.photo, { neverForMarketing: true })]);
  const { held } = await clinic.device.catchUp();

  const owner = await (await restoreAndSignIn()).granted();
  expect(await owner.serverCopyOf(withdrawal)).toBeUndefined();
  expect((await owner.push([...held.values()].map(recover))).refused).toEqual([]);
  expect((await owner.catchUp()).held).toEqual(held);
  expect(await owner.missing(...mediaKeysOf(later))).toEqual([]);
});

test('a purge marker handed back with the grant purges again', async () => {
  await backup(dataDir, folder);
  await clinic.owner.push([deletionOf(chart.patient)]);
  await site.pass(30 * DAY_MS, clinic.device);
  await (await clinic.device.granted()).purge(chart.patient);
  const marker = await clinic.device.serverCopyOf(chart.patient);

  const device = await restoreAndSignIn();
  expect(await device.verdicts(recover(marker))).toEqual(['reauth_required']);
  const visit = () => create(clinic.make.visit(chart.patient));
  const changes = [
    visit(),
    patch(chart.visit, { note: 'A' }),
    recover(marker),
    recover(marker),
    visit(),
  ];
  expect(await (await device.granted()).push(changes)).toMatchObject({ refused: [], patched: [] });
  expect(await device.verdicts(recover(marker))).toEqual(['ok']);
  expect((await device.pull()).entries).toEqual([...Object.values(clinic.make.first), marker]);
  expect(await site.mediaFiles()).toEqual([]);
  expect(filesHolding('Quillfeather', dataDir)).toEqual([]);
});

test('a restore replaces a damaged database and a damaged photo', async () => {
  await backup(dataDir, folder);
  await site.stop();
  for (const name of ['clinic.sqlite', 'clinic.sqlite-wal'])
    writeFileSync(path.join(dataDir, name), 'damaged');
  writeFileSync(photoIn(dataDir), 'damaged');
  await expect(site.start()).rejects.toThrow('Restore a backup');
  expect(await (await restoreAndSignIn()).serverCopyOf(chart.patient)).toEqual(chart.patient);
  expect(readFileSync(photoIn(dataDir)).equals(readFileSync(photoIn(folder)))).toBe(true);
});

test.each([
  ['was cut short', () => rmSync(path.join(folder, 'backup.json')), 'not a finished backup'],
  [
    'has a damaged database',
    () => appendFileSync(path.join(folder, 'clinic.sqlite'), 'x'),
    'damaged',
  ],
  ['has a damaged photo', () => appendFileSync(photoIn(folder), 'x'), 'damaged'],
  ['lacks a photo', () => rmSync(photoIn(folder)), 'missing'],
])('a backup that %s is refused, and the data stays', async (_what, spoil, message) => {
  await backup(dataDir, folder);
  await addChartWithMedia(clinic);
  const before = await site.contents();
  spoil();
  await expect(restoreAndSignIn()).rejects.toThrow(message);
  await site.start();
  expect(await site.contents()).toBe(before);
});

test('a backup from a newer release is refused, and the data stays', async () => {
  const newer = await new Site().open();
  const step = { name: '9999', timestamp: '2099-01-01T00:00:00.000Z' };
  await newer.inDatabase((db) => db.insertInto('format_versions').values(step).execute());
  await backup(newer.options.dataDir, folder);
  const before = await site.contents();
  await expect(restoreAndSignIn()).rejects.toThrow('newer storage format');
  expect(await site.contents()).toBe(before);
});

test('a backup needs data, and a new folder outside it', async () => {
  await expect(backup(temporaryFolder(), folder)).rejects.toThrow('no clinic data');
  await expect(backup(dataDir, path.join(dataDir, 'copy'))).rejects.toThrow(
    'outside the data folder',
  );
  await backup(dataDir, folder);
  await expect(backup(dataDir, folder)).rejects.toThrow('not empty');
});
