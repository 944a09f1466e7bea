import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runOnce} from 'graphile-worker';
import {afterAll, afterEach, inject} from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  loadEnvironmentFiles,
  replaceDatabaseName,
} from '../../dev/database';
import {createDevelopmentDependencies} from '../../dev/dependencies';
import {createApp} from '../../src/app';
import {migrateDatabase} from '../../src/db/migrate';
import {type Context, createContext, type Dependencies} from '../../src/dependencies';
import {createTaskList} from '../../src/jobs/tasks';
import {createWorkerLogger} from '../../src/logger';
import {KEEP_ALIVE_TIMEOUT_MS} from '../../src/startServer';

/** The server's time at the start of every test: Tuesday 12 January 2027. */
export const NOW = '2027-01-12T10:00:00.000Z';

export interface TestServer {
  baseUrl: string;
  databaseUrl: URL;
  photoDirectory: string;
  context: Context;
  /** Sets the server's clock until the end of the current test. */
  setTime(instant: string): void;
  /** Runs every job that is due. No job runs otherwise. */
  runJobs(): Promise<void>;
}

/** Starts the app on a throwaway database. Call it at the top of a test file, which cleans up. */
export async function startTestServer(overrides: Partial<Dependencies> = {}): Promise<TestServer> {
  loadEnvironmentFiles();
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `dewmark_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseName'));
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dewmark-photos-'));

  let currentTime = NOW;
  const dependencies: Dependencies = {
    ...createDevelopmentDependencies(databaseUrl, photoDirectory),
    getCurrentTime: () => currentTime,
    ...overrides,
  };
  const {pool, logger} = dependencies;
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(dependencies),
  ).listen(0, '127.0.0.1');
  afterEach(() => {
    currentTime = NOW;
  });
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    logger.level = 'silent';
    await pool.end();
    await Promise.all([dropDatabase(databaseUrl), rm(photoDirectory, {recursive: true})]);
  });
  await once(httpServer, 'listening');
  await migrateDatabase(pool, logger);

  const context = createContext(dependencies);
  return {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    databaseUrl,
    photoDirectory,
    context,
    setTime(instant) {
      currentTime = instant;
    },
    runJobs: () =>
      runOnce({
        pgPool: pool,
        taskList: createTaskList(context),
        noHandleSignals: true,
        logger: createWorkerLogger(logger),
      }),
  };
}
