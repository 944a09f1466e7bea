import {describe, expect, test} from 'vitest';
import {ALL_ROLES, API_SCOPES, type ApiScope} from '../../src/modules/auth/principal';
import {createApiKeyClient} from '../support/apiKeys';
import {ADDRESS} from '../support/builders';
import {createClient} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {type Operation, OPERATIONS} from './operations';
import {createTenant, REQUEST_FIXTURES, sendFixtureRequest} from './routeFixtures';

const server = await startTestServer();
const otherOrganisation = await createTestOrganisation(server);
const otherApiKey = await createApiKeyClient(server, otherOrganisation.admin);
const revokedApiKey = await createApiKeyClient(server, otherOrganisation.admin);
await otherOrganisation.admin.sendRequest('delete', `/api-keys/${revokedApiKey.id}`);
/** Shared by the GET operations, which change nothing. */
const readOnlyTenant = await createTenant(server);
const protectedOperations = OPERATIONS.filter(({roles}) => roles.length > 0);

function isResourceOperation({operationId, path}: Operation): boolean {
  return path.includes('{') || operationId in REQUEST_FIXTURES;
}

function listOtherScopes(scope: ApiScope | undefined): ApiScope[] {
  // No key can have cases:write without cases:read.
  const excludedScopes: (ApiScope | undefined)[] =
    scope === 'cases:read' ? [scope, 'cases:write'] : [scope];
  return API_SCOPES.filter(otherScope => !excludedScopes.includes(otherScope));
}

describe.each([
  ['no token', createClient(server)],
  ['an unknown token', createClient(server, () => 'unknown')],
  ['a revoked API key', revokedApiKey],
])('with %s', (_description, client) => {
  test.each(protectedOperations)('$operationId answers 401', async ({method, path}) => {
    expect((await client.sendRequest(method, path)).status).toBe(401);
  });
});

describe('with the wrong role', () => {
  test.each(
    protectedOperations.flatMap(operation =>
      ALL_ROLES.filter(role => !operation.roles.includes(role)).map(role => ({...operation, role})),
    ),
  )('$operationId answers 403 to $role', async ({method, path, role}) => {
    expect(await otherOrganisation[role].sendRequest(method, path)).toMatchObject({
      status: 403,
      body: {code: 'forbidden'},
    });
  });
});

describe('with an API key that lacks the scope', () => {
  test.each(protectedOperations)('$operationId answers 403', async ({method, path, scope}) => {
    const apiKey = await createApiKeyClient(
      server,
      otherOrganisation.admin,
      listOtherScopes(scope),
    );

    expect(await apiKey.sendRequest(method, path)).toMatchObject({
      status: 403,
      body: {code: 'insufficient_scope'},
    });
  });
});

describe.each([
  {caller: 'admin', otherClient: otherOrganisation.admin, operations: protectedOperations},
  {caller: 'apiKey', otherClient: otherApiKey, operations: OPERATIONS.filter(({scope}) => scope)},
] as const)('from the $caller of another organisation', ({caller, otherClient, operations}) => {
  test.each(operations.filter(isResourceOperation))(
    '$operationId answers 404 to a request that succeeds for the owner',
    async operation => {
      const tenant = operation.method === 'get' ? readOnlyTenant : await createTenant(server);

      const response = await sendFixtureRequest(otherClient, operation, tenant);
      const ownerResponse = await sendFixtureRequest(tenant[caller], operation, tenant);

      expect(
        ownerResponse.status,
        `Check routeFixtures.ts: ${ownerResponse.body.detail}`,
      ).toBeLessThan(300);
      expect(response.status).toBe(404);
    },
  );

  test.each(
    operations.filter(operation => operation.method === 'get' && !isResourceOperation(operation)),
  )('$operationId reveals nothing of the owner', async ({path}) => {
    const {orgId, pathValues} = readOnlyTenant;

    const {status, bytes} = await otherClient.get(path);

    expect(status).toBe(200);
    expect(
      [orgId, ADDRESS, ...Object.values(pathValues)].filter(value => bytes.includes(value)),
    ).toEqual([]);
  });
});
