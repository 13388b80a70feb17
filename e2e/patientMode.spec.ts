import { answerForm, openForm, scopeBox, sign, submitForm } from './support/consent';
import { NURSE, expect, test } from './support/test';

const tag = '@lock';

/** Hidden nodes count too. */
const expectNoOtherData = async (page) =>
  expect(await page.content()).not.toMatch(
    /Okafor|Prefers mornings|Search patients|Collect consent|blob:/,
  );

test.beforeEach(async ({ app, clinic, page }) => {
  await page.clock.install();
  await clinic.addStaff(NURSE);
  await clinic.addVisit(await clinic.addPatient({ notes: 'Prefers mornings' }), 3, [
    { area: 'Lips' },
  ]);
  await clinic.addPatient({ firstName: 'Amara', lastName: 'Okafor' });
  await app.join(NURSE);
  await app.openPatient();
  await openForm(app);
});

test('check 9: leaving patient mode needs a PIN', { tag }, async ({ app, page }) => {
  await expectNoOtherData(page);
  for (const tryToLeave of [
    () => page.goBack(),
    () => page.goBack(),
    () => page.keyboard.press('Escape'),
    () => app.tap('Staff unlock'),
  ]) {
    await tryToLeave();
    await expect(app.heading('Staff PIN required')).toBeVisible();
    await expectNoOtherData(page);
    await app.tap('Cancel');
  }

  await app.tap('Staff unlock');
  await app.enterPin({ ...NURSE, pin: '999999' });
  await expect(app.text('Wrong PIN. 4 tries left.')).toBeVisible();
  await expectNoOtherData(page);
  await app.enterPin();
  await expect(app.text('Prefers mornings')).toBeVisible();
});

test(
  'a reload, a link and a killed app all end at the lock',
  { tag },
  async ({ app, page, context }) => {
    for (const tryToLeave of [
      () => page.reload(),
      () => page.goto(`${app.url}/?screen=Tabs#/Patients`),
    ]) {
      await tryToLeave();
      await expect(app.text('Tap your name')).toBeVisible();
      await expectNoOtherData(page);
    }
    await page.close();
    const reopened = await context.newPage();
    await reopened.goto(app.url);
    await expect(reopened.getByText('Tap your name')).toBeVisible();
  },
);

test('failures at the exit count on the lock screen too', { tag }, async ({ app, page }) => {
  await app.tap('Staff unlock');
  await app.enterPin({ ...NURSE, pin: '999999' });
  await expect(app.text('4 tries left')).toBeVisible();
  await page.reload();
  await app.enterPin({ ...NURSE, pin: '999999' });
  await expect(app.text('3 tries left')).toBeVisible();
});

test(
  '“Still reading?” comes 30 s before auto-lock, and Resume clears only the signature',
  { tag },
  async ({ app, page }) => {
    await answerForm(app, ['training']);
    await sign(app);
    await page.clock.fastForward('04:10');
    await expect(app.heading('Still reading?')).toBeHidden();
    await page.clock.fastForward('00:21');
    await app.tap('Yes, keep reading');
    await page.clock.fastForward('04:31');
    await expect(app.heading('Still reading?')).toBeVisible();
    await page.clock.fastForward('00:30');

    await app.unlock();
    await app.tap('Resume: Consent in progress, Maya Lindqvist', 'Read the form');
    await expect(scopeBox(app, 'training')).toBeChecked();
    await expect(app.button('Tap to sign')).toBeVisible();
  },
);

test(
  'the consent is saved before the exit PIN, witnessed by whoever handed over',
  { tag },
  async ({ app, clinic }) => {
    await answerForm(app, ['marketing']);
    await sign(app);
    await submitForm(app);
    const nurse = (await clinic.stored('staff')).find(({ role }) => role === 'staff');
    await expect.poll(() => clinic.stored('consent')).toMatchObject([{ witnessStaffId: nurse.id }]);

    await app.tap('Staff unlock');
    await app.enterPin();
    await app.tap('Back');
    await expect(app.button('Elena Marsh: lock or change user')).toBeVisible();
  },
);

test('the gate waits for a signing to end', { tag }, async ({ app, clinic }) => {
  await clinic.setSubscription('expired');
  await app.reconnect();
  await expect.poll(() => app.allStoredText()).toContain('"status":"expired"');
  await answerForm(app, ['clinical']);
  await sign(app);
  await submitForm(app);
  await app.tap('Staff unlock');
  await app.enterPin();
  await expect(app.heading('The trial has expired')).toBeVisible();
  await expect.poll(() => clinic.stored('consent')).toHaveLength(1);
});

test('a 401 never interrupts a signing', { tag }, async ({ app, server }) => {
  await server.backUp();
  await server.restoreBackup();
  await app.reconnect();
  await expect.poll(() => app.allStoredText()).toContain('"refused":true');
  await answerForm(app, ['clinical']);
  await sign(app);
  await submitForm(app);
  await app.tap('Staff unlock');
  await app.enterPin();
  await app.signIn();
  await expect(app.text('Clinical only')).toBeVisible();
});
