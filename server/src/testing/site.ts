import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS } from '@clinic/core';

import { s3Client } from '../media/stores/s3Store';
import { openDatabase, startWithPolicy } from '../startServer';
import { Client, openClinic } from './client';
import { SOME_TIME } from './records';
import { scratchDatabase } from './scratchDatabase';

export const TEST_POLICY = { scrypt: { N: 16, r: 1, p: 1 }, signUpsPerHour: 12 };

const cleanUps = [];
export const afterThisTest = (cleanUp) => cleanUps.push(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'clinic-test-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((item) => item.isFile())
    .map((item) => path.join(item.parentPath, item.name));

export const filesHolding = (text, folder) =>
  filesUnder(folder).filter((file) => readFileSync(file).includes(text));

async function sharedStorage() {
  const database = await scratchDatabase(process.env.TEST_DATABASE_URL);
  afterThisTest(database.drop);
  const s3 = {
    endpoint: process.env.TEST_S3_ENDPOINT,
    bucket: `scratch-${randomUUID()}`,
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };
  const [client, Bucket] = [s3Client(s3), s3.bucket];
  const objects = async () =>
    ((await client.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key);
  await client.createBucket({ Bucket });
  afterThisTest(async () => {
    for (const Key of await objects()) await client.deleteObject({ Bucket, Key });
    await client.deleteBucket({ Bucket });
    client.destroy();
  });
  return { databaseUrl: database.url, s3, objects };
}

/** A server with storage and a clock of its own, which last for one test. */
export class Site {
  visitor = new Client(this);
  now = () => new Date(this.time);

  async open(options = {}) {
    this.time = Date.parse(SOME_TIME);
    this.options = { dataDir: temporaryFolder(), now: this.now, ...options };
    await this.start();
    return this;
  }

  async start() {
    ({ url: this.url, close: this.stop } = await this.startAnother());
  }

  async startAnother() {
    const server = await startWithPolicy(TEST_POLICY, this.options);
    afterThisTest(server.close);
    return server;
  }

  openClinic() {
    return openClinic(this.visitor);
  }

  /** Moves the clock on, with the device in use often enough to stay signed in. */
  async pass(ms, device) {
    for (let left = ms; left > 0; left -= 20 * DAY_MS) {
      this.time += Math.min(left, 20 * DAY_MS);
      await device.pull();
    }
  }

  async inDatabase(work) {
    const { db } = await openDatabase(this.options);
    return work(db).finally(() => db.destroy());
  }

  async mediaFiles() {
    const { objects, dataDir } = this.options;
    const files = await (objects?.() ??
      filesUnder(dataDir).filter((file) => /\bmedia\b/.test(file)));
    return files.map((file) => path.basename(file)).sort();
  }

  /** Every row and the name of every media file. */
  contents() {
    return this.inDatabase(async (db) => {
      const rows = [];
      for (const { name } of await db.introspection.getTables()) {
        rows.push(...(await db.selectFrom(name).selectAll().execute()));
      }
      return [...rows.map((row) => JSON.stringify(row)).sort(), ...(await this.mediaFiles())].join(
        '\n',
      );
    });
  }
}

function describeSite(describeIt, title, storage, tests) {
  describeIt(title, () => {
    const site = new Site();
    beforeEach(async () => void (await site.open(await storage())));
    tests(site);
  });
}

export const onEmbeddedStorage = (tests) =>
  describeSite(describe, 'on SQLite and disk', () => ({}), tests);

export function onSharedStorage(tests) {
  const describeIt =
    process.env.TEST_DATABASE_URL && process.env.TEST_S3_ENDPOINT ? describe : describe.skip;
  describeSite(describeIt, 'on PostgreSQL and S3', sharedStorage, tests);
}

export function onEachStorage(tests) {
  onEmbeddedStorage(tests);
  onSharedStorage(tests);
}
