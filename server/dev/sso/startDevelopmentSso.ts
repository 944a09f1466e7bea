import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import accounts from '../../../dev/accounts.json';
import type {Database} from '../../src/db/connection';
import {findProvider, upsertProvider} from '../../src/modules/sso/queries';
import {startLoopbackServer} from '../loopbackServer';

const CLIENT_ID = 'dewmark-development';
const EMAIL_SUFFIX = `@${accounts.orgCode}.example`;
const USERNAMES = accounts.users.map(({username}) => username);

async function createProviderListener(issuer: string) {
  const {createOidcProvider} = await import('./oidcProvider');
  return createOidcProvider({
    issuer,
    client: {client_id: CLIENT_ID},
    accounts: USERNAMES.map(sub => ({sub, email: sub + EMAIL_SUFFIX, email_verified: true})),
    signingKey: generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey,
  }).callback();
}

/** Returns the issuer. The provider loads on the first request, to keep start-up fast. */
async function startProvider(): Promise<string> {
  const {server, url} = await startLoopbackServer();
  let listener: ReturnType<typeof createProviderListener> | undefined;
  server.on('request', (request, response) => {
    listener ??= createProviderListener(url);
    void listener.then(handleRequest => handleRequest(request, response));
  });
  return url;
}

/** Points the seeded organisation at a local provider, unless another provider is configured. */
export async function startDevelopmentSso(database: Database): Promise<void> {
  const organisation = await database
    .selectFrom('organisations')
    .select('id')
    .where('orgCode', '=', accounts.orgCode)
    .executeTakeFirst();
  const storedProvider = organisation && (await findProvider(database, organisation.id));
  if (!organisation || (storedProvider && storedProvider.clientId !== CLIENT_ID)) {
    return;
  }

  const issuer = await startProvider();
  await upsertProvider(database, {
    orgId: organisation.id,
    id: storedProvider?.id ?? randomUUID(),
    issuer,
    clientId: CLIENT_ID,
    encryptedClientSecret: null,
    authorizationEndpoint: `${issuer}/auth`,
    tokenEndpoint: `${issuer}/token`,
  });
  await database
    .updateTable('users')
    .set({ssoEmail: sql`username || ${EMAIL_SUFFIX}`})
    .where('orgId', '=', organisation.id)
    .where('username', 'in', USERNAMES)
    .where('ssoEmail', '=', '')
    .execute();
}
