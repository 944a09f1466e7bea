import type {Case} from '../api/types';
import {
  deleteCopy,
  findCopy,
  findCurrentChain,
  markCopyRemoved,
  saveCopy,
} from '../storage/caseCopies';
import {holdSeals, markLostSeals} from '../storage/heldSeals';
import {freezeOpenEntries} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {refreshCase} from './refreshCase';
import {requeueLostChanges} from './requeue';

/** Stores a copy that the server sent, unless one with a higher revision is already stored. */
export async function receiveCase(
  transaction: Transaction,
  copy: Case,
  held: Case | undefined,
): Promise<void> {
  if (!held || held.revision <= copy.revision) {
    await saveCopy(transaction, {state: 'current', copy});
    await holdSeals(transaction, copy.uprn, copy.chain);
  }
  await freezeOpenEntries(transaction, copy.id);
  await refreshCase(transaction, copy.id);
}

/** Replaces a copy from before a restore, whatever its revision, and queues what was lost. */
export async function receiveRestoredCase(
  transaction: Transaction,
  restored: Case,
  held: Case,
  epochStartRevision: number,
): Promise<void> {
  await markLostSeals(transaction, held.uprn, restored.chain);
  await holdSeals(transaction, restored.uprn, restored.chain);
  await requeueLostChanges(transaction, {held, restored, epochStartRevision});
  await receiveCase(transaction, restored, undefined);
}

/** Removes a case from the device, at once or as soon as its outbox is empty. */
export async function removeCase(transaction: Transaction, caseId: string): Promise<void> {
  await markCopyRemoved(transaction, caseId);
  await refreshCase(transaction, caseId);
}

/** Handles a case that a restored server did not send: it is created again if it is newer. */
export async function recoverMissingCase(
  transaction: Transaction,
  caseId: string,
  epochStartRevision: number,
): Promise<void> {
  const held = (await findCopy(transaction, caseId))?.copy;
  if (!held || held.revision <= epochStartRevision) {
    return removeCase(transaction, caseId);
  }
  await markLostSeals(transaction, held.uprn, await findCurrentChain(transaction, held.uprn));
  await requeueLostChanges(transaction, {held, restored: null, epochStartRevision});
  await deleteCopy(transaction, caseId);
  await freezeOpenEntries(transaction, caseId);
  await refreshCase(transaction, caseId);
}
