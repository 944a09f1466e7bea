import {isDeepEqual} from '@dewmark/domain';
import {ApiError} from '../api/apiError';
import {createEmitter} from '../storage/emitter';
import {clearBackoff} from '../storage/outbox';
import type {Account, StoreChange} from '../storage/store';
import {getSyncProgress, updateSyncProgress} from '../storage/syncProgress';
import {discardFailedItem, retryFailedItem} from './failedItems';
import {createScheduler} from './scheduler';
import type {SyncContext} from './syncContext';
import {createSyncRunner} from './syncRun';
import {
  findNextDeferredCase,
  summariseQueue,
  summariseRunError,
  type SyncSummary,
} from './syncSummary';

/** Sync also runs by itself: at launch, on reconnection, after an edit and on a timer. */
export interface SyncService {
  /** Returns the same object until the summary changes. */
  getSummary(): SyncSummary;
  subscribe(listener: (summary: SyncSummary) => void): () => void;
  /** Syncs without waiting for any backoff. It never rejects: the summary has the outcome. */
  syncNow(): Promise<void>;
  /** Queues a failed item again and syncs. */
  retryItem(itemId: string): Promise<void>;
  /** Deletes a failed item and the unsent work that depends on it. */
  discardItem(itemId: string): Promise<void>;
}

export interface SyncEngine extends SyncService {
  start(): void;
  /** Stops every timer and waits for the runs in progress. Abort their requests first. */
  stop(): Promise<void>;
}

export interface SyncObserver {
  /** Called before each run, which is skipped if this returns false. */
  canSync(): boolean;
  /** The server accepted the user's token. */
  onAuthenticated(account: Account): void;
  onRunFailed(error: unknown): void;
}

export async function createSyncEngine(
  context: SyncContext,
  observer: SyncObserver,
): Promise<SyncEngine> {
  const {store, services} = context;
  const runner = createSyncRunner(context, handlePull);
  const {subscribe, emit} = createEmitter<SyncSummary>();
  const activeRuns = new Set<Promise<void>>();
  const unsubscribers: (() => void)[] = [];
  const scheduler = createScheduler({
    onEditsPaused: () => startRun(runner.exchangeChanges),
    onTimer: () => startRun(runner.runAllStages),
  });
  let isStopped = false;
  let summary: SyncSummary = {
    isOnline: true,
    isSyncing: false,
    pausedReason: null,
    lastError: null,
    nextRetryAt: null,
    ...summariseQueue(store.getQueue()),
    ...(await readProgress()),
  };

  async function readProgress() {
    const {hasCompletedPull, lastSuccessAt, clockOffsetMs} = await store.read(getSyncProgress);
    return {hasCompletedPull, lastSuccessAt, clockOffsetMs};
  }

  function updateSummary(fields: Partial<SyncSummary>): void {
    const nextSummary = {...summary, ...fields};
    if (!isStopped && !isDeepEqual(nextSummary, summary)) {
      summary = nextSummary;
      emit(summary);
    }
  }

  async function handlePull(): Promise<void> {
    observer.onAuthenticated(store.getAccount());
    updateSummary({...(await readProgress()), isOnline: true, pausedReason: null});
  }

  async function handleSuccess(): Promise<void> {
    const nowMs = services.clock.getTimeMs();
    const deferredCase = findNextDeferredCase(store.getQueue(), nowMs);
    if (!deferredCase) {
      await store.write('server', transaction =>
        updateSyncProgress(transaction, {lastSuccessAt: transaction.now}),
      );
    }
    const nextTryAtMs = deferredCase?.nextTryAtMs ?? Infinity;
    scheduler.scheduleAfterSuccess(nextTryAtMs - nowMs);
    updateSummary({
      ...(await readProgress()),
      lastError: deferredCase?.lastError ?? null,
      nextRetryAt: deferredCase ? new Date(nextTryAtMs).toISOString() : null,
    });
  }

  function handleFailure(error: unknown): void {
    if (isStopped) {
      return;
    }
    if (!(error instanceof ApiError)) {
      services.diagnostics.reportError(error);
    }
    const nextRetryAtMs = services.clock.getTimeMs() + scheduler.scheduleAfterFailure();
    updateSummary({
      ...summariseRunError(error),
      nextRetryAt: new Date(nextRetryAtMs).toISOString(),
    });
    observer.onRunFailed(error);
  }

  async function startRun(runStages: () => Promise<void>): Promise<void> {
    if (isStopped || !observer.canSync()) {
      return;
    }
    const endSpan = services.diagnostics.startSpan('sync');
    const run = runStages().then(handleSuccess).catch(handleFailure);
    activeRuns.add(run);
    updateSummary({isSyncing: true});
    await run;
    activeRuns.delete(run);
    updateSummary({isSyncing: activeRuns.size > 0});
    endSpan();
  }

  function syncNow(): Promise<void> {
    return startRun(() => store.write('server', clearBackoff).then(runner.runAllStages));
  }

  function handleConnectivity(isOnline: boolean): void {
    const hasReconnected = isOnline && !summary.isOnline;
    updateSummary({isOnline});
    if (hasReconnected) {
      void syncNow();
    }
  }

  function handleStoreChange({origin, isQueueChanged}: StoreChange): void {
    updateSummary(summariseQueue(store.getQueue()));
    if (origin === 'local' && isQueueChanged) {
      scheduler.scheduleAfterEdit();
    }
  }

  return {
    getSummary: () => summary,
    subscribe,
    syncNow,
    retryItem: itemId =>
      store.write('local', transaction => retryFailedItem(transaction, itemId)).then(syncNow),
    discardItem: itemId =>
      store.write('local', transaction => discardFailedItem(transaction, itemId)),
    start() {
      unsubscribers.push(
        services.connectivity.subscribe(handleConnectivity),
        store.subscribe(handleStoreChange),
      );
      void syncNow();
    },
    async stop() {
      isStopped = true;
      scheduler.stop();
      unsubscribers.forEach(unsubscribe => unsubscribe());
      await Promise.all(activeRuns);
    },
  };
}
