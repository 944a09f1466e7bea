import {type Expression, expressionBuilder, type InferResult, sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/connection';
import {encodeBase64, isAnyOf} from '../../db/expressions';
import type {Tables} from '../../db/tables';
import {buildChainQuery} from '../seals/queries';
import type {CaseListQuery} from './schemas';

const CASE_ID: Expression<string> = sql.ref('cases.id');

function buildChildQuery(table: 'caseEvents' | 'auditEvents' | 'surveyDrafts', orgId: string) {
  return expressionBuilder<Tables, never>()
    .selectFrom(table)
    .select(['id', encodeBase64('encryptedContent').as('encryptedContent')])
    .where('orgId', '=', orgId)
    .where('caseId', '=', CASE_ID);
}

/** Selects an organisation's cases with their milestones, for `convertToCaseSummary`. */
export function buildCaseSummaryQuery(database: Database, orgId: string) {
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

export type CaseSummaryRow = InferResult<ReturnType<typeof buildCaseSummaryQuery>>[number];

/** One statement, and so one snapshot, for any number of whole cases. */
export function selectWholeCases(database: Database, orgId: string, caseIds: string[]) {
  return buildCaseSummaryQuery(database, orgId)
    .select([
      jsonArrayFrom(buildChildQuery('caseEvents', orgId).orderBy('arrivalIndex')).as('events'),
      jsonArrayFrom(buildChildQuery('auditEvents', orgId).orderBy('arrivalIndex')).as(
        'auditEvents',
      ),
      jsonArrayFrom(buildChildQuery('surveyDrafts', orgId)).as('drafts'),
      jsonArrayFrom(buildChainQuery(database, orgId, sql.ref('cases.uprn'))).as('seals'),
    ])
    .where(isAnyOf('cases.id', caseIds))
    .execute();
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

/** Selects the cases that are or have been assigned to `assigneeId`, or all when it is null. */
export function buildEverAssignedQuery(
  database: Database,
  orgId: string,
  assigneeId: string | null,
) {
  const query = database.selectFrom('cases').where('orgId', '=', orgId);
  if (assigneeId === null) {
    return query;
  }
  return query.where(
    'id',
    'in',
    database
      .selectFrom('caseAssignees')
      .select('caseId')
      .where('orgId', '=', orgId)
      .where('userId', '=', assigneeId),
  );
}

export async function wasEverAssigned(
  database: Database,
  orgId: string,
  caseId: string,
  assigneeId: string | null,
): Promise<boolean> {
  const query = buildEverAssignedQuery(database, orgId, assigneeId);
  return (await query.select('id').where('id', '=', caseId).executeTakeFirst()) !== undefined;
}

/**
 * Locks the case's property and `otherUprns` until the transaction ends, in one fixed order to
 * avoid deadlocks. Also reads the organisation's settings, which saves a round trip.
 */
export function lockProperties(
  transaction: Database,
  orgId: string,
  caseId: string,
  otherUprns: string[],
) {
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
  return transaction
    .selectFrom('organisations')
    .select(['clockDefaults', 'bankHolidays', lockedUprns.as('lockedUprns')])
    .select(sql<boolean>`encrypted_webhook_endpoint IS NOT NULL`.as('hasWebhookEndpoint'))
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Must be a transaction's last statement: the counter's row stays locked until the commit. */
export async function incrementRevision(
  transaction: Database,
  orgId: string,
  column: 'id' | 'uprn',
  value: string,
): Promise<number> {
  const {revision} = await transaction
    .with('counter', builder =>
      builder
        .updateTable('caseCounters')
        .set({revision: sql`revision + 1`})
        .where('orgId', '=', orgId)
        .returning('revision'),
    )
    .updateTable('cases')
    .set(builder => ({revision: builder.selectFrom('counter').select('counter.revision')}))
    .where('orgId', '=', orgId)
    .where(column, '=', value)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
