import { readFileSync } from 'node:fs';

import { DAY_MS, formatDate } from '@clinic/core';
import { globSync } from 'tinyglobby';

import { NURSE, expect, test } from './support/test';

const tag = '@plain';

async function deleteMaya(app) {
  await app.tap('Edit', 'Delete patient', 'Delete');
  await app.reauthenticate();
  await expect(app.text('No patients yet')).toBeVisible();
}

test('only the Owner deletes a patient, and can restore them', { tag }, async ({ app, clinic }) => {
  await clinic.addStaff(NURSE);
  await clinic.addPatient();
  await app.join(NURSE);
  await app.openPatient();
  await app.tap('Edit');
  await expect(app.field('First name')).toBeVisible();
  await expect(app.button('Delete patient')).toBeHidden();

  await app.leaveAndReturn();
  await app.unlock();
  await app.openPatient();
  await deleteMaya(app);
  await app.tab('Settings');
  await app.tap('Deleted patients');
  await expect(
    app.text(`Can be purged from ${formatDate(new Date(Date.now() + 30 * DAY_MS))}`),
  ).toBeVisible();
  await expect(app.button('Purge Maya Lindqvist')).toBeDisabled();

  await app.tap('Restore Maya Lindqvist');
  await expect(app.heading('No deleted patients')).toBeVisible();
  await app.tab('Patients');
  await app.openPatient();
});

test(
  'a purge erases the patient from the server and every device, even one that was offline',
  { tag },
  async ({ app, secondApp, clinic, server }) => {
    await clinic.setSubscription('active');
    const patient = await clinic.addPatient();
    await clinic.addVisit(patient, 3, [{ area: 'Lips' }]);
    await clinic.addConsent(patient, ['marketing']);
    const TRACE = /lindqvist|\.jpg|\.png/i;
    const serverFiles = () =>
      globSync('**', { cwd: server.dataDir, absolute: true, dot: true }).filter((file) =>
        TRACE.test(file + readFileSync(file, 'latin1')),
      );

    for (const device of [app, secondApp]) {
      await device.join();
      await device.openPatient();
      await expect.poll(() => device.allStoredText()).toContain('thumb.jpg');
    }
    await secondApp.setOffline(true);
    await secondApp.tap('Edit');
    await secondApp.fill({ 'Notes (optional)': 'Ms Lindqvist rang' });
    await secondApp.tap('Done');
    await deleteMaya(app);
    expect(serverFiles()).not.toEqual([]);

    // Thirty-one days without use also end both sign-ins.
    server.clockAheadMs = 31 * DAY_MS;
    for (const { page } of [app, secondApp])
      await page.clock.setSystemTime(Date.now() + server.clockAheadMs);
    await expect(app.button('Set up a new clinic')).toBeVisible();
    await app.signIn();
    await app.unlock();
    await app.openSettings();
    await app.tap('Deleted patients', 'Purge Maya Lindqvist', 'Purge for good');
    await expect(app.heading('No deleted patients')).toBeVisible();

    await secondApp.setOffline(false);
    await secondApp.signIn();
    await secondApp.unlock();
    await expect(secondApp.text('Up to date')).toBeVisible();
    for (const device of [app, secondApp])
      await expect.poll(() => device.allStoredText()).not.toMatch(TRACE);
    expect(serverFiles()).toEqual([]);
  },
);
