import {ApiError} from '../api/apiError';
import type {Problem} from '../api/types';
import {
  deleteEntries,
  freezeOpenEntries,
  listEntityEntries,
  updateEntries,
  type OutboxEntry,
} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {getRetryDelayMs} from './backoff';
import {replaceEntry} from './enqueue';
import type {SyncContext} from './syncContext';

const RETRIED_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the server refused the request's content, so that sending it again is futile. */
function isRefusal({status, code}: Problem): boolean {
  return status < 500 && !RETRIED_CLIENT_STATUSES.includes(status) && code !== 'disabled';
}

/** Returns whether every other request of this run would fail for the same reason. */
export function isRunFailure({kind, problem}: ApiError): boolean {
  return (
    kind === 'network' ||
    problem?.status === 401 ||
    problem?.status === 429 ||
    problem?.code === 'disabled'
  );
}

/** Schedules the next attempt of `entries`. */
export function deferEntries(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
  lastError: string,
): Promise<void> {
  return updateEntries(transaction, entries, ({attemptCount}) => ({
    attemptCount: attemptCount + 1,
    nextTryAtMs: Date.parse(transaction.now) + getRetryDelayMs(attemptCount + 1),
    lastError,
  }));
}

/**
 * Returns the problem if `error` is a refusal of `entries`. Otherwise it defers them and returns
 * null, or throws if the run cannot continue.
 */
export async function resolveSendError(
  {store}: SyncContext,
  entries: readonly OutboxEntry[],
  error: unknown,
): Promise<Problem | null> {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  if (error.problem && isRefusal(error.problem)) {
    return error.problem;
  }
  await store.write('server', transaction => deferEntries(transaction, entries, error.userMessage));
  if (isRunFailure(error)) {
    throw error;
  }
  return null;
}

/** Marks `entry` as failed, unless its record was edited meanwhile: that edit then replaces it. */
export async function failEntry(
  transaction: Transaction,
  entry: OutboxEntry,
  lastError: string,
): Promise<void> {
  const successors = (await listEntityEntries(transaction, entry.item.entityId)).filter(
    ({sequence, item}) => sequence > entry.sequence && item.op !== 'seal',
  );
  if (entry.item.op === 'upsert' && successors.length > 0) {
    await deleteEntries(transaction, successors);
    await replaceEntry(
      transaction,
      entry,
      successors.map(({item}) => item),
    );
    // The replacement lacks any change that was pulled after its last successor was written.
    await freezeOpenEntries(transaction, entry.caseId);
    return;
  }
  await updateEntries(transaction, [entry], ({attemptCount}) => ({
    state: 'failed',
    attemptCount: attemptCount + 1,
    nextTryAtMs: null,
    lastError,
  }));
}
