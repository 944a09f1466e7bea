import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {ApiKey, ApiKeyListQuery} from './schemas';

export type ApiKeyRow = ApiKey & {orgId: string; keyHash: string};

function buildApiKeyQuery(database: Database) {
  return database
    .selectFrom('apiKeys')
    .select(['id', 'name', 'scopes', 'keySuffix', 'createdAt', 'lastUsedAt', 'revokedAt']);
}

export async function insertApiKey(database: Database, row: ApiKeyRow): Promise<void> {
  await database.insertInto('apiKeys').values(row).execute();
}

export function selectApiKeyPage(
  database: Database,
  orgId: string,
  {cursor, limit}: ApiKeyListQuery,
) {
  let query = buildApiKeyQuery(database).where('orgId', '=', orgId);
  if (cursor) {
    query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export function findApiKey(database: Database, orgId: string, id: string) {
  return buildApiKeyQuery(database)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findActiveApiKey(database: Database, keyHash: string) {
  return buildApiKeyQuery(database)
    .select('orgId')
    .where('keyHash', '=', keyHash)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export async function updateApiKey(
  database: Database,
  orgId: string,
  id: string,
  update: {lastUsedAt: string} | {revokedAt: string},
): Promise<void> {
  await database
    .updateTable('apiKeys')
    .set(update)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}
