import { changeSchema, type Create, type Entry, type FieldsOf, type Patch } from '@clinic/core';

import type { Bytes } from '@/platform/ports';

import { Problem, checked } from './errors';
import { newId } from './ids';
import type { Chart } from './local/chart';
import type { DeviceState } from './local/deviceState';
import { editsFrom } from './local/edits';
import type { Snapshot } from './local/LocalRecords';
import type { QueueItem } from './local/queue';
import type { Workspace } from './workspace';

type StaffEditable = 'patient' | 'visit' | 'photo';

/** What staff may do offline. The Owner's changes need the server, and are never queued. */
export type Work = {
  create?: Entry<StaffEditable | 'area' | 'consent' | 'withdrawal' | 'exportLog' | 'takedown'>[];
  patch?: {
    [T in StaffEditable]: { type: T; recordId: string; fields: Omit<FieldsOf<T>, 'deletedAt'> };
  }[StaffEditable][];
  state?: Partial<DeviceState>;
};

/**
 * The one way that staff's work is saved: the records and their queue entries in one write.
 * `plan` runs on the chart as it is at that instant, and may throw to refuse.
 * `files`, by media key, belong to one new record, and are whole on disk before it exists.
 */
export async function saveWork(
  { records, media, device }: Workspace,
  patientId: string,
  plan: (chart: Chart, snapshot: Snapshot) => Work,
  files: Record<string, Bytes> = {},
): Promise<void> {
  const [firstKey, ...otherKeys] = Object.keys(files);
  try {
    for (const [key, bytes] of Object.entries(files)) await media.add(key, bytes);

    await records.writeFromChart(patientId, (chart, snapshot) => {
      if (snapshot.clinicRecords.purges.some(({ id }) => id === patientId)) {
        throw new Problem('purged', 'This patient has been purged.');
      }
      const { create = [], patch = [], state } = plan(chart, snapshot);
      const changes = [
        ...create.map((entry) => ({ op: 'create', ...entry })),
        ...patch.map((edit) => ({ op: 'patch', id: newId(device), patientId, ...edit })),
      ].map((change) => checked(changeSchema, change) as Create | Patch);

      const enqueue: QueueItem[] = changes.map((change) => ({ change }));
      if (firstKey) enqueue.push({ keys: [firstKey, ...otherKeys], failures: 0 });
      return { edits: editsFrom(changes), enqueue, state };
    });
  } catch (error) {
    if (firstKey) await removeUnrecorded(Object.keys(files)).catch(() => undefined);
    throw error;
  }

  // A repeat of a save that worked must not take the first one's files with it.
  async function removeUnrecorded(keys: string[]) {
    const { photos, consents } = await records.chart(patientId);
    const recorded = [...photos, ...consents];
    await media.folder.remove(keys.filter((key) => !recorded.some(({ id }) => key.includes(id))));
  }
}
