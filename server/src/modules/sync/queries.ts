import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {SessionPrincipal} from '../auth/principal';
import {buildEverAssignedQuery} from '../cases/queries';
import type {PullPosition, PullQuery, PushRequest} from './schemas';

/** Returns the items already accepted, and the entity ids that are surveys of other cases. */
export function selectPushHistory(database: Database, orgId: string, {caseId, items}: PushRequest) {
  const itemIds = items.map(item => item.id);
  const entityIds = items.map(item => item.entityId);
  const acceptedItemIds = sql<string[]>`ARRAY(
    SELECT id FROM accepted_items
    WHERE org_id = ${orgId} AND case_id = ${caseId} AND id = ANY(${itemIds})
  )`;
  const foreignSurveyIds = sql<string[]>`ARRAY(
    SELECT id FROM survey_drafts
    WHERE org_id = ${orgId} AND case_id <> ${caseId} AND id = ANY(${entityIds})
    UNION ALL
    SELECT survey_id FROM seals
    WHERE org_id = ${orgId} AND case_id <> ${caseId} AND survey_id = ANY(${entityIds})
  )`;
  return database
    .selectNoFrom([acceptedItemIds.as('acceptedItemIds'), foreignSurveyIds.as('foreignSurveyIds')])
    .executeTakeFirstOrThrow();
}

export function buildAcceptedItemsInsert(
  database: Database,
  orgId: string,
  caseId: string,
  itemIds: string[],
) {
  return database.insertInto('acceptedItems').values(itemIds.map(id => ({orgId, caseId, id})));
}

export function selectCaseCounter(database: Database, orgId: string) {
  return database
    .selectFrom('caseCounters')
    .select(['revision', 'epoch', 'epochStartRevision'])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
}

export function selectChangedCases(
  database: Database,
  orgId: string,
  assigneeId: string | null,
  after: PullPosition,
  limit: number,
) {
  return buildEverAssignedQuery(database, orgId, assigneeId)
    .select(['id', 'revision', 'assigneeId'])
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
