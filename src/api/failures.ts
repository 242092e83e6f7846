import type { ErrorCode, ErrorDetail } from './generatedApi';

/**
 * `network` covers every request that ends without a response of the Floortag API.
 * `photo_missing` is an upload that cannot start, because its local file does not exist.
 */
export type FailureCode = ErrorCode | 'network' | 'photo_missing';

export interface ApiFailure {
  code: FailureCode;
  details: ErrorDetail[];
}

export const NETWORK_FAILURE: ApiFailure = { code: 'network', details: [] };

const MESSAGE_BY_FAILURE_CODE: Record<FailureCode, string> = {
  network: 'Could not reach the server',
  photo_missing: 'A photo could not be sent: it is no longer on this phone',
  validation_failed: 'The server did not accept a value',
  invalid_transition: 'This status change is not allowed',
  unauthenticated: 'Your session has ended',
  invalid_credentials: 'Wrong email or password',
  forbidden: 'Your role does not allow this',
  user_deactivated: 'Your account is deactivated',
  not_found: 'It was removed, or you no longer have access',
  report_changed: 'The report was changed in the meantime',
  report_locked: 'A reviewer is already handling this report',
  module_changed: 'Another administrator saved this module first',
  module_has_reports: 'This module has reports',
  gone: 'The report was deleted',
  payload_too_large: 'Too large for the server',
  rate_limited: 'Too many attempts, try again in a few minutes',
  internal_error: 'The server had a problem',
  unavailable: 'The server is busy, try again shortly',
};

export function isFailureCode(code: unknown): code is FailureCode {
  return typeof code === 'string' && Object.hasOwn(MESSAGE_BY_FAILURE_CODE, code);
}

export function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' && error !== null && 'code' in error && isFailureCode(error.code)
  );
}

export function describeFailureCode(code: FailureCode): string {
  return MESSAGE_BY_FAILURE_CODE[code];
}

/** Returns the user's sentence for the error of a query or mutation. */
export function describeFailure(error: unknown): string {
  return isApiFailure(error) ? describeFailureCode(error.code) : 'Something went wrong';
}

export function hasFailureCode(error: unknown, ...codes: FailureCode[]): boolean {
  return isApiFailure(error) && codes.includes(error.code);
}

/** Returns the server's validation error for the value at `path`. */
export function findFailureDetail(error: unknown, path: string): ErrorDetail | undefined {
  return isApiFailure(error) ? error.details.find((detail) => detail.path === path) : undefined;
}
