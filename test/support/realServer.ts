import {execFile, spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {parseEnv, promisify} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/dewmark_dev';
const LISTENING_PATTERN = /Dewmark server listening on (http:\/\/[\d.:]+)/;

// `pg` is a dependency of the server only, so statements run in a process started in its directory.
const SQL_SCRIPT = `
  const client = new (require('pg').Client)(process.argv[1]);
  client.connect()
    .then(() => client.query(process.argv[2]))
    .finally(() => client.end());`;

export const SERVER_START_TIMEOUT_MS = 120_000;

export interface RealServer {
  baseUrl: string;
  databaseUrl: string;
  photoDirectory: string;
  /** Stops the process and deletes its database and photos. */
  stop(): Promise<void>;
}

async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const commandArguments = ['--input-type=commonjs', '--eval', SQL_SCRIPT, databaseUrl, sql];
  await promisify(execFile)(process.execPath, commandArguments, {cwd: SERVER_DIRECTORY});
}

function readConfiguredDatabaseUrl(): string {
  const fileUrl = [SERVER_DIRECTORY, PROJECT_DIRECTORY]
    .map(directory => path.join(directory, '.env'))
    .filter(existsSync)
    .map(filePath => (parseEnv(readFileSync(filePath, 'utf8')) as NodeJS.ProcessEnv).DATABASE_URL)
    .find(Boolean);
  return process.env.DATABASE_URL ?? fileUrl ?? DEFAULT_DATABASE_URL;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(`/${databaseName}`, readConfiguredDatabaseUrl());
  url.search = new URL(readConfiguredDatabaseUrl()).search;
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.toString();
}

/** Runs a statement that cannot run while connected to the database that it names. */
export function executeAdminSql(sql: string): Promise<void> {
  return executeSql(buildDatabaseUrl('postgres'), sql);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return executeAdminSql(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}

/** Backs up the database, runs `task`, and then restores the backup and rotates the epoch. */
export async function runAndRestoreBackup<Result>(
  {databaseUrl}: RealServer,
  task: () => Promise<Result>,
): Promise<Result> {
  const name = new URL(databaseUrl).pathname.slice(1);
  // PostgreSQL copies a database only while nothing is connected to it.
  await executeAdminSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await executeAdminSql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  await executeAdminSql(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
  await executeAdminSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  try {
    return await task();
  } finally {
    await dropDatabase(name);
    await executeAdminSql(`ALTER DATABASE ${name}_backup RENAME TO ${name}`);
    await executeSql(
      databaseUrl,
      'UPDATE case_counters SET epoch = gen_random_uuid(), epoch_start_revision = revision',
    );
  }
}

export function waitForBaseUrl(serverProcess: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    const appendOutput = (chunk: Buffer) => {
      output += chunk.toString();
      const baseUrl = LISTENING_PATTERN.exec(output)?.[1];
      if (baseUrl) {
        serverProcess.stdout.off('data', appendOutput).resume();
        serverProcess.stderr.off('data', appendOutput).pipe(process.stderr);
        resolve(baseUrl);
      }
    };
    serverProcess.stdout.on('data', appendOutput);
    serverProcess.stderr.on('data', appendOutput);
    serverProcess.once('close', exitCode =>
      reject(new Error(`The server exited with code ${exitCode} before listening:\n${output}`)),
    );
  });
}

/** Starts the development server as a child process, on a free port and a throwaway database. */
export async function startRealServer({isSeeded = false} = {}): Promise<RealServer> {
  const databaseName = `dewmark_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dewmark-photos-'));
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      SEED: String(isSeeded),
    },
  });
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGKILL');
    await exit;
    await rm(photoDirectory, {recursive: true, force: true});
    await dropDatabase(databaseName);
  }

  try {
    return {baseUrl: await waitForBaseUrl(serverProcess), databaseUrl, photoDirectory, stop};
  } catch (error) {
    // The start-up error names the cause; a second one from the clean-up would replace it.
    await Promise.allSettled([stop()]);
    throw error;
  }
}
