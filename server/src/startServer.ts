import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {HOUR_MS} from '@dewmark/domain';
import {createApp} from './app';
import {createContext, type Dependencies} from './dependencies';
import {startWorker} from './jobs/worker';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Node's default of 5 minutes would end a large photo's upload on a weak mobile signal. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Longer than the idle timeout of proxies and clients, so none reuses a closing connection. */
export const KEEP_ALIVE_TIMEOUT_MS = 75_000;

async function closeServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now, and keeps the others alive afterwards.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Serves the API and runs jobs on a migrated database. On SIGINT or SIGTERM, requests and jobs in
 * progress finish before the process exits. Returns the URL that the server listens on.
 */
export async function startServer(
  dependencies: Dependencies,
  host: string,
  port: number,
): Promise<string> {
  // The listeners stay, because a signal arrives twice when npm also forwards it.
  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    createApp(dependencies),
  ).listen(port, host);
  await once(server, 'listening');
  const worker = await startWorker(createContext(dependencies));

  async function stopOnSignal(): Promise<void> {
    dependencies.logger.info({signal: await stopSignal}, 'Shutting down');
    await Promise.all([closeServer(server), worker.stop()]);
    await dependencies.pool.end();
  }
  void stopOnSignal();

  return `http://${host}:${(server.address() as AddressInfo).port}`;
}
