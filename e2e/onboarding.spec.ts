import { OWNER, expect, test } from './support/test';

test('check 1: a fresh install creates a clinic, starts the trial and has no patients', async ({
  app,
}) => {
  await app.createClinic();
  await expect(app.heading('Start your free trial')).toBeVisible();
  await expect(app.text('This release takes no payment')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);

  await app.tap('Start 14-day trial');
  await expect(app.text('No patients yet – add your first patient.')).toBeVisible();
});

test('sign-in takes an e-mail as people type it, and says when the password is wrong', async ({
  app,
  clinic,
}) => {
  await app.page.goto(app.url);
  await app.signIn({ email: OWNER.email, password: 'not the password' });
  await expect(app.page.getByRole('alert')).toContainText(/password/i);

  await app.signIn({ email: `  ${OWNER.email.toUpperCase()} `, password: OWNER.password });
  await expect(app.heading(clinic.founding.clinic.name)).toBeVisible();
});

test('a second tab waits until the first one closes', async ({ app, context }) => {
  await app.page.goto(app.url);
  await expect(app.heading('Owner sign-in')).toBeVisible();
  const second = await context.newPage();
  await second.goto(app.url);
  await expect(second.getByText('Open in another tab')).toBeVisible();

  await app.page.close();
  await expect(second.getByText('Owner sign-in')).toBeVisible();
});

test('over plain HTTP from another machine, the app says that it needs HTTPS', async ({
  app,
  page,
}) => {
  const elsewhere = 'http://clinic.test';
  await page.route(`${elsewhere}/**`, async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(elsewhere, app.url) }),
    }),
  );
  await page.goto(elsewhere);
  await expect(app.heading('This app needs HTTPS')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
});

test('the browser app reloads while the server is down', async ({ app, page, clinic, server }) => {
  await clinic.addPatient();
  await app.join();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await page.reload();
  await app.unlock();
  await expect(app.text('Offline')).toBeVisible();
  await app.openPatient();
});
