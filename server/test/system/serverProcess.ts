import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {onTestFinished} from 'vitest';
import {SERVER_DIRECTORY} from '../../src/paths';
import type {TestServer} from '../support/server';

/** Starts a child process that serves the API and runs jobs on the database of `server`. */
export async function startServerProcess(server: TestServer) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: '0',
      SEED: 'false',
      DATABASE_URL: server.databaseUrl.href,
      PHOTO_DIRECTORY: server.photoDirectory,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(kill);

  for await (const line of createInterface(child.stdout)) {
    const baseUrl = /server listening on (\S+)/.exec(line)?.[1];
    if (baseUrl) {
      return {baseUrl, kill};
    }
  }
  throw new Error('The server process exited before it listened');
}
