import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {PROJECT_DIRECTORY} from './baseConfig';

/** Writes a release build of the console, which an edit during the test run cannot change. */
export async function buildConsole(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npm',
    ['exec', '--no', '--', 'vite', 'build', 'console', '--outDir', outputDirectory],
    {cwd: path.join(PROJECT_DIRECTORY, 'server')},
  );
}
