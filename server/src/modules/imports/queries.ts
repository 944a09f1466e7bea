import type {Database} from '../../db/connection';
import {isAnyOf} from '../../db/expressions';
import type {UserPrincipal} from '../auth/principal';
import type {ImportProgress} from './schemas';

export interface ImportProgressRow extends ImportProgress {
  orgId: string;
  userId: string;
}

export const NO_PROGRESS: ImportProgress = {savedCount: 0, totalCount: 0};

export async function selectProgress(
  database: Database,
  {orgId, actor}: UserPrincipal,
): Promise<ImportProgress> {
  const progress = await database
    .selectFrom('importProgress')
    .select(['savedCount', 'totalCount'])
    .where('orgId', '=', orgId)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  return progress ?? NO_PROGRESS;
}

export async function upsertProgress(
  database: Database,
  {orgId, actor}: UserPrincipal,
  progress: ImportProgress,
): Promise<void> {
  await database
    .insertInto('importProgress')
    .values({orgId, userId: actor.id, ...progress})
    .onConflict(conflict => conflict.columns(['orgId', 'userId']).doUpdateSet(progress))
    .execute();
}

export function selectEnabledUsers(database: Database, orgId: string) {
  return database
    .selectFrom('users')
    .select(['id', 'username', 'displayName'])
    .where('orgId', '=', orgId)
    .where('disabled', '=', false)
    .execute();
}

export async function selectCaseIds(
  database: Database,
  orgId: string,
  externalRefs: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('cases')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isAnyOf('externalRef', externalRefs))
    .execute();
  return rows.map(row => row.id);
}
