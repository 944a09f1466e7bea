import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'];

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

export function resolvePath(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Resolves to the standard output. A rejection carries both output streams. */
export async function runCommand(executable, args) {
  const options = {cwd: ROOT_DIRECTORY, maxBuffer: MAX_OUTPUT_BYTE_COUNT};
  const {stdout} = await promisify(execFile)(executable, args, options);
  return stdout;
}

export function runReactNativeCli(args) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
