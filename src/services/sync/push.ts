import {pushItems} from '../api/endpoints/sync.api';
import type {OutboxItem, Problem, PushResult} from '../api/types';
import {findCopy, saveCopy} from '../storage/caseCopies';
import {deleteEntries, listCaseEntries, updateEntries, type OutboxEntry} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {getSyncProgress} from '../storage/syncProgress';
import {applyItems} from './applyItems';
import {resolveSendError} from './delivery';
import {isSealEntry} from './outboxItems';
import {receiveCase} from './receiveCase';
import {refreshCase} from './refreshCase';
import type {SyncContext} from './syncContext';

/**
 * Selects a case's next entries and marks them as sent in one transaction, so that no edit can
 * coalesce into an item that is in flight.
 */
export function claimEntries<Item extends OutboxItem>(
  {store}: SyncContext,
  caseId: string,
  selectEntries: (entries: OutboxEntry[], nowMs: number) => OutboxEntry<Item>[],
): Promise<OutboxEntry<Item>[]> {
  return store.write('server', async transaction => {
    // After a restore, the pull must first find out what the server lacks.
    if ((await findCopy(transaction, caseId))?.state === 'previousEpoch') {
      return [];
    }
    const entries = selectEntries(
      await listCaseEntries(transaction, caseId),
      Date.parse(transaction.now),
    );
    await updateEntries(transaction, entries, () => ({state: 'sent'}));
    return entries.map(entry => ({...entry, state: 'sent'}));
  });
}

async function acknowledgeEntries(
  transaction: Transaction,
  caseId: string,
  entries: readonly OutboxEntry[],
  result: PushResult,
): Promise<void> {
  const stored = await findCopy(transaction, caseId);
  await deleteEntries(transaction, entries);
  if (result.case) {
    await receiveCase(transaction, result.case, stored?.copy);
    return;
  }
  // A former assignee gets no copy back, and goes on seeing their work until all of it is sent.
  const copy = applyItems(
    stored?.copy ?? null,
    entries.map(entry => entry.item),
    transaction,
  );
  if (copy) {
    const sealedIds = entries.filter(isSealEntry).map(({item}) => item.entityId);
    const surveys = copy.surveys.filter(survey => !sealedIds.includes(survey.id));
    await saveCopy(transaction, {state: 'removed', copy: {...copy, surveys}});
  }
  await refreshCase(transaction, caseId);
}

/** Pushes claimed entries. Resolves to the server's refusal, or null if accepted or deferred. */
export async function pushEntries(
  context: SyncContext,
  caseId: string,
  entries: readonly OutboxEntry<OutboxItem>[],
  chainHead: string | null = null,
): Promise<Problem | null> {
  const {store, api} = context;
  const {clockOffsetMs} = await store.read(getSyncProgress);
  try {
    const result = await pushItems(api, {
      caseId,
      items: entries.map(entry => entry.item),
      chainHead,
      clockOffsetMs,
    });
    await store.write('server', transaction =>
      acknowledgeEntries(transaction, caseId, entries, result),
    );
    return null;
  } catch (error) {
    return resolveSendError(context, entries, error);
  }
}
