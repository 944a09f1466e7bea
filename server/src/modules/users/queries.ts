import type {Insertable, Updateable} from 'kysely';
import type {Database} from '../../db/connection';
import {isAnyOf} from '../../db/expressions';
import type {Tables} from '../../db/tables';
import type {User} from './schemas';

export const USER_COLUMNS = [
  'users.id',
  'users.orgId',
  'users.username',
  'users.displayName',
  'users.role',
  'users.disabled',
] as const;

export function selectUsers(database: Database, orgId: string, userIds: string[]): Promise<User[]> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', userIds))
    .execute();
}

/** Returns undefined when the username is taken. */
export function insertUser(
  database: Database,
  user: Insertable<Tables['users']>,
): Promise<User | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.columns(['orgId', 'username']).doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

export function updateUser(
  database: Database,
  orgId: string,
  userId: string,
  update: Updateable<Tables['users']>,
): Promise<User> {
  return database
    .updateTable('users')
    .set(update)
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function hasEnabledAdmin(database: Database, orgId: string): Promise<boolean> {
  const admin = await database
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .where('disabled', '=', false)
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

export async function isSsoEmailTaken(
  database: Database,
  orgId: string,
  ssoEmail: string,
): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('ssoEmail', '=', ssoEmail)
    .executeTakeFirst();
  return user !== undefined;
}
