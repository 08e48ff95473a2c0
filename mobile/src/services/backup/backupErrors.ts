import { UserError } from '../errors';

export function createDamageError(cause: string): UserError {
  return new UserError('backup_damaged', `This backup is damaged: ${cause}.`);
}

export function createForeignFileError(): UserError {
  return new UserError('backup_foreign', 'This file isn’t a Wayprint backup.');
}
