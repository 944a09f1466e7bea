import {countUtf8Bytes, LIMITS} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import type {OutboxEntry, PhotoUploadItem, QueuedItem} from '../storage/outbox';
import {isDue} from './backoff';
import {isRecordEntry, isSealEntry, isUploadEntry, type SealItem} from './outboxItems';

const MAX_ITEMS_PER_PUSH = 200;
/** Leaves room for the separators and the other fields of the request. */
const MAX_ITEM_BYTES_PER_PUSH = LIMITS.pushBytes - 1024;

/** Returns whether the server must accept `earlier` before it can accept `item`. */
function dependsOn(item: QueuedItem, earlier: QueuedItem): boolean {
  if (item.entityId === earlier.entityId) {
    return true;
  }
  if (earlier.entity === 'case') {
    // Everything needs the case to exist, and a seal is bound to the case's UPRN for ever.
    const {baseRecord, record} = earlier;
    return baseRecord === null || (item.op === 'seal' && baseRecord.uprn !== record.uprn);
  }
  if (item.entity === 'caseEvent') {
    return item.record.type === 'eventVoided' && item.record.eventId === earlier.entityId;
  }
  return item.entity === 'survey' && item.record?.parentId === earlier.entityId;
}

function isReady(entry: OutboxEntry, unresolvedEntries: readonly OutboxEntry[]): boolean {
  return (
    entry.state !== 'failed' &&
    !unresolvedEntries.some(
      ({sequence, item}) => sequence < entry.sequence && dependsOn(entry.item, item),
    )
  );
}

function listReadyRecords(entries: readonly OutboxEntry[]): OutboxEntry<OutboxItem>[] {
  const batch: OutboxEntry<OutboxItem>[] = [];
  const skippedEntries: OutboxEntry[] = [];
  let byteCount = 0;

  for (const entry of entries) {
    if (!isRecordEntry(entry) || !isReady(entry, skippedEntries)) {
      skippedEntries.push(entry);
      continue;
    }
    byteCount += countUtf8Bytes(JSON.stringify(entry.item));
    const isFull = byteCount > MAX_ITEM_BYTES_PER_PUSH || batch.length === MAX_ITEMS_PER_PUSH;
    if (isFull && batch.length > 0) {
      break;
    }
    // A successor waits until its predecessor resolves.
    const isSuccessor = batch.some(({item}) => item.entityId === entry.item.entityId);
    (isSuccessor ? skippedEntries : batch).push(entry);
  }
  return batch;
}

/** Returns the next push of one case's records, in outbox order. */
export function selectRecordBatch(
  entries: readonly OutboxEntry[],
  nowMs: number,
): OutboxEntry<OutboxItem>[] {
  // A survey can be too large for a link or a proxy, and must not then hold back the case's events.
  const hasDeferredSurvey = entries.some(
    ({item, attemptCount}) => item.entity === 'survey' && attemptCount > 0,
  );
  const candidates = hasDeferredSurvey
    ? [entries.filter(({item}) => item.entity !== 'survey'), entries]
    : [entries];
  // A new item, which may be an emergency, does not wait for the backoff of earlier ones.
  return (
    candidates.map(listReadyRecords).find(batch => batch.some(entry => isDue(entry, nowMs))) ?? []
  );
}

export function selectUploads(
  entries: readonly OutboxEntry[],
  nowMs: number,
): OutboxEntry<PhotoUploadItem>[] {
  const recordEntries = entries.filter(isRecordEntry);
  return entries
    .filter(isUploadEntry)
    .filter(entry => isReady(entry, recordEntries) && isDue(entry, nowMs));
}

/** A seal is pushed alone, once its draft and all of its photos have been acknowledged. */
export function selectSealBatch(
  entries: readonly OutboxEntry[],
  nowMs: number,
): OutboxEntry<SealItem>[] {
  const unsentPhotoIds = new Set(entries.filter(isUploadEntry).map(({item}) => item.entityId));
  return entries
    .filter(isSealEntry)
    .filter(({item}) => !item.record.photos.some(photo => unsentPhotoIds.has(photo.id)))
    .filter(entry => isReady(entry, entries) && isDue(entry, nowMs))
    .slice(0, 1);
}
