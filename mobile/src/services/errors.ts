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

export class CancelledError extends Error {
  constructor() {
    super('The abort signal cancelled the task');
    this.name = 'CancelledError';
  }
}
