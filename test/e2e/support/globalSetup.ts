import type {FullConfig} from '@playwright/test';
import {startRealServer} from '../../support/realServer';
import {writeTestEnvironment} from './environment';
import {startPreviewServer} from './previewServer';

/** Starts the seeded server and the preview, and returns the function that stops them. */
export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const needsPreview = config.filteredProjects.some(({name}) => name !== 'console');
  const server = await startRealServer({isSeeded: true});
  try {
    const preview = needsPreview ? await startPreviewServer(server.baseUrl) : undefined;
    writeTestEnvironment({server, previewUrl: preview?.url});
    return async () => {
      await preview?.stop();
      await server.stop();
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
