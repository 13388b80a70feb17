import { randomUUID } from 'node:crypto';

import {
  GRANT_HEADER,
  mediaTypeOf,
  type Entry,
  type ErrorBody,
  type Grant,
  type MediaKeys,
  type PullPage,
  type PushResult,
  type SignedIn,
} from '@clinic/core';

import { create, recordsFor } from './records';

export const PASSWORD = 'correct horse battery';

export type Answer<T = unknown> = { status: number; headers: Headers; body: T };

/** Such as `404 not_found`, or `204`. */
export async function outcomeOf(pending: Answer | Promise<Answer>): Promise<string> {
  const { status, body } = await pending;
  return status < 400 ? String(status) : `${status} ${(body as ErrorBody).code}`;
}

async function bodyOfSuccess<T>(answer: Answer<T>): Promise<T> {
  if (answer.status >= 400) throw new Error(`The server answered ${await outcomeOf(answer)}.`);
  return answer.body;
}

/** Calls the API as a device would. */
export class Client {
  constructor(
    /** Read at each call, so that it can follow a restart. */
    readonly server: { url: string },
    readonly headers: Record<string, string> = {},
  ) {}

  with(headers: Record<string, string>) {
    return new Client(this.server, { ...this.headers, ...headers });
  }

  withToken(token: string) {
    return this.with({ authorization: `Bearer ${token}` });
  }

  withGrant(grant: string) {
    return this.with({ [GRANT_HEADER]: grant });
  }

  at(server: { url: string }) {
    return new Client(server, this.headers);
  }

  async call<T>(method: string, route: string, body?: unknown): Promise<Answer<T>> {
    const response = await fetch(this.server.url + route, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...this.headers,
      },
      body: Buffer.isBuffer(body) ? (body as Buffer<ArrayBuffer>) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: (isJson ? JSON.parse(bytes.toString()) : bytes) as T };
  }

  async succeed<T>(method: string, route: string, body?: unknown): Promise<T> {
    return bodyOfSuccess(await this.call<T>(method, route, body));
  }

  signIn(email: string, password = PASSWORD) {
    return this.call<SignedIn>('POST', '/auth/owner/sign-in', { email, password });
  }

  async signedIn(email: string, password = PASSWORD) {
    return this.withToken((await this.signIn(email, password)).body.token);
  }

  reauth(password = PASSWORD) {
    return this.call<Grant>('POST', '/auth/owner/reauth', { password });
  }

  async granted() {
    return this.withGrant((await this.reauth()).body.grant);
  }

  push(changes: unknown[], cursor?: string) {
    return this.succeed<PushResult>('POST', '/sync/push', { cursor, changes });
  }

  /** For each change, `ok` or the code that it was refused with. */
  async verdicts(...changes: unknown[]) {
    const { refused } = await this.push(changes);
    return changes.map((_, at) => refused.find(({ index }) => index === at)?.code ?? 'ok');
  }

  async add(...entries: Entry[]) {
    const { refused } = await this.push(entries.map(create));
    if (refused.length > 0) throw new Error(JSON.stringify(refused));
  }

  pull(since = '') {
    return this.succeed<PullPage>('GET', `/sync?since=${since}`);
  }

  /** Pulls every page into `held`. */
  async catchUp(held = new Map<string, Entry>(), cursor = '') {
    for (let more = true; more;) {
      const page = await this.pull(cursor);
      for (const entry of page.entries) held.set(entry.record.id, entry);
      ({ cursor, more } = page);
    }
    return { held, cursor };
  }

  async serverCopyOf({ record }: Entry) {
    return (await this.catchUp()).held.get(record.id);
  }

  upload(key: string, bytes: Buffer) {
    return this.with({ 'content-type': mediaTypeOf(key) }).call('PUT', `/media/${key}`, bytes);
  }

  async store(key: string, bytes: Buffer) {
    await bodyOfSuccess(await this.upload(key, bytes));
  }

  download(key: string) {
    return this.call<Buffer>('GET', `/media/${key}`);
  }

  async missing(...keys: string[]) {
    return (await this.succeed<MediaKeys>('POST', '/media/missing', { keys })).keys;
  }

  purge({ record }: Entry) {
    return this.call('DELETE', `/patients/${record.id}/purge`);
  }
}

/** `device` holds the token alone, and `owner` the grant too. */
export async function signUp(visitor: Client) {
  const email = `${randomUUID().slice(0, 18)}@example.com`;
  const credentials = { email, password: PASSWORD };
  const account = await visitor.succeed<SignedIn>('POST', '/auth/owner/sign-up', credentials);
  const device = visitor.withToken(account.token);
  const owner = device.withGrant(account.grant);
  return { email, account, device, owner, make: recordsFor(account.ownerId) };
}

export async function openClinic(visitor: Client) {
  const signedUp = await signUp(visitor);
  const page = await signedUp.device.succeed<PullPage>('POST', '/clinics', signedUp.make.newClinic);
  return { ...signedUp, cursor: page.cursor };
}

export type OpenClinic = Awaited<ReturnType<typeof openClinic>>;
