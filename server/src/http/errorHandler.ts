import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { getDatabaseErrorCode } from '../database/client';
import { ApiError } from './errors';

const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_SERVER_SHUTDOWN',
];

/** Express and its body parser signal a malformed request with a 4xx `status` property. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

/** Converts any thrown value to the error that the client receives, and logs the unexpected ones. */
export function resolveApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const clientErrorStatus = clientErrorSchema.safeParse(error).data?.status;
  if (clientErrorStatus === 413)
    return new ApiError('payload_too_large', 'Request body exceeds the size limit');
  if (clientErrorStatus) return new ApiError('invalid_request', 'Request URL or body is malformed');
  // An account deletion can remove a row between a request's check and its insert.
  if (getDatabaseErrorCode(error) === 'ER_NO_REFERENCED_ROW_2')
    return new ApiError('not_found', 'A resource that the request refers to was deleted');

  logger.error({ error }, 'Unhandled error');
  return CONNECTION_ERROR_CODES.includes(getDatabaseErrorCode(error) ?? '')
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
