import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@clinic/core';

import {
  answerForm,
  chooseTemplate,
  collectConsent,
  completeForm,
  leavePatientMode,
  openForm,
  signaturePad,
  withdrawConsent,
} from './support/consent';
import { SCREENS } from './support/screens';
import { seriousViolations } from './support/layoutFaults';
import { NURSE, OWNER, expect, test } from './support/test';

const TAG = { tag: '@consent' };
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
const card = (app, name) => app.page.getByRole('group', { name });
const signedForms = (app) => app.button(/Signed/);

test.use({ viewport: SCREENS.tablet });

/** A patient who agreed to everything, with two photos exported once for each purpose given. */
async function exportedPatient(clinic, purposes, consentFields = {}) {
  const patient = await clinic.addPatient();
  const photos = await clinic.addVisit(patient, 9, [{ area: 'Lips' }, { area: 'Neck' }]);
  const scopes = ['patient_share', 'training', 'marketing'];
  const consent = await clinic.addConsent(patient, scopes, consentFields);
  for (const purpose of purposes) {
    await clinic.add('exportLog', {
      id: randomUUID(),
      patientId: patient.id,
      staffId: consent.witnessStaffId,
      purpose,
      photoIds: photos.map(({ id }) => id),
      consentId: consent.id,
      createdAt: daysAgo(2),
      blockedCount: 0,
    });
  }
  return { patient, photos, consent };
}

async function openConsentTab(app, person?) {
  await app.join(person);
  await app.openPatient();
  await app.tab('Consent');
}

test('the history tells every form’s status, and none can change', TAG, async ({ app, clinic }) => {
  const patient = await clinic.addPatient();
  const first = await clinic.addConsent(patient, ['marketing'], { signedAt: daysAgo(9) });
  const follows = [first.id, (await clinic.withdraw(first)).id];
  const second = await clinic.addConsent(patient, ['training'], { follows });
  const lapsed = { follows: [...follows, second.id], expiresAt: daysAgo(1) };
  await clinic.addConsent(patient, [], lapsed);
  await expect(clinic.edit('consent', second, { signedName: 'Else' })).rejects.toThrow('refused');

  await openConsentTab(app);
  await expect(signedForms(app)).toHaveText([/^Expired/, /^Replaced/, /^Withdrawn/]);
  await app.tap(/^Replaced/);
  await expect(app.page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await expect(app.text(OWNER.name)).toBeVisible();
  await expect(app.button('Withdraw consent')).toBeHidden();
  await app.tap('Back', /^Withdrawn/);
  await expect(app.text('Asked by phone')).toBeVisible();
});

test('staff withdraw offline, and tick off what must come down', TAG, async ({ app, clinic }) => {
  const nurse = await clinic.addStaff(NURSE);
  const { consent, photos } = await exportedPatient(clinic, ['patient', 'internal', 'marketing']);
  await openConsentTab(app, NURSE);
  await app.setOffline(true);
  await app.tap('Withdraw consent', 'Withdraw');
  await expect(app.text('Give a reason.')).toBeVisible();
  await app.tap('Cancel');
  await withdrawConsent(app, 'Changed her mind');

  await expect(app.text('Photos from 2 exports may no longer be used')).toBeVisible();
  await expect(card(app, 'for the patient')).toBeHidden();
  for (const purpose of ['for marketing', 'for internal use']) {
    await expect(card(app, purpose)).toContainText(`by ${OWNER.name}`);
    await card(app, purpose).getByRole('button', { name: 'Mark as taken down' }).click();
    await app.tap('Yes, taken down');
    await expect(app.page.getByRole('dialog')).toBeHidden();
  }
  await expect(app.button('Show the takedown list')).toBeHidden();
  await app.tab('Exports');
  await expect(card(app, 'for marketing')).toContainText(/taken down on .* by Noor Haddad/);
  await expect(card(app, 'for the patient')).toContainText('Handed to the share sheet');

  await app.setOffline(false);
  const takedown = { staffId: nurse.id, photoIds: photos.map(({ id }) => id) };
  await expect.poll(() => clinic.stored('takedown')).toMatchObject([takedown, takedown]);
  expect(await clinic.stored('withdrawal')).toMatchObject([
    { consentId: consent.id, staffId: nurse.id, reason: 'Changed her mind' },
  ]);
});

test('a restricted photo, then a narrower form, join the list', TAG, async ({ app, clinic }) => {
  const { photos } = await exportedPatient(clinic, ['internal', 'marketing']);
  await clinic.edit('photo', photos[1], { neverForMarketing: true });
  await app.join();
  await app.openPatient();
  await app.tap('Show the takedown list');
  await expect(card(app, '1 photo for marketing')).toContainText('Never for marketing');
  await expect(app.button(/^Exported photo/)).toHaveAccessibleName(/Neck/);

  await collectConsent(app, ['training']);
  await expect(card(app, '2 photos for marketing')).toContainText('No marketing consent');
  await expect(card(app, 'for internal use')).toBeHidden();
});

test('an expiry lists exports too', TAG, async ({ app, clinic }) => {
  await exportedPatient(clinic, ['internal'], { expiresAt: daysAgo(1) });
  await openConsentTab(app);
  await expect(card(app, 'for internal use')).toContainText('Consent expired');
});

test('an export that followed a withdrawal stays flagged', TAG, async ({ app, clinic }) => {
  const { consent } = await exportedPatient(clinic, ['marketing']);
  await openConsentTab(app);
  await clinic.withdraw(consent, { withdrawnAt: daysAgo(3) });
  await app.reconnect();
  await expect(card(app, 'for marketing')).toContainText('Exported after a withdrawal');

  await collectConsent(app, ['marketing']);
  await expect(signedForms(app)).toHaveText([/^Current/, /^Withdrawn/]);
  await expect(card(app, 'for marketing')).toContainText('Exported after a withdrawal');
});

test('forms signed apart allow what both do, until a new one', TAG, async ({ app, clinic }) => {
  const patient = await clinic.addPatient();
  await openConsentTab(app);
  await app.setOffline(true);
  await clinic.addConsent(patient, ['training', 'marketing']);
  await collectConsent(app, ['patient_share', 'training']);
  await app.setOffline(false);
  await expect(app.text('Forms were signed on separate devices')).toBeVisible();
  await expect(app.text('Training only')).toBeVisible();

  await app.tap('Sign a new form');
  await chooseTemplate(app);
  await app.tap('Read the form');
  await completeForm(app, ['marketing']);
  await expect(signedForms(app)).toHaveText([/^Current/, /^Replaced/, /^Replaced/]);
  await expect(app.button('Sign a new form')).toBeHidden();
});

test(
  'markup, emoji and Arabic stay as typed, in the copy too',
  TAG,
  async ({ app, clinic, page }) => {
    const awkward = (label) => `${label} <script>alert(1)</script> "'&amp; $& 💉 ليلى`;
    const lines = [awkward('Heading'), '<img src=x onerror=alert(1)></p>', 'أوافق على التصوير.'];
    const [title, name, clinicName] = ['Title', 'Name', 'Clinic'].map(awkward);
    const { template, clinic: details } = clinic.founding;
    await clinic.edit('clinic', details, { name: clinicName });
    await clinic.add('template', { ...template, id: randomUUID(), title, body: lines.join('\n') });
    const patient = await clinic.addPatient({ lastName: awkward('Lindqvist') });
    await clinic.addVisit(patient, 1, [{ area: 'Lips' }]);
    const onTheForm = [clinicName, title, ...lines, patient.lastName];

    await app.join();
    await app.openPatient(`Maya ${patient.lastName}`);
    await openForm(app, title);
    for (const text of onTheForm) await expect(app.text(text)).toBeVisible();
    await expect(app.text(lines[2])).toHaveCSS('direction', 'rtl');
    await completeForm(app, ['patient_share'], name);
    await app.tap(/^Current/);
    for (const text of [...onTheForm, name]) await expect(app.text(text)).toBeVisible();

    await app.tap('Patient’s copy');
    const copy = page.frameLocator('iframe');
    for (const text of [...onTheForm, name, '☑ Share with patient', '☐ Marketing/public']) {
      await expect(copy.locator('body')).toContainText(text);
    }
    await expect(copy.getByText(lines[2])).toHaveCSS('direction', 'rtl');
    await expect(copy.locator('script')).toHaveCount(0);
    await expect(copy.locator('img')).toHaveAttribute('src', /^data:image\/png/);
    await expect(copy.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

    await app.leaveAndReturn();
    await expect(page.locator('iframe')).toHaveCount(0);
  },
);

test('the consent screens pass an accessibility scan', TAG, async ({ app, clinic, page }) => {
  async function scan(ready) {
    await expect(ready).toBeVisible();
    expect(await seriousViolations(page)).toEqual([]);
  }
  await exportedPatient(clinic, ['marketing'], { expiresAt: daysAgo(1) });
  await openConsentTab(app);
  await scan(app.button('Mark as taken down'));
  await app.tap(/^Expired/);
  await scan(page.getByRole('img', { name: 'Signature' }));
  await app.tap('Back');
  await openForm(app);
  await app.tap('Submit');
  await answerForm(app, []);
  await scan(app.text('Tick at least one box.'));
  await app.tap('Tap to sign');
  await scan(signaturePad(app));
  await app.tap('Cancel');
  await leavePatientMode(app);
});
