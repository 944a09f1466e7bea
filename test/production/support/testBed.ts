import {createTestOrganisation, type TestUser} from '../../support/organisation';
import {createTestDevice} from '../../support/testDevice';
import {createDeployment, SIGNUP_CODE, startServerProcess} from './deployment';
import {addCleanUpTask} from './resources';

/** Starts one process on a deployment of its own, with one organisation. */
export async function createProductionTestBed() {
  const settings = await createDeployment();
  const {baseUrl, stop} = await startServerProcess(settings);
  const server = {baseUrl, sendRequest: fetch};
  return {
    ...server,
    settings,
    organisation: await createTestOrganisation(baseUrl, {signupCode: SIGNUP_CODE}),
    stopServer: stop,

    /** Starts a new process on the port of the stopped one, where devices expect it. */
    startServer: (nextSettings: NodeJS.ProcessEnv) =>
      startServerProcess({...nextSettings, PORT: new URL(baseUrl).port}),

    async addSignedInDevice(user: TestUser) {
      const device = createTestDevice(server);
      addCleanUpTask(device.dispose);
      await device.signIn(user);
      return device;
    },
  };
}

export type ProductionTestBed = Awaited<ReturnType<typeof createProductionTestBed>>;
