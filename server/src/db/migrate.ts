import path from 'node:path';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../logger';
import {SERVER_DIRECTORY} from '../paths';

/** Applies pending migrations. Several processes may call this at once. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    client.release();
  }
  await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
}
