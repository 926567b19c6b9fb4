import type { components } from '@/services/api/schema';
import type { ErrorCode } from '@/services/api/types';

/** `unreachable` stands for no connection, a timeout, or a reply that did not come from the API. */
export type ApiErrorCode = ErrorCode | 'unreachable';

type ErrorDetails = Pick<components['schemas']['ApiError'], 'attemptsRemaining' | 'retryAfterSeconds'>;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`The API call failed with code ${code}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
