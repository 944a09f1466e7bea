import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs no query string, header or body, since those can hold search terms, tokens and surveys. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startTimeMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({method, path, status: response.statusCode, durationMs}, 'Request completed');
    });
    next();
  };
}
