import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import { Semaphore } from 'async-mutex';

import type { AuthPolicy } from './policy';

type Cost = AuthPolicy['scrypt'];
type StoredHash = { scrypt: Cost; salt: string; key: string };

const KEY_BYTES = 32;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

// Node has four pool threads. A burst that took them all would stall uploads and new connections to
// PostgreSQL.
const hashing = new Semaphore(2);

const deriveKey = (password: string, salt: string, cost: Cost) =>
  hashing.runExclusive(() =>
    runScrypt(password, salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY_BYTES }),
  );

/** The cost is stored with the hash, so that a later release can raise it. */
export async function hashPassword(password: string, cost: Cost): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  const key = (await deriveKey(password, salt, cost)).toString('hex');
  return JSON.stringify({ scrypt: cost, salt, key } satisfies StoredHash);
}

export async function passwordMatches(password: string, hash: string): Promise<boolean> {
  const { scrypt: cost, salt, key } = JSON.parse(hash) as StoredHash;
  return timingSafeEqual(await deriveKey(password, salt, cost), Buffer.from(key, 'hex'));
}
