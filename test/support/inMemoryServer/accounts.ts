import {randomUUID} from 'node:crypto';
import {ENGLAND_AND_WALES_BANK_HOLIDAYS, STATUTORY_CLOCK_DEFAULTS} from '@dewmark/domain';
import type {AuthResult, Credentials, PasswordChange, User} from '../../../src/services/api/types';
import {getOrganisation, ProblemError, PUBLIC_SIGNING_KEY, type Caller, type Tenant} from './state';

type NewUser = Pick<User, 'displayName' | 'username' | 'role'> & {password: string};

export interface Grant extends Omit<Caller, 'now'> {
  /** Null once it has expired. */
  accessToken: string | null;
  refreshToken: string;
  /** Stays valid until this grant is first used. */
  predecessor: Grant | null;
}

export function createUser(tenant: Tenant, {password, ...fields}: NewUser): User {
  const user = {...fields, id: randomUUID(), orgId: tenant.settings.id, disabled: false};
  tenant.accounts.push({user, password});
  return user;
}

export function updateUser({accounts}: Tenant, userId: string, fields: Partial<User>): User {
  const account = accounts.find(({user}) => user.id === userId);
  if (!account) {
    throw new ProblemError('not_found');
  }
  return Object.assign(account.user, fields);
}

export function changePassword(
  {tenant, user}: Caller,
  {currentPassword, newPassword}: PasswordChange,
): void {
  const account = tenant.accounts.find(candidate => candidate.user === user);
  if (account?.password !== currentPassword) {
    const errors = [{field: 'currentPassword', message: 'The current password is not correct'}];
    throw new ProblemError('validation_failed', {errors});
  }
  account.password = newPassword;
}

export function createTenant({
  name,
  orgCode,
  admin,
}: {
  name: string;
  orgCode: string;
  admin: NewUser;
}): Tenant {
  const tenant: Tenant = {
    settings: {
      id: randomUUID(),
      name,
      orgCode,
      clockDefaults: STATUTORY_CLOCK_DEFAULTS,
      bankHolidays: [...ENGLAND_AND_WALES_BANK_HOLIDAYS],
      contact: {address: '', phone: '', email: ''},
      dutyPhone: '',
      isSsoEnabled: false,
      signingKeys: [PUBLIC_SIGNING_KEY],
    },
    accounts: [],
    epoch: randomUUID(),
    epochStartRevision: 0,
    data: {revision: 0, cases: {}, chains: {}, photos: {}, properties: []},
  };
  createUser(tenant, {...admin, role: 'admin'});
  return tenant;
}

function requireEnabled(user: User): void {
  if (user.disabled) {
    throw new ProblemError('disabled');
  }
}

export function createAuthenticator(tenants: ReadonlyMap<string, Tenant>, getNow: () => string) {
  const grants = new Set<Grant>();

  function issueTokens(tenant: Tenant, user: User, predecessor: Grant | null): AuthResult {
    const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
    grants.add({...tokens, tenant, user, predecessor});
    return {...tokens, user, organisation: getOrganisation(tenant), serverTime: getNow()};
  }

  function redeemGrant(isMatch: (grant: Grant) => boolean): Grant {
    const grant = [...grants].find(isMatch);
    if (!grant) {
      throw new ProblemError('invalid_token');
    }
    requireEnabled(grant.user);
    if (grant.predecessor) {
      grants.delete(grant.predecessor);
    }
    return grant;
  }

  return {
    grants,
    logIn({orgCode, username, password}: Credentials): AuthResult {
      const tenant = tenants.get(orgCode);
      const account = tenant?.accounts.find(({user}) => user.username === username);
      if (!tenant || account?.password !== password) {
        throw new ProblemError('invalid_credentials');
      }
      requireEnabled(account.user);
      return issueTokens(tenant, account.user, null);
    },
    refreshTokens({refreshToken}: {refreshToken: string}): AuthResult {
      const grant = redeemGrant(candidate => candidate.refreshToken === refreshToken);
      return issueTokens(grant.tenant, grant.user, grant);
    },
    authenticate: ({headers}: Request) =>
      redeemGrant(
        ({accessToken}) => accessToken === headers.get('Authorization')?.replace('Bearer ', ''),
      ),
  };
}
