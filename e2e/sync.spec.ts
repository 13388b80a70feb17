import { DAY_MS } from '@clinic/core';

import { areaChip, ghost, openCamera, takeVisit } from './support/camera';
import { withdrawConsent } from './support/consent';
import { Exporter } from './support/exports';
import { NURSE, expect, test } from './support/test';

const tag = '@sync';

async function consentedPatient(clinic) {
  const patient = await clinic.addPatient();
  await clinic.addVisit(patient, 3, [{ area: 'Lips' }]);
  await clinic.addConsent(patient, ['marketing']);
}

async function expectExportWithdrawn(device) {
  const exports = new Exporter(device);
  await device.openPatient();
  await exports.selectAllFor('Marketing');
  await exports.expectAllBlocked('Consent withdrawn', 1);
}

test(
  'check 11: three photos taken in airplane mode upload once each',
  { tag },
  async ({ app, clinic }) => {
    await clinic.addPatient();
    await app.join();
    await app.setOffline(true);
    await app.openPatient();
    await takeVisit(app, 'Face front', 'Lips', 'Neck');
    await expect(app.button(/ photo, .*Pending$/)).toHaveCount(3);
    expect(await clinic.stored('photo')).toEqual([]);

    // The first push and the first upload arrive, but their replies are lost.
    for (const url of ['**/sync/push', '**/media/*.jpg']) {
      await app.page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    }
    await app.setOffline(false);
    const uploaded = { uploadState: 'uploaded' };
    await expect
      .poll(() => clinic.stored('photo'), { timeout: 90_000 })
      .toMatchObject([uploaded, uploaded, uploaded]);
    await expect(app.button(/ photo, \d+ \w+ \d+$/)).toHaveCount(3);
    for (const { mediaKey, thumbKey } of await clinic.stored('photo')) {
      for (const key of [mediaKey, thumbKey])
        expect((await clinic.storedMedia(key)).length).toBeGreaterThan(1000);
    }
  },
);

test(
  'a ghost taken on one device appears on the other',
  { tag },
  async ({ app, secondApp, clinic }) => {
    await clinic.addPatient();
    await app.join();
    await secondApp.join();
    await app.openPatient();
    await takeVisit(app, 'Lips');
    await expect.poll(() => clinic.stored('photo')).toMatchObject([{ uploadState: 'uploaded' }]);

    await secondApp.reconnect();
    await secondApp.openPatient();
    await openCamera(secondApp);
    await areaChip(secondApp, 'Lips').click();
    await expect(ghost(secondApp)).toBeVisible();
  },
);

test(
  'a withdrawal on one device blocks the other, even while it is locked',
  { tag },
  async ({ app, secondApp, clinic }) => {
    await consentedPatient(clinic);
    await secondApp.page.clock.install();
    await secondApp.join();
    await secondApp.lock();
    await app.join();
    await app.openPatient();
    await withdrawConsent(app);
    await expect.poll(() => clinic.stored('withdrawal')).toHaveLength(1);

    await secondApp.page.clock.fastForward(30_000);
    await expect.poll(() => secondApp.allStoredText()).toContain('withdrawnAt');
    await secondApp.setOffline(true);
    await secondApp.unlock();
    await expectExportWithdrawn(secondApp);
  },
);

test(
  'a withdrawal made after a backup still blocks after the restore',
  { tag },
  async ({ app, secondApp, clinic, server }) => {
    await consentedPatient(clinic);
    await app.join();
    await server.backUp();
    await app.openPatient();
    await withdrawConsent(app);
    await app.tap('Back');
    await expect(app.text('Up to date')).toBeVisible();

    await server.restoreBackup();
    await clinic.signInAgain();
    expect(await clinic.stored('withdrawal')).toEqual([]);
    await app.reconnect();
    await app.signIn();
    await expect.poll(() => clinic.stored('withdrawal')).toHaveLength(1);

    await secondApp.join();
    for (const device of [app, secondApp]) await expectExportWithdrawn(device);
  },
);

test(
  'edits to different fields on two devices merge',
  { tag },
  async ({ app, secondApp, clinic }) => {
    await clinic.addPatient();
    const edits = [
      [app, { 'Phone (optional)': '07700 900123' }],
      [secondApp, { 'Notes (optional)': 'Prefers mornings' }],
    ] as const;
    for (const [device, typed] of edits) {
      await device.join();
      await device.setOffline(true);
      await device.openPatient();
      await device.tap('Edit');
      await device.fill(typed);
      await device.tap('Done');
    }
    for (const [device] of edits) await device.setOffline(false);
    await expect
      .poll(() => clinic.stored('patient'))
      .toMatchObject([{ phone: '07700 900123', notes: 'Prefers mornings' }]);
    for (const [device] of edits) {
      await device.reconnect();
      await expect(device.text(/07700 900123|Prefers mornings/)).toHaveCount(2);
    }
  },
);

test(
  'a second device shows its first sync, and says when it can’t finish',
  { tag },
  async ({ app, page, clinic }) => {
    await clinic.addStaff(NURSE);
    await page.route('**/sync?*', (route) => route.abort());
    await page.goto(app.url);
    await app.signIn();
    await expect(page.getByRole('progressbar', { name: 'First sync' })).toBeVisible();
    await expect(app.text('Offline')).toBeVisible();
    await page.unrouteAll();
    await app.reconnect();
    await app.unlock(NURSE);
  },
);

test('a disabled person is locked out at the next sync', { tag }, async ({ app, clinic }) => {
  const nurse = await clinic.addStaff(NURSE);
  await app.page.clock.install();
  await app.join(NURSE);
  await clinic.edit('staff', nurse, { active: false });
  await app.page.clock.fastForward(30_000);
  await expect(app.page.getByRole('radio')).toHaveText([/Elena Marsh/]);
});

test(
  'after a 401 staff keep working, and the Owner is sent to sign in',
  { tag },
  async ({ app, clinic, server }) => {
    await clinic.addStaff(NURSE);
    await app.join(NURSE);
    await server.backUp();
    await server.restoreBackup();
    await app.addPatient();
    await app.tap('Back');
    await expect(app.text('1 waiting · The Owner must sign in again')).toBeVisible();

    await app.lock();
    await app.enterPin();
    await expect(app.heading('Owner sign-in')).toBeVisible();
    await app.signIn();
    await expect(app.text('Up to date')).toBeVisible();
    await clinic.signInAgain();
    expect(await clinic.stored('patient')).toHaveLength(1);
  },
);

test(
  'once the token has expired, staff screens close and the work is kept',
  { tag },
  async ({ app, page, clinic }) => {
    await page.clock.install();
    await app.join();
    await app.setOffline(true);
    await app.addPatient();
    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await expect(app.heading('Owner sign-in')).toBeVisible();
    await expect(app.button('Back')).toBeHidden();

    await app.setOffline(false);
    await expect.poll(() => clinic.stored('patient')).toHaveLength(1);
  },
);

test(
  'a refused record is set aside visibly, and blocks nothing else',
  { tag },
  async ({ app, clinic, server }) => {
    await app.join();
    await app.setOffline(true);
    await app.tap('Add patient');
    await app.fillPatient('Tess', 'Young', ['1', '1', String(new Date().getFullYear() - 19)]);
    await app.tap('Done', 'Back');
    await app.addPatient();
    // By the server's clock, the first of them is still a minor.
    server.clockAheadMs = -1000 * DAY_MS;
    await app.setOffline(false);

    await app.tap('Back', 'Show');
    await expect(app.text('This app is for adult patients only.')).toBeVisible();
    expect(await clinic.stored('patient')).toMatchObject([{ lastName: 'Lindqvist' }]);

    await app.tap(/New patient: Tess Young/, 'Edit');
    await app.fill({ Year: '1990' });
    await app.tap('Done', 'Back', 'Retry');
    await expect(app.heading('Nothing is set aside')).toBeVisible();
    await expect.poll(() => clinic.stored('patient')).toHaveLength(2);
  },
);
