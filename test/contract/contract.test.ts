import type {TestServer} from '../support/fakeServices';
import {createInMemoryServer} from '../support/inMemoryServer';
import {createTestOrganisation} from '../support/organisation';
import {SERVER_START_TIMEOUT_MS, startRealServer} from '../support/realServer';
import {defineAccountContract} from './accountContract';
import type {ContractTarget} from './contractClient';
import {defineSealContract} from './sealContract';
import {defineSyncContract} from './syncContract';

const {CONTRACT_BASE_URLS, CONTRACT_SIGNUP_CODE} = process.env;

type StartedServer = TestServer & {stop?(): Promise<void>};

/** Sends each request to the next of `baseUrls`, as a load balancer would. */
function createRoundRobinServer(baseUrls: string[]): TestServer {
  const baseUrl = 'https://balancer.test';
  let requestCount = 0;
  return {
    baseUrl,
    async sendRequest(request) {
      const url = baseUrls[requestCount++ % baseUrls.length] + request.url.slice(baseUrl.length);
      const {method, headers, signal} = request;
      return fetch(url, {
        method,
        headers,
        signal,
        body: request.body && (await request.arrayBuffer()),
      });
    },
  };
}

const SERVERS: [string, () => Promise<StartedServer>][] = CONTRACT_BASE_URLS
  ? [[CONTRACT_BASE_URLS, async () => createRoundRobinServer(CONTRACT_BASE_URLS.split(/\s*,\s*/))]]
  : [
      ['the in-memory server', async () => createInMemoryServer()],
      ['the real server', async () => ({...(await startRealServer()), sendRequest: fetch})],
    ];

describe.each(SERVERS)('%s', (_name, startServer) => {
  let server: StartedServer;
  let target: ContractTarget;

  beforeAll(async () => {
    server = await startServer();
    const organisation = await createTestOrganisation(server.baseUrl, {
      ...server,
      signupCode: CONTRACT_SIGNUP_CODE,
    });
    target = {...server, organisation};
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop?.());

  describe('accounts', () => defineAccountContract(() => target));
  describe('sync', () => defineSyncContract(() => target));
  describe('photos and seals', () => defineSealContract(() => target));
});
