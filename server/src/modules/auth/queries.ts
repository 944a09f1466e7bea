import type {Insertable} from 'kysely';
import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';
import {USER_COLUMNS} from '../users/queries';

export type TokenColumn = 'accessTokenHash' | 'refreshTokenHash';

export function findAccount(database: Database, orgCode: string, username: string) {
  return database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('orgCode', '=', orgCode)
    .where('username', '=', username)
    .executeTakeFirst();
}

export function findToken(
  database: Database,
  column: TokenColumn,
  tokenHash: string,
  issuedAfter: string,
) {
  return database
    .selectFrom('sessionTokens')
    .innerJoin('sessions', join =>
      join
        .onRef('sessions.orgId', '=', 'sessionTokens.orgId')
        .onRef('sessions.id', '=', 'sessionId'),
    )
    .innerJoin('users', join =>
      join.onRef('users.orgId', '=', 'sessions.orgId').onRef('users.id', '=', 'userId'),
    )
    .select([...USER_COLUMNS, 'sessionId', 'generation'])
    .where(column, '=', tokenHash)
    .where('issuedAt', '>', issuedAfter)
    .executeTakeFirst();
}

export async function insertSession(database: Database, session: Insertable<Tables['sessions']>) {
  await database.insertInto('sessions').values(session).execute();
}

export async function insertTokens(database: Database, tokens: Tables['sessionTokens']) {
  await database.insertInto('sessionTokens').values(tokens).execute();
}

export async function deleteEarlierTokens(
  database: Database,
  orgId: string,
  sessionId: string,
  generation: number,
) {
  await database
    .deleteFrom('sessionTokens')
    .where('orgId', '=', orgId)
    .where('sessionId', '=', sessionId)
    .where('generation', '<', generation)
    .execute();
}

export async function deleteSession(database: Database, orgId: string, sessionId: string) {
  await database
    .deleteFrom('sessions')
    .where('orgId', '=', orgId)
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteOtherSessions(
  database: Database,
  orgId: string,
  userId: string,
  currentSessionId: string,
) {
  await database
    .deleteFrom('sessions')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('id', '!=', currentSessionId)
    .execute();
}
