import type { ErrorCode } from '@clinic/core';

/** An answer for the caller. Its message may be shown on a device. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, number> = {},
  ) {
    super(message);
  }
}

/** A fault that whoever runs the server can mend. It is printed without a stack. */
export class OperatorError extends Error {}

/** The `code` of a system or driver error, such as `ENOENT`. */
export const codeOf = (error: unknown) => (error as { code?: string } | null)?.code;

export const reasonOf = (error: unknown): string =>
  (error as Error).message || (codeOf(error) ?? 'no reason was given');

/** For `.catch`: answers `fallback` to one expected error, and lets the others through. */
export const onCode =
  <T>(code: string, fallback: T) =>
  (error: unknown): T => {
    if (codeOf(error) === code) return fallback;
    throw error;
  };
