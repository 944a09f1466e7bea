import pLimit from 'p-limit';
import {ApiError} from '../api/apiError';
import {cleanUpStorage} from './cleanUp';
import {isRunFailure} from './delivery';
import {pullCasePage, pullPropertyPage} from './pull';
import {pushBatches} from './pushCase';
import {selectRecordBatch, selectSealBatch} from './selectEntries';
import type {SyncContext} from './syncContext';
import {coalesceCalls, repeatWhileTrue} from './tasks';
import {uploadCasePhotos} from './uploadPhotos';

/** Small, because queued records wait for this page. */
const FIRST_PAGE_SIZE = 5;

export interface SyncRunner {
  /** Pulls, then sends records, then photos and seals. Rejects if the run could not finish. */
  exchangeChanges(): Promise<void>;
  /** Exchanges changes, then updates the property register and frees storage. */
  runAllStages(): Promise<void>;
}

/**
 * Runs may overlap, stage by stage: an emergency that is raised during a long photo upload is
 * pushed by a second run, whose own photo stage then waits for the first.
 */
export function createSyncRunner(
  context: SyncContext,
  onPagePulled: () => Promise<void>,
): SyncRunner {
  // Pulls and pushes both replace case copies, so only one of them is in flight at a time.
  const withCopyLock = pLimit(1);
  const listQueuedCaseIds = () => context.store.getQueue().cases.map(({caseId}) => caseId);

  async function pullPage(limit?: number): Promise<boolean> {
    const hasMore = await withCopyLock(() => pullCasePage(context, limit));
    await onPagePulled();
    return hasMore;
  }

  async function sendEachCase(sendCase: (caseId: string) => Promise<unknown>): Promise<void> {
    for (const caseId of listQueuedCaseIds()) {
      try {
        await sendCase(caseId);
      } catch (error) {
        if (!(error instanceof ApiError && error.kind === 'network')) {
          throw error;
        }
        // A proxy can reset the connection for one large body. The run ends only if this fails too.
        await pullPage(FIRST_PAGE_SIZE);
      }
    }
  }

  /** Resolves to whether another pull is needed. */
  const sendRecords = coalesceCalls(async () => {
    // The first page reveals a restored server before anything is pushed to it. A page that only
    // failed to load is requested again after the push.
    const hasMorePages = await pullPage(FIRST_PAGE_SIZE).catch(error => {
      if (error instanceof ApiError && isRunFailure(error)) {
        throw error;
      }
      return true;
    });
    await sendEachCase(caseId => withCopyLock(pushBatches, context, caseId, selectRecordBatch));
    return hasMorePages;
  });

  const sendPhotosAndSeals = coalesceCalls(() =>
    sendEachCase(caseId =>
      // A seal's result can queue more work: photos to send again, or a new correction.
      repeatWhileTrue(async () => {
        await uploadCasePhotos(context, caseId);
        const hasSentSeal = await withCopyLock(pushBatches, context, caseId, selectSealBatch);
        const hasSentRecords = await withCopyLock(pushBatches, context, caseId, selectRecordBatch);
        return hasSentSeal || hasSentRecords;
      }),
    ),
  );

  const pullRemainingPages = coalesceCalls(() => repeatWhileTrue(pullPage));

  async function exchangeChanges(): Promise<void> {
    const hadQueuedWork = listQueuedCaseIds().length > 0;
    const hasMorePages = await sendRecords();
    await sendPhotosAndSeals();
    // The last pull also tells the server how much is still queued here.
    if (hasMorePages || hadQueuedWork) {
      await pullRemainingPages();
    }
  }

  const pullRegister = coalesceCalls(() => repeatWhileTrue(() => pullPropertyPage(context)));

  async function runAllStages(): Promise<void> {
    try {
      await exchangeChanges();
      await pullRegister();
    } finally {
      // Space is freed offline too, and after a run that failed for the lack of it.
      await cleanUpStorage(context);
    }
  }

  return {exchangeChanges, runAllStages};
}
