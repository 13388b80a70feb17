import { Problem } from '../errors';
import type { DocumentWrites, Documents } from './documents';

const FORMAT_KEY = 'format';

/** Returns the writes that take a store one version up. They commit with the new version number. */
export type Migration = (documents: Documents) => Promise<DocumentWrites>;

/** A store's format version is the number of these steps that it has had. Only ever append. */
export const CLINIC_STORE_MIGRATIONS: Migration[] = [async () => new Map([['queue', []]])];

export async function migrate(documents: Documents, migrations: Migration[]): Promise<void> {
  const version = (await documents.read<number>(FORMAT_KEY)) ?? 0;
  if (version > migrations.length) {
    throw new Problem(
      'newer_format',
      'A newer version of the app saved the data on this device. Update the app to open it.',
    );
  }
  for (const [done, migration] of migrations.entries()) {
    if (done >= version)
      await documents.write((await migration(documents)).set(FORMAT_KEY, done + 1));
  }
}
