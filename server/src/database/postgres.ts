import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { OperatorError, reasonOf } from '../errors';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that vanishes inside a push must not hold its clinic's lock for ever. */
const STALLED_TRANSACTION_MS = 60_000;

export async function openPostgres(url: string): Promise<Database> {
  const bigintsAsNumbers = new TypeOverrides();
  bigintsAsNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALLED_TRANSACTION_MS,
    types: bigintsAsNumbers,
  });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw new OperatorError(`Can't use the database at DATABASE_URL: ${reasonOf(error)}`);
  }
  return {
    db,
    async scrub() {
      await sql`VACUUM (SKIP_LOCKED) records`.execute(db);
      return true;
    },
  };
}
