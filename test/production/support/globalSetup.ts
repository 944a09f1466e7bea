import {createDeployment, SIGNUP_CODE, startServerProcess} from './deployment';
import {buildRelease} from './release';
import {runCleanUpTasks} from './resources';
import {startSeaweedFs} from './seaweedFs';

/** Both processes start at once on an empty database, so they also migrate it concurrently. */
async function startContractServers(): Promise<void> {
  const settings = await createDeployment();
  const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  process.env.CONTRACT_BASE_URLS = servers.map(server => server.baseUrl).join(',');
  process.env.CONTRACT_SIGNUP_CODE = SIGNUP_CODE;
}

export default async function setUpProduction(): Promise<void> {
  try {
    process.env.TEST_S3_ENDPOINT = await startSeaweedFs();
    process.env.RELEASE_DIRECTORY ??= await buildRelease();
    await startContractServers();
  } catch (error) {
    // Jest skips the global teardown after a failed setup.
    await runCleanUpTasks();
    throw error;
  }
}
