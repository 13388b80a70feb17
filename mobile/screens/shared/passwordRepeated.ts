import type { z } from 'zod';

export const withPasswordRepeated = <
  Schema extends z.ZodType<{ password: string; passwordAgain: string }>,
>(
  schema: Schema,
) =>
  schema.refine(({ password, passwordAgain }) => password === passwordAgain.normalize('NFC'), {
    path: ['passwordAgain'],
    error: 'The two passwords differ.',
  });
