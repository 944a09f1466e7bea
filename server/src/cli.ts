import {formatCount} from '@dewmark/domain';
import {parseConfig} from './config';
import {type Context, createContext} from './dependencies';
import {rotateEpochs} from './modules/sync/queries';
import {createProductionDependencies} from './productionDependencies';
import {runCommand} from './runCommand';

/** Each command returns the number of organisations that it updated. */
const COMMANDS = new Map<string | undefined, (context: Context) => Promise<number>>([
  ['rotate-epoch', context => rotateEpochs(context.database)],
  ['rewrap-keys', context => context.keyring.rewrapDataKeys()],
]);

await runCommand(async () => {
  const command = COMMANDS.get(process.argv[2]);
  if (!command) {
    throw new Error(`Usage: node dist/cli.js <${[...COMMANDS.keys()].join(' | ')}>`);
  }
  const context = createContext(await createProductionDependencies(parseConfig(process.env)));
  const organisationCount = await command(context);
  await context.pool.end();
  return `Updated ${formatCount(organisationCount, 'organisation')}`;
});
