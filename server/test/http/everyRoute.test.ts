import {describe, expect, test} from 'vitest';
import {ALL_ROLES} from '../../src/modules/auth/principal';
import {ADDRESS} from '../support/builders';
import {createClient} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {type Operation, OPERATIONS} from './operations';
import {createTenant, REQUEST_FIXTURES, sendFixtureRequest} from './routeFixtures';

const server = await startTestServer();
const otherOrganisation = await createTestOrganisation(server);
const protectedOperations = OPERATIONS.filter(({roles}) => roles.length > 0);

function isResourceOperation({operationId, path}: Operation): boolean {
  return path.includes('{') || operationId in REQUEST_FIXTURES;
}

describe.each([
  ['no token', createClient(server)],
  ['an unknown token', createClient(server, () => 'unknown')],
])('with %s', (_description, client) => {
  test.each(protectedOperations)('$operationId answers 401', async ({method, path}) => {
    expect((await client.send(method, path)).status).toBe(401);
  });
});

describe('with the wrong role', () => {
  test.each(
    protectedOperations.flatMap(operation =>
      ALL_ROLES.filter(role => !operation.roles.includes(role)).map(role => ({...operation, role})),
    ),
  )('$operationId answers 403 to $role', async ({method, path, role}) => {
    expect(await otherOrganisation[role].send(method, path)).toMatchObject({
      status: 403,
      body: {code: 'forbidden'},
    });
  });
});

describe('from another organisation', () => {
  test.each(protectedOperations.filter(isResourceOperation))(
    '$operationId answers 404 to a request that succeeds for the owner',
    async operation => {
      const tenant = await createTenant(server);

      const response = await sendFixtureRequest(otherOrganisation.admin, operation, tenant);
      const ownerResponse = await sendFixtureRequest(tenant.admin, operation, tenant);

      expect(
        ownerResponse.status,
        `Check routeFixtures.ts: ${ownerResponse.body.detail}`,
      ).toBeLessThan(300);
      expect(response.status).toBe(404);
    },
  );

  test.each(
    protectedOperations.filter(
      operation => operation.method === 'get' && !isResourceOperation(operation),
    ),
  )('$operationId reveals nothing of the owner', async ({path}) => {
    const {orgId, pathValues} = await createTenant(server);

    const {status, bytes} = await otherOrganisation.admin.get(path);

    expect(status).toBe(200);
    expect(
      [orgId, ADDRESS, ...Object.values(pathValues)].filter(value => bytes.includes(value)),
    ).toEqual([]);
  });
});
