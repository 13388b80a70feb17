import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { NURSE, expect, test } from './support/test';

const tag = '@plain';
let receiver, received: string[];

async function raise(app) {
  await app.page.evaluate(() => {
    setTimeout(() => {
      throw new TypeError(
        'No chart for Maya Lindqvist\n    at Lindqvist (Prefers-mornings.js:1:1)',
      );
    });
  });
  await expect.poll(() => app.uncaught.pop()).toContain('Lindqvist');
}

test.beforeEach(async ({ server }) => {
  received = [];
  receiver = createServer(async (request, response) => {
    received.push(await text(request));
    response.setHeader('access-control-allow-origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  server.sentryDsn = `http://key@127.0.0.1:${receiver.address().port}/1`;
  await server.restart();
});

test.afterEach(() => receiver.close().closeAllConnections());

test('a crash report holds no name, note, PIN or photo', { tag }, async ({ app, page, clinic }) => {
  await clinic.addStaff(NURSE);
  const patient = await clinic.addPatient({ notes: 'Prefers mornings' });
  await clinic.addVisit(patient, 1, [{ area: 'Lips' }]);
  await app.join(NURSE);
  await app.openPatient();
  await expect(app.button(/^Lips photo/).locator('img')).toBeVisible();

  await raise(app);
  await expect.poll(() => received.join()).toContain('"source":"unhandled"');
  await page.route('**/sync?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Lindqvist' } }),
  );
  await app.reconnect();
  await expect.poll(() => received.join()).toContain('"source":"sync"');

  const [unhandled, sync] = received.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(unhandled.exception.values).toMatchObject([
    { type: 'TypeError', value: 'message withheld' },
  ]);
  expect(sync.exception.values[0]).toMatchObject({ type: 'Problem', value: 'internal' });
  expect(sync.exception.values[0].stacktrace.frames[0].filename).toMatch(
    /^app:\/\/\/index-\w+\.js$/,
  );
  expect(received.join()).not.toMatch(
    new RegExp(
      `maya|lindqvist|mornings|noor|\\b${NURSE.pin}\\b|${patient.id}|blob:|jpg|breadcrumb`,
      'i',
    ),
  );
});

test('the app is unaffected when Sentry is unreachable', { tag }, async ({ app, page, clinic }) => {
  receiver.close();
  await app.join();
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('envelope')),
    raise(app),
  ]);
  await app.addPatient();
  await expect.poll(() => clinic.stored('patient')).toHaveLength(1);
});

test('without a DSN, nothing listens for errors', { tag }, async ({ app, page, server }) => {
  server.sentryDsn = undefined;
  await server.restart();
  await app.createClinic();
  await expect(app.heading('Start your free trial')).toBeVisible();
  expect(await page.evaluate(() => window.onerror)).toBeNull();
  expect(received).toEqual([]);
});

test('a crashed screen shows a way back', { tag }, async ({ app, page, clinic }) => {
  await clinic.addPatient({ notes: 'Prefers mornings' });
  // A record that no screen can draw.
  await page.route(
    '**/sync?*',
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replace('"Prefers mornings"', '{"mornings":1}'),
      });
    },
    { times: 1 },
  );
  await app.join();
  await app.tap(/Maya Lindqvist/);
  await expect(app.heading('This screen stopped working')).toBeVisible();
  await app.tap('Go back');
  await expect(app.heading('Patients')).toBeVisible();
  await expect.poll(() => received.join()).toContain('"source":"screen"');
  expect(received.join()).not.toContain('mornings');
});
