import { LIMITS, TEXT_LIMITS, pullPageSchema } from '@clinic/core';

import { addChart } from '../testing/charts';
import { outcomeOf } from '../testing/client';
import { altered, create, patch } from '../testing/records';
import { onEachStorage } from '../testing/site';

onEachStorage((site) => {
  test('a pull gives the present form of what changed, oldest change first', async () => {
    const clinic = await site.openClinic();
    const { patient, ...rest } = await addChart(clinic, { notes: `"Zoë" \\ 👩‍⚕️ '); -- </script>` });
    const { patched } = await clinic.device.push([patch(patient, { phone: '020 7946 0000' })]);

    const page = pullPageSchema.parse(await clinic.device.pull(clinic.cursor));
    expect(page.entries).toEqual([...Object.values(rest), ...patched]);
    expect(page.entries.at(-1).record.notes).toBe(patient.record.notes);
    expect(await clinic.device.pull(page.cursor)).toEqual({ ...page, entries: [] });
  });

  test('a page stops at the record limit, and reports its progress', async () => {
    const { device, make } = await site.openClinic();
    for (let sent = 0; sent < LIMITS.pullRecords; sent += LIMITS.pushRecords) {
      await device.add(...Array.from({ length: LIMITS.pushRecords }, make.area));
    }
    const first = await device.pull();
    expect([first.entries.length, first.more]).toEqual([LIMITS.pullRecords, true]);
    expect(first.progress).toBe(LIMITS.pullRecords / (LIMITS.pullRecords + 3));
    const last = await device.pull(first.cursor);
    expect([last.entries.length, last.more, last.progress]).toEqual([3, false, 1]);
  });

  test('a page stops at the byte limit, counted in UTF-8', async () => {
    const { device, make } = await site.openClinic();
    const patient = make.patient();
    const bodySnapshot = '同'.repeat(TEXT_LIMITS.templateBody);
    const longConsents = () =>
      Array.from({ length: 50 }, () => altered(make.consent(patient), { bodySnapshot }));
    await device.add(patient, ...longConsents());
    await device.add(...longConsents());

    const bytes = Buffer.byteLength(JSON.stringify(await device.pull()));
    expect(bytes).toBeLessThanOrEqual(LIMITS.pullBytes);
    expect(bytes).toBeGreaterThan(LIMITS.pullBytes * 0.9);
    expect((await device.catchUp()).held.size).toBe(104);
  });

  test('a cursor from another history is refused, and its push stores nothing', async () => {
    const { device, make, cursor } = await site.openClinic();
    const [epoch, counter] = cursor.split('.');
    for (const foreign of [`other.${counter}`, `${epoch}.${Number(counter) + 1}`]) {
      const body = { cursor: foreign, changes: [create(make.patient())] };
      expect(await outcomeOf(device.call('GET', `/sync?since=${foreign}`))).toBe(
        '409 server_restored',
      );
      expect(await outcomeOf(device.call('POST', '/sync/push', body))).toBe('409 server_restored');
    }
    expect((await device.pull(cursor)).entries).toEqual([]);
    expect(await outcomeOf(device.call('GET', '/sync?since=yesterday'))).toBe(
      '400 invalid_request',
    );
  });

  test('concurrent writers never make a puller miss a row', async () => {
    const { device, make } = await site.openClinic();
    const servers = site.options.databaseUrl ? [site, await site.startAnother()] : [site];
    let writing = true;
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      const client = device.at(servers[writer % servers.length]);
      const patient = make.patient();
      await client.add(patient);
      for (let round = 0; round < 20; round++) {
        await client.push([create(make.visit(patient)), patch(patient, { notes: `${round}` })]);
      }
    });
    const written = Promise.all(writers).finally(() => (writing = false));

    let seen = await device.catchUp();
    while (writing) seen = await device.catchUp(seen.held, seen.cursor);
    await written;
    seen = await device.catchUp(seen.held, seen.cursor);
    expect(seen.held.size).toBe(3 + 8 * 21);
    expect(seen).toEqual(await device.catchUp());
  });
});
