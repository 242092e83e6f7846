import type { ErrorCode, ErrorDetail } from '../../src/api/generatedApi';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  forbidden: 403,
  gone: 410,
  internal_error: 500,
  invalid_credentials: 401,
  invalid_transition: 400,
  module_changed: 409,
  module_has_reports: 409,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  report_changed: 409,
  report_locked: 409,
  unauthenticated: 401,
  unavailable: 503,
  user_deactivated: 403,
  validation_failed: 400,
};

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(STATUS_BY_ERROR_CODE, value);
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetail[],
  ) {
    super(`The fake server rejected the request with ${code}`);
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }
}

export function createValidationError(path: string, code: string): ApiError {
  return new ApiError('validation_failed', [{ path, code, message: `${path} violates ${code}` }]);
}

export function getOrThrow<Value>(valuesById: Map<string, Value>, id: string): Value {
  const value = valuesById.get(id);
  if (!value) {
    throw new ApiError('not_found');
  }
  return value;
}
