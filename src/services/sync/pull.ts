import {isDeepEqual} from '@dewmark/domain';
import {pullCases, pullProperties} from '../api/endpoints/sync.api';
import type {Case, PullResult} from '../api/types';
import {findCopy, listCopyIds, markAllCopies} from '../storage/caseCopies';
import {findLastEntry} from '../storage/outbox';
import {saveProperties} from '../storage/properties';
import type {Transaction} from '../storage/store';
import {getSyncProgress, updateSyncProgress, type SyncProgress} from '../storage/syncProgress';
import {receiveCase, receiveRestoredCase, recoverMissingCase, removeCase} from './receiveCase';
import type {SyncContext} from './syncContext';

/** Each page is one transaction, and a keystroke's save waits for it. */
const DEFAULT_PAGE_SIZE = 25;

async function storePulledCase(
  transaction: Transaction,
  copy: Case,
  page: PullResult,
  progress: SyncProgress,
): Promise<void> {
  const stored = await findCopy(transaction, copy.id);
  const userId = transaction.user.id;
  const isOwnCreation = !stored && (await findLastEntry(transaction, copy.id)) !== undefined;
  const isNewlyAssigned =
    copy.assigneeId === userId && stored?.copy.assigneeId !== userId && !isOwnCreation;
  if (isNewlyAssigned && progress.hasCompletedPull && copy.status !== 'closed') {
    transaction.changes.assignedCaseIds.push(copy.id);
  }

  if (stored?.state === 'previousEpoch') {
    await receiveRestoredCase(transaction, copy, stored.copy, page.epochStartRevision);
  } else if (stored?.state !== 'current' || stored.copy.revision < copy.revision) {
    await receiveCase(transaction, copy, stored?.copy);
  }
}

/** Deals with the stored cases that a full pull did not send. */
async function finishPull(transaction: Transaction, page: PullResult): Promise<void> {
  for (const caseId of await listCopyIds(transaction, 'unconfirmed')) {
    await removeCase(transaction, caseId);
  }
  for (const caseId of await listCopyIds(transaction, 'previousEpoch')) {
    await recoverMissingCase(transaction, caseId, page.epochStartRevision);
  }
  await updateSyncProgress(transaction, {hasCompletedPull: true});
}

async function storePage(
  transaction: Transaction,
  page: PullResult,
  progress: SyncProgress,
): Promise<void> {
  const {user, organisation} = page;
  if (!isDeepEqual([user, organisation], [transaction.user, transaction.organisation])) {
    transaction.changes.account = {user, organisation};
  }
  if (progress.epoch !== null && progress.epoch !== page.epoch) {
    await markAllCopies(transaction, 'previousEpoch');
  } else if (page.isReset && progress.caseCursor !== null) {
    await markAllCopies(transaction, 'unconfirmed');
  }
  for (const caseId of page.removedCaseIds) {
    // A restored server's assignments may be older than this copy; `finishPull` decides.
    if ((await findCopy(transaction, caseId))?.state !== 'previousEpoch') {
      await removeCase(transaction, caseId);
    }
  }
  for (const copy of page.cases) {
    await storePulledCase(transaction, copy, page, progress);
  }
  if (!page.hasMore) {
    await finishPull(transaction, page);
  }
}

/** Stores the next page of changed cases. Resolves to whether the server has more. */
export async function pullCasePage(
  {store, api, services}: SyncContext,
  limit = DEFAULT_PAGE_SIZE,
): Promise<boolean> {
  const progress = await store.read(getSyncProgress);
  const {recordCount, photoCount} = store.getQueue();
  const requestedAtMs = services.clock.getTimeMs();
  const page = await pullCases(api, {
    since: progress.caseCursor ?? undefined,
    limit,
    queuedRecordCount: recordCount,
    queuedPhotoCount: photoCount,
  });
  // Measured from the request, because a large response can take a long time to arrive.
  const clockOffsetMs = requestedAtMs - Date.parse(page.serverTime);

  await store.write('server', async transaction => {
    await storePage(transaction, page, progress);
    await updateSyncProgress(transaction, {
      caseCursor: page.cursor,
      epoch: page.epoch,
      clockOffsetMs,
    });
  });
  return page.hasMore;
}

/** Stores the next page of the property register. Resolves to whether the server has more. */
export async function pullPropertyPage({store, api}: SyncContext): Promise<boolean> {
  const {propertyCursor} = await store.read(getSyncProgress);
  const page = await pullProperties(api, propertyCursor ?? undefined);
  await store.write('server', async transaction => {
    await saveProperties(transaction, page.properties);
    await updateSyncProgress(transaction, {propertyCursor: page.cursor});
  });
  return page.hasMore;
}
