import { randomBytes } from 'node:crypto';

import { emailField } from '@clinic/core';

import { replacePassword } from '../auth/owners';
import { RELEASE_POLICY } from '../auth/policy';
import type { Db } from '../database/tables';
import { requireDatabaseIn } from '../dataFolder';
import { OperatorError } from '../errors';
import { openDatabase, type StorageOptions } from '../startServer';
import { newEpoch } from '../sync/cursor';

async function withDatabase<T>(storage: StorageOptions, work: (db: Db) => Promise<T>) {
  if (!storage.databaseUrl) requireDatabaseIn(storage.dataDir);
  const { db } = await openDatabase(storage);
  return work(db).finally(() => db.destroy());
}

/** Voids every cursor and sign-in, so that each device signs in and sends what the server lost. */
export const markRestored = (storage: StorageOptions): Promise<void> =>
  withDatabase(storage, (db) =>
    db.transaction().execute(async (tx) => {
      await tx.updateTable('clinics').set({ epoch: newEpoch() }).execute();
      await tx.deleteFrom('sign_ins').execute();
    }),
  );

/** Answers the new password. It is made here, so that none lands in a shell's history. */
export async function resetPassword(storage: StorageOptions, typedEmail: string): Promise<string> {
  const email = emailField.safeParse(typedEmail).data;
  if (!email) throw new OperatorError(`"${typedEmail}" is not an e-mail address.`);
  const password = Array.from({ length: 5 }, () => randomBytes(2).toString('hex')).join('-');
  const found = await withDatabase(storage, (db) =>
    replacePassword({ db, policy: RELEASE_POLICY }, { email, password }),
  );
  if (!found) throw new OperatorError(`No Owner has the e-mail address ${email}.`);
  return password;
}
