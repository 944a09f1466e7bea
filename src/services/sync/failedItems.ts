import {deleteEntries, findEntry, listEntityEntries, updateEntries} from '../storage/outbox';
import {deletePhoto} from '../storage/photos';
import type {FailedItemRow} from '../storage/queue';
import type {Transaction} from '../storage/store';
import {refreshCase} from './refreshCase';

/**
 * - `retry`: call `sync.retryItem`.
 * - `returnToDraft`: call `surveys.returnToDraft` with `surveyId`.
 * - `edit`: open the survey if there is a `surveyId`, or else the case. Saving replaces the item.
 * - `discard`: confirm, then call `sync.discardItem`.
 */
export type FailedItemAction = 'retry' | 'returnToDraft' | 'edit' | 'discard';

/** An item that the server refused. Its data is kept until the user chooses one of `actions`. */
export interface FailedItem {
  id: string;
  caseId: string;
  address: string;
  surveyId: string | null;
  /** What was not sent, such as "Survey changes". */
  title: string;
  explanation: string;
  actions: FailedItemAction[];
}

function getTitle({entity, op, isCaseOnServer}: FailedItemRow): string {
  if (entity === 'case') {
    return isCaseOnServer ? 'Case changes' : 'New case';
  }
  if (entity === 'caseEvent') {
    return 'Case update';
  }
  return {
    upsert: 'Survey changes',
    delete: 'Discarded draft',
    seal: 'Survey seal',
    upload: 'Photo',
  }[op];
}

function listActions({entity, op, surveyId, isSurveyFinalised}: FailedItemRow): FailedItemAction[] {
  if (entity === 'case') {
    return ['retry', 'edit', 'discard'];
  }
  if (surveyId === null || op === 'delete') {
    return ['retry', 'discard'];
  }
  const editAction = isSurveyFinalised ? 'returnToDraft' : 'edit';
  return op === 'upsert' ? ['retry', editAction, 'discard'] : ['retry', editAction];
}

export function describeFailedItem(row: FailedItemRow): FailedItem {
  const {id, caseId, address, surveyId, lastError} = row;
  return {
    id,
    caseId,
    address,
    surveyId,
    title: getTitle(row),
    explanation: lastError,
    actions: listActions(row),
  };
}

export async function retryFailedItem(transaction: Transaction, itemId: string): Promise<void> {
  const entry = await findEntry(transaction, itemId);
  if (entry?.state === 'failed') {
    await updateEntries(transaction, [entry], () => ({state: 'frozen', lastError: null}));
  }
}

/** Deletes a failed item and the later items of its record. For a new case, that is everything. */
export async function discardFailedItem(transaction: Transaction, itemId: string): Promise<void> {
  const entry = await findEntry(transaction, itemId);
  if (entry?.state !== 'failed') {
    return;
  }
  await deleteEntries(transaction, await listEntityEntries(transaction, entry.item.entityId));
  if (entry.item.entity === 'photo') {
    await deletePhoto(transaction, entry.item.entityId);
  }
  await refreshCase(transaction, entry.caseId);
}
