import type { Patch, PushResult } from '@clinic/core';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';

import type { Connection } from '../api/client';
import { recordsApi } from '../api/recordsApi';
import { isChange, type QueueItem, type QueuedChange } from '../local/queue';
import type { Workspace } from '../workspace';
import { inBatches } from './batches';
import { receive } from './receive';

/** A set-aside edit must not come back over a later one that the server took. */
function withoutFieldsOf(later: Patch[], item: QueuedChange): QueuedChange | null {
  const { change } = item;
  if (change.op !== 'patch') return item;
  const overtaking = later.filter(({ recordId }) => recordId === change.recordId);
  if (overtaking.length === 0) return item;
  const fields = pickBy(change.fields, (_, name) =>
    overtaking.every((patch) => !(name in patch.fields)),
  );
  return isEmpty(fields) ? null : { ...item, change: { ...change, fields } };
}

function settle(batch: QueuedChange[], { refused }: PushResult) {
  const places = new Map<QueueItem, number>(batch.map((item, at) => [item, at]));
  const refusals = new Map(refused.map(({ index, message }) => [index, message]));
  const storedPatchesAfter = (place: number) =>
    batch.flatMap(({ change }, at) =>
      at > place && change.op === 'patch' && !refusals.has(at) ? [change] : [],
    );
  const storedPatches = storedPatchesAfter(-1);

  return (item: QueueItem): QueueItem | null => {
    if (!isChange(item)) return item;
    const place = places.get(item);
    if (place === undefined) return item.refusal ? withoutFieldsOf(storedPatches, item) : item;
    const refusal = refusals.get(place);
    return refusal ? withoutFieldsOf(storedPatchesAfter(place), { ...item, refusal }) : null;
  };
}

/** Sends the waiting changes in order. Returns whether the device's cursor is still at the head. */
export async function pushQueue(
  workspace: Workspace,
  connection: Connection,
  { withCursor }: { withCursor: boolean },
): Promise<boolean> {
  const { records } = workspace;
  const waiting = records.snapshot.queue.items.filter(isChange).filter(({ refusal }) => !refusal);
  let atHead = true;
  for (const batch of inBatches(waiting)) {
    const cursor = (withCursor && records.snapshot.state.cursor) || undefined;
    const result = await recordsApi.push(connection, {
      cursor,
      changes: batch.map(({ change }) => change),
    });
    await receive(workspace, result, {
      entries: result.patched,
      state: result.cursor ? { cursor: result.cursor } : {},
      reviseQueue: settle(batch, result),
    });
    atHead = result.cursor !== null;
  }
  return atHead;
}

/** Puts set-aside changes back in line. A record that was corrected since goes as corrected. */
export const requeueSetAside = ({ records }: Workspace): Promise<void> =>
  records.write(({ queue }) => {
    const patches = queue.items.flatMap((item) =>
      isChange(item) && item.change.op === 'patch' ? [item.change] : [],
    );
    return {
      reviseQueue(item) {
        if (!isChange(item) || !item.refusal) return item;
        const { change } = item;
        if (change.op === 'patch') return { change };
        const record = patches
          .filter(({ recordId }) => recordId === change.record.id)
          .reduce((corrected, { fields }) => ({ ...corrected, ...fields }), change.record);
        return { change: { ...change, record } as typeof change };
      },
    };
  });
