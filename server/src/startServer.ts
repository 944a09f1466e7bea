import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from './app';
import {createContext, type Dependencies} from './dependencies';
import {startWorker} from './jobs/worker';

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Longer than the idle timeout of proxies and clients, so none reuses a closing connection. */
export const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/**
 * Serves the API and runs jobs on a migrated database. On SIGINT or SIGTERM, requests and jobs in
 * progress finish before the process exits. Returns the URL that the server listens on.
 */
export async function startServer(
  dependencies: Dependencies,
  host: string,
  port: number,
): Promise<string> {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(dependencies),
  ).listen(port, host);
  await once(server, 'listening');
  const worker = await startWorker(createContext(dependencies));

  async function stopOnSignal(): Promise<void> {
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), 'close'), worker.stop()]);
    await dependencies.pool.end();
  }
  void stopOnSignal();

  return `http://${host}:${(server.address() as AddressInfo).port}`;
}
