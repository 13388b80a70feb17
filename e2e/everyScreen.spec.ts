import { fillDemoClinic } from '../demo/demoClinic';
import { clippedText, seriousViolations, setTextSize, smallTargets } from './support/layoutFaults';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';
import { TOURS, walk } from './support/tour';

const PATIENT_TRACE =
  /Maya|Lindqvist|Priya|Raman|Okafor|Mar 1986|07700|PIN changed|blob:|data:image|<(img|video|canvas|iframe|input|textarea)/;

async function expectAccessible(page, name: string) {
  const size = page.viewportSize();
  await page.setViewportSize(SCREENS.smallPhone);
  await expect.soft.poll(() => seriousViolations(page), `axe on ${name}`).toEqual([]);
  expect.soft(await smallTargets(page), `small targets on ${name}`).toEqual([]);
  await setTextSize(page, 200);
  await expect.soft.poll(() => clippedText(page), `clipped text on ${name}`).toEqual([]);
  await setTextSize(page, 100);
  await page.setViewportSize(size);
}

for (const [tour, stops] of Object.entries(TOURS)) {
  test.describe(tour, () => {
    test.beforeEach(async ({ clinic }) => {
      test.setTimeout(900_000);
      await fillDemoClinic(clinic);
      await clinic.addPatient({
        firstName: 'Ines',
        lastName: 'Okafor',
        deletedAt: new Date().toISOString(),
      });
    });

    test(
      'a lock from any screen or dialog leaves no trace of a patient',
      { tag: '@lock' },
      ({ app, page }) =>
        walk(app, stops, async (name) => {
          await app.leaveAndReturn();
          await expect(page.getByRole('radiogroup', { name: 'Staff' })).toBeVisible();
          expect(await page.locator('body').innerHTML(), name).not.toMatch(PATIENT_TRACE);
          expect([await page.title(), page.url()]).toEqual(['Clinic Photo Consent', `${app.url}/`]);
        }),
    );

    test('every screen passes axe, has 44-point targets and fits text at 200%', ({ app, page }) =>
      walk(app, stops, (name) => expectAccessible(page, name)));
  });
}

test('the screens of a fresh install are accessible too', async ({ app, page }) => {
  await app.createAccount();
  await expect(app.heading('Set up your clinic')).toBeVisible();
  await expectAccessible(page, 'clinic set-up');
  await app.createClinic('another@example.com');
  await expect(app.heading('Start your free trial')).toBeVisible();
  await expectAccessible(page, 'gate');
  await app.tap('Start 14-day trial');
  await expect(app.text('No patients yet')).toBeVisible();
  await expectAccessible(page, 'no patients');
});
