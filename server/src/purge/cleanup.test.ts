import { DAY_MS, HOUR_MS } from '@clinic/core';

import { mediaFolderIn } from '../dataFolder';
import { saveFile } from '../media/files';
import { diskStore } from '../media/stores/diskStore';
import { Ledger } from '../sync/ledger';
import { addChart, addChartWithMedia, deletionOf } from '../testing/charts';
import { someJpeg } from '../testing/images';
import { filesHolding, onEachStorage, onEmbeddedStorage } from '../testing/site';
import { finishPurges } from './cleanup';
import { newMarker } from './marker';

/** All that a server has done if it dies straight after a purge's commit. */
const commitPurge = (site, { id, clinicId }) =>
  site.inDatabase((db) =>
    Ledger.write({ db, now: site.now }, clinicId, async (ledger) =>
      ledger.purge({
        type: 'purge',
        record: newMarker(id, site.now(), ledger.clinic.purge_secret),
      }),
    ),
  );

const unfinished = (site) =>
  site.inDatabase((db) => db.selectFrom('purge_cleanups').selectAll().execute());

onEachStorage((site) => {
  test('a purge cut short is finished at the next start, however late', async () => {
    const { patient } = await addChartWithMedia(await site.openClinic(), {
      lastName: 'Quillfeather',
    });
    await site.stop();
    await commitPurge(site, patient.record);
    expect(await site.mediaFiles()).toHaveLength(3);

    site.time += DAY_MS;
    await site.start();
    expect(await site.mediaFiles()).toEqual([]);
    expect(await unfinished(site)).toEqual([]);
    expect(filesHolding('Quillfeather', site.options.dataDir)).toEqual([]);
  });
});

onEmbeddedStorage((site) => {
  const store = () => diskStore(mediaFolderIn(site.options.dataDir));

  test('a purge stays on the list until the database has been scrubbed', async () => {
    const { patient } = await addChart(await site.openClinic());
    await commitPurge(site, patient.record);
    site.time += 2 * HOUR_MS;
    const busy = { media: store(), now: site.now, scrub: async () => false };
    await site.inDatabase((db) => finishPurges({ db, ...busy }));
    expect(await unfinished(site)).toMatchObject([{ patient_id: patient.record.id }]);
  });

  test('an upload that lands just after a purge removes itself', async () => {
    const clinic = await site.openClinic();
    const { patient, photo } = await addChart(clinic);
    await clinic.owner.push([deletionOf(patient)]);
    await site.pass(30 * DAY_MS, clinic.device);
    const media = {
      ...store(),
      async writeOnce(...file) {
        await (await clinic.device.granted()).purge(patient);
        return store().writeOnce(...file);
      },
    };
    const jpeg = await someJpeg();
    await expect(
      site.inDatabase((db) =>
        saveFile({ db, media }, patient.record.clinicId, photo.record.mediaKey, jpeg),
      ),
    ).rejects.toMatchObject({ code: 'purged' });
    expect(await site.mediaFiles()).toEqual([]);
  });
});
