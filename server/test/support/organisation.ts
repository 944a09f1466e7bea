import {randomUUID} from 'node:crypto';
import type {Role} from '@dewmark/domain';
import {hashPassword} from '../../src/modules/auth/passwords';
import {startSession} from '../../src/modules/auth/sessions';
import {saveNewOrganisation} from '../../src/modules/organisations/service';
import {insertUser} from '../../src/modules/users/queries';
import type {User} from '../../src/modules/users/schemas';
import {type Client, createClient} from './client';
import type {TestServer} from './server';

export const PASSWORD = 'correct-horse-battery';
/** Shared by every test user, because Argon2id is slow by design. */
const PASSWORD_HASH = await hashPassword(PASSWORD);

/** A user with an API client that is signed in, whatever the server's clock is set to. */
export type TestUser = User & Client;

function createTestUser(server: TestServer, user: User): TestUser {
  const tokensByTime = new Map<string, Promise<string>>();

  function getAccessToken(): Promise<string> {
    const now = server.context.getCurrentTime();
    const token =
      tokensByTime.get(now) ??
      startSession(server.context, user, 'Test tablet').then(result => result.accessToken);
    tokensByTime.set(now, token);
    return token;
  }

  return {...user, ...createClient(server, getAccessToken)};
}

/** Creates an organisation with four users. */
export async function createTestOrganisation(server: TestServer) {
  const {context} = server;
  const [orgId, orgCode] = [randomUUID(), randomUUID()];

  function buildRow(username: string, displayName: string, role: Role) {
    return {orgId, id: randomUUID(), username, displayName, role, passwordHash: PASSWORD_HASH};
  }

  async function addUser(username: string, displayName: string, role: Role): Promise<TestUser> {
    const user = await insertUser(context.database, buildRow(username, displayName, role));
    return createTestUser(server, user!);
  }

  const adminRow = buildRow('admin', 'Alex Morgan', 'admin');
  await saveNewOrganisation(context, {name: 'Test Homes', orgCode}, adminRow);

  return {
    orgId,
    orgCode,
    admin: createTestUser(server, {...adminRow, disabled: false}),
    lead: await addUser('lead', 'Lee Carter', 'lead'),
    surveyor: await addUser('surveyor', 'Sam Patel', 'surveyor'),
    secondSurveyor: await addUser('surveyor2', 'Robin Clarke', 'surveyor'),
  };
}

/** Creates an organisation with one case, assigned to `surveyor`. */
export async function createAssignedCase(server: TestServer) {
  const organisation = await createTestOrganisation(server);
  const caseCopy = await organisation.lead.createCase({assigneeId: organisation.surveyor.id});
  return {...organisation, caseCopy, caseId: caseCopy.id};
}
