import {
  canRecordEvent,
  extractCaseRecord,
  extractSurveyRecord,
  getEventPhoto,
  isDeepEqual,
  parseSealedDocument,
} from '@dewmark/domain';
import type {Case, OutboxItem} from '../api/types';
import {deleteEntries, listCaseEntries, saveEntry} from '../storage/outbox';
import {listCaseSeals} from '../storage/heldSeals';
import {listPinnedPhotos, markPhotosUnsent} from '../storage/photos';
import type {Transaction} from '../storage/store';
import {buildCaseItem, buildEventItem, buildSealItem, buildSurveyItem} from './outboxItems';

export interface RestoredCase {
  /** The copy that this device received before the restore. */
  held: Case;
  /** The restored server's copy, or null if it has none for this user. */
  restored: Case | null;
  /** The last revision in the backup. */
  epochStartRevision: number;
}

function listLostCaseItems(
  {createId, user}: Transaction,
  {held, restored}: RestoredCase,
  baseCopy: Case | null,
): OutboxItem[] {
  const record = extractCaseRecord(held);
  const isRecordLost = !restored || !isDeepEqual(record, extractCaseRecord(restored));
  const lostEvents = held.events.filter(
    event => canRecordEvent(user.role, event) && !restored?.events.some(({id}) => id === event.id),
  );
  return [
    ...(isRecordLost
      ? [buildCaseItem(createId(), baseCopy && extractCaseRecord(baseCopy), record)]
      : []),
    ...lostEvents.map(event => buildEventItem(createId(), event)),
  ];
}

async function listLostSealItems(transaction: Transaction, caseId: string): Promise<OutboxItem[]> {
  const lostSeals = await listCaseSeals(transaction, caseId, {isLost: true});
  return lostSeals.map(lostSeal => {
    const {survey} = parseSealedDocument(lostSeal.canonicalJson);
    return {...buildSealItem(transaction.createId(), survey), baseRecord: null, lostSeal};
  });
}

function listLostDraftItems(
  {createId, user}: Transaction,
  {held, restored}: RestoredCase,
  baseCopy: Case | null,
): OutboxItem[] {
  const findRecord = (copy: Case | null, surveyId: string) => {
    const survey = copy?.surveys.find(({id}) => id === surveyId);
    return survey ? extractSurveyRecord(survey) : null;
  };
  return held.surveys
    .filter(draft => draft.createdBy.id === user.id || held.assigneeId === user.id)
    .map(extractSurveyRecord)
    .filter(record => !isDeepEqual(record, findRecord(restored, record.id)))
    .map(record => buildSurveyItem(createId(), findRecord(baseCopy, record.id), record));
}

function listPhotoIds(item: OutboxItem): string[] {
  if (item.entity === 'caseEvent') {
    const photo = getEventPhoto(item.record);
    return photo ? [photo.id] : [];
  }
  return item.entity === 'survey' && item.record ? item.record.photos.map(({id}) => id) : [];
}

async function listLostItems(
  transaction: Transaction,
  restoredCase: RestoredCase,
): Promise<OutboxItem[]> {
  const {held, restored, epochStartRevision} = restoredCase;
  const sealItems = await listLostSealItems(transaction, held.id);
  if (held.revision <= epochStartRevision) {
    return sealItems;
  }
  // A case that has changed since the restore has no known common ancestor with `held`. With no
  // base, the merge deletes nothing and audits each value that it overwrites.
  const baseCopy = restored && restored.revision <= epochStartRevision ? restored : null;
  return [
    ...listLostCaseItems(transaction, restoredCase, baseCopy),
    ...sealItems,
    ...listLostDraftItems(transaction, restoredCase, baseCopy),
  ];
}

/** Queues what this device holds and a restored server lacks, ahead of the case's pending items. */
export async function requeueLostChanges(
  transaction: Transaction,
  restoredCase: RestoredCase,
): Promise<void> {
  const caseId = restoredCase.held.id;
  const lostItems = await listLostItems(transaction, restoredCase);
  const pendingEntries = await listCaseEntries(transaction, caseId);
  await deleteEntries(transaction, pendingEntries);
  for (const item of [...lostItems, ...pendingEntries.map(entry => entry.item)]) {
    await saveEntry(transaction, {caseId}, item);
  }

  // An upload does not revise its case, so any draft's photo may be newer than the backup.
  const draftPhotos = await listPinnedPhotos(transaction, caseId);
  await markPhotosUnsent(transaction, [
    ...lostItems.flatMap(listPhotoIds),
    ...draftPhotos.map(photo => photo.id),
  ]);
}
