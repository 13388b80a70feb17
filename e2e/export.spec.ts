import sharp from 'sharp';

import { takeVisit } from './support/camera';
import { chooseTemplate, collectConsent, completeForm, withdrawConsent } from './support/consent';
import { Exporter } from './support/exports';
import { NURSE, expect, test } from './support/test';

const tagged = { tag: '@consent' };

test(
  'check 6: clinical consent blocks every photo for marketing',
  tagged,
  async ({ app, clinic }) => {
    const exporter = new Exporter(app);
    await app.join();
    await app.addPatient();
    await takeVisit(app, 'Face front', 'Lips');
    await collectConsent(app, ['clinical']);

    await exporter.selectAllFor('Marketing');
    await exporter.expectAllBlocked('No marketing consent', 2);
    await exporter.button.click({ force: true });
    await exporter.purpose('Send to patient').click();
    await exporter.expectAllBlocked('No patient sharing consent', 2);
    await exporter.expectNothingLeft(clinic);
  },
);

test(
  'check 7: an export to the patient is handed over and logged',
  tagged,
  async ({ app, clinic }) => {
    const nurse = await clinic.addStaff(NURSE);
    const exporter = new Exporter(app);
    await app.join();
    await app.addPatient();
    await takeVisit(app, 'Lips');
    await collectConsent(app, ['patient_share']);
    await app.leaveAndReturn();
    await app.unlock(NURSE);
    await app.openPatient();

    await exporter.selectAllFor('Send to patient');
    const file = await exporter.export();
    await app.tap('Done');
    await expect(app.heading('1 photo for the patient')).toBeVisible();

    await expect.poll(() => clinic.stored('exportLog')).toHaveLength(1);
    const [photo] = await clinic.stored('photo');
    const [consent] = await clinic.stored('consent');
    expect(await clinic.stored('exportLog')).toMatchObject([
      {
        patientId: photo.patientId,
        staffId: nurse.id,
        purpose: 'patient',
        photoIds: [photo.id],
        consentId: consent.id,
        blockedCount: 0,
      },
    ]);
    expect(file.name).toMatch(/^photo-\d{8}-\d{6}\.jpg$/);
    expect(await sharp(file.bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: photo.width,
      height: photo.height,
    });
  },
);

test('check 8: a withdrawal blocks an internal export', tagged, async ({ app, clinic }) => {
  const exporter = new Exporter(app);
  await app.join();
  await app.addPatient();
  await takeVisit(app, 'Lips');
  await collectConsent(app, ['training']);
  await exporter.selectAllFor('Internal');
  await expect(exporter.button).toBeEnabled();

  await app.tap('Back');
  await withdrawConsent(app);
  await exporter.selectAllFor('Internal');
  await exporter.expectAllBlocked('Consent withdrawn', 1);
  await exporter.expectNothingLeft(clinic);
});

test(
  'offline, a blocked export leads to signing, and a pending photo then leaves',
  tagged,
  async ({ app, clinic }) => {
    const exporter = new Exporter(app);
    await app.join();
    await app.setOffline(true);
    await app.addPatient();
    await app.tap('Export');
    await expect(app.heading('No photos to export')).toBeVisible();
    await app.tap('Back');
    await takeVisit(app, 'Lips');

    await exporter.selectAllFor('Marketing');
    await exporter.expectAllBlocked('No consent on file', 1);
    await app.tap('Collect consent');
    await chooseTemplate(app);
    await app.tap('Read the form');
    await completeForm(app, ['marketing']);

    await exporter.selectAllFor('Marketing');
    await expect(app.text(/^Offline\. Consent last synced \d+ \w+ \d{4}, \d\d:\d\d/)).toBeVisible();
    await exporter.export();

    // The app dies with the sheet open, before any of this has reached the server.
    await app.page.goto('about:blank');
    await app.setOffline(false);
    await app.page.goto(app.url);
    await expect.poll(() => clinic.stored('exportLog')).toMatchObject([{ purpose: 'marketing' }]);
  },
);
