import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {SERVER_DIRECTORY} from '../src/paths';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/dewmark_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE = '3D000';

/** Loads `server/.env`, then the repository's `.env`. A variable that is already set wins. */
export function loadEnvironmentFiles(): void {
  ['.env', '../.env']
    .map(file => path.join(SERVER_DIRECTORY, file))
    .filter(existsSync)
    .forEach(file => process.loadEnvFile(file));
}

/** As in libpq, the user defaults to the operating system's. `pg` would rely on `$USER`. */
export function getDatabaseUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url;
}

export function replaceDatabaseName(databaseUrl: URL, databaseName: string): URL {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url;
}

async function executeStatement(databaseUrl: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function quoteDatabaseName(databaseUrl: URL): string {
  return escapeIdentifier(decodeURIComponent(databaseUrl.pathname.slice(1)));
}

export function dropDatabase(databaseUrl: URL): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(
  databaseUrl: URL,
  templateName = 'template1',
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE) {
      const statement = `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${escapeIdentifier(templateName)}`;
      return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
    }
    const {username, host, pathname} = databaseUrl;
    const reason = error instanceof DatabaseError ? ` (${error.message})` : '';
    throw new Error(
      `Cannot connect to PostgreSQL at postgres://${username}@${host}${pathname}${reason}. ` +
        'Start it, or set DATABASE_URL in the environment or in .env.',
      {cause: error},
    );
  }
}
