import type { ConsentTemplate, EditableType, FieldsOf, Patch } from '@clinic/core';

import { makePinSecret } from './access/pins';
import { authApi } from './api/authApi';
import { recordsApi } from './api/recordsApi';
import { newId } from './ids';
import type { Sync } from './sync/Sync';

/** The Owner, freshly re-authenticated. Everything here needs a connection. */
export type Owner = { sync: Sync; grant: string };

function patchOf<T extends EditableType>(
  { sync }: Owner,
  type: T,
  recordId: string,
  fields: FieldsOf<T>,
) {
  const patientId = type === 'patient' ? recordId : null;
  return {
    op: 'patch',
    id: newId(sync.workspace.device),
    type,
    recordId,
    patientId,
    fields,
  } as Patch;
}

const edit = <T extends EditableType>(
  owner: Owner,
  type: T,
  recordId: string,
  fields: FieldsOf<T>,
) => owner.sync.changeAsOwner(owner.grant, [patchOf(owner, type, recordId, fields)]);

export const editClinic = (owner: Owner, fields: FieldsOf<'clinic'>) =>
  edit(owner, 'clinic', owner.sync.workspace.identity.clinicId, fields);

/** The form supplies `id`, so that trying again after a lost reply adds no second person. */
export async function addStaff(
  { sync, grant }: Owner,
  { id, displayName, pin }: { id: string; displayName: string; pin: string },
) {
  const { device, identity } = sync.workspace;
  const secret = await makePinSecret(device, pin);
  const record = {
    id,
    clinicId: identity.clinicId,
    displayName,
    role: 'staff',
    active: true,
    ...secret,
  } as const;
  await sync.changeAsOwner(grant, [{ op: 'create', type: 'staff', record }]);
}

export const editStaff = (
  owner: Owner,
  staffId: string,
  fields: { displayName?: string; active?: boolean },
) => edit(owner, 'staff', staffId, fields);

export const resetPin = async (owner: Owner, staffId: string, pin: string) =>
  edit(owner, 'staff', staffId, await makePinSecret(owner.sync.workspace.device, pin));

export type TemplateWording = Pick<ConsentTemplate, 'id' | 'title' | 'body' | 'validityMonths'>;

/** Adds a template, or the next version of `previous`, which is retired. */
export function publishTemplate(
  owner: Owner,
  wording: TemplateWording,
  previous?: ConsentTemplate,
) {
  const record = {
    ...wording,
    clinicId: owner.sync.workspace.identity.clinicId,
    version: (previous?.version ?? 0) + 1,
    replaces: previous?.id ?? null,
    active: true,
  };
  return owner.sync.changeAsOwner(owner.grant, [
    { op: 'create', type: 'template', record },
    ...(previous ? [patchOf(owner, 'template', previous.id, { active: false })] : []),
  ]);
}

export const setTemplateActive = (owner: Owner, templateId: string, active: boolean) =>
  edit(owner, 'template', templateId, { active });

export const deletePatient = (owner: Owner, patientId: string) =>
  edit(owner, 'patient', patientId, { deletedAt: owner.sync.workspace.clock.now().toISOString() });

export const restorePatient = (owner: Owner, patientId: string) =>
  edit(owner, 'patient', patientId, { deletedAt: null });

export async function purgePatient({ sync, grant }: Owner, patientId: string) {
  await recordsApi.purgePatient(await sync.workspace.connect(grant), patientId);
  await sync.records(); // The marker that this brings erases the device's own copy.
}

export const changePassword = async ({ sync, grant }: Owner, newPassword: string) =>
  authApi.changePassword(await sync.workspace.connect(grant), newPassword);
