import { describeDatabaseError } from './describeDatabaseError';

const DATABASE_URL = 'postgresql://postgres:secret@127.0.0.1:5432/wayprint';

describe('describeDatabaseError', () => {
  it.each([
    ['connect ECONNREFUSED', 'ECONNREFUSED', 'start it'],
    ['role "postgres" does not exist', '28000', 'createuser --createdb postgres'],
    ['client password must be a string', undefined, 'wayprint:PASSWORD@127.0.0.1:5432'],
    ['authentication failed', '28P01', 'wayprint:PASSWORD@127.0.0.1:5432'],
    ['permission denied to create database', '42501', 'ALTER ROLE postgres CREATEDB'],
  ])('names the fix for: %s', (message, code, expectedFix) => {
    const error = Object.assign(new Error(message), { code });

    expect(describeDatabaseError(error, DATABASE_URL)).toContain(expectedFix);
  });

  it('omits the password', () => {
    expect(describeDatabaseError(new Error('timeout'), DATABASE_URL)).not.toContain('secret');
  });
});
