import { test as base, expect } from '@playwright/test';

import { DEMO_STAFF } from '../../demo/demoClinic';
import { SampleClinic } from '../../demo/SampleClinic';
import { App } from './App';
import { TestServer } from './TestServer';

export { expect };
export { OWNER } from '../../demo/SampleClinic';

export const [NURSE] = DEMO_STAFF;

export const test = base.extend<{
  server: TestServer;
  /** A clinic on its trial, which a test fills and reads back through the API. */
  clinic: SampleClinic;
  app: App;
  secondApp: App;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = new TestServer();
    await server.start();
    await provide(server);
    await server.remove();
  },
  clinic: async ({ server }, provide) => provide(await SampleClinic.create(server.url)),
  app: async ({ server, page }, provide) => {
    const app = new App(page, server.url);
    await provide(app);
    expect(app.uncaught).toEqual([]);
  },
  secondApp: async ({ server, browser }, provide) => {
    const context = await browser.newContext();
    await provide(new App(await context.newPage(), server.url));
    await context.close();
  },
});
