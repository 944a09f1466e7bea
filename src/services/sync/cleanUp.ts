import {addHours} from '@dewmark/domain';
import {listCaseIdsClosedBefore} from '../storage/caseIndex';
import {evictOriginals} from '../storage/photos';
import {getSyncProgress} from '../storage/syncProgress';
import {removeCase} from './receiveCase';
import type {SyncContext} from './syncContext';

const CLOSED_CASE_RETENTION_HOURS = 90 * 24;
const MAX_CACHED_ORIGINAL_BYTES = 500 * 1024 * 1024;
const MAX_CACHED_FRACTION_OF_FREE_SPACE = 0.1;

/** Drops long-closed cases, and the oldest originals that can be downloaded again. */
export async function cleanUpStorage({store, services}: SyncContext): Promise<void> {
  const freeByteCount = await services.photoFiles.getFreeByteCount();
  await store.write('server', async transaction => {
    // Server time is used, so that a wrong device clock drops nothing early.
    const {clockOffsetMs} = await getSyncProgress(transaction);
    const serverNow = new Date(Date.parse(transaction.now) - (clockOffsetMs ?? 0)).toISOString();
    const retentionStart = addHours(serverNow, -CLOSED_CASE_RETENTION_HOURS);
    for (const caseId of await listCaseIdsClosedBefore(transaction, retentionStart)) {
      await removeCase(transaction, caseId);
    }
    await evictOriginals(
      transaction,
      Math.min(MAX_CACHED_ORIGINAL_BYTES, freeByteCount * MAX_CACHED_FRACTION_OF_FREE_SPACE),
    );
    await transaction.query('PRAGMA incremental_vacuum');
  });
}
