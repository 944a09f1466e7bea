import type {OutboxItem} from '../api/types';
import type {Sql} from './database';

/** The queued work of one case. */
export interface QueuedCase {
  caseId: string;
  address: string;
  /** Queued case edits, events, survey edits and seals. */
  changeCount: number;
  photoCount: number;
  sealCount: number;
  failedItemCount: number;
  /** The earliest time at which an item that is in backoff becomes due. */
  nextTryAtMs: number | null;
  /** Why an item is in backoff, in the user's words. */
  lastError: string | null;
}

export interface FailedItemRow {
  id: string;
  caseId: string;
  address: string;
  entity: OutboxItem['entity'] | 'photo';
  op: OutboxItem['op'] | 'upload';
  surveyId: string | null;
  lastError: string;
  isCaseOnServer: 0 | 1;
  isSurveyFinalised: 0 | 1;
}

export interface Queue {
  /** A record is one case with all of its pending changes. */
  recordCount: number;
  photoCount: number;
  cases: QueuedCase[];
  failedItems: FailedItemRow[];
}

export async function readQueue(sql: Sql): Promise<Queue> {
  const cases = await sql.query<QueuedCase>(
    `SELECT case_id AS caseId, row_json ->> 'address' AS address,
       sum(entity <> 'photo') AS changeCount, sum(entity = 'photo') AS photoCount,
       sum(op = 'seal') AS sealCount, sum(state = 'failed') AS failedItemCount,
       min(next_try_at_ms) AS nextTryAtMs,
       max(last_error) FILTER (WHERE state <> 'failed') AS lastError
     FROM outbox JOIN case_index ON case_index.id = case_id
     GROUP BY case_id ORDER BY min(sequence)`,
  );
  const failedItems = await sql.query<FailedItemRow>(
    `SELECT outbox.id, case_id AS caseId, row_json ->> 'address' AS address, entity, op,
       survey_id AS surveyId, last_error AS lastError, is_on_server AS isCaseOnServer,
       EXISTS (
         SELECT 1 FROM outbox AS seal WHERE seal.entity_id = outbox.survey_id AND seal.op = 'seal'
       ) AS isSurveyFinalised
     FROM outbox JOIN case_index ON case_index.id = case_id
     WHERE state = 'failed' ORDER BY sequence`,
  );
  return {
    recordCount: cases.filter(queuedCase => queuedCase.changeCount > 0).length,
    photoCount: cases.reduce((count, queuedCase) => count + queuedCase.photoCount, 0),
    cases,
    failedItems,
  };
}
