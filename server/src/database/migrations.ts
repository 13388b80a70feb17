import { Migrator, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

import { OperatorError } from '../errors';
import type { Db } from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

async function createAccountTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('owners')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('password_hash', 'text', required)
    .execute();
  await schema
    .createTable('sign_ins')
    .addColumn('token_hash', 'text', key)
    .addColumn('owner_id', 'text', (column) => required(column).references('owners.id'))
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('grants')
    .addColumn('grant_hash', 'text', key)
    .addColumn('token_hash', 'text', (column) =>
      required(column).references('sign_ins.token_hash').onDelete('cascade'),
    )
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('subject_hash', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
}

async function createClinicTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('clinics')
    .addColumn('id', 'text', key)
    .addColumn('owner_id', 'text', (column) => unique(column).references('owners.id'))
    .addColumn('purge_secret', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('counter', 'bigint', required)
    .execute();
  await schema
    .createTable('records')
    .addColumn('clinic_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('patient_id', 'text')
    .addColumn('counter', 'bigint', required)
    .addColumn('deleted_since', 'bigint')
    .addColumn('entry', 'text', required)
    .addPrimaryKeyConstraint('records_by_id', ['id', 'clinic_id'])
    .execute();
  // Given stale statistics and any index that starts with the clinic, PostgreSQL finds a push's ids
  // by walking the whole clinic. So this one has a condition, which every row meets.
  await schema
    .createIndex('records_by_counter')
    .unique()
    .on('records')
    .columns(['clinic_id', 'counter'])
    .where('counter', '<>', 0)
    .execute();
  await schema
    .createTable('applied_patches')
    .addColumn('clinic_id', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('patient_id', 'text')
    .addPrimaryKeyConstraint('applied_patches_by_id', ['clinic_id', 'id'])
    .execute();
  await schema
    .createTable('purge_cleanups')
    .addColumn('clinic_id', 'text', required)
    .addColumn('patient_id', 'text', required)
    .addColumn('purged_at', 'bigint', required)
    .addColumn('scrubbed_at', 'bigint')
    .addPrimaryKeyConstraint('purge_cleanups_by_patient', ['clinic_id', 'patient_id'])
    .execute();
}

/** Each name is a storage format version. Add to the end, and never edit a released step. */
const MIGRATIONS: Record<string, Migration> = {
  '0001': {
    async up(db: Kysely<unknown>) {
      await createAccountTables(db);
      await createClinicTables(db);
    },
  },
};

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableName: 'format_versions',
    migrationLockTableName: 'format_lock',
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  // Kysely reports a step that it doesn't know only through this message.
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This data is in a newer storage format than this release reads. Upgrade the server.',
    );
  }
  throw error as Error;
}
