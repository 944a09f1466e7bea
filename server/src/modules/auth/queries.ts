import type {Insertable} from 'kysely';
import type {Database} from '../../db/connection';
import {isAnyOf} from '../../db/expressions';
import {type Placeholders, prepareQuery} from '../../db/preparedQuery';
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

function buildSessionUserQuery(database: Database) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', join =>
      join.onRef('users.orgId', '=', 'sessions.orgId').onRef('users.id', '=', 'userId'),
    )
    .select([...USER_COLUMNS, 'sessions.id as sessionId'])
    .where('isRevoked', '=', false);
}

function prepareTokenQuery(column: TokenColumn) {
  return prepareQuery((database, token: Placeholders<{hash: string; issuedAfter: string}>) =>
    buildSessionUserQuery(database)
      .innerJoin('sessionTokens', join =>
        join
          .onRef('sessionTokens.orgId', '=', 'sessions.orgId')
          .onRef('sessionId', '=', 'sessions.id'),
      )
      .select('generation')
      .where(column, '=', token.hash)
      .where('issuedAt', '>', token.issuedAfter),
  );
}

const tokenQueries = {
  accessTokenHash: prepareTokenQuery('accessTokenHash'),
  refreshTokenHash: prepareTokenQuery('refreshTokenHash'),
};

export async function findToken(
  database: Database,
  column: TokenColumn,
  hash: string,
  issuedAfter: string,
) {
  const [row] = await tokenQueries[column].execute(database, {hash, issuedAfter});
  return row;
}

export function findCookieSession(database: Database, cookieHash: string, createdAfter: string) {
  return buildSessionUserQuery(database)
    .where('cookieHash', '=', cookieHash)
    .where('createdAt', '>', createdAfter)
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

/** Keeps the rows, because the work that they count as queued is still on the devices. */
export async function revokeSessions(
  transaction: Database,
  orgId: string,
  sessions: {id: string}[],
) {
  const sessionIds = sessions.map(({id}) => id);
  await transaction
    .updateTable('sessions')
    .set({isRevoked: true})
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', sessionIds))
    .execute();
}

export async function clearQueuedCounts(
  database: Database,
  orgId: string,
  userId: string,
  deviceName: string,
) {
  await database
    .updateTable('sessions')
    .set({queuedRecordCount: 0, queuedPhotoCount: 0})
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('deviceName', '=', deviceName)
    .execute();
}
