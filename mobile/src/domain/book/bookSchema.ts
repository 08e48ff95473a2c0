import * as z from 'zod/mini';

import { PHOTO_STYLES } from '../photoStyles';
import { MAX_BOOK_PAGE_COUNT, MAX_CAPTION_LENGTH } from '../records';
import { PAGE_LIMIT_MESSAGE, PHOTO_COUNT_BY_LAYOUT } from './bookPages';

export const printCaptionSchema = z
  .string()
  .check(
    z.maxLength(MAX_CAPTION_LENGTH, `A caption can have up to ${MAX_CAPTION_LENGTH} characters.`),
  );

export const bookPagesSchema = z
  .array(
    z.object({
      layout: z.enum(['one', 'two', 'four', 'map']),
      photoIds: z.array(z.string()).check(z.maxLength(PHOTO_COUNT_BY_LAYOUT.four)),
      caption: printCaptionSchema,
      style: z.enum(PHOTO_STYLES),
    }),
  )
  .check(
    z.minLength(1, 'A book needs a cover.'),
    z.maxLength(MAX_BOOK_PAGE_COUNT, PAGE_LIMIT_MESSAGE),
  );
