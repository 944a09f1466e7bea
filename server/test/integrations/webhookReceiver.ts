import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';
import {startWebhookJobs} from '../../src/modules/webhooks/jobs';
import type {DeliveryPage, WebhookEvent} from '../../src/modules/webhooks/schemas';
import {type Client, requireSuccess} from '../support/client';
import {startTemporaryServer} from '../support/loopback';
import {createAssignedCase} from '../support/organisation';
import type {TestServer} from '../support/server';

interface ReceivedRequest {
  headers: Record<string, string>;
  body: string;
  event: WebhookEvent;
}

/** Starts a receiver that answers with each of `statuses` in turn, and then with 204. */
export async function startReceiver(statuses: number[] = [], headers: Record<string, string> = {}) {
  const requests: ReceivedRequest[] = [];
  const loopbackServer = await startTemporaryServer((request, response) => {
    void text(request).then(body => {
      response.writeHead(statuses[requests.length] ?? 204, headers).end();
      const event = JSON.parse(body) as WebhookEvent;
      requests.push({headers: request.headers as Record<string, string>, body, event});
    });
  });
  return {...loopbackServer, requests};
}

/** Returns the secret. The endpoint is removed after the test, since its port may be reused. */
export async function setEndpoint(admin: Client, url: string): Promise<string> {
  onTestFinished(async () => {
    await admin.sendRequest('delete', '/webhook');
  });
  return requireSuccess(await admin.sendRequest<{secret: string}>('put', '/webhook', {body: {url}}))
    .secret;
}

/** Runs the minutely job, and the jobs that it schedules, at `instant`. */
export async function runScheduledJobs(server: TestServer, instant: string): Promise<void> {
  server.setTime(instant);
  await startWebhookJobs(server.context);
  await server.runJobs();
}

/** Creates an organisation with one case, and then adds its endpoint. */
export async function createSubscriber(
  server: TestServer,
  statuses?: number[],
  headers?: Record<string, string>,
) {
  const fixture = await createAssignedCase(server);
  const receiver = await startReceiver(statuses, headers);
  return {
    ...fixture,
    receiver,
    secret: await setEndpoint(fixture.admin, receiver.url),
    /** Runs the waiting jobs, and returns every event that the receiver has had. */
    collectEvents: async () => {
      await server.runJobs();
      return receiver.requests.map(({event}) => event);
    },
    listDeliveries: async (query?: Record<string, string>) =>
      requireSuccess(await fixture.admin.get<DeliveryPage>('/webhook/deliveries', query)).items,
  };
}
