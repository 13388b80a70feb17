import type { ErrorCode, Refusal } from '@clinic/core';
import type { z } from 'zod';

export type ProblemCode =
  | ErrorCode
  | Refusal['code']
  | 'offline'
  | 'bad_reply'
  | 'storage_failed'
  | 'newer_format'
  | 'locked'
  | 'abandoned'
  | 'refused';

/** A failure that the app expects, with a message written for staff. */
export class Problem extends Error {
  override readonly name = 'Problem';
  readonly code: ProblemCode;

  constructor(code: ProblemCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export const isProblem = (error: unknown, ...codes: ProblemCode[]): boolean =>
  error instanceof Problem && codes.includes(error.code);

export const messageOf = (error: unknown): string =>
  error instanceof Problem ? error.message : 'Something went wrong. Try again.';

/** For `catch` after any write to the device. */
export function throwStorageFailed(cause: unknown): never {
  const message = 'Not saved: this device’s storage may be full. Free some space and try again.';
  throw new Problem('storage_failed', message, { cause });
}

/** The cleaned value, or a Problem with the first rule that it breaks. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Problem('invalid_record', result.error.issues[0]?.message ?? 'That is not valid.');
}
