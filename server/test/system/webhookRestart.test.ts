import {expect, test, vi} from 'vitest';
import {scheduleDelivery} from '../../src/modules/webhooks/enqueueEvents';
import {setEndpoint, startReceiver} from '../integrations/webhookReceiver';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {startServerProcess} from './serverProcess';

/** Retries are picked up by a job that runs once a minute. */
const ATTEMPT_TIMEOUT_MS = 180_000;

// This in-process server runs no jobs, so every attempt comes from a child process.
const server = await startTestServer({getCurrentTime: () => new Date().toISOString()});
const {database, getCurrentTime} = server.context;

async function waitUntilAttemptRecorded(attemptCount: number): Promise<void> {
  const query = database
    .selectFrom('webhookDeliveries')
    .select('id')
    .where('attemptCount', '=', attemptCount);
  await vi.waitUntil(() => query.executeTakeFirst(), {timeout: ATTEMPT_TIMEOUT_MS});
}

async function skipRetryDelay(): Promise<void> {
  await database.updateTable('webhookDeliveries').set({nextAttemptAt: getCurrentTime()}).execute();
}

test('a receiver that fails twice gets the same event id after the server is killed', async () => {
  const {orgId, admin} = await createTestOrganisation(server);
  const receiver = await startReceiver([500, 503]);
  await setEndpoint(admin, receiver.url);
  const firstProcess = await startServerProcess(server);
  await admin.createCase({reportedAt: getCurrentTime()});
  await waitUntilAttemptRecorded(1);
  await skipRetryDelay();
  await scheduleDelivery(database, orgId);
  await waitUntilAttemptRecorded(2);

  await firstProcess.kill();
  await skipRetryDelay();
  await startServerProcess(server);
  await waitUntilAttemptRecorded(3);

  const eventIds = receiver.requests.map(({event}) => event.id);
  expect(eventIds).toEqual([eventIds[0], eventIds[0], eventIds[0]]);
});
