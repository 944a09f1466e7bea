import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import type {Organisation} from '../../src/modules/organisations/schemas';
import {createClient} from '../support/client';
import {PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const SIGNUP_CODE = 'issued-by-the-operator';
const client = createClient(await startTestServer({signupCode: SIGNUP_CODE}));

function signUp(fields: object = {}) {
  return client.post<Organisation>('/organisations', {
    name: 'Test Homes',
    orgCode: randomUUID(),
    admin: {displayName: 'Alex Morgan', username: 'alex', password: PASSWORD},
    signupCode: SIGNUP_CODE,
    ...fields,
  });
}

test.each([undefined, 'a-guess'])('rejects signupCode %s', async signupCode => {
  expect(await signUp({signupCode})).toMatchObject({
    status: 403,
    body: {code: 'invalid_signup_code'},
  });
});

test('rejects an orgCode that differs from another only in case', async () => {
  await signUp({orgCode: 'riverside'});

  expect(await signUp({orgCode: 'Riverside'})).toMatchObject({
    status: 409,
    body: {code: 'org_code_taken'},
  });
});

test('starts with the statutory clocks', async () => {
  expect((await signUp()).body.clockDefaults).toEqual({
    investigateDays: 10,
    summaryDays: 3,
    safetyWorkDays: 5,
    emergencyHours: 24,
    safetyWorkTrigger: 'investigation',
  });
});

test('starts with the England and Wales bank holidays', async () => {
  expect((await signUp()).body.bankHolidays).toContain('2027-08-30');
});

test('creates an administrator who can sign in', async () => {
  const {orgCode} = (await signUp()).body;

  const response = await client.post('/auth/login', {
    orgCode,
    username: 'alex',
    password: PASSWORD,
  });

  expect(response.body).toMatchObject({user: {role: 'admin'}});
});
