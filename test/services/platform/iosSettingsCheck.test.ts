import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve(__dirname, '../../../ios/scripts/check-settings.sh');
const EMPTY_KEYS = {BUGSNAG_API_KEY: '', GOOGLE_MAPS_API_KEY: ''};

/** Runs the Xcode build phase on a header in the format that react-native-config generates. */
function runCheck(configuration: string, variables: Record<string, string>) {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'dewmark-settings-'));
  const lines = Object.entries(variables).map(([name, value]) => `#define ${name}  ${value}`);
  writeFileSync(path.join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'), lines.join('\n'));
  const env = {...process.env, BUILD_DIR: buildDirectory, CONFIGURATION: configuration};
  const {status, stdout} = spawnSync(SCRIPT_PATH, {env, encoding: 'utf8'});
  rmSync(buildDirectory, {recursive: true});
  return {status, stdout};
}

test.each([
  ['Debug', 'http://localhost:4000'],
  ['Release', 'https://dewmark.example'],
])('accepts a %s build for %s', (configuration, API_BASE_URL) => {
  expect(runCheck(configuration, {API_BASE_URL, ...EMPTY_KEYS})).toEqual({status: 0, stdout: ''});
});

test.each(['', 'http://dewmark.example'])('fails a Release build for %p', API_BASE_URL => {
  expect(runCheck('Release', {API_BASE_URL, ...EMPTY_KEYS})).toEqual({
    status: 1,
    stdout: expect.stringContaining('must start with https://'),
  });
});

test('fails a build that compiled a variable of the server', () => {
  const variables = {API_BASE_URL: 'http://localhost:4000', ...EMPTY_KEYS, DATABASE_URL: 'x'};

  expect(runCheck('Debug', variables)).toEqual({
    status: 1,
    stdout: expect.stringContaining('DATABASE_URL'),
  });
});
