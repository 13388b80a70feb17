import { RECORD_TYPES, mediaKeyParts, type Recover } from '@clinic/core';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Connection } from '../api/client';
import { mediaApi } from '../api/mediaApi';
import { recordsApi } from '../api/recordsApi';
import { recordsOfType, type Chart, type ClinicRecords } from '../local/chart';
import type { QueuedUpload } from '../local/queue';
import type { Workspace } from '../workspace';
import { inBatches } from './batches';

const CHARTS_AT_A_TIME = 100;

const asRecoveries = (document: Chart | ClinicRecords) =>
  RECORD_TYPES.flatMap((type) =>
    recordsOfType(document, type).map((record) => ({ op: 'recover', type, record }) as Recover),
  );

async function clinicRecoveries({ records, vault }: Workspace): Promise<Recover[]> {
  const changes: Recover[] = [];
  for (const change of asRecoveries(records.snapshot.clinicRecords)) {
    if (change.type !== 'staff') {
      changes.push(change);
      continue;
    }
    const secret = await vault.pinSecret(change.record.id);
    if (secret) changes.push({ ...change, record: { ...change.record, ...secret } });
  }
  return changes;
}

async function queueLostMedia({ records, media }: Workspace, connection: Connection) {
  const queued = records.snapshot.queue.unsentMediaKeys();
  const here = (await media.folder.list()).map(({ key }) => key).filter((key) => !queued.has(key));
  const lost = groupBy(
    await mediaApi.missing(connection, here),
    (key) => mediaKeyParts(key).recordId,
  );
  const enqueue = Object.values(lost).map((keys) => ({ keys, failures: 0 }) as QueuedUpload);
  await records.write(() => ({ enqueue }));
}

/**
 * Offers a restored server everything that this device holds, and the server keeps what it lost.
 * Returns false if some of it needs the Owner's grant, which the connection lacked.
 */
export async function recover(workspace: Workspace, connection: Connection): Promise<boolean> {
  const { records } = workspace;
  let complete = true;

  async function offer(recoveries: Recover[]) {
    // What is still queued goes the usual way, and meets the usual checks.
    const queued = records.snapshot.queue.unsentRecordIds();
    const offered = recoveries
      .filter(({ record }) => !queued.has(record.id))
      .map((change) => ({ change }));
    for (const batch of inBatches(offered)) {
      const changes = batch.map(({ change }) => change);
      const { refused } = await recordsApi.push(connection, { changes });
      const enqueue = refused.flatMap(({ index, code, message }) => {
        const change = changes[index];
        if (code === 'reauth_required') complete = false;
        else if (change && change.type !== 'staff') return [{ change, refusal: message }];
        return [];
      });
      if (enqueue.length) await records.write(() => ({ enqueue }));
    }
  }

  await offer(await clinicRecoveries(workspace));

  // Withdrawals matter most. Deletions come next, while the grant that they need still lasts.
  const { index } = records.snapshot;
  const urgency = (patientId: string) => {
    const row = index.row(patientId);
    return row?.consent.kind === 'withdrawn' ? 0 : row?.deletedAt ? 1 : 2;
  };
  for (const patientIds of chunk(sortBy(index.chartIds(), urgency), CHARTS_AT_A_TIME)) {
    await offer([...(await records.charts(patientIds)).values()].flatMap(asRecoveries));
  }
  await queueLostMedia(workspace, connection);
  return complete;
}
