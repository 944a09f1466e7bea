import {startLoopbackServer} from '../../../server/dev/loopbackServer';
import {test as consoleTest} from '../support/consoleFixtures';

interface Receiver {
  url: string;
  /** The status of every later response. */
  status: number;
}

/** Adds a webhook receiver on loopback. The endpoint is removed before its port is released. */
export const test = consoleTest.extend<{receiver: Receiver}>({
  receiver: async ({api, organisation}, provide) => {
    const {server, url, stop} = await startLoopbackServer();
    const receiver = {url: `${url}/dewmark/events`, status: 204};
    server.on('request', (_request, response) => response.writeHead(receiver.status).end());
    await provide(receiver);
    await api.createUserClient(organisation.admin).DELETE('/webhook');
    stop();
  },
});
