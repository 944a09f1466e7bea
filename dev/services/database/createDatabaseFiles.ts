import type {DatabaseFiles, SqlRow} from '../../../src/services/platform';
import type {DatabaseCommand, DatabaseRequest, DatabaseResponse} from './messages';

/** SQLite in the origin private file system (OPFS). Unlike a device's database, it is unencrypted. */
export function createDatabaseFiles(): DatabaseFiles {
  // Synchronous file access, which SQLite needs, exists only in a worker.
  const worker = new Worker(new URL('./worker.ts', import.meta.url));
  const responseHandlers = new Map<number, (response: DatabaseResponse) => void>();
  let nextRequestId = 0;

  worker.addEventListener('message', ({data: response}: MessageEvent<DatabaseResponse>) => {
    responseHandlers.get(response.requestId)?.(response);
    responseHandlers.delete(response.requestId);
  });

  async function sendCommand(command: DatabaseCommand): Promise<SqlRow[]> {
    const request: DatabaseRequest = {requestId: nextRequestId++, command};
    const response = await new Promise<DatabaseResponse>(resolve => {
      responseHandlers.set(request.requestId, resolve);
      worker.postMessage(request);
    });
    if ('errorMessage' in response) {
      throw new Error(response.errorMessage);
    }
    return response.rows;
  }

  return {
    async openDatabase({name}) {
      const connectionId = crypto.randomUUID();
      await sendCommand({type: 'open', connectionId, name});
      return {
        execute: (sql, parameters = []) =>
          sendCommand({type: 'execute', connectionId, sql, parameters}),
        async close() {
          await sendCommand({type: 'close', connectionId});
        },
      };
    },
    async hasDatabase(name) {
      const rows = await sendCommand({type: 'find', name});
      return rows.length > 0;
    },
    async deleteDatabase(name) {
      await sendCommand({type: 'delete', name});
    },
  };
}
