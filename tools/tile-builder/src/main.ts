import {buildTileSet} from './buildTileSet';
import {InputError} from './inputError';
import {loadMapData} from './mapData';
import {parseOptions} from './options';

try {
  // npm runs a script in its package directory, and sets INIT_CWD to the caller's directory.
  const options = parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const data = await loadMapData(options);
  console.log(`Rendering zoom ${options.minZoom}-${options.maxZoom} to ${options.outputDirectory}`);
  const {tileCount, byteCount} = await buildTileSet(options, data);
  console.log(`Wrote ${tileCount} tiles (${(byteCount / 1e6).toFixed(1)} MB)`);
} catch (error) {
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof InputError || isSystemError)) {
    throw error;
  }
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
