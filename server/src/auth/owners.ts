import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, type Credentials, type Grant, type SignedIn } from '@clinic/core';

import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import { ApiError } from '../errors';
import { limitGuesses, networkOf, refillAllowances, spendTry } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { beginSignIn, holdSignIn, issueGrant, type Caller } from './signIns';

const wrongTries = (tries: number, subject: string) => ({
  subject,
  tries,
  windowMs: 15 * MINUTE_MS,
});
const signInsTo = (email: string) => wrongTries(10, `sign-in to ${email}`);
const signInsFrom = (address: string) => wrongTries(15, `sign-in from ${networkOf(address)}`);
const reauthsOf = (ownerId: string) => wrongTries(10, `reauth ${ownerId}`);

const wrongCredentials = () =>
  new ApiError('wrong_credentials', 'The e-mail address or the password is wrong.');

const findOwner = (db: Db, column: 'id' | 'email', value: string) =>
  db.selectFrom('owners').selectAll().where(column, '=', value).executeTakeFirst();

async function ownerWithPassword(
  { db, policy }: Context,
  column: 'id' | 'email',
  value: string,
  password: string,
) {
  const owner = await findOwner(db, column, value);
  if (owner) return (await passwordMatches(password, owner.password_hash)) ? owner : null;
  await hashPassword(password, policy.scrypt); // An unknown account takes as long as a known one.
  return null;
}

async function admit(tx: Db, owner: Tables['owners'], now: Date): Promise<SignedIn> {
  // Holding the row keeps a sign-in with the old password from outliving a password change.
  await tx
    .updateTable('owners')
    .set({ password_hash: owner.password_hash })
    .where((eb) => eb.and(owner))
    .returning('id')
    .executeTakeFirstOrThrow(wrongCredentials);
  const clinic = await tx
    .selectFrom('clinics')
    .select('id')
    .where('owner_id', '=', owner.id)
    .executeTakeFirst();
  return {
    ...(await beginSignIn(tx, owner.id, now)),
    ownerId: owner.id,
    clinicId: clinic?.id ?? null,
    serverTime: now.toISOString(),
  };
}

export async function signUp(context: Context, { email, password }: Credentials, address: string) {
  const { db, now, policy } = context;
  await spendTry(context, [
    { subject: `sign-up ${networkOf(address)}`, tries: policy.signUpsPerHour, windowMs: HOUR_MS },
  ]);
  const passwordHash = await hashPassword(password, policy.scrypt);
  return db.transaction().execute(async (tx) => {
    const owner = await tx
      .insertInto('owners')
      .values({ id: randomUUID(), email, password_hash: passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('email_taken', 'This e-mail address has an account. Sign in instead.'),
      );
    return admit(tx, owner, now());
  });
}

export async function signIn(context: Context, { email, password }: Credentials, address: string) {
  const allowances = [signInsFrom(address), signInsTo(email)];
  const owner = await limitGuesses(context, allowances, () =>
    ownerWithPassword(context, 'email', email, password),
  );
  if (!owner) throw wrongCredentials();
  return context.db.transaction().execute((tx) => admit(tx, owner, context.now()));
}

/** It has an allowance of its own, which strangers guessing at sign-in can't use up. */
export async function reauthenticate(
  context: Context,
  { ownerId, tokenHash }: Caller,
  password: string,
): Promise<Grant> {
  const allowances = [reauthsOf(ownerId)];
  const owner = await limitGuesses(context, allowances, () =>
    ownerWithPassword(context, 'id', ownerId, password),
  );
  if (!owner) throw new ApiError('wrong_password', 'That is not the Owner’s password.');
  return context.db.transaction().execute(async (tx) => {
    await holdSignIn(tx, tokenHash);
    return issueGrant(tx, tokenHash, context.now());
  });
}

/** Ends all the Owner's sign-ins but the one that asked for the change, if one did. */
export async function setPassword(
  { db, policy }: Pick<Context, 'db' | 'policy'>,
  { ownerId, tokenHash }: { ownerId: string; tokenHash?: string },
  password: string,
): Promise<void> {
  const password_hash = await hashPassword(password, policy.scrypt);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('owners').set({ password_hash }).where('id', '=', ownerId).execute();
    let ended = tx.deleteFrom('sign_ins').where('owner_id', '=', ownerId);
    if (tokenHash) {
      await holdSignIn(tx, tokenHash);
      ended = ended.where('token_hash', '!=', tokenHash);
    }
    await ended.execute();
  });
}

/** For an Owner who is locked out. Answers whether the account exists. */
export async function replacePassword(
  context: Pick<Context, 'db' | 'policy'>,
  { email, password }: Credentials,
): Promise<boolean> {
  const owner = await findOwner(context.db, 'email', email);
  if (!owner) return false;
  await setPassword(context, { ownerId: owner.id }, password);
  await refillAllowances(context.db, [signInsTo(email), reauthsOf(owner.id)]);
  return true;
}
