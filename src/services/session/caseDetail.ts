import {
  extractSurveyRecord,
  findNextMilestone,
  getMilestoneState,
  type Milestone,
  type SurveyRecord,
  type SurveyStatus,
  type SurveyStep,
} from '@dewmark/domain';
import type {Case, CaseEvent, Survey} from '../api/types';
import {getSyncState, type SyncState} from '../storage/caseQueries';
import {getSurveyId, type OutboxEntry} from '../storage/outbox';
import type {Reader} from '../storage/store';
import {
  findSurveyCaseId,
  listSurveyStates,
  type DraftNotice,
  type SurveyState,
} from '../storage/surveyStates';
import {findNewestVersion, findSurvey, loadCaseView, type CaseView} from '../sync/caseView';
import {filterSurveyEntries, isSealEntry} from '../sync/outboxItems';
import {ActionError} from './actionError';

export interface SurveyDetail extends Omit<Survey, keyof SurveyRecord | 'status'> {
  id: string;
  /** For a sealed survey, parsed from the `canonicalJson` that this device first received. */
  record: SurveyRecord;
  status: SurveyStatus;
  /** True for a sealed survey that has no sealed correction. Only that one can be corrected. */
  isNewestVersion: boolean;
  /** A correction of this survey that is not sealed yet. */
  pendingCorrectionId: string | null;
  /** Where the wizard was left on this device. */
  step: SurveyStep;
  notice: DraftNotice | null;
}

export type CaseEventDetail = CaseEvent & {
  /** True until the server has acknowledged the event. */
  isPending: boolean;
};

/** The last server copy of a case, with this device's unsent changes applied. */
export interface CaseDetail extends Omit<Case, 'events' | 'surveys'> {
  /** An open emergency clock, or else the open milestone that is due first. */
  nextMilestone: Milestone | null;
  events: CaseEventDetail[];
  /** Sealed surveys in chain order, then the others. */
  surveys: SurveyDetail[];
  syncState: SyncState;
}

function getSurveyStatus(survey: Survey, entries: readonly OutboxEntry[]): SurveyStatus {
  const seal = filterSurveyEntries(entries, survey.id).find(isSealEntry);
  if (survey.status === 'sealed' || !seal) {
    return survey.status;
  }
  const hasFailedItem = entries.some(
    ({state, item}) => state === 'failed' && getSurveyId(item) === survey.id,
  );
  if (hasFailedItem || seal.state === 'refused') {
    return 'sealFailed';
  }
  return seal.state === 'sent' ? 'sealing' : 'finalised';
}

function buildSurveyDetail(
  survey: Survey,
  {current, entries}: CaseView,
  states: readonly SurveyState[],
): SurveyDetail {
  const {id, uprn, version, createdBy, sealHash, prevSealHash, sealedAt} = survey;
  const state = states.find(candidate => candidate.id === id);
  const status = getSurveyStatus(survey, entries);
  const pendingCorrection = current.surveys.find(
    other => other.parentId === id && other.status === 'draft',
  );
  return {
    id,
    uprn,
    version,
    createdBy,
    sealHash,
    prevSealHash,
    sealedAt,
    record: extractSurveyRecord(survey),
    status,
    isNewestVersion: status === 'sealed' && findNewestVersion(current.surveys, survey) === survey,
    pendingCorrectionId: pendingCorrection?.id ?? null,
    step: state?.step ?? 'property',
    notice: (status === 'draft' && state?.notice) || null,
  };
}

export async function loadCaseDetail(reader: Reader, caseId: string): Promise<CaseDetail | null> {
  const view = await loadCaseView(reader, caseId);
  if (!view) {
    return null;
  }
  const {current, entries} = view;
  const states = await listSurveyStates(reader, caseId);
  const pendingIds = new Set(entries.map(({item}) => item.entityId));
  const milestones = current.milestones.map(milestone => ({
    ...milestone,
    state: getMilestoneState(milestone, reader.now, reader.organisation.bankHolidays),
  }));
  return {
    ...current,
    milestones,
    nextMilestone: findNextMilestone(milestones),
    events: current.events.map(event => ({...event, isPending: pendingIds.has(event.id)})),
    surveys: current.surveys.map(survey => buildSurveyDetail(survey, view, states)),
    syncState: await getSyncState(reader, caseId),
  };
}

export async function loadSurveyDetail(
  reader: Reader,
  surveyId: string,
): Promise<SurveyDetail | null> {
  const caseId = await findSurveyCaseId(reader, surveyId);
  const caseDetail = caseId === null ? null : await loadCaseDetail(reader, caseId);
  return caseDetail?.surveys.find(survey => survey.id === surveyId) ?? null;
}

export async function requireCaseView(reader: Reader, caseId: string): Promise<CaseView> {
  const view = await loadCaseView(reader, caseId);
  if (!view) {
    throw new ActionError(
      'caseNotFound',
      'This case is no longer on this device. It may have been reassigned.',
    );
  }
  return view;
}

export async function requireSurvey(reader: Reader, surveyId: string) {
  const caseId = await findSurveyCaseId(reader, surveyId);
  const view = caseId === null ? null : await loadCaseView(reader, caseId);
  const survey = findSurvey(view, surveyId);
  if (!view || !survey) {
    throw new ActionError(
      'surveyNotFound',
      'This survey is no longer on this device. It may have been discarded, or its case reassigned.',
    );
  }
  return {view, survey: buildSurveyDetail(survey, view, [])};
}
