import { range } from 'es-toolkit';

import { runQuery } from './database';

export const SEED_USERNAME = 'demo';
export const SEED_PRO_USERNAME = 'demo-pro';
export const SEED_PASSWORD = 'wayprint-demo';

// The Argon2id hash of SEED_PASSWORD. With it the accounts exist before the server first answers.
const SEED_PASSWORD_HASH =
  '$argon2id$v=19$m=65536,t=3,p=4$SGTr/inpIedxI/pPGIi7/g$IJWGbGgA+NnqXT5s52HV6OTAFQJr9IbeQSDbErOp/0c';
const SEED_CODES = range(1, 21).map(number => `WAYPRINT${String(number).padStart(2, '0')}`);

/** Adds the missing seed accounts and Pro codes, and returns the seed codes that are unused. */
export async function seedDatabase(databaseUrl: string): Promise<string[]> {
  await runQuery(
    databaseUrl,
    `INSERT INTO accounts (username, normalized_username, password_hash, pro_until)
     VALUES ($1, $1, $3, NULL), ($2, $2, $3, now() + interval '1 year')
     ON CONFLICT DO NOTHING`,
    [SEED_USERNAME, SEED_PRO_USERNAME, SEED_PASSWORD_HASH],
  );
  await runQuery(
    databaseUrl,
    'INSERT INTO pro_codes (code, duration_days) SELECT unnest($1::text[]), 365 ON CONFLICT DO NOTHING',
    [SEED_CODES],
  );
  const rows = await runQuery<{ code: string }>(
    databaseUrl,
    'SELECT code FROM pro_codes WHERE code = ANY($1) AND redeemed_at IS NULL ORDER BY code',
    [SEED_CODES],
  );
  return rows.map(row => row.code);
}
