import { randomUUID } from 'node:crypto';

import { SCOPES, formatDate } from '@clinic/core';
import sharp from 'sharp';

import {
  ageBox,
  answerForm,
  drawStroke,
  leavePatientMode,
  openForm,
  scopeBox,
  sign,
  submitForm,
} from './support/consent';
import { NURSE, expect, test } from './support/test';

const TAG = { tag: '@consent' };
const tickedBoxes = (app) => app.page.getByRole('checkbox', { checked: true });

async function handOver(app, person?) {
  await app.join(person);
  await app.openPatient();
  await openForm(app);
}

async function onlyConsent(clinic) {
  await expect.poll(() => clinic.stored('consent')).toHaveLength(1);
  return (await clinic.stored('consent'))[0];
}

async function replaceTemplate(clinic, fields) {
  const { template } = clinic.founding;
  const next = { ...template, id: randomUUID(), version: 2, replaces: template.id, ...fields };
  await clinic.add('template', next);
  await clinic.edit('template', template, { active: false });
}

let patient;
test.beforeEach(async ({ clinic }) => void (patient = await clinic.addPatient()));

test('Submit stores once what was shown, with its witness', TAG, async ({ app, clinic }) => {
  const nurse = await clinic.addStaff(NURSE);
  await replaceTemplate(clinic, { validityMonths: 12 });
  await handOver(app, NURSE);
  await expect(tickedBoxes(app)).toHaveCount(0);
  const shown = await app.page.getByRole('main').innerText();

  await answerForm(app, ['marketing', 'clinical', 'training', 'patient_share'], ' Maya  L ');
  await sign(app);
  await app.button('Submit').dblclick();
  await expect(app.heading('Please hand the device back')).toBeVisible();

  const consent = await onlyConsent(clinic);
  expect(consent).toMatchObject({
    scopes: ['clinical', 'patient_share', 'training'],
    signedName: 'Maya L',
    templateVersion: 2,
    witnessStaffId: nurse.id,
  });
  for (const line of consent.bodySnapshot.split('\n')) {
    expect(shown).toContain(line.replace(/^[☐☑] (.*: )?/, ''));
  }
  expect(shown).toContain(`valid for 12 months and ends on ${formatDate(consent.expiresAt)}.`);

  await leavePatientMode(app);
  await expect(app.button(/Signed/)).toHaveText([/^Current/]);
});

test('a form is refused until it is whole, with 20 points of signature', TAG, async ({ app }) => {
  await handOver(app);
  await app.fill({ 'Printed name': '   ' });
  await app.tap('Submit');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Tick at least one box.',
    'Confirm that you are 18 or older.',
    'Print your full name.',
    'Add your signature.',
  ]);
  await expect(app.field('Printed name')).toHaveAttribute('autocomplete', 'off');
  await expect(app.field('Printed name')).toHaveAttribute('spellcheck', 'false');

  await answerForm(app, ['clinical']);
  await app.tap('Tap to sign');
  await drawStroke(app, 20);
  await app.tap('Clear');
  for (const points of [10, 9, 3]) await drawStroke(app, points);
  await app.tap('Undo', 'Done');
  await expect(app.text('That signature is too short')).toBeVisible();

  await drawStroke(app, 1);
  await app.tap('Done');
  await submitForm(app);
});

test('turning the screen never stores a blank signature', TAG, async ({ app, clinic, page }) => {
  const turn = () => {
    const { width, height } = page.viewportSize();
    return page.setViewportSize({ width: height, height: width });
  };
  await handOver(app);
  await answerForm(app, ['clinical']);
  await app.tap('Tap to sign');
  await drawStroke(app);
  await turn();
  await expect(app.text('Turning the screen cleared the pad')).toBeVisible();
  await app.tap('Done');
  await expect(app.text('Add your signature.')).toBeVisible();

  await drawStroke(app);
  await app.tap('Done');
  await turn();
  await submitForm(app);
  const { signatureKey } = await onlyConsent(clinic);
  await expect(async () => {
    const { channels } = await sharp(await clinic.storedMedia(signatureKey)).stats();
    expect(channels[3].mean).toBeGreaterThan(0.5);
  }).toPass();
});

test('"I don’t agree" creates nothing, and says what stands', TAG, async ({ app, clinic }) => {
  await clinic.addConsent(patient, ['marketing']);
  await handOver(app);
  await answerForm(app, ['training']);
  await sign(app);
  await app.tap('I don’t agree');
  await expect(app.text('The form that you signed before still applies')).toBeVisible();

  await app.leaveAndReturn();
  await app.unlock();
  await expect(app.text('Marketing only')).toBeVisible();
  await expect(app.button(/^Resume/)).toBeHidden();
  expect(await clinic.stored('consent')).toHaveLength(1);
});

test('a stray Back costs nothing, and a restart only the signature', TAG, async ({ app, page }) => {
  await handOver(app);
  await answerForm(app, ['training']);
  await sign(app);
  await page.goBack();
  await expect(app.heading('Staff PIN required')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button('Sign again')).toBeVisible();
  await expect(tickedBoxes(app)).toHaveCount(2);

  await page.reload();
  await app.unlock();
  await app.tap(/^Resume: Consent in progress/, 'Read the form');
  await expect(ageBox(app)).toBeChecked();
  await expect(app.field('Printed name')).toHaveValue('Maya Lindqvist');
  for (const scope of SCOPES) {
    await expect(scopeBox(app, scope)).toBeChecked({ checked: scope === 'training' });
  }
  await sign(app);
  await submitForm(app);
});

test('a fresh start is unticked, and a PIN exit leaves no Resume', TAG, async ({ app }) => {
  await handOver(app);
  await answerForm(app, ['marketing']);
  await app.leaveAndReturn();
  await app.unlock();
  await expect(app.button(/^Resume/)).toBeVisible();

  await app.openPatient();
  await openForm(app);
  await expect(app.field('Printed name')).toHaveValue('');
  await expect(tickedBoxes(app)).toHaveCount(0);

  await leavePatientMode(app);
  await app.tap('Back');
  await expect(app.heading('Patients')).toBeVisible();
  await expect(app.button(/^Resume/)).toBeHidden();
});

test('a retired form can’t be resumed or chosen', TAG, async ({ app, clinic }) => {
  await handOver(app);
  await app.leaveAndReturn();
  await app.unlock();
  await expect(app.button(/^Resume/)).toBeVisible();

  await clinic.edit('template', clinic.founding.template, { active: false });
  await app.reconnect();
  await expect(app.button(/^Resume/)).toBeHidden();
  await app.openPatient();
  await app.tap('Collect consent');
  await expect(app.text('Ask the Owner to add one in Settings')).toBeVisible();
});

test('scrolling, typing and signing put off the auto-lock', TAG, async ({ app, page }) => {
  await page.clock.install();
  await handOver(app);
  // As a screen reader scrolls: with no touch, key or wheel.
  const scroll = () =>
    app.button('Submit').evaluate((button) => {
      button.scrollIntoView();
      return new Promise((done) => addEventListener('scroll', () => setTimeout(done), true));
    });
  const activities = [
    scroll,
    () => app.fill({ 'Printed name': 'Maya' }),
    () => app.tap('Tap to sign'),
    () => drawStroke(app),
    () => app.tap('Done'),
  ];
  for (const activity of activities) {
    await page.clock.fastForward('03:00');
    await activity();
  }
  await expect(app.button('Sign again')).toBeVisible();
});
