import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {z} from 'zod';
import {ApiError, createPayloadTooLargeError} from './errors';

/** The errors that Express and its body parsers raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.literal([400, 413, 415]),
  message: z.string(),
  limit: z.number().default(0),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  switch (clientError?.status) {
    case 400:
      return new ApiError('malformed_request', {detail: clientError.message});
    case 413:
      return createPayloadTooLargeError(clientError.limit);
    case 415:
      return new ApiError('unsupported_media_type', {detail: clientError.message});
    case undefined:
      return new ApiError('internal_error');
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, {method, path}, response, next) => {
    const {problem} = convertToApiError(error);
    if (problem.code === 'internal_error') {
      logger.error({err: error, method, path}, 'Request failed');
    }
    if (response.headersSent) {
      next(error);
      return;
    }
    if (problem.status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    if (problem.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(problem.retryAfterSeconds));
    }
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}
