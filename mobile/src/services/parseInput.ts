import type * as z from 'zod/mini';

import { UserError } from './errors';

/** Throws a `UserError` with the message of the first rule that `value` breaks. */
export function parseInput<Output>(schema: z.ZodMiniType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new UserError('invalid_input', result.error.issues[0].message);
  }
  return result.data;
}
