import { LIMITS, pushResultSchema } from '@clinic/core';

import { addChart } from '../testing/charts';
import { outcomeOf } from '../testing/client';
import { SOME_TIME, altered, create, patch, recover } from '../testing/records';
import { onEachStorage } from '../testing/site';

onEachStorage((site) => {
  let clinic, device, make;
  beforeEach(async () => {
    clinic = await site.openClinic();
    ({ device, make } = clinic);
  });

  test('a repeated create changes nothing, in one push or after an edit', async () => {
    const chart = make.chart();
    const creates = Object.values(chart).map(create);
    expect((await device.push([...creates, ...creates])).refused).toEqual([]);
    await device.push([patch(chart.patient, { firstName: 'Adaeze' })]);
    const before = await device.pull();
    expect((await device.push(creates)).refused).toEqual([]);
    expect(await device.pull()).toEqual(before);
    expect(before.entries).toHaveLength(3 + creates.length);
  });

  test('a refused change blocks only what depends on it, and says why', async () => {
    const [bad, good] = [make.patient({ notes: 'a\0b' }), make.patient()];
    const changes = [create(bad), create(make.visit(bad)), 'nonsense', create(good)];
    expect(pushResultSchema.parse(await device.push(changes)).refused).toMatchObject([
      { index: 0, code: 'invalid_record', message: expect.stringContaining('record.notes') },
      { index: 1, code: 'missing_reference', message: expect.stringContaining('patient') },
      { index: 2, code: 'invalid_record' },
    ]);
    expect((await device.pull(clinic.cursor)).entries).toEqual([good]);
  });

  test('facts never change', async () => {
    const { patient, visit, photo, consent, withdrawal, exportLog } = await addChart(clinic);
    const other = await addChart(clinic);
    const before = await device.pull();
    const attempts = [
      create(altered(consent, { scopes: ['clinical', 'marketing', 'training'] })),
      create(altered(withdrawal, { reason: 'Another reason' })),
      create(altered(exportLog, { blockedCount: 3 })),
      recover(altered(consent, { expiresAt: SOME_TIME })),
      create(altered(make.visit(patient), { id: withdrawal.record.id })),
      create(altered(visit, { patientId: other.patient.record.id })),
      patch(consent, { scopes: ['clinical'] }),
      patch(withdrawal, {}),
      { ...patch(withdrawal, { note: 'Disguised' }), type: 'visit' },
      patch(photo, { patientId: other.patient.record.id }),
      patch(make.first.owner, { role: 'staff' }),
      patch(make.first.template, { body: 'Other wording' }),
    ];
    expect(await clinic.owner.verdicts(...attempts)).toEqual(attempts.map(() => 'immutable'));
    expect(await device.pull()).toEqual(before);
  });

  test('edits to different fields merge, and a late retry undoes nothing', async () => {
    const { patient } = await addChart(clinic);
    const first = patch(patient, { notes: 'First' });
    await device.push([first, first, patch(patient, { phone: '555' })]);
    await device.push([patch(patient, { notes: 'Second' })]);
    const stamps = { notes: site.time + 1, phone: site.time };
    expect(await device.push([first])).toMatchObject({
      refused: [],
      patched: [altered(patient, { notes: 'Second', phone: '555', stamps })],
    });
  });

  test('stamps are the server’s, and rise even when its clock goes back', async () => {
    const patient = make.patient();
    await device.add(altered(patient, { stamps: { notes: site.time * 2 } }));
    expect(await device.serverCopyOf(patient)).toEqual(patient);
    const stampOfEdit = async () =>
      (await device.push([patch(patient, { notes: 'Edited' })])).patched[0].record.stamps.notes;
    const start = site.time;
    expect(await stampOfEdit()).toBe(start);
    site.time -= 1000;
    expect(await stampOfEdit()).toBe(start + 1);
  });

  test('a refused patch can be sent again once it is allowed', async () => {
    const rename = patch(make.first.clinic, { name: 'Quay Clinic' });
    expect(await device.push([rename])).toMatchObject({ refused: [{ index: 0 }], patched: [] });
    expect((await clinic.owner.push([rename])).patched[0].record.name).toBe('Quay Clinic');
    expect(await device.verdicts(rename)).toEqual(['ok']);
  });

  test('the cursor moves past a push only when the device holds all that changed', async () => {
    const patient = make.patient();
    const head = async () => (await device.catchUp()).cursor;
    const fresh = await device.push(
      [create(patient), patch(patient, { notes: 'A' })],
      clinic.cursor,
    );
    expect(fresh.cursor).toBe(await head());

    expect((await device.push([create(make.patient())], clinic.cursor)).cursor).toBeNull();
    expect((await device.push([create(make.patient())])).cursor).toBeNull();
    for (const change of [
      create(patient),
      create(make.patient({ firstName: '' })),
      create(make.patient({ stamps: { notes: 1 } })),
      create(make.patient({ deletedAt: SOME_TIME })),
      recover(make.patient()),
    ]) {
      expect((await clinic.owner.push([change], await head())).cursor).toBeNull();
    }
  });

  test('a push over either limit is refused whole', async () => {
    const send = (changes) => outcomeOf(device.call('POST', '/sync/push', { changes }));
    const tooMany = Array.from({ length: LIMITS.pushRecords + 1 }, () => create(make.area()));
    expect(await send(tooMany)).toBe('400 invalid_request');
    expect(await send(['x'.repeat(LIMITS.pushBytes)])).toBe('413 too_large');
    expect((await device.pull(clinic.cursor)).entries).toEqual([]);
  });
});
