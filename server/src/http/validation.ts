import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { ApiError } from '../errors';

/** A problem can quote the names of unknown fields, which a caller may make as long as they like. */
const LONGEST_PROBLEM = 300;

/** The first thing wrong, with the field that it is in. */
export function describeProblem({ issues: [first] }: z.ZodError): string {
  return [first?.path.join('.'), first?.message]
    .filter(Boolean)
    .join(': ')
    .slice(0, LONGEST_PROBLEM);
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (sent: unknown) => {
    const { data: value, error } = schema.safeParse(sent);
    return error ? { error: new ApiError('invalid_request', describeProblem(error)) } : { value };
  };
