import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import {type Placeholders, prepareQuery, requireFirstRow} from '../../db/preparedQuery';
import type {Tables} from '../../db/tables';
import type {SessionPrincipal} from '../auth/principal';
import {type CaseKey, SORT_INDEX_PREDICATE} from '../cases/queries';
import type {PullPosition, PullQuery, PushRequest} from './schemas';

/** A scalar subquery probes the primary key for each id; `= ANY` would scan a new table. */
const pushHistoryQuery = prepareQuery(
  (database, push: Placeholders<CaseKey & {itemIds: string[]; entityIds: string[]}>) => {
    const {orgId, caseId, itemIds, entityIds} = push;
    const acceptedItemIds = sql<string[]>`ARRAY(
      SELECT item_id FROM unnest(${itemIds}::uuid[]) AS item_id
      WHERE (
        SELECT true FROM accepted_items WHERE org_id = ${orgId} AND case_id = ${caseId} AND id = item_id
      )
    )`;
    const foreignSurveyIds = sql<string[]>`ARRAY(
      SELECT entity_id FROM unnest(${entityIds}::uuid[]) AS entity_id
      WHERE (SELECT case_id FROM survey_drafts WHERE org_id = ${orgId} AND id = entity_id) <> ${caseId}
        OR (SELECT case_id FROM seals WHERE org_id = ${orgId} AND survey_id = entity_id) <> ${caseId}
    )`;
    return database.selectNoFrom([
      acceptedItemIds.as('acceptedItemIds'),
      foreignSurveyIds.as('foreignSurveyIds'),
    ]);
  },
);

/** Returns the items already accepted, and the entity ids that are surveys of other cases. */
export async function selectPushHistory(
  database: Database,
  orgId: string,
  {caseId, items}: PushRequest,
) {
  const itemIds = items.map(item => item.id);
  const entityIds = items.map(item => item.entityId);
  return requireFirstRow(
    await pushHistoryQuery.execute(database, {orgId, caseId, itemIds, entityIds}),
  );
}

const acceptedItemInsert = prepareQuery((database, row: Placeholders<Tables['acceptedItems']>) =>
  database.insertInto('acceptedItems').values(row),
);

export function buildAcceptedItemInsert(database: Database, row: Tables['acceptedItems']) {
  return acceptedItemInsert.bind(database, row);
}

export function selectCaseCounter(database: Database, orgId: string) {
  return database
    .selectFrom('caseCounters')
    .select(['revision', 'epoch', 'epochStartRevision'])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Selects among the cases that are or have been assigned to `assigneeId`, or all when it is null. */
export function selectChangedCases(
  database: Database,
  orgId: string,
  assigneeId: string | null,
  after: PullPosition,
  limit: number,
) {
  let query = database.selectFrom('cases').where('orgId', '=', orgId);
  if (assigneeId !== null) {
    const everAssignedIds = database
      .selectFrom('caseAssignees')
      .select('caseId')
      .where('orgId', '=', orgId)
      .where('userId', '=', assigneeId);
    query = query.where('id', 'in', everAssignedIds);
  }
  return query
    .select(['id', 'revision', 'assigneeId'])
    .where(SORT_INDEX_PREDICATE)
    .where(sql<boolean>`(revision, id) > (${after.revision}, ${after.caseId})`)
    .where(sql<boolean>`(status <> 'closed' OR updated_at >= ${after.retentionStart})`)
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function recordSync(
  database: Database,
  {orgId, sessionId}: SessionPrincipal,
  {queuedRecordCount, queuedPhotoCount}: PullQuery,
  lastSyncAt: string,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({lastSyncAt, queuedRecordCount, queuedPhotoCount})
    .where('orgId', '=', orgId)
    .where('id', '=', sessionId)
    .execute();
}

/** Invalidates every pull cursor after a restore. Returns the number of organisations. */
export async function rotateEpochs(database: Database): Promise<number> {
  const {numUpdatedRows} = await database
    .updateTable('caseCounters')
    .set({epoch: sql`gen_random_uuid()`, epochStartRevision: sql`revision`})
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
