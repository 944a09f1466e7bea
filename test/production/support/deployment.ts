import {randomBytes} from 'node:crypto';
import {
  buildDatabaseUrl,
  dropDatabase,
  executeAdminSql,
  waitForBaseUrl,
} from '../../support/realServer';
import {addCleanUpTask, runProgram, startProgram} from './resources';
import {S3_CREDENTIALS} from './seaweedFs';

export const SIGNUP_CODE = 'issued-by-the-operator';

export type Settings = Awaited<ReturnType<typeof createDeployment>>;

export function generateKey(): string {
  return randomBytes(32).toString('base64');
}

/** Runs rclone with the remote `store:` set to the test's S3 server. */
export function runRclone(args: string[]): Promise<string> {
  return runProgram('rclone', args, {
    env: {
      PATH: process.env.PATH,
      RCLONE_CONFIG_STORE_TYPE: 's3',
      RCLONE_CONFIG_STORE_PROVIDER: 'SeaweedFS',
      RCLONE_CONFIG_STORE_ENDPOINT: process.env.TEST_S3_ENDPOINT,
      RCLONE_CONFIG_STORE_ACCESS_KEY_ID: S3_CREDENTIALS.accessKey,
      RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretKey,
    },
  });
}

/** Returns the URL of a new, empty database. */
export async function createDatabase(): Promise<string> {
  const databaseName = `dewmark_test_${randomBytes(8).toString('hex')}`;
  await executeAdminSql(`CREATE DATABASE ${databaseName}`);
  addCleanUpTask(() => dropDatabase(databaseName));
  return buildDatabaseUrl(databaseName);
}

/** Creates a database, a bucket and keys, and returns the production settings that use them. */
export async function createDeployment() {
  const bucket = `dewmark-${randomBytes(8).toString('hex')}`;
  await runRclone(['mkdir', `store:${bucket}`]);
  return {
    PORT: '0',
    PUBLIC_URL: 'https://dewmark.example',
    DATABASE_URL: await createDatabase(),
    MASTER_KEY: generateKey(),
    SIGNING_KEY: generateKey(),
    SIGNUP_CODE,
    S3_BUCKET: bucket,
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    AWS_ACCESS_KEY_ID: S3_CREDENTIALS.accessKey,
    AWS_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretKey,
    AWS_EC2_METADATA_DISABLED: 'true',
  };
}

/** Runs a script of the release to its end, with `settings` as its whole environment. */
export function runReleaseScript(settings: NodeJS.ProcessEnv, ...args: string[]): Promise<string> {
  return runProgram(process.execPath, args, {cwd: process.env.RELEASE_DIRECTORY, env: settings});
}

export async function startServerProcess(settings: NodeJS.ProcessEnv) {
  const {child, exitCode} = startProgram(process.execPath, ['dist/main.js'], {
    cwd: process.env.RELEASE_DIRECTORY,
    env: settings,
  });
  return {
    baseUrl: await waitForBaseUrl(child),
    /** Sends SIGTERM, and resolves to the exit code. */
    stop(): Promise<number | null> {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
