import { randomUUID } from 'node:crypto';

import {
  BUILT_IN_AREAS,
  mediaKeyFor,
  type Consent,
  type NewClinic,
  type Patient,
  type Photo,
  type Scope,
  type Visit,
  type Withdrawal,
} from '@clinic/core';

const now = () => new Date().toISOString();

/** Builds valid records for one clinic. Each takes the fields that should differ from the usual. */
export const sampleRecords = ({ clinic, owner, template }: NewClinic) => ({
  patient: (fields: Partial<Patient> = {}): Patient => ({
    id: randomUUID(),
    clinicId: clinic.id,
    firstName: 'Maya',
    lastName: 'Lindqvist',
    dateOfBirth: '1986-03-14',
    phone: null,
    email: null,
    notes: null,
    createdBy: owner.id,
    createdAt: now(),
    updatedAt: now(),
    deletedAt: null,
    ...fields,
  }),

  visit: (patient: Patient, date = now()): Visit => ({
    id: randomUUID(),
    patientId: patient.id,
    date,
    staffId: owner.id,
    note: null,
  }),

  photo({ id: visitId, patientId, date }: Visit, area: string, fields: Partial<Photo> = {}): Photo {
    const id = randomUUID();
    return {
      id,
      visitId,
      patientId,
      area,
      isCustomArea: !BUILT_IN_AREAS.some((builtIn) => builtIn === area),
      mediaKey: mediaKeyFor('photo', patientId, id),
      thumbKey: mediaKeyFor('thumb', patientId, id),
      width: 1536,
      height: 2048,
      capturedAt: date,
      uploadState: 'uploaded',
      overlayUsedPhotoId: null,
      alignment: null,
      takenInError: null,
      neverForMarketing: false,
      ...fields,
    };
  },

  consent(patient: Patient, scopes: Scope[], fields: Partial<Consent> = {}): Consent {
    const id = randomUUID();
    return {
      id,
      patientId: patient.id,
      templateId: template.id,
      templateVersion: template.version,
      titleSnapshot: template.title,
      clinicNameSnapshot: clinic.name,
      bodySnapshot: template.body,
      scopes: [...new Set<Scope>(['clinical', ...scopes])],
      signedName: `${patient.firstName} ${patient.lastName}`,
      signatureKey: mediaKeyFor('signature', patient.id, id),
      adultConfirmed: true,
      signedAt: now(),
      expiresAt: null,
      witnessStaffId: owner.id,
      follows: [],
      ...fields,
    };
  },

  withdrawal: (consent: Consent, fields: Partial<Withdrawal> = {}): Withdrawal => ({
    id: randomUUID(),
    patientId: consent.patientId,
    consentId: consent.id,
    reason: 'Asked by phone',
    staffId: owner.id,
    withdrawnAt: now(),
    ...fields,
  }),
});
