import {describe, expect, test} from 'vitest';
import type {AuthResult} from '../../src/modules/auth/schemas';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const anonymous = createClient(server);
const NEW_PASSWORD = 'a-brand-new-password';

function logIn(orgCode: string, password = PASSWORD) {
  return anonymous.post<AuthResult>('/auth/login', {orgCode, username: 'surveyor', password});
}

function refreshTokens({refreshToken}: {refreshToken: string}) {
  return anonymous.post<AuthResult>('/auth/refresh', {refreshToken});
}

async function createSession() {
  const organisation = await createTestOrganisation(server);
  const {body: tokens} = await logIn(organisation.orgCode);
  return {...organisation, tokens, client: createClient(server, () => tokens.accessToken)};
}

describe('access tokens', () => {
  test('expire after an hour', async () => {
    const {client} = await createSession();
    server.setTime('2027-01-12T11:00:00.000Z');

    expect(await client.get('/cases')).toMatchObject({status: 401, body: {code: 'invalid_token'}});
  });

  test('stop working as soon as the user is disabled', async () => {
    const {client, admin, surveyor} = await createSession();
    await admin.patch(`/users/${surveyor.id}`, {disabled: true});

    expect(await client.get('/cases')).toMatchObject({status: 403, body: {code: 'disabled'}});
  });

  test('work again when the user is enabled', async () => {
    const {client, admin, surveyor} = await createSession();
    await admin.patch(`/users/${surveyor.id}`, {disabled: true});
    await admin.patch(`/users/${surveyor.id}`, {disabled: false});

    expect((await client.get('/cases')).status).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  test('rejects an access token', async () => {
    const {tokens} = await createSession();

    expect((await refreshTokens({refreshToken: tokens.accessToken})).status).toBe(401);
  });

  test('rejects a refresh token that is 30 days old', async () => {
    const {tokens} = await createSession();
    server.setTime('2027-02-11T10:00:00.000Z');

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('rejects a refresh token once its successor has been used', async () => {
    const {tokens} = await createSession();
    await refreshTokens((await refreshTokens(tokens)).body);

    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('continues the session when a response is lost and the retry is 30 minutes later', async () => {
    const {tokens} = await createSession();
    await refreshTokens(tokens);
    server.setTime('2027-01-12T10:30:00.000Z');

    const {body} = await refreshTokens(tokens);

    expect((await createClient(server, () => body.accessToken).get('/cases')).status).toBe(200);
  });

  test('keeps the successor valid when a delayed duplicate of the request arrives', async () => {
    const {tokens} = await createSession();
    const {body: successor} = await refreshTokens(tokens);
    await refreshTokens(tokens);

    expect((await refreshTokens(successor)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  test('revokes both tokens', async () => {
    const {client, tokens} = await createSession();

    await client.post('/auth/logout');

    expect((await client.get('/cases')).status).toBe(401);
    expect((await refreshTokens(tokens)).status).toBe(401);
  });
});

describe('POST /auth/password', () => {
  const passwordChange = {currentPassword: PASSWORD, newPassword: NEW_PASSWORD};

  test.each([
    ['currentPassword', 'wrong-password'],
    ['newPassword', 'too-short'],
  ])('names %s when it is %s', async (field, value) => {
    const {client} = await createSession();

    const response = await client.post('/auth/password', {...passwordChange, [field]: value});

    expect(response).toMatchObject({status: 422, body: {errors: [{field}]}});
  });

  test('replaces the password', async () => {
    const {client, orgCode} = await createSession();

    await client.post('/auth/password', passwordChange);

    expect((await logIn(orgCode, PASSWORD)).status).toBe(401);
    expect((await logIn(orgCode, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends every session of the user but the current one', async () => {
    const {client, surveyor} = await createSession();

    await surveyor.post('/auth/password', passwordChange);

    expect((await client.get('/cases')).status).toBe(401);
    expect((await surveyor.get('/cases')).status).toBe(200);
  });
});
