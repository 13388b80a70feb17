import { randomUUID } from 'node:crypto';

import { Client as PostgresClient } from 'pg';

/** An empty database of its own, on the PostgreSQL server at `adminUrl`. */
export async function scratchDatabase(adminUrl: string) {
  async function run(statement: string) {
    const admin = new PostgresClient(adminUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  }
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await run(`CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), { pathname: name }).href,
    drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
