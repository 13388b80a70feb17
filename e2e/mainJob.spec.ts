import { doTheMainJob } from './support/mainJob';
import { expect, test } from './support/test';

test('the main job runs from a fresh install, and survives a reload and a server restart', async ({
  app,
  secondApp,
  server,
}) => {
  test.slow();
  await doTheMainJob(app);
  await server.restart();
  await app.page.reload();
  await app.unlock();
  await expect(app.text('Up to date')).toBeVisible();
  await secondApp.join();

  for (const device of [app, secondApp]) {
    await device.openPatient();
    await expect(device.text('Patient only')).toBeVisible();
    await expect(device.button(/^Lips photo/).locator('img')).toHaveCount(2);
    await device.tab('Exports');
    await expect(device.text(/2 photos/)).toBeVisible();
  }
});
