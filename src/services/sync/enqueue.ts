import {
  extractSurveyRecord,
  mergeRecord,
  type CaseRecord,
  type SurveyRecord,
} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import {
  deleteEntries,
  freezeOpenEntries,
  listEntityEntries,
  saveEntry,
  type OutboxEntry,
  type QueuedItem,
} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {saveDraftNotice, saveSurveyStep, type DraftNotice} from '../storage/surveyStates';
import {findSurvey, loadCaseView} from './caseView';
import {
  buildDeleteItem,
  buildSurveyItem,
  type CaseItem,
  type SealItem,
  type SurveyUpsertItem,
} from './outboxItems';
import {refreshCase} from './refreshCase';

type EditItem = CaseItem | SurveyUpsertItem;
type EditedRecord = CaseRecord | SurveyRecord;

/**
 * Returns the base for one item that has the changes of `earlier` and `later`. Changes that were
 * pulled between the two become part of it, so that `later` can undo them.
 */
function combineBaseRecords(earlier: EditItem, later: EditItem): EditedRecord | null {
  const {baseRecord, record} = earlier;
  if (!baseRecord || !later.baseRecord || later.baseRecord === record) {
    return baseRecord;
  }
  return mergeRecord<EditedRecord>(record, later.baseRecord, baseRecord).record;
}

/** Replaces an upsert with one item that also has the changes of `laterItems`, for its record. */
export async function replaceEntry(
  transaction: Transaction,
  entry: OutboxEntry,
  laterItems: readonly QueuedItem[],
): Promise<OutboxItem> {
  const combinedItem = ([entry.item, ...laterItems] as EditItem[]).reduce(
    (earlier, later) => ({...later, baseRecord: combineBaseRecords(earlier, later)}) as EditItem,
  );
  const replacement = {...combinedItem, id: transaction.createId()};
  await saveEntry(transaction, entry, replacement);
  return replacement;
}

/**
 * Queues an edit in place of the record's `lastEntry` if that is open or failed, or else after it.
 * Resolves to the item as stored.
 */
export async function enqueueEdit(
  transaction: Transaction,
  caseId: string,
  item: EditItem,
  lastEntry: OutboxEntry | undefined,
): Promise<OutboxItem> {
  if (lastEntry?.state === 'open' || lastEntry?.state === 'failed') {
    return replaceEntry(transaction, lastEntry, [item]);
  }
  await saveEntry(transaction, {caseId}, item);
  return item;
}

export async function enqueueNewDraft(
  transaction: Transaction,
  record: SurveyRecord,
): Promise<void> {
  await saveEntry(transaction, record, buildSurveyItem(transaction.createId(), null, record));
  await refreshCase(transaction, record.caseId);
}

/** Drops a draft's unsent items, and queues its deletion if the server may have it. */
export async function enqueueDiscard(
  transaction: Transaction,
  caseId: string,
  surveyId: string,
): Promise<void> {
  const entries = await listEntityEntries(transaction, surveyId);
  await deleteEntries(
    transaction,
    entries.filter(entry => entry.state !== 'sent'),
  );
  const remainingDraft = findSurvey(await loadCaseView(transaction, caseId), surveyId);
  if (remainingDraft?.status === 'draft') {
    await saveEntry(
      transaction,
      {caseId},
      buildDeleteItem(transaction.createId(), extractSurveyRecord(remainingDraft)),
    );
  }
  await refreshCase(transaction, caseId);
}

/** Makes the wizard open the draft at Review, with `notice` shown. */
export async function flagForReview(
  transaction: Transaction,
  surveyId: string,
  notice: DraftNotice | null,
): Promise<void> {
  await saveDraftNotice(transaction, surveyId, notice);
  await saveSurveyStep(transaction, surveyId, 'review');
}

/** Removes a seal from the outbox, which returns its survey to draft. */
export async function withdrawSeal(
  transaction: Transaction,
  sealEntry: OutboxEntry<SealItem>,
  notice: DraftNotice | null,
): Promise<void> {
  const {caseId, item} = sealEntry;
  await deleteEntries(transaction, [sealEntry]);
  if (!item.lostSeal && findSurvey(await loadCaseView(transaction, caseId), item.entityId)) {
    await refreshCase(transaction, caseId);
  } else {
    // The seal held the only copy: the server's draft was discarded, or is from an older backup.
    await enqueueNewDraft(transaction, {...item.record, finalisedAt: null});
    await freezeOpenEntries(transaction, caseId);
  }
  await flagForReview(transaction, item.entityId, notice);
}
