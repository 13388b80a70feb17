import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from '../errors';
import { LOG_LEVELS } from '../http/logging';
import type { ServerOptions, StorageOptions } from '../startServer';

type Environment = Record<string, string | undefined>;

const NOT_A_PORT = 'must be a number from 0 to 65535.';
const NEEDED_FOR_S3 = 'is needed with the other S3 settings.';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const isProxy = (text: string) => proxySchema.safeParse(text).success && !text.endsWith('/0');

const servingSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, NOT_A_PORT)
    .transform(Number)
    .pipe(z.number().max(65_535, NOT_A_PORT))
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine((proxies) => proxies.every(isProxy), {
      error: 'must list the proxies’ addresses or ranges, like loopback or 10.0.0.0/8.',
    })
    .optional(),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: 'must be the DSN of a Sentry project.' })
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`).default('warn'),
});

const storageSchema = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database.')
    .optional(),
});

const s3Schema = z
  .object({
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be the store’s http(s) address.' }),
    S3_BUCKET: z.string(NEEDED_FOR_S3),
    S3_ACCESS_KEY_ID: z.string(NEEDED_FOR_S3),
    S3_SECRET_ACCESS_KEY: z.string(NEEDED_FOR_S3),
    S3_REGION: z.string().optional(),
  })
  .transform((s3) => ({
    endpoint: s3.S3_ENDPOINT,
    bucket: s3.S3_BUCKET,
    accessKeyId: s3.S3_ACCESS_KEY_ID,
    secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    region: s3.S3_REGION,
  }));

/** An empty setting counts as unset. Messages never repeat a value, which may be a secret. */
function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new OperatorError(problems.join('\n'));
}

export function storageSettings(environment: Environment): StorageOptions {
  const { DATA_DIR, DATABASE_URL } = read(storageSchema, environment);
  const usesS3 = Object.keys(s3Schema.in.shape).some((name) => environment[name]);
  return {
    dataDir: path.resolve(DATA_DIR),
    databaseUrl: DATABASE_URL,
    s3: usesS3 ? read(s3Schema, environment) : undefined,
  };
}

export function serverSettings(environment: Environment): ServerOptions {
  const { PORT, HOST, TRUST_PROXY, LOG_LEVEL, SENTRY_DSN } = read(servingSchema, environment);
  const serving = { port: PORT, host: HOST, trustProxy: TRUST_PROXY, logLevel: LOG_LEVEL };
  return { ...storageSettings(environment), ...serving, sentryDsn: SENTRY_DSN };
}
