import type { FieldsOf, Photo } from '@clinic/core';

import { saveWork } from '../saveWork';
import type { Actor, Workspace } from '../workspace';
import { filingUnder } from './areas';

type Filed = Pick<Photo, 'id' | 'patientId'>;

export const editPhoto = (workspace: Workspace, photo: Filed, fields: FieldsOf<'photo'>) =>
  saveWork(workspace, photo.patientId, () => ({
    patch: [{ type: 'photo', recordId: photo.id, fields }],
  }));

export const changeArea = ({ workspace }: Actor, photo: Filed, area: string) =>
  saveWork(workspace, photo.patientId, (_chart, snapshot) => {
    const { fields, newChips } = filingUnder(workspace, snapshot, area);
    return { create: newChips, patch: [{ type: 'photo', recordId: photo.id, fields }] };
  });

/** The photo stays in the record, and leaves the ghost, Compare and Export. */
export const markTakenInError = ({ workspace, staffId }: Actor, photo: Filed, reason: string) =>
  editPhoto(workspace, photo, {
    takenInError: { reason, staffId, at: workspace.clock.now().toISOString() },
  });

export const undoTakenInError = ({ workspace }: Actor, photo: Filed) =>
  editPhoto(workspace, photo, { takenInError: null });
