import {randomUUID} from 'node:crypto';
import {ROLE_LABELS} from '@dewmark/domain';
import type {Database} from '../../db/connection';
import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import {ApiError, createFieldError} from '../../http/errors';
import {diffLabelledValues, runAdminChange} from '../adminLog/service';
import {hashPassword} from '../auth/passwords';
import type {UserPrincipal} from '../auth/principal';
import {revokeSessions} from '../auth/queries';
import {deleteLink} from '../sso/queries';
import {findUserAccount, selectUserAccounts} from './accountQueries';
import {hasEnabledAdmin, insertUser, isSsoEmailTaken, updateUser} from './queries';
import type {NewUser, User, UserAccount, UserListQuery, UserPage, UserUpdate} from './schemas';

function describeUser(user: User & {ssoEmail?: string}): Record<string, string> {
  return {
    Name: user.displayName,
    Username: user.username,
    Role: ROLE_LABELS[user.role],
    Status: user.disabled ? 'Disabled' : 'Active',
    'Single sign-on email': user.ssoEmail ?? '',
  };
}

async function assertSsoEmailAvailable(
  database: Database,
  orgId: string,
  ssoEmail: string | undefined,
): Promise<void> {
  if (ssoEmail && (await isSsoEmailTaken(database, orgId, ssoEmail))) {
    throw createFieldError('sso_email_taken', 'ssoEmail');
  }
}

export async function getUserAccount(
  context: Context,
  orgId: string,
  userId: string,
  database = context.database,
): Promise<UserAccount> {
  const account = await findUserAccount(database, orgId, userId, context.getCurrentTime());
  if (!account) {
    throw new ApiError('not_found');
  }
  return account;
}

export async function listUserAccounts(
  context: Context,
  orgId: string,
  query: UserListQuery,
): Promise<UserPage> {
  const accounts = await selectUserAccounts(
    context.database,
    orgId,
    {...query, limit: query.limit + 1},
    context.getCurrentTime(),
  );
  return buildPage(accounts, query.limit, ({displayName, id}) => ({displayName, id}));
}

export type UserRow = Omit<User, 'disabled'> & {passwordHash: string; ssoEmail?: string};

export async function buildUserRow(
  orgId: string,
  {password, ...profile}: NewUser,
): Promise<UserRow> {
  return {...profile, orgId, id: randomUUID(), passwordHash: await hashPassword(password)};
}

export async function createUser(
  context: Context,
  principal: UserPrincipal,
  newUser: NewUser,
): Promise<User> {
  const row = await buildUserRow(principal.orgId, newUser);
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    await assertSsoEmailAvailable(database, row.orgId, row.ssoEmail);
    const user = await insertUser(database, row);
    if (!user) {
      throw createFieldError('username_taken', 'username');
    }
    const {Name, Status, ...values} = describeUser({...user, ssoEmail: row.ssoEmail});
    await addLogEntry(`Created a login for ${user.displayName}`, diffLabelledValues({}, values));
    return user;
  });
}

export function editUser(
  context: Context,
  principal: UserPrincipal,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const {orgId} = principal;
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const before = await getUserAccount(context, orgId, userId, database);
    const after = {...before, ...update};
    if (after.ssoEmail !== before.ssoEmail) {
      await assertSsoEmailAvailable(database, orgId, after.ssoEmail);
      await deleteLink(database, orgId, userId);
    }
    const user = await updateUser(database, orgId, userId, update);
    if (!(await hasEnabledAdmin(database, orgId))) {
      throw new ApiError('last_admin');
    }
    const changes = diffLabelledValues(describeUser(before), describeUser(after));
    if (changes.length > 0) {
      await addLogEntry(`Changed the login of ${user.displayName}`, changes);
    }
    return user;
  });
}

export async function resetPassword(
  context: Context,
  principal: UserPrincipal,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const account = await getUserAccount(context, principal.orgId, userId, database);
    await updateUser(database, account.orgId, userId, {passwordHash});
    await revokeSessions(database, account.orgId, account.devices);
    await addLogEntry(`Reset the password of ${account.displayName}`);
  });
}

/** Ends the session `deviceId`, or all of the user's sessions when it is undefined. */
export function signOutUser(
  context: Context,
  principal: UserPrincipal,
  userId: string,
  deviceId: string | undefined,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const account = await getUserAccount(context, principal.orgId, userId, database);
    const devices = account.devices.filter(({id}) => deviceId === undefined || id === deviceId);
    if (devices.some(({isSignedIn}) => isSignedIn)) {
      await revokeSessions(database, account.orgId, devices);
      await addLogEntry(
        `Signed out ${account.displayName} ${deviceId ? 'on one device' : 'everywhere'}`,
      );
    }
  });
}
