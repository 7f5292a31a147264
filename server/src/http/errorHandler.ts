import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { getDatabaseErrorCode, isConnectionError } from '../database/errors';
import { ApiError } from './errors';

/** `expose` distinguishes the body parser's 4xx errors from those of an HTTP client, which have `status` too. */
const bodyErrorSchema = z.object({ status: z.number(), expose: z.literal(true) });

/** Converts any thrown value to the error that the client receives, and logs the unexpected ones. */
export function resolveApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const bodyErrorStatus = bodyErrorSchema.safeParse(error).data?.status;
  if (bodyErrorStatus === 413) {
    return new ApiError('payload_too_large', 'Request body exceeds the size limit');
  }
  if (bodyErrorStatus || error instanceof URIError) {
    return new ApiError('invalid_request', 'Request URL or body is malformed');
  }
  // An account deletion can remove a row between a request's check and its insert.
  if (getDatabaseErrorCode(error) === 'ER_NO_REFERENCED_ROW_2') {
    return new ApiError('not_found', 'A resource that the request refers to was deleted');
  }

  logger.error({ error }, 'Unhandled error');
  return isConnectionError(error)
    ? new ApiError('database_unavailable', 'Database connection failed')
    : new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const apiError = resolveApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (typeof retryAfterSeconds === 'number') response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).json(apiError);
  };
}
