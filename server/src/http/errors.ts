import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_transition: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  user_deactivated: 403,
  not_found: 404,
  report_changed: 409,
  report_locked: 409,
  module_changed: 409,
  module_has_reports: 409,
  gone: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorDetailSchema = z
  .object({
    path: z.string().describe('The invalid value, such as `values.<fieldId>` or `cursor`.'),
    code: z.string().describe('The violated rule, such as `too_big` or `already_in_use`.'),
    message: z.string(),
  })
  .meta({ id: 'ErrorDetail' });
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.array(errorDetailSchema).optional(),
  })
  .meta({ id: 'ErrorBody' });

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetail[],
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

const MAX_ERROR_DETAILS = 100;

export class ValidationError extends ApiError {
  constructor(allDetails: ErrorDetail[]) {
    const details = allDetails.slice(0, MAX_ERROR_DETAILS);
    const message = details.map((detail) => `${detail.path}: ${detail.message}`).join('; ');
    super('validation_failed', message, details);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} ${id} does not exist in the caller's scope`);
  }
}

/** Throws a `NotFoundError` for the first of `ids` that is not the id of a resource in `scope`. */
export function assertIdsInScope(
  resourceName: string,
  ids: string[],
  scope: { id: string }[],
): void {
  const scopeIds = new Set(scope.map((resource) => resource.id));
  const unknownId = ids.find((id) => !scopeIds.has(id));
  if (unknownId) {
    throw new NotFoundError(resourceName, unknownId);
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
    super('rate_limited', `Too many attempts; retry after ${retryAfterSeconds} seconds`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
