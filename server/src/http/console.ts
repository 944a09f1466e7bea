import path from 'node:path';
import express, {type RequestHandler, Router} from 'express';
import {contentSecurityPolicy} from 'helmet';

const CONSOLE_PATH = '/console';

export const CONSOLE_CSP_DIRECTIVES = {
  defaultSrc: ["'self'"],
  // `blob:` previews a photo before it is uploaded.
  imgSrc: ["'self'", 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
};

/** Serves the console that Vite built into `directory`. */
export function createStaticConsoleHandler(directory: string): RequestHandler {
  const router = Router();
  router.use(
    '/assets',
    // Asset names contain a hash of their content.
    express.static(path.join(directory, 'assets'), {immutable: true, maxAge: '1y'}),
    (_request, _response, next) => next('router'),
  );
  router.get('/{*clientRoute}', (_request, response) => {
    response.sendFile('index.html', {root: directory, headers: {'Cache-Control': 'no-cache'}});
  });
  return router;
}

export function createConsoleRouter(consoleHandler: RequestHandler): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect(CONSOLE_PATH));
  router.use(
    CONSOLE_PATH,
    contentSecurityPolicy({useDefaults: false, directives: CONSOLE_CSP_DIRECTIVES}),
    consoleHandler,
  );
  return router;
}
