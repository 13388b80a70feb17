import { OWNER, expect, test } from './support/test';

const tag = '@plain';

test('clinic details and export settings are saved', { tag }, async ({ app, clinic }) => {
  await app.join();
  await app.openSettings();
  await app.tap(/^Juniper Skin Clinic/, 'Country: United Kingdom');
  await app.fill({ 'Search countries': 'espana' });
  await app.tap('Spain');
  await app.fill({ 'Clinic name': 'Clínica Enebro' });
  await app.tap('Done', 'Export settings');
  await app.fill({ 'Watermark text': '© Enebro' });
  await app.page.getByRole('switch', { name: 'Watermark by default' }).click();
  await app.tap('Done');

  await expect(app.button(/^Clínica Enebro/)).toBeVisible();
  expect(await clinic.stored('clinic')).toMatchObject([
    { name: 'Clínica Enebro', country: 'ES', watermarkText: '© Enebro', watermarkByDefault: true },
  ]);
});

test(
  'editing a template makes a new version, and earlier consents keep their wording',
  { tag },
  async ({ app, clinic }) => {
    await clinic.addConsent(await clinic.addPatient(), ['marketing']);
    await app.join();
    await app.openSettings();
    await app.tap('Consent templates', /needs local legal review/);
    await app.fill({ Wording: 'Entirely new wording.', 'Valid for (months)': '1.5' });
    await app.tap('Done');
    await expect(app.text('Enter whole months')).toBeVisible();
    await app.fill({ 'Valid for (months)': ' 24 months' });

    await app.leaveAndReturn();
    await app.unlock();
    await app.openSettings();
    await app.tap(
      /^Resume editing a template/,
      'Done',
      'Consent templates',
      /Version 2 · Valid for 24 months/,
      'Retire template',
    );
    await expect(app.button('Use this template again')).toBeVisible();
    expect(await clinic.stored('template')).toMatchObject([
      { version: 1, active: false },
      { version: 2, active: false, body: 'Entirely new wording.' },
    ]);

    await app.tab('Patients');
    await expect(app.text('Marketing only')).toBeVisible();
    await app.openPatient();
    await app.tab('Consent');
    await app.tap(/Consent to clinical photography/);
    await expect(app.text('What we photograph')).toBeVisible();
    await expect(app.text('Entirely new wording.')).toBeHidden();
  },
);

test('a password change ends the other sign-ins', { tag }, async ({ app, secondApp, clinic }) => {
  await app.join();
  await secondApp.join();
  await app.openSettings();
  await app.tap('Change password');
  const password = 'a new and longer password';
  await app.fill({ 'New password': password, 'Repeat password': password });
  await app.tap('Done');
  await expect(app.text('Password changed.')).toBeVisible();

  await secondApp.reconnect();
  await expect(secondApp.heading('Owner sign-in')).toBeVisible();
  await secondApp.signIn({ ...clinic.credentials, password });
  await expect(secondApp.text('Up to date')).toBeVisible();
});

test(
  'signing out keeps unsynced work, which another clinic neither sees nor sends',
  { tag },
  async ({ app, page, clinic }) => {
    await app.join();
    await app.openSettings();
    await app.setOffline(true);
    await app.addPatient();
    await app.tap('Back', 'Sign out');
    await expect(app.text('(1 waiting) stays on this device')).toBeVisible();
    await app.tap('Sign out');
    await expect(app.heading('Owner sign-in')).toBeVisible();

    await app.setOffline(false);
    await app.createClinic('another@example.com');
    await app.tap('Start 14-day trial');
    await expect(app.text('No patients yet')).toBeVisible();
    await expect(app.text('Up to date')).toBeVisible();
    expect(await clinic.stored('patient')).toEqual([]);
    await app.tab('Settings');
    await app.tap('Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await app.signIn(OWNER);
    await expect.poll(() => clinic.stored('patient')).toMatchObject([{ lastName: 'Lindqvist' }]);
  },
);
