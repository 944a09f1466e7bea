import {pino} from 'pino';
import {describe, expect, test} from 'vitest';
import {createClient} from '../support/client';
import {createSsoOrganisation, generateSigningKey} from '../support/identityProvider';
import {LOOPBACK_ONLY_POLICY} from '../support/loopback';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer({
  outboundPolicy: LOOPBACK_ONLY_POLICY,
  logger: pino({level: 'error'}),
});
const REFUSAL = {status: 401, code: 'invalid_credentials'};

describe('the authorisation code', () => {
  test('signs in the user with the verified email address', async () => {
    const {provider, logIn, surveyor} = await createSsoOrganisation(server);

    const {body} = await logIn(await provider.authorize());

    const session = await createClient(server, () => body.accessToken).get('/auth/session');
    expect(session.body).toMatchObject({user: {id: surveyor.id}});
  });

  test('is redeemed with the client secret of a confidential client', async () => {
    const {provider, logIn} = await createSsoOrganisation(server, {clientSecret: 'client-secret'});

    expect((await logIn(await provider.authorize())).status).toBe(200);
  });

  test('is refused when replayed', async () => {
    const {provider, logIn} = await createSsoOrganisation(server);
    const authorization = await provider.authorize();

    const statuses = [(await logIn(authorization)).status, (await logIn(authorization)).status];

    expect(statuses).toEqual([200, 401]);
  });

  test.each([
    {nonce: 'another-nonce'},
    {codeVerifier: 'x'.repeat(43)},
    {redirectUri: 'uk.dewmark.app:/other'},
  ])('is refused with %o', async fields => {
    const {provider, logIn} = await createSsoOrganisation(server);

    const response = await logIn({...(await provider.authorize()), ...fields});

    expect(response.body).toMatchObject(REFUSAL);
  });

  test('does not sign in a user of another organisation with the same provider', async () => {
    const {provider, logIn} = await createSsoOrganisation(server);
    await logIn(await provider.authorize());
    const {admin, orgCode} = await createTestOrganisation(server);
    await admin.sendRequest('put', '/settings/sso', {body: provider.settings});

    const response = await logIn({...(await provider.authorize()), orgCode});

    expect(response.body.code).toBe('sso_user_not_found');
  });

  test('gives 502 when the provider is down', async () => {
    const {provider, logIn} = await createSsoOrganisation(server);
    const authorization = await provider.authorize();
    provider.stop();

    expect((await logIn(authorization)).body).toMatchObject({status: 502, code: 'sso_unavailable'});
  });
});

describe('the ID token', () => {
  test.each([
    {name: 'an unrelated claim', idToken: {claims: {locale: 'cy'}}, expectedStatus: 200},
    {name: 'another issuer', idToken: {claims: {iss: 'urn:another-issuer'}}, expectedStatus: 401},
    {name: 'another audience', idToken: {claims: {aud: 'another-client'}}, expectedStatus: 401},
    {name: 'no nonce', idToken: {claims: {nonce: undefined}}, expectedStatus: 401},
    {name: 'a past expiry', idToken: {claims: {exp: 1}}, expectedStatus: 401},
    {
      name: 'another key’s signature',
      idToken: {signingKey: generateSigningKey()},
      expectedStatus: 401,
    },
  ])('with $name gives $expectedStatus', async ({idToken, expectedStatus}) => {
    const {provider, logIn} = await createSsoOrganisation(server, {idToken});

    expect((await logIn(await provider.authorize())).status).toBe(expectedStatus);
  });
});

describe('the account', () => {
  test.each([
    {email: 'nobody@homes.example', email_verified: true, expectedCode: 'sso_user_not_found'},
    {email: 'sam@homes.example', email_verified: false, expectedCode: 'sso_email_unverified'},
    {email: '', email_verified: true, expectedCode: 'sso_email_unverified'},
  ])(
    'with email $email, verified $email_verified, gives $expectedCode',
    async ({expectedCode, ...claims}) => {
      const {provider, logIn} = await createSsoOrganisation(server);
      provider.accounts.push({sub: 'stranger', ...claims});

      expect((await logIn(await provider.authorize('stranger'))).body.code).toBe(expectedCode);
    },
  );

  test('stays linked when its email address changes', async () => {
    const {provider, logIn, surveyor} = await createSsoOrganisation(server);
    await logIn(await provider.authorize());
    provider.accounts[0]!.email = 'sam.patel@homes.example';

    expect((await logIn(await provider.authorize())).body.user.id).toBe(surveyor.id);
  });

  test('that inherits a linked user’s email address is refused', async () => {
    const {provider, logIn} = await createSsoOrganisation(server);
    await logIn(await provider.authorize());
    provider.accounts.push({sub: 'successor', email: 'sam@homes.example', email_verified: true});

    const response = await logIn(await provider.authorize('successor'));

    expect(response.body.code).toBe('sso_user_not_found');
  });

  test('is unlinked when an administrator clears the user’s email address', async () => {
    const {provider, logIn, admin, surveyor} = await createSsoOrganisation(server);
    await logIn(await provider.authorize());

    await admin.patch(`/users/${surveyor.id}`, {ssoEmail: ''});

    expect((await logIn(await provider.authorize())).body.code).toBe('sso_user_not_found');
  });

  test('with the same subject at a new provider does not inherit the link', async () => {
    const {provider, logIn, admin} = await createSsoOrganisation(server);
    await logIn(await provider.authorize());
    const {provider: newProvider} = await createSsoOrganisation(server);
    newProvider.accounts[0]!.email = 'nobody@homes.example';

    await admin.sendRequest('put', '/settings/sso', {body: newProvider.settings});

    expect((await logIn(await newProvider.authorize())).body.code).toBe('sso_user_not_found');
  });

  test('of a disabled user is refused', async () => {
    const {provider, logIn, admin, surveyor} = await createSsoOrganisation(server);
    await admin.patch(`/users/${surveyor.id}`, {disabled: true});

    expect((await logIn(await provider.authorize())).body.code).toBe('disabled');
  });
});
