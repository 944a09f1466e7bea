import {randomBytes} from 'node:crypto';
import type {TestProject} from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  loadEnvironmentFiles,
  replaceDatabaseName,
} from '../../dev/database';
import {createPool} from '../../src/db/connection';
import {migrateDatabase} from '../../src/db/migrate';
import {createLogger} from '../../src/logger';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName?: string;
  }
}

/** Migrates one database for the test files to copy. Returns the function that drops it. */
export default async function createTemplateDatabase(project: TestProject) {
  loadEnvironmentFiles();
  const databaseName = `dewmark_template_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);

  const logger = createLogger('warn');
  const pool = createPool(databaseUrl.href, logger);
  await migrateDatabase(pool, logger).finally(() => pool.end());
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseUrl);
}
