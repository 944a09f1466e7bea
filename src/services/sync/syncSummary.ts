import {ApiError} from '../api/apiError';
import type {Queue, QueuedCase} from '../storage/queue';
import {isDue} from './backoff';
import {describeFailedItem, type FailedItem} from './failedItems';

export interface SyncSummary {
  /** The result of the last request, or the connectivity hint if that changed since. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Nothing is sent while the account is disabled. Sync resumes when it is enabled. */
  pausedReason: 'disabled' | null;
  /** A record is one case with all of its pending changes. */
  recordCount: number;
  photoCount: number;
  queuedCases: QueuedCase[];
  failedItems: FailedItem[];
  /** False until the user's cases have been downloaded once. */
  hasCompletedPull: boolean;
  /** When a run last finished with nothing left to retry. */
  lastSuccessAt: string | null;
  /** Why the last run did not finish or left items to retry, in the user's words. */
  lastError: string | null;
  /** Null unless there is a `lastError`. */
  nextRetryAt: string | null;
  /** Device time minus server time, when last measured. */
  clockOffsetMs: number | null;
}

export function summariseQueue({recordCount, photoCount, cases, failedItems}: Queue) {
  return {
    recordCount,
    photoCount,
    queuedCases: cases,
    failedItems: failedItems.map(describeFailedItem),
  };
}

export function summariseRunError(error: unknown): Partial<SyncSummary> {
  if (!(error instanceof ApiError)) {
    return {lastError: 'Sync could not save to this device. Check that it has free space.'};
  }
  return {
    isOnline: error.kind === 'problem',
    lastError: error.userMessage,
    ...(error.problem?.code === 'disabled' && {pausedReason: 'disabled'}),
  };
}

/** Returns the case whose backoff ends first. */
export function findNextDeferredCase({cases}: Queue, nowMs: number): QueuedCase | undefined {
  return cases
    .filter(queuedCase => !isDue(queuedCase, nowMs))
    .sort((first, second) => Number(first.nextTryAtMs) - Number(second.nextTryAtMs))[0];
}
