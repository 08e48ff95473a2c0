import * as z from 'zod/mini';

import { MAX_PIN_NAME_LENGTH, MAX_PIN_NOTE_LENGTH, type Pin } from '../records';

/** A pin gets its `id` when it is first saved. */
export type PinDraft = Omit<Pin, 'id'> & { id?: string };

export const pinFormSchema = z.object({
  name: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Give your pin a name.'),
      z.maxLength(MAX_PIN_NAME_LENGTH, `A name can have up to ${MAX_PIN_NAME_LENGTH} characters.`),
    ),
  note: z
    .string()
    .check(
      z.trim(),
      z.maxLength(MAX_PIN_NOTE_LENGTH, `A note can have up to ${MAX_PIN_NOTE_LENGTH} characters.`),
    ),
});

export type PinForm = z.infer<typeof pinFormSchema>;
