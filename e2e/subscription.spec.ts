import { expect, test } from './support/test';

const tag = '@plain';
const HOUR = 3_600_000;

test(
  'an expired clinic meets the gate, gets no second trial, and only the Owner can buy',
  { tag },
  async ({ app, clinic }) => {
    await app.join();
    await app.setOffline(true);
    await app.addPatient();
    await clinic.setSubscription('expired');
    await app.setOffline(false);

    await expect(app.heading('The trial has expired')).toBeVisible();
    await expect(app.page.getByText('Lindqvist')).toHaveCount(0);
    await expect(app.button(/trial/)).toBeHidden();
    await expect.poll(() => clinic.stored('patient')).toHaveLength(1);

    await app.tap('Restore subscription');
    await app.reauthenticate();
    await expect(app.text('This clinic has no subscription to restore.')).toBeVisible();
    await app.tap('Buy Yearly');
    await expect(app.text('Maya Lindqvist')).toBeVisible();
    await app.tab('Settings');
    await app.tap('Subscription');
    await expect(app.heading('Active subscription')).toBeVisible();
  },
);

test(
  'offline, the subscription is trusted for 72 hours, and a clock set back adds none',
  { tag },
  async ({ app, page, clinic }) => {
    await clinic.setSubscription('active');
    await page.clock.install();
    await app.join();
    await app.setOffline(true);
    await expect(app.text('Offline')).toBeVisible();
    await page.clock.fastForward(71 * HOUR);
    await app.unlock();

    await page.clock.setSystemTime(Date.now());
    await app.unlock();
    await page.clock.fastForward(2 * HOUR);
    await expect(app.heading('Connect to verify')).toBeVisible();
    await expect(app.text(/expired/)).toBeHidden();

    await app.setOffline(false);
    await app.unlock();
  },
);
