import type { OpenTakedown } from '@clinic/core';

import { newId } from '../ids';
import { saveWork } from '../saveWork';
import type { Actor } from '../workspace';

/** Ticks off the photos that staff were shown, and none that joined the list since. */
export function markTakenDown(
  { workspace, staffId }: Actor,
  { exportLog: { id: exportLogId, patientId }, photoIds }: OpenTakedown,
): Promise<void> {
  const id = newId(workspace.device);
  const createdAt = workspace.clock.now().toISOString();
  const record = { id, patientId, exportLogId, photoIds, staffId, createdAt };
  return saveWork(workspace, patientId, () => ({ create: [{ type: 'takedown', record }] }));
}
