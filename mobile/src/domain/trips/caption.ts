import * as z from 'zod/mini';

import { MAX_CAPTION_LENGTH } from '../records';

export const captionSchema = z
  .string()
  .check(
    z.trim(),
    z.maxLength(MAX_CAPTION_LENGTH, `A caption can have up to ${MAX_CAPTION_LENGTH} characters.`),
  );
