import type { Connection } from '../api/client';
import { recordsApi } from '../api/recordsApi';
import type { Workspace } from '../workspace';
import { receivePage } from './receive';

export async function pull(
  workspace: Workspace,
  connection: Connection,
  since: string,
  onProgress: (progress: number) => void,
): Promise<void> {
  let page = await recordsApi.pull(connection, since);
  while (page.more) {
    // The next page downloads while this one is stored.
    const next = recordsApi.pull(connection, page.cursor);
    next.catch(() => undefined);
    await receivePage(workspace, page);
    onProgress(page.progress);
    page = await next;
  }
  await receivePage(workspace, page);
}
