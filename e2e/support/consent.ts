import { AGE_STATEMENT, SCOPE_WORDING, STARTER_TEMPLATE, type Scope } from '@clinic/core';
import { expect } from '@playwright/test';

import { OWNER } from '../../demo/SampleClinic';
import type { App } from './App';

export const scopeBox = (app: App, scope: Scope) =>
  app.page.getByRole('checkbox', { name: SCOPE_WORDING[scope].label });

export const ageBox = (app: App) => app.page.getByRole('checkbox', { name: AGE_STATEMENT });

export const signaturePad = (app: App) => app.page.getByRole('group', { name: 'Signature pad' });

/** From the list of templates to the hand-over screen of patient mode. */
export async function chooseTemplate(app: App, title: string = STARTER_TEMPLATE.title) {
  await expect(app.heading(/^Choose a form for/)).toBeVisible();
  await app.page.getByRole('button', { name: `${title} Version` }).click();
  await expect(app.button('Read the form')).toBeVisible();
}

/** From the patient's page to the form. */
export async function openForm(app: App, title?: string) {
  await app.tap('Collect consent');
  await chooseTemplate(app, title);
  await app.tap('Read the form');
}

/** Everything but the signature. */
export async function answerForm(app: App, scopes: Scope[], name = 'Maya Lindqvist') {
  for (const scope of scopes) await scopeBox(app, scope).click();
  await ageBox(app).click();
  await app.fill({ 'Printed name': name });
}

/** One stroke of exactly this many points, on the open pad. */
export async function drawStroke(app: App, points = 24) {
  const pad = signaturePad(app);
  await expect(pad).toBeInViewport({ ratio: 1 });
  await pad.hover(); // Waits for the sheet to come to rest.
  const { x, y, height } = await pad.boundingBox();
  for (let point = 0; point < points; point++) {
    await app.page.mouse.move(x + 30 + point * 10, y + height * (0.4 + 0.2 * Math.sin(point)));
    if (point === 0) await app.page.mouse.down();
  }
  await app.page.mouse.up();
}

export async function sign(app: App) {
  await app.tap('Tap to sign');
  await drawStroke(app);
  await app.tap('Done');
  await expect(app.button('Sign again')).toBeVisible();
}

export async function submitForm(app: App) {
  await app.tap('Submit');
  await expect(app.heading('Please hand the device back')).toBeVisible();
}

/** From anywhere in patient mode to the Consent tab of the patient's page. */
export async function leavePatientMode(app: App, person: { name: string; pin: string } = OWNER) {
  await app.tap('Staff unlock');
  await app.enterPin(person);
  await expect(app.button('Collect consent')).toBeVisible();
}

/** From the open form to the patient's page. */
export async function completeForm(app: App, scopes: Scope[], name?: string) {
  await answerForm(app, scopes, name);
  await sign(app);
  await submitForm(app);
  await leavePatientMode(app);
}

/** Starts and ends on the patient's page. `['clinical']` is "Clinical record only". */
export async function collectConsent(app: App, scopes: Scope[], name?: string) {
  await openForm(app);
  await completeForm(app, scopes, name);
}

/** Starts and ends on the patient's page. */
export async function withdrawConsent(app: App, reason = 'Asked by phone') {
  await app.tab('Consent');
  await app.tap('Withdraw consent');
  await app.fill({ Reason: reason });
  await app.tap('Withdraw');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}
