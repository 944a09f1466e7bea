import path from 'node:path';
import {migrateDatabase} from '../src/db/migrate';
import {createContext} from '../src/dependencies';
import {SERVER_DIRECTORY} from '../src/paths';
import {runCommand} from '../src/runCommand';
import {startServer} from '../src/startServer';
import {createDatabaseIfMissing, getDatabaseUrl, loadEnvironmentFiles} from './database';
import {createDevelopmentDependencies} from './dependencies';
import {startDevelopmentSso} from './sso/startDevelopmentSso';

const DEFAULT_PORT = 4000;
const DEFAULT_PHOTO_DIRECTORY = path.join(SERVER_DIRECTORY, '.data/photos');

await runCommand(async () => {
  loadEnvironmentFiles();
  const {PORT, PHOTO_DIRECTORY, SEED} = process.env;
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const dependencies = createDevelopmentDependencies(
    databaseUrl,
    PHOTO_DIRECTORY || DEFAULT_PHOTO_DIRECTORY,
  );
  await migrateDatabase(dependencies.pool, dependencies.logger);
  const context = createContext(dependencies);
  if (SEED !== 'false') {
    const {seedDatabase} = await import('./seed/seedDatabase');
    await seedDatabase(context);
  }
  await startDevelopmentSso(context.database);
  const url = await startServer(dependencies, '127.0.0.1', Number(PORT || DEFAULT_PORT));
  return `Dewmark server listening on ${url}`;
});
