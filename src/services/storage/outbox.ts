import type {Photo} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import type {SqlValue} from '../platform';
import type {Sql} from './database';
import type {Transaction} from './store';

/** Uploads share the outbox with pushed items, so that both have the same backoff and failures. */
export interface PhotoUploadItem extends Pick<Photo, 'sha256' | 'contentType'> {
  id: string;
  entity: 'photo';
  entityId: string;
  op: 'upload';
  /** Null for the photo of a case event. */
  surveyId: string | null;
}

export type QueuedItem = OutboxItem | PhotoUploadItem;

/**
 * - `open`: never sent; edits coalesce into it.
 * - `frozen`: never sent, but a newer server copy has arrived, so later edits need a newer base.
 * - `sent`: the server may have accepted it, so it is immutable.
 * - `refused`: a seal that got a 409, and is requested again without the user's help.
 * - `failed`: refused, and not sent again until the user acts.
 */
export type OutboxState = 'open' | 'frozen' | 'sent' | 'refused' | 'failed';

export interface DeliveryStatus {
  state: OutboxState;
  attemptCount: number;
  nextTryAtMs: number | null;
  /** In the user's words. */
  lastError: string | null;
}

export interface OutboxEntry<Item extends QueuedItem = QueuedItem> extends DeliveryStatus {
  sequence: number;
  caseId: string;
  item: Item;
}

/** An item id always denotes the same content, so `knownItem` is not read and parsed again. */
async function selectEntries(
  sql: Sql,
  condition: string,
  parameter: SqlValue,
  knownItem?: QueuedItem,
): Promise<OutboxEntry[]> {
  const rows = await sql.query<Omit<OutboxEntry, 'item'> & {itemJson: string | null}>(
    `SELECT sequence, case_id AS caseId, state, attempt_count AS attemptCount,
       next_try_at_ms AS nextTryAtMs, last_error AS lastError,
       iif(id = ?, NULL, item_json) AS itemJson
     FROM outbox WHERE ${condition} ORDER BY sequence`,
    [knownItem?.id ?? null, parameter],
  );
  return rows.map(({itemJson, ...entry}) => ({
    ...entry,
    item: itemJson ? JSON.parse(itemJson) : knownItem,
  }));
}

export function listCaseEntries(sql: Sql, caseId: string): Promise<OutboxEntry[]> {
  return selectEntries(sql, 'case_id = ?', caseId);
}

export function listEntityEntries(sql: Sql, entityId: string): Promise<OutboxEntry[]> {
  return selectEntries(sql, 'entity_id = ?', entityId);
}

export async function findLastEntry(
  sql: Sql,
  entityId: string,
  knownItem?: QueuedItem,
): Promise<OutboxEntry | undefined> {
  const condition = 'sequence = (SELECT max(sequence) FROM outbox WHERE entity_id = ?)';
  return (await selectEntries(sql, condition, entityId, knownItem))[0];
}

export async function findEntry(sql: Sql, itemId: string): Promise<OutboxEntry | undefined> {
  return (await selectEntries(sql, 'id = ?', itemId))[0];
}

function markChanged({changes}: Transaction, caseId: string): void {
  changes.caseIds.add(caseId);
  changes.isQueueChanged = true;
}

export function getSurveyId(item: QueuedItem): string | null {
  if (item.entity === 'photo') {
    return item.surveyId;
  }
  return item.entity === 'survey' ? item.entityId : null;
}

/** Stores `item` as an open entry: in place of the entry at `sequence`, or else last. */
export async function saveEntry(
  transaction: Transaction,
  {caseId, sequence}: {caseId: string; sequence?: number},
  item: QueuedItem,
): Promise<void> {
  await transaction.query(
    `REPLACE INTO outbox (sequence, id, case_id, entity, entity_id, op, survey_id, item_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      sequence ?? null,
      item.id,
      caseId,
      item.entity,
      item.entityId,
      item.op,
      getSurveyId(item),
      JSON.stringify(item),
    ],
  );
  markChanged(transaction, caseId);
}

export async function updateEntries(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
  getFields: (entry: OutboxEntry) => Partial<DeliveryStatus>,
): Promise<void> {
  for (const entry of entries) {
    const {state, attemptCount, nextTryAtMs, lastError} = {...entry, ...getFields(entry)};
    await transaction.query(
      `UPDATE outbox SET state = ?, attempt_count = ?, next_try_at_ms = ?, last_error = ?
       WHERE id = ?`,
      [state, attemptCount, nextTryAtMs, lastError, entry.item.id],
    );
    markChanged(transaction, entry.caseId);
  }
}

export async function deleteEntries(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
): Promise<void> {
  for (const entry of entries) {
    await transaction.query('DELETE FROM outbox WHERE id = ?', [entry.item.id]);
    markChanged(transaction, entry.caseId);
  }
}

export async function freezeOpenEntries(sql: Sql, caseId: string): Promise<void> {
  await sql.query("UPDATE outbox SET state = 'frozen' WHERE case_id = ? AND state = 'open'", [
    caseId,
  ]);
}

export async function clearBackoff(transaction: Transaction): Promise<void> {
  await transaction.query('UPDATE outbox SET next_try_at_ms = NULL WHERE next_try_at_ms NOT NULL');
  transaction.changes.isQueueChanged = true;
}
