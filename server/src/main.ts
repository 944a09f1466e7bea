import {parseConfig} from './config';
import {migrateDatabase} from './db/migrate';
import {createContext} from './dependencies';
import {createProductionDependencies} from './productionDependencies';
import {runCommand} from './runCommand';
import {startServer} from './startServer';
import {checkDatabase, checkMasterKeys, checkStorage} from './startupChecks';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = await createProductionDependencies(config);
  const context = createContext(dependencies);
  await checkDatabase(context);
  await checkStorage(context, config.storage);
  await migrateDatabase(dependencies.pool, dependencies.logger);
  await checkMasterKeys(context);
  const url = await startServer(dependencies, config.HOST, config.PORT);
  return `Dewmark server listening on ${url} for ${config.PUBLIC_URL}`;
});
