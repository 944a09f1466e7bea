import {once} from 'node:events';
import path from 'node:path';
import {type RequestHandler, Router} from 'express';
import {contentSecurityPolicy} from 'helmet';
import type {ViteDevServer} from 'vite';
import {CONSOLE_CSP_DIRECTIVES, createStaticConsoleHandler} from '../src/http/console';
import {SERVER_DIRECTORY} from '../src/paths';
import {startLoopbackServer} from './loopbackServer';

/** Hot module replacement uses inline scripts and styles, a WebSocket and a worker. */
const VITE_CSP_DIRECTIVES = {
  ...CONSOLE_CSP_DIRECTIVES,
  scriptSrc: ["'self'", "'unsafe-inline'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  connectSrc: ["'self'", 'ws://127.0.0.1:*'],
  workerSrc: ['blob:'],
};

/** Each server has its own WebSocket port and dependency cache, so several can run at once. */
async function startVite(serverPort: number | undefined): Promise<ViteDevServer> {
  const {createServer} = await import('vite');
  const webSocketServer = await startLoopbackServer();
  const vite = await createServer({
    root: path.join(SERVER_DIRECTORY, 'console'),
    cacheDir: path.join(SERVER_DIRECTORY, `node_modules/.vite/port-${serverPort}`),
    clearScreen: false,
    server: {
      middlewareMode: true,
      ws: {server: webSocketServer.server, host: '127.0.0.1', clientPort: webSocketServer.port},
    },
  });
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() => vite.close());
  return vite;
}

/** Serves the console from source. Vite starts on the first request, to keep start-up fast. */
function createViteConsoleHandler(): RequestHandler {
  let vite: Promise<ViteDevServer> | undefined;
  const router = Router();
  router.use(contentSecurityPolicy({useDefaults: false, directives: VITE_CSP_DIRECTIVES}));
  router.use(async (request, response, next) => {
    vite ??= startVite(request.socket.localPort);
    (await vite).middlewares(request, response, next);
  });
  return router;
}

/** Browser tests set `CONSOLE_DIRECTORY`, to run a release build under the production CSP. */
export function createDevelopmentConsoleHandler(): RequestHandler {
  const directory = process.env.CONSOLE_DIRECTORY;
  return directory ? createStaticConsoleHandler(directory) : createViteConsoleHandler();
}
