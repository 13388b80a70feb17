import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { addChart } from '../testing/charts';
import { SOME_TIME, altered, patch, recover } from '../testing/records';
import { onEachStorage } from '../testing/site';

onEachStorage((site) => {
  let clinic, device, owner, make;
  beforeEach(async () => {
    clinic = await site.openClinic();
    ({ device, owner, make } = clinic);
  });

  test('handing back what the server holds needs no grant and changes nothing', async () => {
    await addChart(clinic);
    await owner.push([patch(make.first.clinic, { name: 'Quay Clinic' })]);
    const before = await device.pull();
    const copies = [...before.entries, make.first.clinic];
    expect((await device.push(copies.map(recover))).refused).toEqual([]);
    expect(await device.pull()).toEqual(before);
  });

  test('each field takes the value with the higher stamp', async () => {
    const patient = make.patient({ notes: 'Held', phone: '1', stamps: { notes: 20, phone: 10 } });
    const offered = { notes: 'Stale', phone: '2', firstName: 'Unstamped' };
    const stamps = { notes: 20, phone: 30, createdBy: 99 };
    await device.push([recover(patient), recover(altered(patient, { ...offered, stamps }))]);
    expect(await device.serverCopyOf(patient)).toEqual(
      altered(patient, { phone: '2', stamps: { notes: 20, phone: 30 } }),
    );
  });

  test('copies from any point in a history, in any order, rebuild its end', async () => {
    const edit = fc.dictionary(
      fc.constantFrom('firstName', 'phone', 'notes'),
      fc.stringMatching(/^[a-z]{1,6}$/),
    );
    const history = fc.array(fc.record({ edit, place: fc.nat() }), { minLength: 1, maxLength: 5 });
    const property = fc.asyncProperty(history, async (steps) => {
      const patient = make.patient();
      await device.add(patient);
      const lost = { id: randomUUID() };
      const copies = [];
      for (const { edit, place } of steps) {
        const { patched } = await device.push([patch(patient, edit)]);
        copies.push({ place, entry: altered(patched[0], lost) });
      }
      const shuffled = copies.toSorted((a, b) => a.place - b.place);
      await device.push(shuffled.map(({ entry }) => recover(entry)));
      const newest = copies.at(-1).entry;
      expect(await device.serverCopyOf(newest)).toEqual(newest);
    });
    await fc.assert(property, { seed: 6, numRuns: 20 });
  });

  test('a lost record needs only its patient, but cannot point into another chart', async () => {
    const other = await addChart(clinic);
    const { patient, ...rest } = make.chart();
    const crossed = altered(make.photo(rest.visit), { visitId: other.visit.record.id });
    expect(await device.verdicts(recover(rest.visit))).toEqual(['missing_reference']);
    const backwards = [patient, ...Object.values(rest).reverse()];
    expect((await device.push(backwards.map(recover))).refused).toEqual([]);
    expect(await device.verdicts(recover(crossed))).toEqual(['missing_reference']);
  });

  test('recovery is no way round the grant', async () => {
    const { patient } = await addChart(clinic);
    const changes = [
      make.staff(),
      make.template(),
      altered(make.first.clinic, { name: 'Quay Clinic', stamps: { name: 1 } }),
      altered(patient, { deletedAt: SOME_TIME, stamps: { deletedAt: 1 } }),
    ].map(recover);
    expect(await device.verdicts(...changes)).toEqual(changes.map(() => 'reauth_required'));
    expect((await owner.push(changes)).refused).toEqual([]);
  });

  test('a lost, deleted patient needs no grant, so that their withdrawal lands', async () => {
    const { patient, withdrawal } = make.chart({ deletedAt: SOME_TIME, stamps: { deletedAt: 5 } });
    expect(await device.verdicts(recover(patient), recover(withdrawal))).toEqual(['ok', 'ok']);
    expect(await device.serverCopyOf(patient)).toEqual(patient);
  });

  test('a stamp that the next edit could not exceed is refused', async () => {
    const patient = make.patient({ stamps: { notes: Number.MAX_SAFE_INTEGER } });
    expect(await device.verdicts(recover(patient))).toEqual(['invalid_record']);
  });
});
