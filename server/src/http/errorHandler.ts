import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError, RateLimitError, ValidationError } from './errors.js';

/** The errors that Express and its body parsers raise for a malformed request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) {
    return new ApiError('internal_error', 'Internal server error; the request may be retried');
  }
  if (requestError.status === 413) {
    return new ApiError('payload_too_large', `body exceeds ${requestError.limit} bytes`);
  }
  // The parser's own message quotes the input, which may contain a password.
  const path = error instanceof URIError ? 'url' : 'body';
  const message = `Cannot be decoded (${requestError.type ?? 'invalid encoding'})`;
  return new ValidationError([{ path, code: 'invalid_format', message }]);
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  const { status, code, message, details } = convertToApiError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'request failed');
  }
  if (response.headersSent) {
    next(error);
    return;
  }
  if (error instanceof RateLimitError) {
    response.setHeader('Retry-After', error.retryAfterSeconds);
  }
  response.status(status).json({ code, message, details });
}
