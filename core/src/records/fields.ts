import { z } from 'zod';

import { MIN_PASSWORD_LENGTH, TEXT_LIMITS } from '../limits';
import { cleanLine, cleanParagraphs, latinDigits } from '../text';

export const ID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const idField = z.string().regex(new RegExp(`^${ID_PATTERN}$`), 'Use a lower-case uuid.');

/** Always UTC with milliseconds, so that times sort as text. */
export const timeField = z.iso.datetime({ precision: 3 });

const CONTROL_OR_BROKEN = /[\0-\x08\x0e-\x1f\x7f\ud800-\udfff]/u;
const VISIBLE = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

const boundedText = (clean: (text: string) => string, limit: number) =>
  z
    .string()
    .overwrite(clean)
    .refine((text) => text.length <= limit || [...text].length <= limit, {
      error: `Use at most ${limit} characters.`,
    })
    .refine((text) => !CONTROL_OR_BROKEN.test(text), {
      error: 'This holds a hidden control character. Type it again instead of pasting.',
    });

const required = (text: z.ZodString, whenEmpty: string) =>
  text.refine((value) => VISIBLE.test(value), { error: whenEmpty });

export const lineField = (limit: number, whenEmpty: string) =>
  required(boundedText(cleanLine, limit), whenEmpty);

export const paragraphsField = (limit: number, whenEmpty: string) =>
  required(boundedText(cleanParagraphs, limit), whenEmpty);

/** A field left empty is stored as null. */
const optional = (text: z.ZodString) => text.nullable().transform((value) => value || null);

const EMAIL_HINT = 'Enter an e-mail address, like name@example.com.';
const isEmail = (text: string) => /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text);
const emailText = boundedText((text) => cleanLine(text).toLowerCase(), TEXT_LIMITS.email);

export const emailField = emailText.refine(isEmail, { error: EMAIL_HINT });

export const optionalEmailField = optional(
  emailText.refine((text) => text === '' || isEmail(text), { error: EMAIL_HINT }),
);

export const phoneField = optional(boundedText(cleanLine, TEXT_LIMITS.phone));
export const notesField = optional(boundedText(cleanParagraphs, TEXT_LIMITS.notes));
export const reasonField = paragraphsField(TEXT_LIMITS.reason, 'Give a reason.');
export const areaField = lineField(TEXT_LIMITS.area, 'Name the area.');

/** A password as typed. Keyboards differ in how they encode an accent, so it is composed. */
export const passwordField = z
  .string()
  .normalize('NFC')
  .min(1, 'Enter the password.')
  .max(TEXT_LIMITS.password, `Use at most ${TEXT_LIMITS.password} characters.`);

export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const PIN_LENGTH = { min: 4, max: 6 } as const;

export const pinField = z
  .string()
  .overwrite((text) => latinDigits(text.trim()))
  .regex(new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`), 'A PIN is 4 to 6 digits.');
