import type * as z from 'zod/mini';

/** The message of the first rule that `value` breaks. */
export function getValidationMessage(schema: z.ZodMiniType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0].message;
}
