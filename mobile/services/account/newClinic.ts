import { STARTER_TEMPLATE, TEXT_LIMITS, newClinicSchema, type NewClinic } from '@clinic/core';

import type { Device } from '@/platform/ports';

import { DEFAULT_AUTO_LOCK_MINUTES } from '../access/accessMachine';
import { makePinSecret } from '../access/pins';
import { checked } from '../errors';
import { newId } from '../ids';

export type ClinicSetUp = { clinicName: string; country: string; ownerName: string; pin: string };

/** A clinic's first three records: itself, its Owner and the starter template. */
export async function newClinic(
  device: Device,
  ownerAuthId: string,
  { clinicName, country, ownerName, pin }: ClinicSetUp,
  createdAt: string,
): Promise<NewClinic> {
  const clinicId = newId(device);
  const records: NewClinic = {
    clinic: {
      id: clinicId,
      name: clinicName,
      country,
      ownerAuthId,
      createdAt,
      autoLockMinutes: DEFAULT_AUTO_LOCK_MINUTES,
      watermarkText: [...clinicName].slice(0, TEXT_LIMITS.watermark).join(''),
      watermarkByDefault: false,
      trialStartedAt: null,
      planId: null,
      entitledUntil: null,
    },
    owner: {
      id: newId(device),
      clinicId,
      displayName: ownerName,
      role: 'owner',
      active: true,
      ...(await makePinSecret(device, pin)),
    },
    template: {
      id: newId(device),
      clinicId,
      ...STARTER_TEMPLATE,
      version: 1,
      replaces: null,
      validityMonths: null,
      active: true,
    },
  };
  return checked(newClinicSchema, records);
}
