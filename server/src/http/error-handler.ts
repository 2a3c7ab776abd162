import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { DatabaseUnavailableError, isDeadlock, isForeignKeyViolation } from '../db/errors.js';
import { renderErrorPage } from '../features/links/error-page.js';
import { ApiError } from './errors.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('service_unavailable');
  // A concurrent request deleted the row that this request refers to.
  if (isForeignKeyViolation(error)) return new ApiError('not_found');
  // A cascading delete locks rows in another order than a write to one of them does.
  if (isDeadlock(error)) return new ApiError('invalid_transition');

  // Express and body-parser set `status`. Their messages quote the input, so they are not used.
  const { status, type } = error as { status?: number; type?: string };
  if (status === 413) return new ApiError('payload_too_large');
  if (type === 'entity.parse.failed') {
    return new ApiError('malformed_request', { message: 'The request body is not valid JSON.' });
  }
  if (status !== undefined && status < 500) {
    return new ApiError('malformed_request', {
      message: 'The URL or body has an invalid encoding.',
    });
  }
  return new ApiError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const { status, code, message, fieldErrors, retryAfterSeconds } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, 'request failed');
    if (response.headersSent) return next(error);

    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status);
    // A browser that opens a certificate or business link prefers HTML.
    if (request.accepts('json', 'html') === 'html') response.send(renderErrorPage(message));
    else response.json({ error: { code, message, fieldErrors } });
  };
}
