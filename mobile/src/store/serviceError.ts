import { ApiError } from '../api/client';
import type { ErrorCode } from '../api/schema';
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

const UNREACHABLE_ERROR: ServiceError = {
  code: 'unreachable',
  message: 'We couldn’t reach Wayprint. Check your connection and try again.',
};

const SERVER_ERROR_MESSAGE = 'Wayprint isn’t working right now. Please try again later.';

const API_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  username_taken: 'That username is taken.',
  invalid_credentials: 'Wrong username or password.',
  unauthorized: 'Your session has expired. Sign in again.',
  sign_in_required: 'Sign in first',
  code_not_found: 'Code not found',
  code_already_used: 'Already used',
  rate_limited: 'Too many tries. Wait a little and try again.',
  record_limit_exceeded:
    'An account holds up to 1,000,000 photos, stops and other items. New ones stay on this phone.',
};

function describeApiError(error: ApiError): ServiceError {
  if (error.status === null) {
    return UNREACHABLE_ERROR;
  }
  const code = error.code ?? 'internal_error';
  return { code, message: API_ERROR_MESSAGES[code] ?? SERVER_ERROR_MESSAGE };
}

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof UserError) {
    return { code: error.code, message: error.message };
  }
  if (error instanceof ApiError) {
    return describeApiError(error);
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
