/** The longest text that each field takes, in characters. Forms and the server share these. */
export const TEXT_LIMITS = {
  name: 100,
  signedName: 200,
  phone: 40,
  email: 254,
  notes: 4000,
  area: 40,
  reason: 500,
  templateTitle: 120,
  templateBody: 20_000,
  watermark: 60,
  password: 200,
} as const;

const MB = 1024 * 1024;

export const LIMITS = {
  pushRecords: 500,
  pushBytes: 5 * MB,
  pullRecords: 5000,
  pullBytes: 4 * MB,
  mediaBytes: 10 * MB,
  mediaKeysPerCheck: 500,
  exportPhotos: 200,
  consentHistory: 2000,
  validityMonths: 240,
  autoLockMinutes: 60,
  photoLongEdge: 2048,
} as const;

export const MIN_PASSWORD_LENGTH = 10;
export const MIN_SIGNATURE_POINTS = 20;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const GRANT_LIFE_MS = 5 * MINUTE_MS;
export const TOKEN_LIFE_MS = 30 * DAY_MS;
