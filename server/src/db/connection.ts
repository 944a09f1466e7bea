import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {DatabaseError, Pool, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import type {Tables} from './tables';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 30_000;
const UNIQUE_VIOLATION = '23505';

/** The connection pool, or one transaction on it. */
export type Database = Kysely<Tables>;

/** Converts a timestamp in PostgreSQL's text or JSON format to an ISO instant in UTC. */
export function parseTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });

  // Without listeners, a dropped connection (idle or checked out) would end the process.
  const logError = ({message}: Error) => logger.warn({message}, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({dialect: new PostgresDialect({pool}), plugins: [new CamelCasePlugin()]});
}

export async function checkConnection(pool: Pool): Promise<void> {
  await pool.query('SELECT 1');
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === UNIQUE_VIOLATION;
}
