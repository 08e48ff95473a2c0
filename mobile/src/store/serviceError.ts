import { CancelledError, UserError } from '../services/errors';

/** A failure as screens see it: `message` is written for the traveller. */
export interface ServiceError {
  code: string;
  message: string;
}

const UNEXPECTED_ERROR: ServiceError = {
  code: 'unexpected',
  message: 'Something went wrong. Please try again.',
};

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof UserError) {
    return { code: error.code, message: error.message };
  }
  if (error instanceof CancelledError) {
    return { code: 'cancelled', message: 'Cancelled.' };
  }
  console.error(error);
  return UNEXPECTED_ERROR;
}

/** The message for the `error` of a query or mutation result. */
export function getErrorMessage(error: Partial<ServiceError>): string {
  return error.message ?? UNEXPECTED_ERROR.message;
}
