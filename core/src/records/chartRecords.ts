import { z } from 'zod';

import { LIMITS, TEXT_LIMITS } from '../limits';
import { stampsField, templateTitleField } from './clinicRecords';
import {
  areaField,
  idField,
  lineField,
  notesField,
  optionalEmailField,
  paragraphsField,
  phoneField,
  reasonField,
  timeField,
} from './fields';
import { mediaKeyField } from './mediaKey';

export const SCOPES = ['clinical', 'patient_share', 'training', 'marketing'] as const;
export type Scope = (typeof SCOPES)[number];

export const PURPOSES = ['patient', 'internal', 'marketing'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const patientSchema = z.strictObject({
  id: idField,
  clinicId: idField,
  firstName: lineField(TEXT_LIMITS.name, 'Enter the first name.'),
  lastName: lineField(TEXT_LIMITS.name, 'Enter the last name.'),
  dateOfBirth: z.iso.date(),
  phone: phoneField,
  email: optionalEmailField,
  notes: notesField,
  createdBy: idField,
  createdAt: timeField,
  updatedAt: timeField,
  deletedAt: timeField.nullable(),
  stamps: stampsField,
});
export type Patient = z.infer<typeof patientSchema>;

export const visitSchema = z.strictObject({
  id: idField,
  patientId: idField,
  date: timeField,
  staffId: idField,
  note: notesField,
  stamps: stampsField,
});
export type Visit = z.infer<typeof visitSchema>;

const photoEdge = z.int().min(1).max(LIMITS.photoLongEdge);

export const photoSchema = z.strictObject({
  id: idField,
  visitId: idField,
  patientId: idField,
  area: areaField,
  isCustomArea: z.boolean(),
  mediaKey: mediaKeyField,
  thumbKey: mediaKeyField,
  width: photoEdge,
  height: photoEdge,
  capturedAt: timeField,
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  overlayUsedPhotoId: idField.nullable(),
  /** How this photo lay against the ghost it was checked with, if that could be told. */
  alignment: z
    .strictObject({
      referencePhotoId: idField,
      scale: z.number(),
      rotation: z.number(),
      dx: z.number(),
      dy: z.number(),
    })
    .nullable(),
  takenInError: z.strictObject({ reason: reasonField, staffId: idField, at: timeField }).nullable(),
  neverForMarketing: z.boolean(),
  stamps: stampsField,
});
export type Photo = z.infer<typeof photoSchema>;

/** Room for the sentences that the form shows below a template's own wording. */
const FORM_SENTENCES_LIMIT = 2000;

/** Its status and `withdrawnAt` are not stored: `consentHistory` reads them from withdrawals. */
export const consentSchema = z.strictObject({
  id: idField,
  patientId: idField,
  templateId: idField,
  templateVersion: z.int32().positive(),
  titleSnapshot: templateTitleField,
  clinicNameSnapshot: lineField(TEXT_LIMITS.name, 'Name the clinic.'),
  bodySnapshot: paragraphsField(
    TEXT_LIMITS.templateBody + FORM_SENTENCES_LIMIT,
    'A consent needs its wording.',
  ),
  scopes: z
    .array(z.enum(SCOPES))
    .max(SCOPES.length)
    .refine((scopes) => scopes.includes('clinical') && new Set(scopes).size === scopes.length, {
      error: 'List each scope once, with clinical among them.',
    }),
  signedName: lineField(TEXT_LIMITS.signedName, 'Print your full name.'),
  signatureKey: mediaKeyField,
  adultConfirmed: z.literal(true, 'Confirm that you are 18 or older.'),
  signedAt: timeField,
  expiresAt: timeField.nullable(),
  witnessStaffId: idField,
  /** This patient's consents and withdrawals that the device held at signing. */
  follows: z.array(idField).max(LIMITS.consentHistory),
});
export type Consent = z.infer<typeof consentSchema>;

export const withdrawalSchema = z.strictObject({
  id: idField,
  patientId: idField,
  consentId: idField,
  reason: reasonField,
  staffId: idField,
  withdrawnAt: timeField,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

const exportedPhotoIds = z.array(idField).min(1).max(LIMITS.exportPhotos);

export const exportLogSchema = z.strictObject({
  id: idField,
  patientId: idField,
  staffId: idField,
  purpose: z.enum(PURPOSES),
  photoIds: exportedPhotoIds,
  consentId: idField,
  createdAt: timeField,
  blockedCount: z.int32().nonnegative(),
});
export type ExportLog = z.infer<typeof exportLogSchema>;

/** Staff's word that these photos of an export are no longer in use. */
export const takedownSchema = z.strictObject({
  id: idField,
  patientId: idField,
  exportLogId: idField,
  photoIds: exportedPhotoIds,
  staffId: idField,
  createdAt: timeField,
});
export type Takedown = z.infer<typeof takedownSchema>;
