import {randomBytes} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {expect, test} from 'vitest';
import {replaceDatabaseName} from '../dev/database';
import {createPool} from '../src/db/connection';
import {createContext} from '../src/dependencies';
import {checkDatabase, checkMasterKeys, checkStorage} from '../src/startupChecks';
import {createDirectoryStorage} from '../src/storage/directoryStorage';
import {createTestOrganisation} from './support/organisation';
import {startTestServer} from './support/server';

const server = await startTestServer();
const {context} = server;
await createTestOrganisation(server);

test('names DATABASE_URL when the database does not exist', async () => {
  const databaseUrl = replaceDatabaseName(server.databaseUrl, 'dewmark_missing');
  const pool = createPool(databaseUrl.href, context.logger);

  await expect(checkDatabase({...context, pool})).rejects.toThrow(
    /^DATABASE_URL: cannot connect \(.*dewmark_missing.*\)$/,
  );
});

test('names PHOTO_DIRECTORY when it is a file', async () => {
  const directory = fileURLToPath(import.meta.url);
  const objectStorage = createDirectoryStorage(directory);

  await expect(checkStorage({...context, objectStorage}, {directory})).rejects.toThrow(
    'PHOTO_DIRECTORY: cannot list and write objects',
  );
});

test('names MASTER_KEY when it is not the key of this database', async () => {
  const wrongKeyContext = createContext({...context, masterKeys: [randomBytes(32)]});

  await expect(checkMasterKeys(wrongKeyContext)).rejects.toThrow(
    'MASTER_KEY: cannot decrypt this database',
  );
});

test('accepts a new MASTER_KEY while the old one is retired', async () => {
  const rotatedContext = createContext({
    ...context,
    masterKeys: [randomBytes(32), ...context.masterKeys],
  });

  await expect(checkMasterKeys(rotatedContext)).resolves.toBeUndefined();
});
