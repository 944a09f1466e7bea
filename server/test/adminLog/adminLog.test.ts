import {expect, test} from 'vitest';
import type {AdminLogPage} from '../../src/modules/adminLog/schemas';
import type {Client} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

async function getLogPage(client: Client, query?: Record<string, string>): Promise<AdminLogPage> {
  return (await client.get<AdminLogPage>('/admin-log', query)).body;
}

test('records who changed which value, and when', async () => {
  const {admin, surveyor} = await createTestOrganisation(server);

  await admin.patch(`/users/${surveyor.id}`, {role: 'lead'});

  expect((await getLogPage(admin)).items[0]).toMatchObject({
    at: NOW,
    actor: {displayName: 'Alex Morgan'},
    detail: 'Changed the login of Sam Patel',
    changes: [{label: 'Role', before: 'Surveyor', after: 'Compliance lead'}],
  });
});

test('records a password reset without the password', async () => {
  const {admin, surveyor} = await createTestOrganisation(server);

  await admin.sendRequest('put', `/users/${surveyor.id}/password`, {
    body: {password: 'a-new-password'},
  });

  expect((await getLogPage(admin)).items[0]).toMatchObject({
    detail: 'Reset the password of Sam Patel',
    changes: [],
  });
});

test.each([
  {name: 'is refused', update: {disabled: true}},
  {name: 'changes nothing', update: {role: 'admin'}},
])('records nothing for an update that $name', async ({update}) => {
  const {admin} = await createTestOrganisation(server);

  await admin.patch(`/users/${admin.id}`, update);

  expect((await getLogPage(admin)).items).toMatchObject([{detail: 'Created the organisation'}]);
});

test('pages from the newest entry to the oldest', async () => {
  const {admin, lead, surveyor} = await createTestOrganisation(server);
  await Promise.all([lead, surveyor].map(({id}) => admin.patch(`/users/${id}`, {disabled: true})));
  const {nextCursor} = await getLogPage(admin, {limit: '2'});

  const lastPage = await getLogPage(admin, {limit: '2', cursor: nextCursor!});

  expect(lastPage).toMatchObject({items: [{detail: 'Created the organisation'}], nextCursor: null});
});

test('the database refuses to delete entries', async () => {
  const deletion = server.context.database.deleteFrom('adminLogEntries').execute();

  await expect(deletion).rejects.toThrow('admin_log_entries is append-only');
});
