import {randomBytes} from 'node:crypto';
import type {Role} from '@dewmark/domain';
import type {components} from '../../src/services/api/schema';

const PASSWORD = 'correct-horse-battery-7';

export interface TestUser {
  id: string;
  displayName: string;
  role: Role;
  orgCode: string;
  username: string;
  password: string;
  accessToken: string;
  refreshToken: string;
}

export interface TestOrganisation {
  id: string;
  orgCode: string;
  admin: TestUser;
  lead: TestUser;
  surveyor: TestUser;
  secondSurveyor: TestUser;
}

interface TestOrganisationOptions {
  /** Required by a server with production configuration. */
  signupCode?: string;
  sendRequest?(request: Request): Promise<Response>;
}

/** Creates an organisation with a unique code over HTTP, and signs in one user of each kind. */
export async function createTestOrganisation(
  baseUrl: string,
  {signupCode, sendRequest = fetch}: TestOrganisationOptions = {},
): Promise<TestOrganisation> {
  const orgCode = `test${randomBytes(5).toString('hex')}`;

  async function postJson<Result>(route: string, body: object, token?: string): Promise<Result> {
    const response = await sendRequest(
      new Request(baseUrl + route, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        body: JSON.stringify(body),
      }),
    );
    if (!response.ok) {
      throw new Error(`POST ${route} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  async function signIn(username: string): Promise<{orgId: string; testUser: TestUser}> {
    const credentials = {orgCode, username, password: PASSWORD};
    const {user, organisation, accessToken, refreshToken} = await postJson<
      components['schemas']['AuthResult']
    >('/auth/login', credentials);
    const {id, displayName, role} = user;
    return {
      orgId: organisation.id,
      testUser: {id, displayName, role, ...credentials, accessToken, refreshToken},
    };
  }

  await postJson('/organisations', {
    name: 'Calder Valley Homes',
    orgCode,
    signupCode,
    admin: {displayName: 'Alex Morgan', username: 'admin', password: PASSWORD},
  });
  const {orgId, testUser: admin} = await signIn('admin');

  async function createUser(displayName: string, username: string, role: Role): Promise<TestUser> {
    await postJson('/users', {displayName, username, password: PASSWORD, role}, admin.accessToken);
    return (await signIn(username)).testUser;
  }

  const [lead, surveyor, secondSurveyor] = await Promise.all([
    createUser('Leila Haddad', 'lead', 'lead'),
    createUser('Sam Okafor', 'surveyor', 'surveyor'),
    createUser('Priya Nair', 'surveyor2', 'surveyor'),
  ]);
  return {id: orgId, orgCode, admin, lead, surveyor, secondSurveyor};
}
