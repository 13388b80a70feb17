import { Exporter, addConsentingPatient } from './support/exports';
import { SCREENS } from './support/screens';
import { seriousViolations } from './support/layoutFaults';
import { expect, test } from './support/test';

const tagged = { tag: '@consent' };

test.use({ viewport: SCREENS.smallPhone });

test(
  'nothing is chosen for staff, and nothing leaves without a purpose',
  tagged,
  async ({ app, clinic }) => {
    await addConsentingPatient(clinic, [{ area: 'Lips' }]);
    const exporter = new Exporter(app);
    await app.join();
    await app.openPatient();
    await app.tap('Export');
    await expect(exporter.photos()).not.toBeChecked();
    await expect(app.page.getByRole('radio', { checked: false })).toHaveCount(3);

    await exporter.photos().click();
    await expect(exporter.button).toBeDisabled();
    await exporter.purpose('Internal').click();
    await expect(exporter.button).toBeEnabled();
  },
);

test(
  'every step can be read and reached with text at 200%',
  tagged,
  async ({ app, clinic, page }) => {
    async function expectAccessible() {
      expect(await seriousViolations(page)).toEqual([]);
    }
    await addConsentingPatient(clinic, [
      { area: 'Lips' },
      { area: 'Abdomen', neverForMarketing: true },
    ]);
    const exporter = await Exporter.joinAndSelectAll(app, 'Marketing');
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expectAccessible();

    await app.tap(/^Options for Abdomen/);
    await expectAccessible();
    await app.tap('Done');

    await exporter.purpose('Internal').click();
    const release = await exporter.startAndStall();
    await expectAccessible();
    release();
    await expect(app.heading('Handed to the share sheet')).toBeVisible();
    await expectAccessible();
  },
);
