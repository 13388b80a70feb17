import { z } from 'zod';

import { LIMITS } from '../limits';
import { clinicSchema, staffSchema, templateSchema } from '../records/clinicRecords';
import { emailField, idField, newPasswordField, passwordField, timeField } from '../records/fields';
import { mediaKeyField } from '../records/mediaKey';
import { entrySchema } from './changes';

/** Carries the Owner's five-minute grant, beside the token in `Authorization`. */
export const GRANT_HEADER = 'x-owner-grant';

/** Each error code with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  reauth_required: 403,
  no_clinic: 403,
  not_found: 404,
  email_taken: 409,
  clinic_exists: 409,
  server_restored: 409,
  media_conflict: 409,
  purge_too_early: 409,
  purged: 410,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const signUpSchema = z.object({ email: emailField, password: newPasswordField });
export const signInSchema = z.object({ email: emailField, password: passwordField });
export type Credentials = z.infer<typeof signInSchema>;

export const reauthSchema = z.object({ password: passwordField });
export const changePasswordSchema = z.object({ newPassword: newPasswordField });

export const grantSchema = z.object({ grant: z.string(), grantExpiresAt: timeField });
export type Grant = z.infer<typeof grantSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  expiresAt: timeField,
  ...grantSchema.shape,
  ownerId: idField,
  clinicId: idField.nullable(),
  serverTime: timeField,
});
export type SignedIn = z.infer<typeof signedInSchema>;

/** `<epoch>.<counter>`. Devices treat it as opaque. */
const cursorField = z.string().regex(/^[0-9a-z]{1,40}\.\d{1,15}$/, 'This is not a sync cursor.');

const syncReply = { cursor: cursorField, serverTime: timeField, tokenExpiresAt: timeField };

export const pullQuerySchema = z.object({
  /** Empty or absent for a first sync. */
  since: z.union([cursorField, z.literal('')]).optional(),
});

export const pullPageSchema = z.object({
  /** The present form of each record changed since the cursor, oldest change first. */
  entries: z.array(entrySchema),
  more: z.boolean(),
  /** How far through the clinic's changes this page ends, from 0 to 1. */
  progress: z.number(),
  ...syncReply,
});
export type PullPage = z.infer<typeof pullPageSchema>;

export const newClinicSchema = z.object({
  clinic: clinicSchema,
  owner: staffSchema,
  template: templateSchema,
});
export type NewClinic = z.infer<typeof newClinicSchema>;

export const pushSchema = z.object({
  /** The device's cursor, which a restored server refuses. Recovery leaves it out. */
  cursor: cursorField.optional(),
  /** Each is checked against `changeSchema` on its own, so that a bad one blocks no other. */
  changes: z.array(z.unknown()).max(LIMITS.pushRecords),
});

export const refusalSchema = z.object({
  /** The change's place in the request. */
  index: z.int(),
  code: z.enum([
    'invalid_record',
    'wrong_clinic',
    'missing_reference',
    'not_adult',
    'immutable',
    'reauth_required',
    'owner_protected',
    'trial_used',
  ]),
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const pushResultSchema = z.object({
  /** Every change not listed here is stored. */
  refused: z.array(refusalSchema),
  /** The present form of each record that a patch named. */
  patched: z.array(entrySchema),
  ...syncReply,
  /**
   * A cursor past this push, when the device's cursor was at the head and it now holds all that the
   * push changed. It spares the device pulling its own records back.
   */
  cursor: cursorField.nullable(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

/** Both the body and the answer of `POST /media/missing`. */
export const mediaKeysSchema = z.object({
  keys: z.array(mediaKeyField).max(LIMITS.mediaKeysPerCheck),
});
export type MediaKeys = z.infer<typeof mediaKeysSchema>;

/** The browser app is built once for every server, so its server tells it these. */
export const APP_SETTINGS_PATH = '/app-settings.json';
export const appSettingsSchema = z.object({ sentryDsn: z.string().optional() });
export type AppSettings = z.infer<typeof appSettingsSchema>;
