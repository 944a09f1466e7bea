import {describe, expect, test} from 'vitest';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const NEW_USER = {displayName: 'Siân Ŵyn', username: 'sian', password: PASSWORD, role: 'lead'};

describe('POST /users', () => {
  test('rejects a username that the organisation already has', async () => {
    const {admin} = await createTestOrganisation(server);

    const response = await admin.post('/users', {...NEW_USER, username: 'Surveyor'});

    expect(response).toMatchObject({status: 409, body: {code: 'username_taken'}});
  });

  test('creates a user who can sign in', async () => {
    const {admin, orgCode} = await createTestOrganisation(server);
    await admin.post('/users', NEW_USER);

    const response = await createClient(server).post('/auth/login', {...NEW_USER, orgCode});

    expect(response.body).toMatchObject({user: {displayName: 'Siân Ŵyn', role: 'lead'}});
  });
});

describe('PATCH /users/{id}', () => {
  test.each([{disabled: true}, {role: 'lead'}])(
    'rejects %o for the last administrator',
    async update => {
      const {admin} = await createTestOrganisation(server);

      const response = await admin.patch(`/users/${admin.id}`, update);

      expect(response).toMatchObject({status: 409, body: {code: 'last_admin'}});
    },
  );

  test.each([{}, {passwordHash: 'chosen'}])('rejects the update %o', async update => {
    const {admin, lead} = await createTestOrganisation(server);

    expect((await admin.patch(`/users/${lead.id}`, update)).status).toBe(422);
  });

  test('applies a new role to an existing session', async () => {
    const {admin, surveyor} = await createTestOrganisation(server);
    await surveyor.pullCases();

    await admin.patch(`/users/${surveyor.id}`, {role: 'lead'});

    expect((await surveyor.pullCases()).user.role).toBe('lead');
  });
});
