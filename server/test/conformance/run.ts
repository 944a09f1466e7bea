import {statSync} from 'node:fs';
import path from 'node:path';
import {startVitest} from 'vitest/node';

const [directoryArgument, ...fileFilters] = process.argv.slice(2);
const referenceDirectory = path.resolve(directoryArgument ?? '');

if (!directoryArgument) {
  console.error('Usage: npm run test:conformance -- <reference directory> [test file filter]');
  process.exit(2);
}
if (!statSync(referenceDirectory, {throwIfNoEntry: false})?.isDirectory()) {
  console.error(`The reference directory does not exist: ${referenceDirectory}`);
  process.exit(2);
}

await startVitest('test', fileFilters, {
  root: path.resolve(import.meta.dirname, '../..'),
  config: false,
  include: ['test/conformance/**/*.conformance.ts'],
  provide: {referenceDirectory},
  testTimeout: 60_000,
  watch: false,
});
