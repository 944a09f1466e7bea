import {parseConfig} from './config';
import {migrateDatabase} from './db/migrate';
import {createProductionDependencies} from './productionDependencies';
import {runCommand} from './runCommand';
import {startServer} from './startServer';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = await createProductionDependencies(config);
  await migrateDatabase(dependencies.pool, dependencies.logger);
  const url = await startServer(dependencies, config.HOST, config.PORT);
  return `Dewmark server listening on ${url} for ${config.PUBLIC_URL}`;
});
