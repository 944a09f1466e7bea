import type {OutboxItem, Problem} from '../api/types';
import {findCopy} from '../storage/caseCopies';
import type {OutboxEntry} from '../storage/outbox';
import {pullCasePage} from './pull';
import {claimEntries, pushEntries} from './push';
import {isVersionConflict, recoverEntry} from './recovery';
import {repeatWhileTrue} from './tasks';
import type {SyncContext} from './syncContext';

async function handleRefusal(
  context: SyncContext,
  batch: readonly OutboxEntry<OutboxItem>[],
  problem: Problem,
): Promise<void> {
  if (isVersionConflict(problem)) {
    await repeatWhileTrue(() => pullCasePage(context));
  }
  const namedEntry = batch.find(({item}) => item.id === problem.itemId);
  await context.store.write('server', async transaction => {
    for (const entry of namedEntry ? [namedEntry] : batch) {
      await recoverEntry(transaction, entry, problem);
    }
  });
}

/**
 * Pushes the batches that `selectBatch` chooses from a case's outbox until none is due. Resolves to
 * whether anything was sent.
 */
export async function pushBatches(
  context: SyncContext,
  caseId: string,
  selectBatch: (entries: OutboxEntry[], nowMs: number) => OutboxEntry<OutboxItem>[],
): Promise<boolean> {
  let hasSent = false;
  let problem: Problem | null = null;
  for (;;) {
    const batch = await claimEntries(context, caseId, selectBatch);
    if (batch.length === 0) {
      return hasSent;
    }
    hasSent = true;
    const chainHead = await findChainHead(context, caseId, problem);
    problem = await pushEntries(context, caseId, batch, chainHead);
    if (problem) {
      await handleRefusal(context, batch, problem);
    }
  }
}

async function findChainHead(
  {store}: SyncContext,
  caseId: string,
  lastProblem: Problem | null,
): Promise<string | null> {
  if (lastProblem?.code === 'chain_head_changed') {
    return lastProblem.chainHead ?? null;
  }
  const stored = await store.read(reader => findCopy(reader, caseId));
  return stored?.copy.chain.at(-1)?.sealHash ?? null;
}
