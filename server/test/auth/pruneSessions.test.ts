import {expect, test} from 'vitest';
import {pruneExpiredSessions} from '../../src/modules/auth/pruneSessions';
import {refreshSession, startSession} from '../../src/modules/auth/sessions';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const BEFORE_TOKEN_EXPIRY = '2027-02-11T09:59:59.999Z';
const TOKEN_EXPIRY = '2027-02-11T10:00:00.000Z';

const server = await startTestServer();
const {context} = server;

function pruneSessionsAt(instant: string): Promise<void> {
  server.setTime(instant);
  return pruneExpiredSessions(context);
}

function listSessions(orgId: string) {
  return context.database.selectFrom('sessions').select('id').where('orgId', '=', orgId).execute();
}

test.each([
  ['keeps', BEFORE_TOKEN_EXPIRY, 1],
  ['deletes', TOKEN_EXPIRY, 0],
])('%s an app session at %s', async (_outcome, instant, expectedCount) => {
  const {orgId, surveyor} = await createTestOrganisation(server);
  await startSession(context, surveyor, 'Tablet');

  await pruneSessionsAt(instant);

  expect(await listSessions(orgId)).toHaveLength(expectedCount);
});

test.each([
  ['keeps', '2027-01-12T21:59:59.999Z', 1],
  ['deletes', '2027-01-12T22:00:00.000Z', 0],
])('%s a console session at %s', async (_outcome, instant, expectedCount) => {
  const {orgId, orgCode} = await createTestOrganisation(server);
  await createClient(server).sendRequest('post', '/auth/session', {
    body: {orgCode, username: 'lead', password: PASSWORD},
    headers: {Origin: server.baseUrl},
  });

  await pruneSessionsAt(instant);

  expect(await listSessions(orgId)).toHaveLength(expectedCount);
});

test('keeps an old session whose tokens have been refreshed', async () => {
  const {orgId, surveyor} = await createTestOrganisation(server);
  const {refreshToken} = await startSession(context, surveyor, 'Tablet');
  server.setTime(BEFORE_TOKEN_EXPIRY);
  await refreshSession(context, refreshToken);

  await pruneSessionsAt(TOKEN_EXPIRY);

  expect(await listSessions(orgId)).toHaveLength(1);
});

test.each(['queuedRecordCount', 'queuedPhotoCount'])(
  'keeps an expired session whose %s is above 0',
  async countName => {
    const {orgId, surveyor} = await createTestOrganisation(server);
    await surveyor.pullCases('', {[countName]: '1'});

    await pruneSessionsAt(TOKEN_EXPIRY);

    expect(await listSessions(orgId)).toHaveLength(1);
  },
);
