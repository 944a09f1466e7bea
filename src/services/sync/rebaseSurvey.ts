import {
  createCorrection,
  createSurveyRecord,
  extractSurveyRecord,
  isDeepEqual,
  mergeRecord,
  type SurveyRecord,
} from '@dewmark/domain';
import type {Survey} from '../api/types';
import {deleteEntries} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import type {DraftNotice} from '../storage/surveyStates';
import {findNewestVersion, findSurvey, loadCaseView} from './caseView';
import {enqueueDiscard, enqueueNewDraft, flagForReview} from './enqueue';
import {filterSurveyEntries, type SurveyItem} from './outboxItems';

const DEFAULT_CORRECTION_REASON =
  'Changes made on a second device while this survey was being sealed.';

/** Gives `record` the fields that identify `target`, so that only their content can differ. */
function copyIdentity(record: SurveyRecord, target: SurveyRecord): SurveyRecord {
  const {id, parentId, correctionReason, startedAt, finalisedAt} = target;
  return {...extractSurveyRecord(record), id, parentId, correctionReason, startedAt, finalisedAt};
}

function applyChange(
  target: SurveyRecord,
  baseRecord: SurveyRecord | null,
  record: SurveyRecord,
): SurveyRecord {
  return mergeRecord(
    baseRecord && copyIdentity(baseRecord, target),
    copyIdentity(record, target),
    target,
  ).record;
}

function applyItem(target: SurveyRecord, item: SurveyItem): SurveyRecord {
  switch (item.op) {
    case 'upsert':
      return applyChange(target, item.baseRecord, item.record);
    case 'seal':
      if (item.lostSeal) {
        // No upsert carries a lost seal's values, so they are applied here, and nothing is deleted.
        return applyChange(target, createSurveyRecord(target), item.record);
      }
      // The other device's seal can omit rooms and photos that the server had already accepted from
      // this one. Merging `target` onto the finalised survey adds those, and changes no value.
      return applyChange(copyIdentity(item.record, target), createSurveyRecord(target), target);
    case 'delete':
      return target;
  }
}

function buildNotice(survey: Survey, newest: Survey): DraftNotice {
  const isSealed = survey.status === 'sealed';
  const cause = `${newest.createdBy.displayName} sealed version ${newest.version} on another device before your ${isSealed ? 'changes were' : 'correction was'} sent.`;
  return {
    reason: isSealed ? 'alreadySealed' : 'parentSuperseded',
    message: `${cause} Your changes are kept in this new correction. Check it, then finalise it.`,
    details: [],
    photoIds: [],
  };
}

/**
 * Moves the queued changes of a survey that was sealed elsewhere, or whose parent was corrected
 * elsewhere, into a new correction of the newest version. Resolves to false, and changes nothing,
 * if that version is not on this device.
 */
export async function rebaseSurvey(
  transaction: Transaction,
  caseId: string,
  surveyId: string,
): Promise<boolean> {
  const view = await loadCaseView(transaction, caseId);
  const survey = findSurvey(view, surveyId);
  const origin = survey?.status === 'draft' ? findSurvey(view, survey.parentId) : survey;
  if (!view || !survey || !origin) {
    return false;
  }
  const newest = findNewestVersion(view.current.surveys, origin);
  if (newest.id === survey.parentId) {
    return false;
  }

  const entries = filterSurveyEntries(view.entries, surveyId);
  const unchangedCorrection = createCorrection(newest, {
    id: transaction.createId(),
    reason: survey.correctionReason ?? DEFAULT_CORRECTION_REASON,
    startedAt: transaction.now,
  });
  const correction =
    survey.status === 'sealed'
      ? entries.map(entry => entry.item).reduce(applyItem, unchangedCorrection)
      : applyChange(unchangedCorrection, origin, survey);

  await deleteEntries(transaction, entries);
  if (survey.status === 'draft' || !isDeepEqual(correction, unchangedCorrection)) {
    await enqueueNewDraft(transaction, correction);
    await flagForReview(transaction, correction.id, buildNotice(survey, newest));
  }
  await enqueueDiscard(transaction, caseId, surveyId);
  return true;
}
