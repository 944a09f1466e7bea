import {
  createCorrection,
  createRevisit,
  createSurveyRecord,
  findCorrectionReasonProblem,
  findMissingItems,
  isDeepEqual,
  recomputeSurvey,
  removeUnreferencedPhotos,
  type MissingItem,
  type SurveyRecord,
} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import {findLastEntry, saveEntry, type OutboxEntry} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {saveDraftNotice} from '../storage/surveyStates';
import {enqueueDiscard, enqueueEdit, enqueueNewDraft, withdrawSeal} from '../sync/enqueue';
import {
  buildSealItem,
  buildSurveyItem,
  filterSurveyEntries,
  isSealEntry,
  isUploadEntry,
} from '../sync/outboxItems';
import {buildMissingPhotosNotice} from '../sync/recovery';
import {refreshCase} from '../sync/refreshCase';
import {ActionError} from './actionError';
import {requireCaseView, requireSurvey} from './caseDetail';

async function requireDraft(transaction: Transaction, surveyId: string) {
  const {view, survey} = await requireSurvey(transaction, surveyId);
  if (survey.status !== 'draft') {
    throw new ActionError(
      'surveyLocked',
      survey.status === 'sealed'
        ? 'This survey is sealed. Start a correction to change it.'
        : 'This survey is finalised and can no longer be changed.',
    );
  }
  return {view, record: survey.record};
}

export async function startSurvey(
  transaction: Transaction,
  caseId: string,
  previousSurveyId: string | undefined,
): Promise<string> {
  await requireCaseView(transaction, caseId);
  const fields = {id: transaction.createId(), caseId, startedAt: transaction.now};
  const previous = previousSurveyId && (await requireSurvey(transaction, previousSurveyId)).survey;
  await enqueueNewDraft(
    transaction,
    previous ? createRevisit(previous.record, fields) : createSurveyRecord(fields),
  );
  return fields.id;
}

export async function startCorrection(
  transaction: Transaction,
  parentId: string,
  reason: string,
): Promise<string> {
  const {survey: parent} = await requireSurvey(transaction, parentId);
  const reasonProblem = findCorrectionReasonProblem(reason);
  if (reasonProblem) {
    throw new ActionError('invalidInput', reasonProblem);
  }
  if (!parent.isNewestVersion) {
    throw new ActionError('notNewestVersion', 'Only the newest sealed version can be corrected.');
  }
  if (parent.pendingCorrectionId) {
    throw new ActionError(
      'correctionInProgress',
      'A correction of this survey has already been started.',
    );
  }
  const id = transaction.createId();
  await enqueueNewDraft(
    transaction,
    createCorrection(parent.record, {id, reason, startedAt: transaction.now}),
  );
  return id;
}

/** An open entry is newer than the server copy, so it holds the whole draft and needs no merge. */
function getOpenRecord(entry: OutboxEntry | undefined): SurveyRecord | null {
  return entry?.state === 'open' && entry.item.entity === 'survey' && entry.item.op === 'upsert'
    ? entry.item.record
    : null;
}

/** The item that the last edit stored. The next keystroke uses it if it is still in the outbox. */
export interface EditCache {
  item?: OutboxItem;
}

export async function editSurvey(
  transaction: Transaction,
  cache: EditCache,
  surveyId: string,
  edit: (record: SurveyRecord) => SurveyRecord,
): Promise<SurveyRecord> {
  const lastEntry = await findLastEntry(transaction, surveyId, cache.item);
  const baseRecord = getOpenRecord(lastEntry) ?? (await requireDraft(transaction, surveyId)).record;
  const record = recomputeSurvey(edit(baseRecord));
  if (isDeepEqual(record, baseRecord)) {
    return record;
  }
  cache.item = await enqueueEdit(
    transaction,
    record.caseId,
    buildSurveyItem(transaction.createId(), baseRecord, record),
    lastEntry,
  );
  // Of everything derived from the case, only its uploads depend on a draft's content.
  if (record.photos !== baseRecord.photos) {
    await refreshCase(transaction, record.caseId);
  }
  return record;
}

export async function finaliseSurvey(
  transaction: Transaction,
  surveyId: string,
): Promise<MissingItem[]> {
  const {view, record: draft} = await requireDraft(transaction, surveyId);
  const record = {...removeUnreferencedPhotos(draft), finalisedAt: transaction.now};
  const missingItems = findMissingItems(record, view.current.hazardTypes);
  if (missingItems.length === 0) {
    await saveEntry(transaction, record, buildSealItem(transaction.createId(), record));
    await saveDraftNotice(transaction, surveyId, null);
    await refreshCase(transaction, record.caseId);
  }
  return missingItems;
}

export async function discardDraft(transaction: Transaction, surveyId: string): Promise<void> {
  const {record} = await requireDraft(transaction, surveyId);
  await enqueueDiscard(transaction, record.caseId, surveyId);
}

export async function returnToDraft(transaction: Transaction, surveyId: string): Promise<void> {
  const {view, survey} = await requireSurvey(transaction, surveyId);
  if (survey.status === 'sealing' || survey.status === 'sealed') {
    throw new ActionError(
      'sealInProgress',
      'This survey has already been sent to be sealed. Correct it once it is sealed.',
    );
  }
  const seal = filterSurveyEntries(view.entries, surveyId).find(isSealEntry);
  if (seal) {
    const failedPhotoIds = view.entries
      .filter(isUploadEntry)
      .filter(({state, item}) => state === 'failed' && item.surveyId === surveyId)
      .map(({item}) => item.entityId);
    await withdrawSeal(
      transaction,
      seal,
      failedPhotoIds.length > 0 ? buildMissingPhotosNotice(seal.item, failedPhotoIds) : null,
    );
  }
}
