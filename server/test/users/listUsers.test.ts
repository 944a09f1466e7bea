import {expect, test} from 'vitest';
import type {UserPage} from '../../src/modules/users/schemas';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

function getUsernames({items}: UserPage): string[] {
  return items.map(({username}) => username);
}

test.each<{query: Record<string, string>; expectedUsernames: string[]}>([
  {query: {}, expectedUsernames: ['admin', 'lead', 'surveyor2', 'surveyor']},
  {query: {search: 'PATEL'}, expectedUsernames: ['surveyor']},
  {query: {search: '%'}, expectedUsernames: []},
  {query: {filter: 'active'}, expectedUsernames: ['admin', 'surveyor2', 'surveyor']},
  {query: {filter: 'disabled'}, expectedUsernames: ['lead']},
  {query: {filter: 'unsynced'}, expectedUsernames: ['surveyor']},
])('lists $expectedUsernames for $query', async ({query, expectedUsernames}) => {
  const {admin, lead, surveyor} = await createTestOrganisation(server);
  await admin.patch(`/users/${lead.id}`, {disabled: true});
  await surveyor.pullCases('', {queuedPhotoCount: '2'});

  const {body} = await admin.get<UserPage>('/users', query);

  expect(getUsernames(body)).toEqual(expectedUsernames);
});

test('continues from the cursor to the last page', async () => {
  const {admin} = await createTestOrganisation(server);
  const firstPage = await admin.get<UserPage>('/users', {limit: '2'});

  const {body} = await admin.get<UserPage>('/users', {
    limit: '2',
    cursor: firstPage.body.nextCursor!,
  });

  expect(getUsernames(body)).toEqual(['surveyor2', 'surveyor']);
  expect(body.nextCursor).toBeNull();
});
