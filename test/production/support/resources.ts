import {execFile, spawn, type SpawnOptionsWithoutStdio} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';

const POLL_INTERVAL_MS = 250;
const POLL_TIMEOUT_MS = 120_000;

const cleanUpTasks: (() => Promise<unknown>)[] = [];

export function addCleanUpTask(task: () => Promise<unknown>): void {
  cleanUpTasks.push(task);
}

/** Releases every process, database and directory, newest first. */
export async function runCleanUpTasks(): Promise<void> {
  for (const task of cleanUpTasks.splice(0).reverse()) {
    await task();
  }
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'dewmark-production-'));
  addCleanUpTask(() => rm(directory, {recursive: true, force: true}));
  return directory;
}

/** Resolves to the program's standard output, or rejects unless it exits with code 0. */
export async function runProgram(
  program: string,
  args: string[],
  options: Pick<SpawnOptionsWithoutStdio, 'cwd' | 'env'> = {},
): Promise<string> {
  const {stdout} = await promisify(execFile)(program, args, options);
  return stdout.trim();
}

export function startProgram(program: string, args: string[], options: SpawnOptionsWithoutStdio) {
  const child = spawn(program, args, options);
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  addCleanUpTask(() => {
    child.kill('SIGKILL');
    return exitCode;
  });
  return {child, exitCode};
}

export async function waitUntil(description: string, isDone: () => Promise<boolean>) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
