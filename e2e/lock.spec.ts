import { NURSE, OWNER, expect, test } from './support/test';

const tag = '@lock';
const lockScreen = (app) => app.page.getByRole('radiogroup', { name: 'Staff' });

test.beforeEach(async ({ clinic, page }) => {
  await page.clock.install();
  await clinic.addStaff(NURSE);
  await clinic.addPatient();
});

test(
  'check 10: Settings demands Owner re-authentication, which staff can’t pass',
  { tag },
  async ({ app }) => {
    await app.join();
    await app.tab('Settings');
    await app.reauthenticate(OWNER.pin);
    await expect(app.page.getByRole('alert')).toContainText(/password/i);
    await app.reauthenticate();
    await expect(app.button('Staff')).toBeVisible();

    await app.tab('Patients');
    await app.lock();
    await app.unlock(NURSE);
    await app.tab('Settings');
    await expect(app.heading('Owner re-authentication')).toBeVisible();
    await expect(app.page.locator('input[type=password]')).toHaveCount(0);
    await expect(app.page.getByText('Consent templates')).toHaveCount(0);

    await app.tap('Change user');
    await app.unlock();
    await app.tab('Settings');
    await expect(app.field('Owner’s password')).toBeVisible();
  },
);

test('check 12: five wrong PINs show a 60 s cooldown', { tag }, async ({ app, page }) => {
  await app.join();
  await app.lock();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin({ ...OWNER, pin: '0000' });
    await expect(app.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await app.enterPin({ ...OWNER, pin: '0000' });
  await expect(app.text('Too many tries. Wait 60 s.')).toBeVisible();
  await page.keyboard.type(OWNER.pin);
  await page.clock.fastForward(10_000);
  await expect(app.text('Too many tries. Wait 50 s.')).toBeVisible();

  await page.clock.resume();
  await page.reload();
  await app.unlock(NURSE);
  await app.lock();
  await page.getByRole('radio', { name: OWNER.name }).click();
  await expect(app.text(/Too many tries/)).toBeVisible();
  await expect(app.button('2')).toBeDisabled();
  await page.clock.fastForward(50_000);
  await app.unlock();
});

test('a hardware keyboard unlocks, and a reload locks', { tag }, async ({ app, page }) => {
  await app.join();
  await page.reload();
  await page.getByRole('radio', { name: NURSE.name }).click();
  await page.keyboard.type('9');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(NURSE.pin);
  await expect(app.button(`${NURSE.name}: lock or change user`)).toBeVisible();
});

test(
  'it locks after five idle minutes, and when the clock is set back',
  { tag },
  async ({ app, page }) => {
    await app.join();
    await page.clock.fastForward('04:00');
    await app.fill({ 'Search patients': 'ma' });
    await page.clock.fastForward('04:00');
    await expect(app.text('Maya Lindqvist')).toBeVisible();
    await page.clock.fastForward('01:01');
    await expect(lockScreen(app)).toBeVisible();

    await app.unlock();
    await page.clock.setSystemTime(Date.now() - 3_600_000);
    await expect(lockScreen(app)).toBeVisible();
  },
);

test('the clinic’s own auto-lock time applies', { tag }, async ({ app, page }) => {
  await app.join();
  await app.openSettings();
  await app.tap('Auto-lock');
  await page.getByRole('radio', { name: '1 minute' }).click();
  await expect(page.getByRole('radio', { name: '1 minute' })).toBeChecked();
  await page.clock.fastForward('01:01');
  await expect(lockScreen(app)).toBeVisible();
});

test('losing focus covers the screen without locking it', { tag }, async ({ app, page }) => {
  await app.join();
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  expect(await page.getByLabel('Screen hidden').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
  await expect(page.getByLabel('Screen hidden')).toHaveCSS(
    'background-color',
    'rgb(242, 242, 247)',
  );
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await app.openPatient();
});

test(
  'a half-typed patient is one tap away after a lock and a restart',
  { tag },
  async ({ app, page }) => {
    await app.join();
    await app.tap('Add patient');
    await app.fill({ 'First name': 'Ines', Day: '7' });
    await app.leaveAndReturn();
    await expect.poll(() => app.allStoredText()).toContain('"day":"7"');
    await page.reload();
    await app.unlock(NURSE);
    await app.tap('Resume: Unsaved details, Ines');
    await expect(app.field('Day')).toHaveValue('7');

    await app.fill({ 'Last name': 'Costa', Month: 'May', Year: '1980' });
    await app.tap('Done');
    await expect(app.text('Born 7 May 1980')).toBeVisible();
    await app.tap('Back');
    await expect(app.text('Ines Costa')).toBeVisible();
    await expect(app.button(/^Resume/)).toBeHidden();
  },
);

test(
  're-authentication lasts five minutes, and needs a connection',
  { tag },
  async ({ app, page }) => {
    await app.join();
    await app.openSettings();
    await page.clock.fastForward('03:00');
    await app.tap('Staff');
    await page.clock.fastForward('02:01');
    await expect(app.heading('Owner re-authentication')).toBeVisible();

    await app.setOffline(true);
    await app.reauthenticate();
    await expect(app.text('A connection is needed')).toBeVisible();
  },
);

test(
  'the server’s refusal of an old grant asks for the password again',
  { tag },
  async ({ app, server, clinic }) => {
    await app.join();
    await app.openSettings();
    await app.tap('Staff', /^Noor Haddad/);
    server.clockAheadMs = 6 * 60_000;
    await app.tap('Disable');
    await expect(app.heading('Owner re-authentication')).toBeVisible();
    expect(await clinic.stored('staff')).toMatchObject([{ active: true }, { active: true }]);
  },
);

test(
  'the Owner adds, resets and disables staff, whose name stays in history',
  { tag },
  async ({ app, clinic }) => {
    const tom = { name: 'Tom Becker', pin: '0042' };
    await app.join();
    await app.openSettings();
    await app.tap('Staff', 'Add staff member');
    await app.fill({ Name: ' noor  haddad', 'New PIN': '12', 'Repeat PIN': '12' });
    await app.tap('Add');
    await expect(app.text('Someone has this name already')).toBeVisible();
    await expect(app.text('A PIN is 4 to 6 digits.').first()).toBeVisible();
    await app.fill({ Name: tom.name, 'New PIN': '55555', 'Repeat PIN': '55555' });
    await app.tap('Add', /^Tom Becker/, 'Reset PIN');
    await app.fill({ 'New PIN': tom.pin, 'Repeat PIN': tom.pin });
    await app.tap('Set PIN', 'Back', /^Elena Marsh/);
    await expect(app.text('The Owner can’t be disabled.')).toBeVisible();
    await expect(app.button('Disable')).toBeHidden();

    const [patient] = await clinic.stored('patient');
    const nurse = (await clinic.stored('staff')).find(
      ({ displayName }) => displayName === NURSE.name,
    );
    await clinic.add('visit', { ...clinic.build.visit(patient), staffId: nurse.id });
    await app.tap('Back', /^Noor Haddad/, 'Disable');
    await expect(app.button('Enable')).toBeVisible();

    await app.leaveAndReturn();
    await expect(lockScreen(app).getByRole('radio')).toHaveText([/Elena Marsh/, /Tom Becker/]);
    await app.unlock(tom);
    await app.openPatient();
    await expect(app.text(NURSE.name)).toBeVisible();
  },
);

test(
  'Forgot PIN sends staff to the Owner, who sets a new one and keeps unsynced work',
  { tag },
  async ({ app, page, clinic }) => {
    await app.join();
    await app.setOffline(true);
    await app.addPatient('Ines', 'Costa');
    await app.leaveAndReturn();
    await page.getByRole('radio', { name: NURSE.name }).click();
    await app.tap('Forgot PIN');
    await expect(app.heading('Ask the Owner')).toBeVisible();
    await app.tap('Back');

    await page.getByRole('radio', { name: OWNER.name }).click();
    await app.tap('Forgot PIN');
    await app.setOffline(false);
    await app.fill({
      'Owner’s password': 'a wrong guess',
      'New PIN': '97531',
      'Repeat PIN': '97531',
    });
    await app.tap('Sign in and set PIN');
    await expect(page.getByRole('alert')).toContainText(/password/i);
    await app.fill({ 'Owner’s password': OWNER.password });
    await app.tap('Sign in and set PIN');
    await expect(app.text('Ines Costa')).toBeVisible();
    expect(await clinic.stored('patient')).toHaveLength(2);

    await app.lock();
    await app.unlock({ ...OWNER, pin: '97531' });
  },
);

test(
  'the cache, the queue and the console hold no PIN, hash, password or token',
  { tag },
  async ({ app, page, clinic }) => {
    const logged = [];
    const sent = new Set<string>();
    page.on('console', (message) => logged.push(message.text()));
    page.on('request', (request) => {
      const { authorization, 'x-owner-grant': grant } = request.headers();
      for (const secret of [authorization?.replace('Bearer ', ''), grant])
        if (secret) sent.add(secret);
    });
    await app.join();
    await app.openSettings();
    await app.tap('Staff', /^Noor Haddad/, 'Reset PIN');
    await app.fill({ 'New PIN': '739215', 'Repeat PIN': '739215' });
    await app.tap('Set PIN');
    await expect(app.text('PIN changed.')).toBeVisible();
    await app.setOffline(true);
    await app.addPatient('Ines', 'Costa');

    const { secrets, ...cache } = await app.storedText();
    const searched = [
      ...Object.values(cache),
      ...logged,
      await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie])),
    ].join('\n');
    const hashes = (await clinic.stored('staff')).flatMap(({ pinHash, pinSalt }) => [
      pinHash,
      pinSalt,
    ]);
    expect(sent.size).toBe(3); // The token and two grants.
    expect(searched).toContain('"op":"create"');
    for (const secret of [...hashes, ...sent, OWNER.password, '"739215"', `"${OWNER.pin}"`])
      expect(searched).not.toContain(secret);
    expect(secrets).toContain(hashes[0]);
    expect(secrets).not.toMatch(/"739215"|juniper-clinic/);
  },
);
