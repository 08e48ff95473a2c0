import { z } from 'zod';

const DECIMAL_PATTERN = /^([+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?|nan|null|)$/i;

/** An empty field, `NaN` and `null` give NaN, as from a file that has no such value. */
export const decimalField = z
  .string()
  .trim()
  .regex(DECIMAL_PATTERN, 'must be a decimal number such as -12.345')
  .transform(parseFloat);

/** A time without an offset is UTC. An offset may lack its colon, as `strftime` writes it. */
export const utcTimeField = z
  .string()
  .trim()
  .transform(text => text.replace(' ', 'T').replace(/(T.*[+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      local: true,
      error: 'must be an ISO 8601 time such as 2026-05-10T08:00:00Z',
    }),
  )
  .transform(text => Date.parse(/T.*[Z+-]/.test(text) ? text : `${text}Z`));
