import {expect, test} from 'vitest';
import {createClient} from '../support/client';
import {createSsoOrganisation, startIdentityProvider} from '../support/identityProvider';
import {LOOPBACK_ONLY_POLICY, startTemporaryServer} from '../support/loopback';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer({outboundPolicy: LOOPBACK_ONLY_POLICY});
const anonymousClient = createClient(server);

/** Returns the URL of a server that answers with a discovery document containing `metadata`. */
async function serveMetadata(metadata: object): Promise<string> {
  const {url} = await startTemporaryServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(
      JSON.stringify({issuer: url, authorization_endpoint: url, token_endpoint: url, ...metadata}),
    );
  });
  return url;
}

test('gives a client the endpoints of the provider', async () => {
  const {orgCode, provider} = await createSsoOrganisation(server, {clientSecret: 'client-secret'});
  const {issuer} = provider.settings;

  const response = await anonymousClient.get('/auth/sso/provider', {orgCode});

  expect(response.body).toEqual({
    issuer,
    clientId: 'dewmark-test',
    authorizationEndpoint: `${issuer}/auth`,
    tokenEndpoint: `${issuer}/token`,
  });
});

test('answers sso_not_configured after single sign-on is turned off', async () => {
  const {orgCode, admin} = await createSsoOrganisation(server);

  await admin.sendRequest('delete', '/settings/sso');

  const response = await anonymousClient.get('/auth/sso/provider', {orgCode});
  expect(response.body).toMatchObject({status: 404, code: 'sso_not_configured'});
});

test('accepts the address of the discovery document as the issuer', async () => {
  const {admin} = await createTestOrganisation(server);
  const {issuer, clientId} = (await startIdentityProvider()).settings;

  await admin.sendRequest('put', '/settings/sso', {
    body: {issuer: `${issuer}/.well-known/openid-configuration`, clientId},
  });

  expect((await admin.get('/settings/sso')).body).toMatchObject({provider: {issuer}});
});

test.each([
  {issuer: 'urn:another-issuer'},
  {authorization_endpoint: 'javascript:void(0)'},
  {token_endpoint: undefined},
])('refuses a provider whose metadata has %o', async metadata => {
  const {admin} = await createTestOrganisation(server);
  const body = {issuer: await serveMetadata(metadata), clientId: 'dewmark'};

  const response = await admin.sendRequest('put', '/settings/sso', {body});

  expect(response.body).toMatchObject({status: 422, errors: [{field: 'issuer'}]});
});

test('refuses an issuer that is not a URL', async () => {
  const {admin} = await createTestOrganisation(server);

  const response = await admin.sendRequest('put', '/settings/sso', {
    body: {issuer: 'our provider', clientId: 'dewmark'},
  });

  expect(response.body.errors).toEqual([
    {field: 'issuer', message: 'The address must start with https://'},
  ]);
});

test.each(['/settings/sso', '/admin-log'])(
  'never returns the client secret from %s',
  async path => {
    const {admin} = await createSsoOrganisation(server, {clientSecret: 'client-secret'});

    const text = (await admin.get(path)).bytes.toString();

    expect(text).toContain('dewmark-test');
    expect(text).not.toContain('client-secret');
  },
);

test('keeps the client secret when the same client is saved without one', async () => {
  const {admin, provider, logIn} = await createSsoOrganisation(server, {
    clientSecret: 'client-secret',
  });

  await admin.sendRequest('put', '/settings/sso', {body: {...provider.settings, clientSecret: ''}});

  expect((await logIn(await provider.authorize())).status).toBe(200);
});

test('drops the client secret when the issuer changes', async () => {
  const {admin} = await createSsoOrganisation(server, {clientSecret: 'client-secret'});

  await admin.sendRequest('put', '/settings/sso', {body: (await startIdentityProvider()).settings});

  const response = await admin.get('/settings/sso');
  expect(response.body).toMatchObject({provider: {hasClientSecret: false}});
});

test('refuses an email address that another user has', async () => {
  const {admin, lead} = await createSsoOrganisation(server);

  const response = await admin.patch(`/users/${lead.id}`, {ssoEmail: 'SAM@homes.example'});

  expect(response.body).toMatchObject({code: 'sso_email_taken', errors: [{field: 'ssoEmail'}]});
});
