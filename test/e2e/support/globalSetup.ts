import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {FullConfig} from '@playwright/test';
import {startRealServer} from '../../support/realServer';
import {buildConsole} from './consoleBuild';
import {writeTestEnvironment} from './environment';
import {startPreviewServer} from './previewServer';

/** Starts the seeded server and the preview, and returns the function that stops them. */
export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const needsPreview = config.filteredProjects.some(({name}) => name !== 'console');
  const needsConsole = config.filteredProjects.some(({name}) =>
    ['console', 'journey'].includes(name),
  );
  const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'dewmark-console-'));
  process.env.CONSOLE_DIRECTORY = needsConsole ? consoleDirectory : '';
  const server = await startRealServer({isSeeded: true});

  async function stopServer(): Promise<void> {
    await Promise.all([server.stop(), rm(consoleDirectory, {recursive: true})]);
  }

  try {
    if (needsConsole) {
      await buildConsole(consoleDirectory);
    }
    const preview = needsPreview ? await startPreviewServer(server.baseUrl) : undefined;
    writeTestEnvironment({server, previewUrl: preview?.url});
    return async () => {
      await preview?.stop();
      await stopServer();
    };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
