import { MINUTE_MS, SECOND_MS, countOf } from '@clinic/core';
import { Semaphore } from 'async-mutex';
import ipaddr from 'ipaddr.js';

import type { Context } from '../context';
import type { Db } from '../database/tables';
import { ApiError } from '../errors';
import { digestOf } from './secrets';

/** How many tries one subject, such as an account or an address, has in each window. */
export type Allowance = { subject: string; tries: number; windowMs: number };

/** An IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

function tooManyTries(waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new ApiError(
    'rate_limited',
    `Too many tries. Try again in ${countOf(minutes, 'minute')}.`,
    { 'retry-after': Math.ceil(waitMs / SECOND_MS) },
  );
}

/** Takes a try from every allowance, or from none if one of them is used up. */
export function spendTry({ db, now }: Context, allowances: Allowance[]) {
  const nowMs = now().getTime();
  return db.transaction().execute(async (tx) => {
    const spent = [];
    for (const { subject, tries, windowMs } of allowances) {
      const fresh = { subject_hash: digestOf(subject), used: 1, expires_at: nowMs + windowMs };
      await tx
        .deleteFrom('attempts')
        .where('subject_hash', '=', fresh.subject_hash)
        .where('expires_at', '<=', nowMs)
        .execute();
      const window = await tx
        .insertInto('attempts')
        .values(fresh)
        .onConflict((conflict) =>
          conflict
            .column('subject_hash')
            .doUpdateSet((eb) => ({ used: eb('attempts.used', '+', 1) })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      if (window.used > tries) throw tooManyTries(window.expires_at - nowMs);
      spent.push(window);
    }
    return spent;
  });
}

export async function refillAllowances(db: Db, allowances: Allowance[]): Promise<void> {
  const subjects = allowances.map(({ subject }) => digestOf(subject));
  await db.deleteFrom('attempts').where('subject_hash', 'in', subjects).execute();
}

// Few at once, or a crowd of right passwords would hold the whole allowance while they wait.
const guessesUnderWay = new Semaphore(2);

/**
 * Runs a password check, which answers null when the password is wrong. The try is paid for first,
 * so that parallel guesses can't outrun the count, and is handed back if the password was right.
 */
export function limitGuesses<T>(
  context: Context,
  allowances: Allowance[],
  check: () => Promise<T | null>,
): Promise<T | null> {
  return guessesUnderWay.runExclusive(async () => {
    const spent = await spendTry(context, allowances);
    const result = await check();
    if (result === null) return null;
    for (const { subject_hash, expires_at } of spent) {
      await context.db
        .updateTable('attempts')
        .set((eb) => ({ used: eb('used', '-', 1) }))
        .where((eb) => eb.and({ subject_hash, expires_at }))
        .execute();
    }
    return result;
  });
}
