import {
  createSurveyRecord,
  describeConflicts,
  diffSurveys,
  extractSurveyRecord,
  mergeRecord,
  recomputeSurvey,
  type SurveyRecord,
} from '@dewmark/domain';
import {ApiError} from '../../http/errors';
import {appendAuditEvent, auditConflicts} from '../audit/service';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';
import type {Actor} from '../users/schemas';
import type {Survey} from './schemas';
import {findSurvey, isSurveySealed, putSurvey, removeSurvey} from './surveyList';

export interface SurveyEdit {
  /** The server's draft as the device last saw it, or null for a survey that it created. */
  baseRecord: SurveyRecord | null;
  record: SurveyRecord;
  author: Actor;
}

function createDraft(change: CaseChange, caseCopy: Case, {record, author}: SurveyEdit): Case {
  // A restored server may not have the parent yet. Sealing sets the final version.
  const parentVersion = record.parentId ? (findSurvey(caseCopy, record.parentId)?.version ?? 1) : 0;
  const draft: Survey = {
    ...recomputeSurvey(record),
    uprn: caseCopy.uprn,
    version: parentVersion + 1,
    status: 'draft',
    createdBy: author,
    sealHash: null,
    prevSealHash: null,
    sealedAt: null,
  };
  return appendAuditEvent(change, putSurvey(caseCopy, draft), {
    action: 'surveyStarted',
    detail: record.parentId ? 'Correction started.' : 'Survey started.',
  });
}

/** Merges an edit into the draft. An edit to a draft that was deleted meanwhile restores it. */
export function upsertDraft(change: CaseChange, caseCopy: Case, edit: SurveyEdit): Case {
  if (isSurveySealed(caseCopy, edit.record.id)) {
    throw new ApiError('survey_already_sealed');
  }
  const survey = findSurvey(caseCopy, edit.record.id);
  if (!survey) {
    return createDraft(change, caseCopy, edit);
  }
  const merge = mergeRecord(edit.baseRecord, edit.record, extractSurveyRecord(survey));
  const edited = putSurvey(caseCopy, {...survey, ...merge.record});
  return auditConflicts(change, edited, describeConflicts(merge));
}

/** Deletes a draft and audits its values, unless it was edited or sealed after `baseRecord`. */
export function deleteDraft(
  change: CaseChange,
  caseCopy: Case,
  surveyId: string,
  baseRecord: SurveyRecord | null,
): Case {
  const survey = findSurvey(caseCopy, surveyId);
  if (!survey) {
    return caseCopy;
  }
  const wasEdited = baseRecord !== null && diffSurveys(baseRecord, survey).length > 0;
  if (survey.status === 'sealed' || wasEdited) {
    return appendAuditEvent(change, caseCopy, {
      action: 'surveyDiscardIgnored',
      detail:
        'A discarded draft was kept, because it had been changed or sealed on another device.',
    });
  }
  return appendAuditEvent(change, removeSurvey(caseCopy, surveyId), {
    action: 'surveyDiscarded',
    detail: 'Draft survey discarded.',
    changes: diffSurveys(survey, createSurveyRecord(survey)),
  });
}
