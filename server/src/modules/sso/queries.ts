import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';
import {USER_COLUMNS} from '../users/queries';
import type {User} from '../users/schemas';

export type ProviderRow = Tables['ssoProviders'];

export function findProvider(database: Database, orgId: string): Promise<ProviderRow | undefined> {
  return database
    .selectFrom('ssoProviders')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
}

export function findProviderByOrgCode(
  database: Database,
  orgCode: string,
): Promise<ProviderRow | undefined> {
  return database
    .selectFrom('ssoProviders')
    .innerJoin('organisations', 'organisations.id', 'ssoProviders.orgId')
    .selectAll('ssoProviders')
    .where('orgCode', '=', orgCode)
    .executeTakeFirst();
}

export async function upsertProvider(database: Database, provider: ProviderRow): Promise<void> {
  await database
    .insertInto('ssoProviders')
    .values(provider)
    .onConflict(conflict => conflict.columns(['orgId', 'id']).doUpdateSet(provider))
    .execute();
}

/** Also deletes the provider's links. Returns false when the organisation has no provider. */
export async function deleteProvider(database: Database, orgId: string): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('ssoProviders')
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function findLinkedUser(
  database: Database,
  provider: ProviderRow,
  subject: string,
): Promise<User | undefined> {
  return database
    .selectFrom('ssoLinks')
    .innerJoin('users', join =>
      join.onRef('users.orgId', '=', 'ssoLinks.orgId').onRef('users.id', '=', 'userId'),
    )
    .select(USER_COLUMNS)
    .where('ssoLinks.orgId', '=', provider.orgId)
    .where('providerId', '=', provider.id)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

/** Links `subject` to the user with `ssoEmail`. Does nothing when either is already linked. */
export async function insertLink(
  database: Database,
  provider: ProviderRow,
  subject: string,
  ssoEmail: string,
): Promise<void> {
  const link = database
    .selectFrom('users')
    .select(builder => [
      'orgId',
      'id',
      builder.val(provider.id).as('providerId'),
      builder.val(subject).as('subject'),
    ])
    .where('orgId', '=', provider.orgId)
    .where('ssoEmail', '=', ssoEmail)
    // Waits for a concurrent change of `ssoEmail`, which would otherwise leave a stale link.
    .forShare();
  await database
    .insertInto('ssoLinks')
    .columns(['orgId', 'userId', 'providerId', 'subject'])
    .expression(link)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteLink(database: Database, orgId: string, userId: string): Promise<void> {
  await database
    .deleteFrom('ssoLinks')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .execute();
}
