import {CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import {DatabaseError, Pool, type QueryConfig, type QueryResult, TypeOverrides, types} from 'pg';
import type {Logger} from 'pino';
import type {Tables} from './tables';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 30_000;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

/** The connection pool, or one transaction on it. */
export type Database = Kysely<Tables>;

interface Connection {
  query(config: QueryConfig<unknown[]>): Promise<QueryResult>;
  release?(shouldDestroy?: boolean): void;
}

const camelCasePlugin = new CamelCasePlugin();
const statementNames = new Map<string, string>();

/** From now on, each connection prepares `text` at its first use and keeps it. */
export function registerStatement(text: string): void {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement${statementNames.size}`);
  }
}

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
    pipeline: true,
  });

  // Without listeners, a dropped connection (idle or checked out) would end the process.
  const logError = ({message}: Error) => logger.warn({message}, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Adapts each connection, because Kysely does not pass statement names to `pg`. */
export function createQueryBuilder(connect: () => Connection | Promise<Connection>): Database {
  async function connectClient(): Promise<PostgresPoolClient> {
    const connection = await connect();
    const query = (text: string, values: unknown[]): unknown =>
      connection.query({name: statementNames.get(text), text, values});
    // The other overload of `query` takes a cursor, and the dialect is given no cursor class.
    return {
      query: query as PostgresPoolClient['query'],
      release: shouldDestroy => connection.release?.(shouldDestroy),
    };
  }
  const pool = {connect: connectClient, end: () => Promise.resolve()};
  return new Kysely({dialect: new PostgresDialect({pool}), plugins: [camelCasePlugin]});
}

export function createDatabase(pool: Pool): Database {
  return createQueryBuilder(() => pool.connect());
}

export async function checkConnection(pool: Pool): Promise<void> {
  await pool.query('SELECT 1');
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === DEADLOCK_DETECTED;
}
