import {describe, expect, test} from 'vitest';
import type {AuthResult} from '../../src/modules/auth/schemas';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer({trustedProxyCount: 1});

function logIn(orgCode: string, fields: object = {}, ipAddress = '192.0.2.1') {
  return createClient(server).sendRequest<AuthResult>('post', '/auth/login', {
    body: {orgCode, username: 'surveyor', password: PASSWORD, ...fields},
    headers: {'X-Forwarded-For': ipAddress},
  });
}

describe('POST /auth/login', () => {
  test.each([{password: 'wrong-password'}, {username: 'nobody'}, {orgCode: 'unknown'}])(
    'rejects %o with the same 401',
    async fields => {
      const {orgCode} = await createTestOrganisation(server);

      const response = await logIn(orgCode, fields);

      expect(response.body).toEqual({
        status: 401,
        code: 'invalid_credentials',
        title: 'Sign-in failed',
        detail: 'Sign-in failed',
      });
    },
  );

  test.each([
    [PASSWORD, 403, 'disabled'],
    ['wrong-password', 401, 'invalid_credentials'],
  ])('answers a disabled user who sends %s with %i %s', async (password, status, code) => {
    const {orgCode, admin, surveyor} = await createTestOrganisation(server);
    await admin.patch(`/users/${surveyor.id}`, {disabled: true});

    expect(await logIn(orgCode, {password})).toMatchObject({status, body: {code}});
  });

  test('returns the user, the organisation and the server time', async () => {
    const {orgId, orgCode, surveyor} = await createTestOrganisation(server);

    const {body} = await logIn(orgCode);

    expect(body).toMatchObject({
      user: {id: surveyor.id, orgId, role: 'surveyor', displayName: 'Sam Patel'},
      organisation: {id: orgId, name: 'Test Homes'},
      serverTime: NOW,
    });
  });

  test('returns no password hash', async () => {
    const {orgCode} = await createTestOrganisation(server);

    expect((await logIn(orgCode)).bytes.toString()).not.toContain('argon2');
  });

  test('ignores case and surrounding spaces in orgCode and username', async () => {
    const {orgCode} = await createTestOrganisation(server);

    const response = await logIn(` ${orgCode.toUpperCase()}`, {username: 'Surveyor '});

    expect(response.status).toBe(200);
  });
});

describe('rate limiting', () => {
  async function createLockedOutSurveyor(): Promise<string> {
    const {orgCode} = await createTestOrganisation(server);
    await Promise.all(Array.from({length: 10}, () => logIn(orgCode, {password: 'wrong-password'})));
    return orgCode;
  }

  test('refuses the correct password after 10 failures', async () => {
    const response = await logIn(await createLockedOutSurveyor());

    expect(response).toMatchObject({status: 429, body: {code: 'rate_limited'}});
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  test('does not lock out a colleague at the same address', async () => {
    const response = await logIn(await createLockedOutSurveyor(), {username: 'lead'});

    expect(response.status).toBe(200);
  });

  test('does not lock out the same user at another address', async () => {
    const response = await logIn(await createLockedOutSurveyor(), {}, '192.0.2.2');

    expect(response.status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    const {orgCode} = await createTestOrganisation(server);
    await Promise.all(Array.from({length: 10}, () => logIn(orgCode)));

    expect((await logIn(orgCode)).status).toBe(200);
  });
});
