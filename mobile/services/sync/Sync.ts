import type { Create, Patch, SignedIn } from '@clinic/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { BULK_TIMEOUT_MS, type Connection } from '../api/client';
import { recordsApi } from '../api/recordsApi';
import { Problem, isProblem } from '../errors';
import type { Workspace } from '../workspace';
import { pull } from './pull';
import { pushQueue, requeueSetAside } from './push';
import { receive } from './receive';
import { recover } from './recover';
import { FAILED_AFTER, countFailure, uploadMedia } from './uploads';

export type SyncActivity = {
  /** How far a pull of several pages has got, from 0 to 1. */
  progress: number;
  recordsError: unknown;
  mediaError: unknown;
};

/** Each call is answered by a run that starts after it, and calls that wait together share one. */
function coalesced(mutex: Mutex, work: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= mutex.runExclusive(() => {
      waiting = null;
      return work();
    }));
}

/** Talks to the server. Records and media take separate turns, so a photo never delays a withdrawal. */
export class Sync {
  readonly activity = createStore<SyncActivity>(() => ({
    progress: 0,
    recordsError: null,
    mediaError: null,
  }));
  private readonly recordsTurn = new Mutex();
  private recoveryNeedsOwner = false;

  constructor(readonly workspace: Workspace) {}

  readonly records = coalesced(this.recordsTurn, () => this.exchange());

  private readonly media = coalesced(new Mutex(), () =>
    this.tracked('mediaError', async () => {
      await uploadMedia(this.workspace, await this.workspace.connect());
      await this.workspace.media.trim();
    }),
  );

  /** Records, then media, then the word that the media has arrived. */
  async everything(): Promise<void> {
    const { records, device } = this.workspace;
    await this.records().catch(async (error: unknown) => {
      // In airplane mode photos stay pending. On a network, an unreachable server is a failed try.
      const unreachable =
        isProblem(error, 'offline', 'unavailable') && (await device.isConnected());
      if (unreachable)
        await countFailure(this.workspace, ({ failures }) => failures < FAILED_AFTER);
      throw error;
    });
    const { queue } = records.snapshot;
    await this.media();
    if (records.snapshot.queue !== queue) await this.records();
  }

  async retry(): Promise<void> {
    await this.recordsTurn.runExclusive(() => requeueSetAside(this.workspace));
    await this.everything();
  }

  /** Takes up a new sign-in, whose grant lets a restored server have the Owner's changes back. */
  signedIn({ token, expiresAt, grant, serverTime }: SignedIn): {
    saved: Promise<void>;
    synced: Promise<void>;
  } {
    const { vault, clock, records } = this.workspace;
    const saved = this.recordsTurn.runExclusive(async () => {
      await vault.saveToken(token);
      clock.correct(serverTime);
      await records.updateState(() => ({
        signIn: { expiresAt, refused: false },
        clock: clock.toStored(),
      }));
    });
    const synced = this.recordsTurn.runExclusive(async () => {
      await saved;
      await this.exchange(grant);
      // Android drops secure entries that it can't decrypt. Only a pull from the start has them all.
      const secrets = await Promise.all(
        records.snapshot.clinicRecords.staff.map(({ id }) => vault.pinSecret(id)),
      );
      if (secrets.includes(null)) await this.pull(await this.workspace.connect(), '');
    });
    return { saved, synced };
  }

  /** Makes the Owner's changes on the server, or throws. They are never queued. */
  changeAsOwner(grant: string, changes: (Create | Patch)[]): Promise<void> {
    return this.recordsTurn.runExclusive(async () => {
      await this.exchange(grant);
      const { cursor } = this.workspace.records.snapshot.state;
      const result = await recordsApi.push(await this.workspace.connect(grant), {
        cursor,
        changes,
      });
      const [refusal] = result.refused;
      if (refusal) throw new Problem(refusal.code, refusal.message);
      await receive(this.workspace, result, {
        entries: [...changes.filter((change) => change.op === 'create'), ...result.patched],
        state: result.cursor ? { cursor: result.cursor } : {},
      });
    });
  }

  private exchange(grant?: string): Promise<void> {
    // A stalled request is dropped quickly. After a failure the link may only be slow, so it waits.
    const timeoutMs = this.activity.getState().recordsError ? BULK_TIMEOUT_MS : undefined;
    return this.tracked('recordsError', async () => {
      const connection = { ...(await this.workspace.connect(grant)), timeoutMs };
      try {
        await this.pullAndPush(connection);
      } catch (error) {
        if (!isProblem(error, 'server_restored')) throw error;
        await this.refillServer({ ...connection, timeoutMs: BULK_TIMEOUT_MS });
      }
    });
  }

  private async pullAndPush(connection: Connection): Promise<void> {
    // The pull comes first, so that a long queue never delays news of a withdrawal.
    const pulled = this.pull(connection);
    await pulled.catch((error: unknown) => {
      // A device too full to store a page can still send its own work.
      if (!isProblem(error, 'storage_failed', 'internal')) throw error;
    });
    const atHead = await pushQueue(this.workspace, connection, { withCursor: true });
    await pulled;
    if (!atHead) await this.pull(connection);
  }

  /** The old cursor stays until the new pull starts, so a recovery that is cut short runs again. */
  private async refillServer(connection: Connection): Promise<void> {
    if (connection.grant || !this.recoveryNeedsOwner) {
      this.recoveryNeedsOwner = !(await recover(this.workspace, connection));
    }
    await pushQueue(this.workspace, connection, { withCursor: false });
    if (this.recoveryNeedsOwner) {
      throw new Problem('unauthorized', 'The server was restored. The Owner must sign in again.');
    }
    await this.pull(connection, '');
  }

  private pull(connection: Connection, since = this.workspace.records.snapshot.state.cursor) {
    return pull(this.workspace, connection, since, (progress) =>
      this.activity.setState({ progress }),
    );
  }

  private async tracked(
    slot: 'recordsError' | 'mediaError',
    work: () => Promise<void>,
  ): Promise<void> {
    try {
      await work();
      if (this.activity.getState()[slot]) this.activity.setState({ [slot]: null });
    } catch (error) {
      this.activity.setState({ [slot]: error });
      if (slot === 'recordsError' && isProblem(error, 'unauthorized')) {
        await this.workspace.records.updateState(({ signIn }) => ({
          signIn: signIn && { ...signIn, refused: true },
        }));
      }
      throw error;
    }
  }
}
