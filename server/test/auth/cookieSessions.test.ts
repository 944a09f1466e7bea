import {expect, test} from 'vitest';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const ORIGIN = 'https://dewmark.example';
const FOREIGN_ORIGIN_HEADERS: Record<string, string>[] = [
  {Origin: 'https://other.dewmark.example'},
  {Origin: 'null'},
  {},
];

const server = await startTestServer({publicOrigin: ORIGIN});
const client = createClient(server);

function signIn(
  orgCode: string,
  username: string,
  headers: Record<string, string> = {Origin: ORIGIN},
) {
  return client.sendRequest('post', '/auth/session', {
    body: {orgCode, username, password: PASSWORD},
    headers,
  });
}

async function createSignedInLead() {
  const organisation = await createTestOrganisation(server);
  const response = await signIn(organisation.orgCode, 'lead');
  const cookie = response.headers.get('Set-Cookie')!.split(';')[0]!;

  function requestSession(method: 'get' | 'delete', headers?: Record<string, string>) {
    return client.sendRequest(method, '/auth/session', {headers: {...headers, Cookie: cookie}});
  }

  return {...organisation, requestSession};
}

test('sets a cookie that scripts and other sites cannot use', async () => {
  const {orgCode} = await createTestOrganisation(server);

  const {headers} = await signIn(orgCode, 'admin');

  expect(headers.get('Set-Cookie')).toMatch(
    /^__Host-dewmark_session=[\w-]{43}; Path=\/; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test('identifies the user by the cookie', async () => {
  const {requestSession, lead, orgId} = await createSignedInLead();

  expect((await requestSession('get')).body).toMatchObject({
    user: {id: lead.id},
    organisation: {id: orgId},
  });
});

test('tells a surveyor to use the app', async () => {
  const {orgCode} = await createTestOrganisation(server);

  const response = await signIn(orgCode, 'surveyor');

  expect(response.body.code).toBe('console_not_allowed');
  expect(response.headers.has('Set-Cookie')).toBe(false);
});

test.each(FOREIGN_ORIGIN_HEADERS)('refuses a sign-in with headers %o', async headers => {
  const {orgCode} = await createTestOrganisation(server);

  expect((await signIn(orgCode, 'admin', headers)).body.code).toBe('invalid_origin');
});

test.each(FOREIGN_ORIGIN_HEADERS)('refuses a change by cookie with headers %o', async headers => {
  const {requestSession} = await createSignedInLead();

  expect((await requestSession('delete', headers)).body.code).toBe('invalid_origin');
});

test('refuses the cookie after signing out', async () => {
  const {requestSession} = await createSignedInLead();

  await requestSession('delete', {Origin: ORIGIN});

  expect((await requestSession('get')).status).toBe(401);
});

test.each([
  {instant: '2027-01-12T21:59:59.000Z', expectedStatus: 200},
  {instant: '2027-01-12T22:00:00.000Z', expectedStatus: 401},
])('a cookie from 10:00 gives $expectedStatus at $instant', async ({instant, expectedStatus}) => {
  const {requestSession} = await createSignedInLead();

  server.setTime(instant);

  expect((await requestSession('get')).status).toBe(expectedStatus);
});

test.each([
  {update: {disabled: true}, expectedCode: 'disabled'},
  {update: {role: 'surveyor'}, expectedCode: 'invalid_token'},
])('refuses the cookie at once after the update $update', async ({update, expectedCode}) => {
  const {requestSession, admin, lead} = await createSignedInLead();

  await admin.patch(`/users/${lead.id}`, update);

  expect((await requestSession('get')).body.code).toBe(expectedCode);
});

test('refuses the cookie after the password is changed elsewhere', async () => {
  const {requestSession, lead} = await createSignedInLead();

  await lead.post('/auth/password', {currentPassword: PASSWORD, newPassword: 'another-password'});

  expect((await requestSession('get')).status).toBe(401);
});
