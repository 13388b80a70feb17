import { TOKEN_LIFE_MS, TRIAL_MS } from '@clinic/core';

import { Installation } from '@/services/account/Installation';
import { newClinic } from '@/services/account/newClinic';
import { newId } from '@/services/ids';
import { savePatient } from '@/services/patients/patientDetails';
import { cacheEntitlement } from '@/services/subscription/cacheEntitlement';
import { receivePage } from '@/services/sync/receive';
import { openWorkspace } from '@/services/workspace';

export const OWNER_PIN = '0042';

export const MAYA = {
  firstName: 'Maya',
  lastName: 'Lindqvist',
  dateOfBirth: '1986-03-14',
  phone: null,
  email: null,
  notes: null,
};

/** A clinic on its trial, with one patient, on a device that has synced once and has no server now. */
export async function localClinic(device) {
  const time = (ahead = 0) => new Date(device.moment().wall + ahead).toISOString();
  const setUp = {
    clinicName: 'Juniper Skin Clinic',
    country: 'GB',
    ownerName: 'Elena Marsh',
    pin: OWNER_PIN,
  };
  const { clinic, owner, template } = await newClinic(device, newId(device), setUp, time());

  const installation = await Installation.open(device);
  // axios refuses this scheme before it opens any socket.
  const identity = await installation.identityFor('nowhere://', clinic.id, 'owner@example.com');
  await installation.setCurrent(identity);
  const workspace = await openWorkspace(device, identity);

  /** As if a pull had brought these. */
  const arrive = (entries) =>
    receivePage(workspace, {
      entries,
      more: false,
      progress: 1,
      cursor: 'e.1',
      serverTime: time(),
      tokenExpiresAt: time(TOKEN_LIFE_MS),
    });

  await arrive([
    { type: 'clinic', record: clinic },
    { type: 'staff', record: owner },
    { type: 'template', record: template },
  ]);
  await cacheEntitlement(workspace, { status: 'trial', expiresAt: time(TRIAL_MS) });

  const actor = { workspace, staffId: owner.id };
  const patientId = newId(device);
  await savePatient(actor, patientId, MAYA, null);
  return { workspace, actor, patientId, clinic, owner, template, arrive };
}
