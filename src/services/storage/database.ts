import pLimit from 'p-limit';
import type {SqlConnection, SqlValue} from '../platform';

export interface Sql {
  /** Runs one statement. `Row` is the shape that its column aliases produce. */
  query<Row = never>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Runs one task at a time. A task must not wait for another task or the network. */
export interface Database {
  runExclusive<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Waits for the queued tasks. Later tasks are rejected. */
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  const limit = pLimit(1);
  let isClosed = false;
  const sql: Sql = {
    query: <Row>(statement: string, parameters?: readonly SqlValue[]) =>
      connection.execute(statement, parameters) as Promise<Row[]>,
  };

  function runExclusive<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new Error('The database is closed')) : limit(task, sql);
  }

  function runTransaction<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    return runExclusive(async () => {
      await sql.query('BEGIN IMMEDIATE');
      try {
        const result = await task(sql);
        await sql.query('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself after SQLITE_FULL, and this statement then fails.
        await Promise.allSettled([sql.query('ROLLBACK')]);
        throw error;
      }
    });
  }

  function close(): Promise<void> {
    isClosed = true;
    return limit(() => connection.close());
  }

  return {runExclusive, runTransaction, close};
}

/** Runs a statement that selects one column aliased as `json`, and parses each row. */
export async function queryJson<Value>(
  sql: Sql,
  statement: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await sql.query<{json: string}>(statement, parameters);
  return rows.map(row => JSON.parse(row.json));
}

/** Runs a statement that always returns exactly one row, such as an aggregate. */
export async function queryRow<Row>(
  sql: Sql,
  statement: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await sql.query<Row>(statement, parameters);
  return row as Row;
}
