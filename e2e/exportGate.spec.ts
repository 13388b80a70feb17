import { Exporter, addConsentingPatient, hold } from './support/exports';
import { expect, test as base } from './support/test';

const tagged = { tag: '@consent' };

/** Starts with three photos selected for marketing, which the patient's consent allows. */
const test = base.extend({
  chart: ({ clinic }, provide) =>
    addConsentingPatient(clinic, [{ area: 'Lips' }, { area: 'Neck' }, { area: 'Thighs' }]).then(
      provide,
    ),
  exporter: async ({ app, chart }, provide) => {
    const exporter = await Exporter.joinAndSelectAll(app, 'Marketing');
    await expect(exporter.button).toHaveText(`Export ${chart.photos.length} photos`);
    await provide(exporter);
  },
});

test(
  'a mixed selection asks first, and the log counts what stayed',
  tagged,
  async ({ app, clinic, chart, exporter }) => {
    const [lips, neck] = chart.photos;
    async function switchMarkOnThighs(checked) {
      await app.tap(/^Options for Thighs/);
      const mark = app.page.getByRole('switch', { name: 'Never for marketing' });
      await mark.click();
      await expect(mark).toBeChecked({ checked });
      await app.tap('Done');
    }
    await switchMarkOnThighs(true);
    await expect(exporter.photos('blocked')).toHaveAccessibleName(/^Thighs.*Never for marketing$/);
    await exporter.purpose('Internal').click();
    await expect(exporter.button).toHaveText('Export 3 photos');

    await exporter.purpose('Marketing').click();
    await exporter.button.click();
    await expect(app.heading('1 of 3 photos blocked')).toBeVisible();
    await app.tap('Cancel');
    const { jpegs } = await exporter.export('Export the rest');
    expect(jpegs.map(({ name }) => name)).toEqual(['001-visit-1-lips.jpg', '002-visit-1-neck.jpg']);
    await expect
      .poll(() => clinic.stored('exportLog'))
      .toMatchObject([{ photoIds: [lips.id, neck.id], blockedCount: 1 }]);

    await app.tap('Export more');
    await switchMarkOnThighs(false);
    await expect(exporter.button).toHaveText('Export 3 photos');
    expect(exporter.handedOver).toHaveLength(1);
  },
);

test(
  'a withdrawal on another device is found by the sync that starts an export',
  tagged,
  async ({ app, clinic, chart, exporter }) => {
    const release = await hold(app, '**/sync?*');
    await clinic.withdraw(chart.consent);
    await exporter.button.click();
    release();
    await expect(app.page.getByRole('dialog', { name: 'Nothing was exported' })).toContainText(
      'Consent withdrawn',
    );
    await app.tap('Close');
    await exporter.expectAllBlocked('Consent withdrawn', 3);
    await exporter.expectNothingLeft(clinic);
  },
);

test(
  'a withdrawal that arrives while the file is prepared stops it',
  tagged,
  async ({ app, clinic, chart, exporter }) => {
    const release = await exporter.startAndStall();
    await clinic.withdraw(chart.consent);
    await app.reconnect();
    await expect(app.page.getByText('Blocked: Consent withdrawn')).toBeAttached();
    release();
    await expect(app.heading('Nothing was exported')).toBeVisible();
    await exporter.expectNothingLeft(clinic);
  },
);

test(
  'an export that a silent server let follow a withdrawal is flagged later',
  tagged,
  async ({ app, clinic, chart, exporter }) => {
    const release = await hold(app, '**/sync?*');
    await clinic.withdraw(chart.consent);
    await exporter.export();
    release();
    await app.tap('Done');
    await expect(app.text('Exported after a withdrawal').first()).toBeVisible();
  },
);

test(
  'Cancel and a lock each abandon an export, with no log',
  tagged,
  async ({ app, clinic, exporter }) => {
    const release = await exporter.startAndStall();
    await app.tap('Cancel');
    await exporter.button.click();
    await expect(app.text(/^Fetching original/)).toBeVisible();
    await app.leaveAndReturn();
    await app.unlock();
    release();

    await app.openPatient();
    await exporter.selectAllFor('Internal');
    await exporter.export();
    await expect.poll(() => clinic.stored('exportLog')).toMatchObject([{ purpose: 'internal' }]);
    expect(exporter.handedOver).toHaveLength(1);
  },
);

base('auto-lock waits for a long export, and no longer', tagged, async ({ app, clinic }) => {
  await clinic.edit('clinic', clinic.founding.clinic, { autoLockMinutes: 1 });
  await addConsentingPatient(clinic, [{ area: 'Lips' }]);
  await app.page.clock.install();
  const exporter = await Exporter.joinAndSelectAll(app, 'Internal');
  async function waitNinetySeconds() {
    for (let step = 0; step < 6; step++) await app.page.clock.fastForward(15_000);
  }

  const release = await exporter.startAndStall();
  await waitNinetySeconds();
  release();
  await expect(app.heading('Handed to the share sheet')).toBeVisible();
  await waitNinetySeconds();
  await expect(app.text(/Enter the PIN/)).toBeVisible();
});
