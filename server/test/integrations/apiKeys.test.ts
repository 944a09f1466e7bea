import {expect, test} from 'vitest';
import {computeSha256} from '../../src/crypto/hash';
import type {AdminLogPage} from '../../src/modules/adminLog/schemas';
import type {ApiKeyPage} from '../../src/modules/apiKeys/schemas';
import type {Case} from '../../src/modules/cases/schemas';
import {createApiKeyClient} from '../support/apiKeys';
import {buildNewCase, VISITED_AT} from '../support/builders';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

async function createOrganisationWithKey() {
  const {admin} = await createTestOrganisation(server);
  return {admin, apiKey: await createApiKeyClient(server, admin)};
}

test('stores the hash of a key in place of the key', async () => {
  const {apiKey} = await createOrganisationWithKey();

  const rows = await server.context.database.selectFrom('apiKeys').selectAll().execute();

  expect(JSON.stringify(rows)).toContain(computeSha256(apiKey.key));
  expect(JSON.stringify(rows)).not.toContain(apiKey.key);
});

test('lists a key with only its last four characters', async () => {
  const {admin, apiKey} = await createOrganisationWithKey();

  const {body, bytes} = await admin.get<ApiKeyPage>('/api-keys');

  expect(body.items).toMatchObject([{keySuffix: apiKey.key.slice(-4), lastUsedAt: null}]);
  expect(bytes.toString()).not.toContain(apiKey.key);
});

test('records the latest use', async () => {
  const {admin, apiKey} = await createOrganisationWithKey();
  await apiKey.get('/cases');
  server.setTime('2027-01-12T10:05:00.000Z');

  await apiKey.get('/cases');

  const {body} = await admin.get<ApiKeyPage>('/api-keys');
  expect(body.items[0]?.lastUsedAt).toBe('2027-01-12T10:05:00.000Z');
});

test('logs the creation, and a repeated revocation once', async () => {
  const {admin, apiKey} = await createOrganisationWithKey();

  await admin.sendRequest('delete', `/api-keys/${apiKey.id}`);
  await admin.sendRequest('delete', `/api-keys/${apiKey.id}`);

  const {body} = await admin.get<AdminLogPage>('/admin-log', {limit: '2'});
  expect(body.items.map(({detail}) => detail)).toEqual([
    'Revoked the API key Housing system',
    'Created the API key Housing system',
  ]);
});

test.each([
  [[], 'Choose at least one permission'],
  [['cases:write'], 'A key that changes cases must also be allowed to read them'],
])('refuses the scopes %j', async (scopes, message) => {
  const {admin} = await createTestOrganisation(server);

  const {body} = await admin.post('/api-keys', {name: 'Portal', scopes});

  expect(body.errors).toEqual([{field: 'scopes', message}]);
});

test('creates one case for concurrent requests with one externalRef', async () => {
  const {apiKey} = await createOrganisationWithKey();
  const postCase = () => apiKey.post<Case>('/cases', buildNewCase({externalRef: 'HS-1'}));

  const [first, second] = await Promise.all([postCase(), postCase()]);

  expect([first.status, second.status].sort()).toEqual([200, 201]);
  expect(second.body.id).toBe(first.body.id);
});

test('attributes an event from a key to no user', async () => {
  const {apiKey} = await createOrganisationWithKey();
  const {id} = await apiKey.createCase();

  const {body} = await apiKey.post<Case>(`/cases/${id}/events`, {
    type: 'contactLogged',
    occurredAt: VISITED_AT,
  });

  expect(body.events).toMatchObject([{type: 'contactLogged', actor: null}]);
});
