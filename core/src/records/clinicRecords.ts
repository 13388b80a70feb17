import { z } from 'zod';

import { isCountryCode } from '../countries';
import { LIMITS, TEXT_LIMITS } from '../limits';
import { PIN_LENGTH, areaField, idField, lineField, paragraphsField, timeField } from './fields';

/**
 * When the server last changed each field of an edited record. Devices hand these back after a
 * restore, so that the newest value of every field wins.
 */
export const stampsField = z.record(z.string().max(40), z.int().nonnegative()).optional();

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const clinicSchema = z.strictObject({
  id: idField,
  name: lineField(TEXT_LIMITS.name, 'Enter the clinic’s name.'),
  country: z.string().refine(isCountryCode, { error: 'Choose a country.' }),
  ownerAuthId: idField,
  createdAt: timeField,
  autoLockMinutes: z.int().min(1).max(LIMITS.autoLockMinutes),
  watermarkText: lineField(TEXT_LIMITS.watermark, 'Enter the watermark’s text.'),
  watermarkByDefault: z.boolean(),
  /** Set once: a clinic has one trial. */
  trialStartedAt: timeField.nullable(),
  planId: z.enum(PLAN_IDS).nullable(),
  entitledUntil: timeField.nullable(),
  stamps: stampsField,
});
export type Clinic = z.infer<typeof clinicSchema>;

export const pinSecretSchema = z.strictObject({
  pinHash: z.string().regex(/^[0-9a-f]{64}$/),
  pinSalt: z.string().regex(/^[0-9a-f]{32}$/),
  /** Lets the pad judge a PIN at its last digit, and not before. */
  pinLength: z.int().min(PIN_LENGTH.min).max(PIN_LENGTH.max),
});
export type PinSecret = z.infer<typeof pinSecretSchema>;

/** Kept per person on each device, and never synced. */
export const pinAttemptsSchema = z.strictObject({
  failedAttempts: z.int().nonnegative(),
  lockedUntil: timeField.nullable(),
});
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;

export const staffSchema = z.strictObject({
  id: idField,
  clinicId: idField,
  displayName: lineField(TEXT_LIMITS.name, 'Enter a name.'),
  role: z.enum(['owner', 'staff']),
  active: z.boolean(),
  ...pinSecretSchema.shape,
  stamps: stampsField,
});
export type StaffWithPin = z.infer<typeof staffSchema>;
/** What a device's cache holds: the PIN's hash lives in secure storage. */
export type Staff = Omit<StaffWithPin, keyof PinSecret>;

export const templateBodyField = paragraphsField(TEXT_LIMITS.templateBody, 'Enter the wording.');
export const templateTitleField = lineField(TEXT_LIMITS.templateTitle, 'Enter a title.');

/** One version of a form. An edit adds a record that `replaces` this one, and retires it. */
export const templateSchema = z.strictObject({
  id: idField,
  clinicId: idField,
  title: templateTitleField,
  body: templateBodyField,
  version: z.int32().positive(),
  replaces: idField.nullable(),
  validityMonths: z.int().min(1).max(LIMITS.validityMonths).nullable(),
  active: z.boolean(),
  stamps: stampsField,
});
export type ConsentTemplate = z.infer<typeof templateSchema>;

export const customAreaSchema = z.strictObject({
  id: idField,
  clinicId: idField,
  name: areaField,
  createdAt: timeField,
});
export type CustomArea = z.infer<typeof customAreaSchema>;
