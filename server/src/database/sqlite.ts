import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';

import { OperatorError, codeOf } from '../errors';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** Opens a file, or `:memory:`, and brings it to the present format. */
export async function openSqlite(file: string): Promise<Database> {
  const connection = new Sqlite(file);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: connection }) });
  try {
    // Random ids scatter a push over the whole index: fewer pages, copied back less often, cost less.
    connection.pragma('page_size = 16384');
    connection.pragma('wal_autocheckpoint = 2500');
    connection.pragma('journal_mode = WAL');
    // These last only as long as the connection.
    connection.pragma('synchronous = FULL');
    connection.pragma('secure_delete = ON');
    connection.pragma('foreign_keys = ON');
    // Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one.
    connection.exec('BEGIN IMMEDIATE');
    await migrate(db);
    connection.exec('COMMIT');
  } catch (error) {
    connection.close();
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error) ?? '')) throw error;
    throw new OperatorError(`${file} is damaged. Restore a backup.`);
  }
  return {
    db,
    async scrub() {
      // secure_delete misses the copies that a row leaves as SQLite moves it between pages.
      await sql`VACUUM`.execute(db);
      const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
      return rows[0]?.busy === 0; // A running backup keeps the log from being emptied.
    },
  };
}
