import { DAY_MS } from '@clinic/core';

import { addChart, addChartWithMedia, deletionOf, mediaKeysOf } from '../testing/charts';
import { outcomeOf } from '../testing/client';
import { someJpeg } from '../testing/images';
import { SOME_TIME, altered, create, patch, recover } from '../testing/records';
import { filesHolding, onEachStorage, onEmbeddedStorage } from '../testing/site';

const WAIT_MS = 30 * DAY_MS;
const LONG_AGO = '2001-01-01T00:00:00.000Z';

onEachStorage((site) => {
  let clinic, device, owner, make;
  beforeEach(async () => {
    clinic = await site.openClinic();
    ({ device, owner, make } = clinic);
  });

  async function ownerAfter(ms) {
    await site.pass(ms, device);
    return device.granted();
  }

  test('a purge needs the grant, and 30 days by the server’s clock', async () => {
    const { patient, visit } = await addChart(clinic);
    expect(await outcomeOf(owner.purge(visit))).toBe('404 not_found');
    expect(await outcomeOf(owner.purge(patient))).toBe('409 purge_too_early');
    await owner.push([patch(patient, { deletedAt: LONG_AGO })]);

    owner = await ownerAfter(WAIT_MS - 1);
    await device.push([patch(patient, { notes: 'A late edit restarts nothing' })]);
    expect((await owner.purge(patient)).body).toEqual({
      code: 'purge_too_early',
      message: 'This patient can be purged from 1 Apr 2026.',
    });
    site.time += 1;
    expect(await outcomeOf(device.purge(patient))).toBe('403 reauth_required');
    expect(await outcomeOf(owner.purge(patient))).toBe('204');
  });

  test('restoring a patient cancels the wait', async () => {
    const { patient } = await addChart(clinic);
    await owner.push([deletionOf(patient), patch(patient, { deletedAt: null })]);
    owner = await ownerAfter(WAIT_MS);
    expect(await outcomeOf(owner.purge(patient))).toBe('409 purge_too_early');
    await owner.push([deletionOf(patient)]);
    expect(await outcomeOf(owner.purge(patient))).toBe('409 purge_too_early');
  });

  test('no stamp from a device shortens the wait', async () => {
    const backdated = { deletedAt: LONG_AGO, stamps: { deletedAt: Date.parse(LONG_AGO) } };
    const changes = [
      recover(altered((await addChart(clinic)).patient, backdated)),
      recover(make.patient(backdated)),
      create(make.patient(backdated)),
    ];
    await owner.push(changes);
    const purgeAll = () => Promise.all(changes.map((change) => outcomeOf(owner.purge(change))));
    expect(await purgeAll()).toEqual(Array(3).fill('409 purge_too_early'));
    owner = await ownerAfter(WAIT_MS);
    expect(await purgeAll()).toEqual(Array(3).fill('204'));
  });

  describe('once it is due', () => {
    let chart, kept;
    beforeEach(async () => {
      chart = await addChartWithMedia(clinic, { lastName: 'Quillfeather' });
      kept = await addChartWithMedia(clinic);
      await owner.push([deletionOf(chart.patient)]);
      owner = await ownerAfter(WAIT_MS);
    });

    test('it leaves a nameless marker, touches no one else, and can be repeated', async () => {
      const { cursor } = await device.pull();
      await owner.purge(chart.patient);
      const record = { id: chart.patient.record.id, purgedAt: site.now().toISOString() };
      const marker = { type: 'purge', record: { ...record, proof: expect.any(String) } };
      expect((await device.pull(cursor)).entries).toEqual([marker]);
      expect((await device.pull(clinic.cursor)).entries).toEqual([...Object.values(kept), marker]);
      expect(await site.mediaFiles()).toEqual(mediaKeysOf(kept));

      const after = await site.contents();
      expect(after).not.toContain('Quillfeather');
      expect(await outcomeOf(owner.purge(chart.patient))).toBe('204');
      expect(await site.contents()).toBe(after);
    });

    test('a stale device brings nothing back', async () => {
      await owner.purge(chart.patient);
      const before = await site.contents();
      const entries = Object.values(chart);
      const changes = [
        ...entries.map(create),
        ...entries.map(recover),
        patch(chart.patient, { deletedAt: null }),
      ];
      expect(await owner.push(changes, (await device.pull()).cursor)).toMatchObject({
        refused: [],
        patched: [],
        cursor: null,
      });
      const { mediaKey } = chart.photo.record;
      expect(await outcomeOf(device.upload(mediaKey, await someJpeg()))).toBe('410 purged');
      expect(await outcomeOf(device.download(mediaKey))).toBe('410 purged');
      expect(await site.contents()).toBe(before);
    });

    test('uploads that race it leave nothing', async () => {
      const photos = Array.from({ length: 16 }, () => make.photo(chart.visit));
      await device.add(...photos);
      const jpeg = await someJpeg();
      const uploads = photos.map(({ record }) => outcomeOf(device.upload(record.mediaKey, jpeg)));
      expect(await outcomeOf(owner.purge(chart.patient))).toBe('204');
      for (const outcome of await Promise.all(uploads)) expect(outcome).toMatch(/204|410 purged/);
      expect(await site.mediaFiles()).toEqual(mediaKeysOf(kept));
    });

    test('its marker purges no other patient, and works in no other clinic', async () => {
      await owner.purge(chart.patient);
      const marker = await device.serverCopyOf(chart.patient);
      const neighbour = await site.openClinic();
      await neighbour.device.add(neighbour.make.patient({ id: marker.record.id }));
      const { id } = kept.patient.record;
      const forgeries = [{ id }, { id, purgedAt: SOME_TIME, proof: '0'.repeat(64) }];
      for (const forgery of forgeries) {
        expect(await owner.verdicts(recover(altered(marker, forgery)))).toEqual(['invalid_record']);
      }
      expect(await neighbour.owner.verdicts(recover(marker))).toEqual(['invalid_record']);
    });
  });
});

onEmbeddedStorage((site) => {
  test('a purged name is nowhere in the data folder, while the server still runs', async () => {
    const clinic = await site.openClinic();
    const { patient } = await addChartWithMedia(clinic, { lastName: 'Quillfeather' });
    await clinic.owner.push([deletionOf(patient)]);
    await site.pass(WAIT_MS, clinic.device);
    expect(filesHolding('Quillfeather', site.options.dataDir)).not.toEqual([]);
    await (await clinic.device.granted()).purge(patient);
    expect(filesHolding('Quillfeather', site.options.dataDir)).toEqual([]);
  });
});
