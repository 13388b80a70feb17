import type { Entry, Patch, PullPage } from '@clinic/core';

import type { DeviceState } from '../local/deviceState';
import { editsFrom } from '../local/edits';
import { isChange, type QueueItem, type QueueRevision } from '../local/queue';
import type { Workspace } from '../workspace';

type Reply = Pick<PullPage, 'serverTime' | 'tokenExpiresAt'>;

/** The server has not seen these edits yet, so they go back on top of its copies. */
function unsentPatchesOf(entries: Entry[], queue: QueueItem[], revise?: QueueRevision): Patch[] {
  if (entries.length === 0 || queue.length === 0) return [];
  const arriving = new Set(entries.map(({ record }) => record.id));
  return queue.flatMap((queued) => {
    const item = revise ? revise(queued) : queued;
    const change = item && isChange(item) ? item.change : null;
    return change?.op === 'patch' && arriving.has(change.recordId) ? [change] : [];
  });
}

/** Stores what a sync reply brought. Secrets and erasures come first, and are safe to repeat. */
export async function receive(
  { records, vault, media, clock }: Workspace,
  { serverTime, tokenExpiresAt }: Reply,
  {
    entries,
    state,
    reviseQueue,
  }: { entries: Entry[]; state: Partial<DeviceState>; reviseQueue?: QueueRevision },
): Promise<void> {
  clock.correct(serverTime);
  await vault.savePinSecretsIn(entries);
  const purges = entries.filter(({ type }) => type === 'purge');
  const erasePurgedMedia = async () => {
    for (const { record } of purges) await media.erasePatient(record.id);
  };

  await erasePurgedMedia();
  await records.write(({ queue }) => ({
    edits: editsFrom([...entries, ...unsentPatchesOf(entries, queue.items, reviseQueue)]),
    reviseQueue,
    state: {
      ...state,
      clock: clock.toStored(),
      signIn: { expiresAt: tokenExpiresAt, refused: false },
    },
  }));
  await erasePurgedMedia(); // A capture or a download may have landed in between.
}

export const receivePage = (workspace: Workspace, page: PullPage): Promise<void> =>
  receive(workspace, page, {
    entries: page.entries,
    state: { cursor: page.cursor, ...(!page.more && { syncedAt: page.serverTime }) },
  });
