import {randomUUID} from 'node:crypto';
import type {Context} from '../../dependencies';
import {ApiError, createFieldError} from '../../http/errors';
import {hashPassword} from '../auth/passwords';
import {lockOrganisation} from '../organisations/queries';
import {hasEnabledAdmin, insertUser, updateUser} from './queries';
import type {NewUser, User, UserUpdate} from './schemas';

export async function buildUserRow(orgId: string, {password, ...profile}: NewUser) {
  return {...profile, orgId, id: randomUUID(), passwordHash: await hashPassword(password)};
}

export async function createUser(context: Context, orgId: string, newUser: NewUser): Promise<User> {
  const user = await insertUser(context.database, await buildUserRow(orgId, newUser));
  if (!user) {
    throw createFieldError('username_taken', 'username');
  }
  return user;
}

export function editUser(
  context: Context,
  orgId: string,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return context.database.transaction().execute(async transaction => {
    // Without the lock, two administrators could disable each other at the same time.
    await lockOrganisation(transaction, orgId);
    const user = await updateUser(transaction, orgId, userId, update);
    if (!user) {
      throw new ApiError('not_found');
    }
    if (!(await hasEnabledAdmin(transaction, orgId))) {
      throw new ApiError('last_admin');
    }
    return user;
  });
}
