import {type Expression, expressionBuilder, type InferResult, sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/connection';
import {encodeBase64, isAnyOf} from '../../db/expressions';
import {
  type Operand,
  type Placeholders,
  prepareQuery,
  requireFirstRow,
} from '../../db/preparedQuery';
import type {Tables} from '../../db/tables';
import {buildChainQuery} from '../seals/queries';
import type {CaseListQuery} from './schemas';

const CASE_ID: Expression<string> = sql.ref('cases.id');
/** True of every committed case. A query needs it to use the indexes that sort cases. */
export const SORT_INDEX_PREDICATE = sql<boolean>`revision > 0`;

export interface CaseKey {
  orgId: string;
  caseId: string;
}

function buildChildQuery(
  table: 'caseEvents' | 'auditEvents' | 'surveyDrafts',
  orgId: Operand<string>,
) {
  return expressionBuilder<Tables, never>()
    .selectFrom(table)
    .select(['id', encodeBase64('encryptedContent').as('encryptedContent')])
    .where('orgId', '=', orgId)
    .where('caseId', '=', CASE_ID);
}

function buildCaseQuery(database: Database, orgId: Operand<string>) {
  const milestones = expressionBuilder<Tables, never>()
    .selectFrom('milestones')
    .select(['id', 'caseId', 'kind', 'basis', 'startsAt', 'dueAt', 'doneAt', 'result'])
    .where('orgId', '=', orgId)
    .where('caseId', '=', CASE_ID)
    .orderBy('sortIndex');
  return database
    .selectFrom('cases')
    .selectAll('cases')
    .select(jsonArrayFrom(milestones).as('milestones'))
    .where('cases.orgId', '=', orgId);
}

/** Lists an organisation's cases with their milestones, for `convertToCaseSummary`. */
export function buildCaseSummaryQuery(database: Database, orgId: string) {
  return buildCaseQuery(database, orgId).where(SORT_INDEX_PREDICATE);
}

export type CaseSummaryRow = InferResult<ReturnType<typeof buildCaseSummaryQuery>>[number];

/** One statement, and so one snapshot, for any number of whole cases. */
function buildWholeCaseQuery(database: Database, orgId: Operand<string>) {
  return buildCaseQuery(database, orgId).select([
    jsonArrayFrom(buildChildQuery('caseEvents', orgId).orderBy('arrivalIndex')).as('events'),
    jsonArrayFrom(buildChildQuery('auditEvents', orgId).orderBy('arrivalIndex')).as('auditEvents'),
    jsonArrayFrom(buildChildQuery('surveyDrafts', orgId)).as('drafts'),
    jsonArrayFrom(buildChainQuery(database, orgId, sql.ref('cases.uprn'))).as('seals'),
  ]);
}

export type WholeCaseRow = InferResult<ReturnType<typeof buildWholeCaseQuery>>[number];

export function selectWholeCases(database: Database, orgId: string, caseIds: string[]) {
  return buildWholeCaseQuery(database, orgId).where(isAnyOf('cases.id', caseIds)).execute();
}

export function selectCasePage(
  database: Database,
  orgId: string,
  assigneeId: string | null,
  {cursor, limit}: CaseListQuery,
) {
  let query = buildCaseSummaryQuery(database, orgId);
  if (assigneeId !== null) {
    query = query.where('assigneeId', '=', assigneeId);
  }
  if (cursor) {
    query = query.where(sql<boolean>`(reported_at, id) < (${cursor.reportedAt}, ${cursor.id})`);
  }
  return query.orderBy('reportedAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export function findCaseByExternalRef(database: Database, orgId: string, externalRef: string) {
  return database
    .selectFrom('cases')
    .select(['id', 'assigneeId'])
    .where('orgId', '=', orgId)
    .where('externalRef', '=', externalRef)
    .executeTakeFirst();
}

const assignmentQuery = prepareQuery(
  (database, {orgId, caseId, assigneeId}: Placeholders<CaseKey & {assigneeId: string | null}>) =>
    database
      .selectFrom('cases')
      .select('id')
      .where('orgId', '=', orgId)
      .where('id', '=', caseId)
      .where(
        sql<boolean>`(${assigneeId}::uuid IS NULL OR EXISTS (
          SELECT FROM case_assignees
          WHERE org_id = ${orgId} AND user_id = ${assigneeId} AND case_id = ${caseId}
        ))`,
      ),
);

/** With a null `assigneeId`, returns whether the case exists. */
export async function wasEverAssigned(
  database: Database,
  orgId: string,
  caseId: string,
  assigneeId: string | null,
): Promise<boolean> {
  const rows = await assignmentQuery.execute(database, {orgId, caseId, assigneeId});
  return rows.length > 0;
}

const propertyLock = prepareQuery(
  (database, {orgId, caseId, otherUprns}: Placeholders<CaseKey & {otherUprns: string[]}>) => {
    const lockedUprns = sql<string[]>`ARRAY(
      SELECT uprn FROM (
        SELECT uprn, pg_advisory_xact_lock(hashtextextended(${orgId} || ':' || uprn, 0))
        FROM (
          SELECT uprn FROM cases WHERE org_id = ${orgId} AND id = ${caseId}
          UNION SELECT unnest(${otherUprns}::text[])
          ORDER BY uprn
        ) AS uprns
      ) AS locks
    )`;
    return database
      .selectFrom('organisations')
      .select(['clockDefaults', 'bankHolidays', lockedUprns.as('lockedUprns')])
      .select(sql<boolean>`encrypted_webhook_endpoint IS NOT NULL`.as('hasWebhookEndpoint'))
      .where('id', '=', orgId);
  },
);

const caseLock = prepareQuery((database, {orgId, caseId}: Placeholders<CaseKey>) =>
  buildWholeCaseQuery(database, orgId).where('cases.id', '=', caseId).forNoKeyUpdate(),
);

/**
 * Locks the case's property and `otherUprns` until the transaction ends, in one fixed order to
 * avoid deadlocks, and then the case. Also reads the organisation's settings. The case is read by a
 * second statement, whose snapshot includes what the previous holder of the lock committed.
 */
export async function lockCase(transaction: Database, key: CaseKey, otherUprns: string[]) {
  const [settingsRows, [caseRow]] = await Promise.all([
    propertyLock.execute(transaction, {...key, otherUprns}),
    caseLock.execute(transaction, key),
  ]);
  return {...requireFirstRow(settingsRows), caseRow};
}
