import initSqlJs, {type Database} from 'sql.js';
import type {DatabaseFiles, SqlConnection, SqlRow, SqlValue} from '../../src/services/platform';

export interface FakeDisk extends DatabaseFiles {
  /** Statements that match fail as they do on a full disk. */
  failingStatementPattern: RegExp | null;
  /** Abandons every connection and its open transaction, as the death of the process does. */
  dropConnections(): void;
  /** Runs a statement on every database, from outside the app. */
  execute(sql: string, parameters?: SqlValue[]): SqlRow[];
  /** Frees the WebAssembly memory of every database. */
  erase(): void;
}

function executeStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlRow[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite databases that outlive their connections, and open only with their own key. */
export function createFakeDisk(): FakeDisk {
  const files = new Map<string, {database: Database; encryptionKey: string}>();
  const connections = new Set<SqlConnection>();

  function createConnection(database: Database): SqlConnection {
    let isInTransaction = false;
    const connection: SqlConnection = {
      async execute(sql, parameters) {
        if (!connections.has(connection)) {
          throw new Error('The connection is closed');
        }
        if (disk.failingStatementPattern?.test(sql)) {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        const rows = executeStatement(database, sql, parameters);
        isInTransaction =
          sql.startsWith('BEGIN') || (isInTransaction && !/^(COMMIT|ROLLBACK)/.test(sql));
        return rows;
      },
      async close() {
        if (connections.delete(connection) && isInTransaction) {
          database.run('ROLLBACK');
        }
      },
    };
    connections.add(connection);
    return connection;
  }

  const disk: FakeDisk = {
    failingStatementPattern: null,
    async openDatabase({name, encryptionKey}) {
      const sqlite = await initSqlJs();
      const file = files.get(name) ?? {database: new sqlite.Database(), encryptionKey};
      if (file.encryptionKey !== encryptionKey) {
        throw new Error('SQLITE_NOTADB: file is not a database');
      }
      files.set(name, file);
      return createConnection(file.database);
    },
    hasDatabase: async name => files.has(name),
    async deleteDatabase(name) {
      files.get(name)?.database.close();
      files.delete(name);
    },
    dropConnections: () => connections.forEach(connection => connection.close()),
    execute: (sql, parameters) =>
      [...files.values()].flatMap(({database}) => executeStatement(database, sql, parameters)),
    erase: () => [...files.keys()].forEach(disk.deleteDatabase),
  };
  return disk;
}
