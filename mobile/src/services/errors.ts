/** An expected failure. Its `message` is shown to the traveller as it is. */
export class UserError extends Error {
  /** Lets a screen treat one failure specially, such as by showing it at a field. */
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.name = 'UserError';
    this.code = code;
  }
}

export class StorageError extends UserError {
  constructor(
    message = 'The file couldn’t be saved. Free up some space on your phone and try again.',
  ) {
    super('storage_failed', message);
  }
}

/** The file system reports a full disk with a different error on each platform. */
export function throwStorageError(): never {
  throw new StorageError();
}

export class CancelledError extends Error {
  constructor() {
    super('The abort signal cancelled the task');
    this.name = 'CancelledError';
  }
}
