import { GRANT_LIFE_MS, HOUR_MS, TOKEN_LIFE_MS, type Grant } from '@clinic/core';

import type { Db } from '../database/tables';
import { ApiError } from '../errors';
import type { ClinicHead } from '../sync/cursor';
import { digestOf, newSecret } from './secrets';

/** A token's life is extended at most this often, so that a poll costs no write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export type Caller = {
  ownerId: string;
  tokenHash: string;
  tokenExpiresAt: string;
  clinic: ClinicHead | null;
};

export const signInEnded = () =>
  new ApiError('unauthorized', 'This device is not signed in. The Owner must sign in again.');

export async function issueGrant(db: Db, tokenHash: string, now: Date): Promise<Grant> {
  const grant = newSecret();
  const expiresAt = now.getTime() + GRANT_LIFE_MS;
  await db
    .insertInto('grants')
    .values({ grant_hash: digestOf(grant), token_hash: tokenHash, expires_at: expiresAt })
    .execute();
  return { grant, grantExpiresAt: new Date(expiresAt).toISOString() };
}

export async function beginSignIn(db: Db, ownerId: string, now: Date) {
  const token = newSecret();
  const tokenHash = digestOf(token);
  const expiresAt = now.getTime() + TOKEN_LIFE_MS;
  await db
    .insertInto('sign_ins')
    .values({ token_hash: tokenHash, owner_id: ownerId, expires_at: expiresAt })
    .execute();
  const grant = await issueGrant(db, tokenHash, now);
  return { token, expiresAt: new Date(expiresAt).toISOString(), ...grant };
}

/** Holds a sign-in for the rest of a transaction. It may have ended while a password was hashed. */
export async function holdSignIn(tx: Db, tokenHash: string): Promise<void> {
  await tx
    .updateTable('sign_ins')
    .set((eb) => ({ expires_at: eb.ref('expires_at') }))
    .where('token_hash', '=', tokenHash)
    .returning('token_hash')
    .executeTakeFirstOrThrow(signInEnded);
}

export async function endSignIn(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('token_hash', '=', tokenHash).execute();
}

export async function identifyCaller(db: Db, token: string, now: Date): Promise<Caller> {
  const tokenHash = digestOf(token);
  const { owner_id, expires_at, id, epoch, counter } = await db
    .selectFrom('sign_ins')
    .leftJoin('clinics', 'clinics.owner_id', 'sign_ins.owner_id')
    .select(['sign_ins.owner_id', 'expires_at', 'id', 'epoch', 'counter'])
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now.getTime())
    .executeTakeFirstOrThrow(signInEnded);

  const renewed = now.getTime() + TOKEN_LIFE_MS;
  const due = renewed - expires_at >= RENEWAL_INTERVAL_MS;
  if (due) {
    await db
      .updateTable('sign_ins')
      .set({ expires_at: renewed })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return {
    ownerId: owner_id,
    tokenHash,
    tokenExpiresAt: new Date(due ? renewed : expires_at).toISOString(),
    clinic: id === null || epoch === null || counter === null ? null : { id, epoch, counter },
  };
}

export async function isLiveGrant(db: Db, tokenHash: string, grant: string, now: Date) {
  const found = await db
    .selectFrom('grants')
    .select('grant_hash')
    .where('grant_hash', '=', digestOf(grant))
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now.getTime())
    .executeTakeFirst();
  return found !== undefined;
}
