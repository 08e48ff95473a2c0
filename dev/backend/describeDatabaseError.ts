const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const INVALID_AUTHORIZATION_CODE = '28000';
const INVALID_PASSWORD_CODE = '28P01';

function describeFix({ code, message }: NodeJS.ErrnoException, url: URL): string {
  const passwordSetting = `DATABASE_URL=postgresql://wayprint:PASSWORD@${url.host}/wayprint`;
  // Without a password in the URL, the driver raises its own error, which has no code.
  if (code === INVALID_PASSWORD_CODE || message.includes('password')) {
    return `create a role with \`sudo -u postgres createuser --createdb --pwprompt wayprint\`, then put ${passwordSetting} in .env`;
  }
  if (code === INVALID_AUTHORIZATION_CODE) {
    return `run \`createuser --createdb ${url.username}\`, or name an existing role in DATABASE_URL in .env`;
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `run \`ALTER ROLE ${url.username} CREATEDB\` in psql as a superuser`;
  }
  return 'start it, or set DATABASE_URL in .env';
}

/** Returns one line with the cause of `error` and its fix. */
export function describeDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): string {
  const url = new URL(databaseUrl);
  return `Cannot use PostgreSQL at ${url.host} (${error.message || error.code}): ${describeFix(error, url)}.`;
}
