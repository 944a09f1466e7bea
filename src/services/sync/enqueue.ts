import {extractSurveyRecord, type SurveyRecord} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import {
  deleteEntries,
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

/** Replaces an upsert with a later `item` for the same record, and keeps its `baseRecord`. */
export async function replaceEntry(
  transaction: Transaction,
  entry: OutboxEntry,
  item: QueuedItem,
): Promise<OutboxItem> {
  const {baseRecord} = entry.item as OutboxItem;
  const replacement = {...item, id: transaction.createId(), baseRecord} as OutboxItem;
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
  item: CaseItem | SurveyUpsertItem,
  lastEntry: OutboxEntry | undefined,
): Promise<OutboxItem> {
  if (lastEntry?.state === 'open' || lastEntry?.state === 'failed') {
    return replaceEntry(transaction, lastEntry, item);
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
  if (findSurvey(await loadCaseView(transaction, caseId), item.entityId)) {
    await refreshCase(transaction, caseId);
  } else {
    // Another device discarded the server's draft, so the seal held the only copy.
    await enqueueNewDraft(transaction, {...item.record, finalisedAt: null});
  }
  await flagForReview(transaction, item.entityId, notice);
}
