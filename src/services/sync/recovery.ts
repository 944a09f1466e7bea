import type {OutboxItem, Problem} from '../api/types';
import {deleteEntries, updateEntries, type OutboxEntry} from '../storage/outbox';
import {markPhotosUnsent} from '../storage/photos';
import type {Transaction} from '../storage/store';
import type {DraftNotice} from '../storage/surveyStates';
import {deferEntries, failEntry} from './delivery';
import {withdrawSeal} from './enqueue';
import {explainRefusal} from './explainRefusal';
import {isSealEntry, type SealItem} from './outboxItems';
import {getPhotoName} from './photoReferences';
import {rebaseSurvey} from './rebaseSurvey';
import {refreshCase} from './refreshCase';

/** A refused seal is requested again at once, until this many attempts start its backoff. */
const SEAL_ATTEMPTS_PER_RUN = 5;

export function isVersionConflict({code}: Problem): boolean {
  return code === 'parent_superseded' || code === 'survey_already_sealed';
}

export function buildMissingPhotosNotice({record}: SealItem, photoIds: string[]): DraftNotice {
  return {
    reason: 'photosMissing',
    message:
      'This survey is a draft again because some photos could not be sent. Retake or remove them, or sync the device that took them, then finalise it.',
    details: record.photos
      .filter(photo => photoIds.includes(photo.id))
      .map(photo => getPhotoName(photo, record)),
    photoIds,
  };
}

function buildIncompleteNotice(problem: Problem, item: SealItem): DraftNotice {
  return {
    reason: 'incomplete',
    message: 'The server could not seal this survey, so it is a draft again. Nothing is lost.',
    details: problem.missingItems?.map(({message}) => message) ?? [explainRefusal(problem, item)],
    photoIds: [],
  };
}

function requestSealAgain(
  transaction: Transaction,
  entry: OutboxEntry,
  {title}: Problem,
): Promise<void> {
  const refusedEntry: OutboxEntry = {...entry, state: 'refused'};
  const attemptCount = entry.attemptCount + 1;
  return attemptCount % SEAL_ATTEMPTS_PER_RUN > 0
    ? updateEntries(transaction, [refusedEntry], () => ({attemptCount, nextTryAtMs: null}))
    : deferEntries(transaction, [refusedEntry], `${title}.`);
}

async function recoverMissingPhotos(
  transaction: Transaction,
  entry: OutboxEntry<SealItem>,
  problem: Problem,
): Promise<void> {
  const unavailableIds = await markPhotosUnsent(transaction, problem.photoIds ?? []);
  // A lost seal stays queued, because the device that took the photos may yet send them.
  if (unavailableIds.length > 0 && !entry.item.lostSeal) {
    return withdrawSeal(transaction, entry, buildMissingPhotosNotice(entry.item, unavailableIds));
  }
  await requestSealAgain(transaction, entry, problem);
  await refreshCase(transaction, entry.caseId);
}

/** Resolves the refusal of `entry` where that needs no decision, and otherwise fails it. */
export async function recoverEntry(
  transaction: Transaction,
  entry: OutboxEntry<OutboxItem>,
  problem: Problem,
): Promise<void> {
  const {caseId, item} = entry;
  if (isVersionConflict(problem) && item.op === 'delete') {
    await deleteEntries(transaction, [entry]);
    return refreshCase(transaction, caseId);
  }
  if (isVersionConflict(problem) && (await rebaseSurvey(transaction, caseId, item.entityId))) {
    return;
  }
  if (isSealEntry(entry)) {
    if (problem.code === 'chain_head_changed') {
      return requestSealAgain(transaction, entry, problem);
    }
    if (problem.code === 'photos_missing') {
      return recoverMissingPhotos(transaction, entry, problem);
    }
    if (problem.status === 422) {
      return withdrawSeal(transaction, entry, buildIncompleteNotice(problem, entry.item));
    }
  }
  return failEntry(transaction, entry, explainRefusal(problem, item));
}
