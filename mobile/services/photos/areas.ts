import { areaKey, resolveArea, type Entry } from '@clinic/core';
import xor from 'lodash/xor';

import { newId } from '../ids';
import type { Snapshot } from '../local/LocalRecords';
import type { Workspace } from '../workspace';

/**
 * A photo's area fields, and the clinic's new chip if it needs one. The chip is saved with the
 * photo, so that a mistyped name that is never used leaves nothing behind.
 */
export function filingUnder(
  { device, identity, clock }: Workspace,
  snapshot: Snapshot,
  typed: string,
) {
  const { isNew, ...fields } = resolveArea(typed, snapshot.clinicRecords.areas);
  const record = {
    id: newId(device),
    clinicId: identity.clinicId,
    name: fields.area,
    createdAt: clock.now().toISOString(),
  };
  const newChips: Entry<'area'>[] = isNew ? [{ type: 'area', record }] : [];
  return { fields, newChips };
}

export const toggleFlash = ({ records }: Workspace, area: string): Promise<void> =>
  records.updateState(({ flashAreas }) => ({ flashAreas: xor(flashAreas, [areaKey(area)]) }));
