import { randomUUID } from 'node:crypto';

import { pullPageSchema } from '@clinic/core';

import { outcomeOf, signUp } from '../testing/client';
import { SOME_TIME, patch, recordsFor } from '../testing/records';
import { onEachStorage } from '../testing/site';

const post = (device, body) => device.call('POST', '/clinics', body);

onEachStorage((site) => {
  test('creating a clinic is its first sync, however often it is sent', async () => {
    const { device, make } = await signUp(site.visitor);
    const answers = await Promise.all([1, 2, 3].map(() => post(device, make.newClinic)));
    const page = await device.pull();
    expect(page).toMatchObject({ entries: Object.values(make.first), more: false, progress: 1 });
    for (const { body } of answers) expect(pullPageSchema.parse(body)).toEqual(page);
  });

  test('a late repeat undoes no edit', async () => {
    const { owner, make } = await site.openClinic();
    await owner.push([patch(make.first.clinic, { name: 'Quay Clinic' })]);
    const { body } = await post(owner, make.newClinic);
    expect(body.entries.at(-1).record.name).toBe('Quay Clinic');
  });

  test('an Owner has one clinic, and cannot claim another’s', async () => {
    const { device, account, make } = await site.openClinic();
    const stranger = await signUp(site.visitor);
    const before = await site.contents();
    const second = recordsFor(account.ownerId).newClinic;
    const clinic = { ...make.newClinic.clinic, ownerAuthId: stranger.account.ownerId };
    expect(await outcomeOf(post(device, second))).toBe('409 clinic_exists');
    expect(await outcomeOf(post(stranger.device, { ...make.newClinic, clinic }))).toBe(
      '409 clinic_exists',
    );
    expect(await site.contents()).toBe(before);
  });

  test('records that do not make a new clinic create nothing', async () => {
    const { device, make } = await signUp(site.visitor);
    const before = await site.contents();
    for (const [part, fields] of [
      ['clinic', { ownerAuthId: randomUUID() }],
      ['clinic', { trialStartedAt: SOME_TIME }],
      ['clinic', { planId: 'yearly' }],
      ['clinic', { entitledUntil: SOME_TIME }],
      ['owner', { role: 'staff' }],
      ['owner', { active: false }],
      ['owner', { clinicId: randomUUID() }],
      ['template', { clinicId: randomUUID() }],
      ['template', { replaces: randomUUID() }],
      ['template', { id: make.newClinic.owner.id }],
    ]) {
      const body = { ...make.newClinic, [part]: { ...make.newClinic[part], ...fields } };
      expect([fields, await outcomeOf(post(device, body))]).toEqual([
        fields,
        '400 invalid_request',
      ]);
    }
    expect(await site.contents()).toBe(before);
  });
});
