import initSqlite, {type Database, type SAHPoolUtil} from '@sqlite.org/sqlite-wasm';
import type {SqlRow} from '../../../src/services/platform';
import type {DatabaseCommand, DatabaseRequest, DatabaseResponse} from './messages';

const MAX_ATTEMPT_COUNT = 100;
const RETRY_DELAY_MS = 100;
// The database, its journal and SQLite's temporary files.
const FILES_PER_CONNECTION = 4;
// By default, a failed start deletes every database and cannot be retried.
const POOL_OPTIONS = {preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true};

/** Retries, because after a reload the previous page's worker can still hold the files. */
async function openFilePool(): Promise<SAHPoolUtil> {
  const sqlite = await initSqlite();
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

const poolPromise = openFilePool();
const connections = new Map<string, Database>();

function getConnection(connectionId: string): Database {
  const connection = connections.get(connectionId);
  if (!connection) {
    throw new Error(`Database connection ${connectionId} is closed`);
  }
  return connection;
}

function getFilePath(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

async function runCommand(command: DatabaseCommand): Promise<SqlRow[]> {
  const pool = await poolPromise;
  switch (command.type) {
    case 'open':
      await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_CONNECTION);
      connections.set(command.connectionId, new pool.OpfsSAHPoolDb(getFilePath(command.name)));
      return [];
    case 'execute':
      return getConnection(command.connectionId).selectObjects(
        command.sql,
        command.parameters,
      ) as SqlRow[];
    case 'close':
      getConnection(command.connectionId).close();
      connections.delete(command.connectionId);
      return [];
    case 'find':
      return pool.getFileNames().includes(getFilePath(command.name)) ? [{name: command.name}] : [];
    case 'delete':
      pool.unlink(getFilePath(command.name));
      return [];
  }
}

function sendResponse(response: DatabaseResponse): void {
  self.postMessage(response);
}

self.addEventListener('message', ({data: {requestId, command}}: MessageEvent<DatabaseRequest>) => {
  runCommand(command).then(
    rows => sendResponse({requestId, rows}),
    error => sendResponse({requestId, errorMessage: String(error)}),
  );
});
