import * as z from 'zod/mini';

export const proCodeSchema = z.string().check(
  z.overwrite(code => code.replace(/[\s-]/g, '').toUpperCase()),
  z.regex(/^[A-Z0-9]{8,16}$/, 'A code has 8 to 16 letters or digits.'),
);
