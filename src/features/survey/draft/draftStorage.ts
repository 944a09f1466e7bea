import type {Session} from '../../../services/session';
import type {DraftContent, WizardPosition} from './draftSlice';

const SELECTIONS_SETTING_KEY = 'wizardSelections';

/** Kept for the most recently used draft only. */
type StoredSelections = Pick<WizardPosition, 'selections'> & {surveyId: string};

export async function loadDraftContent(session: Session, surveyId: string): Promise<DraftContent> {
  const survey = await session.surveys.getSurvey(surveyId);
  const caseDetail = survey && (await session.cases.getCase(survey.record.caseId));
  if (!survey || !caseDetail) {
    return {status: 'removed'};
  }
  if (survey.status !== 'draft') {
    return {status: 'locked', pendingCorrectionId: survey.pendingCorrectionId};
  }
  const {record, version, notice} = survey;
  const previousSurvey = record.previousSurveyId
    ? await session.surveys.getSurvey(record.previousSurveyId)
    : null;
  return {
    status: 'open',
    record,
    version,
    notice,
    address: caseDetail.address,
    caseHazardTypes: caseDetail.hazardTypes,
    previousRecord: previousSurvey?.record ?? null,
  };
}

export async function loadPosition(session: Session, surveyId: string): Promise<WizardPosition> {
  const survey = await session.surveys.getSurvey(surveyId);
  const stored = await session.settings.getSetting<StoredSelections>(SELECTIONS_SETTING_KEY);
  return {
    step: survey?.step ?? 'property',
    selections: stored?.surveyId === surveyId ? stored.selections : {},
  };
}

/** Never rejects: a position holds no survey content, so a failed write must not stop the user. */
export async function savePosition(
  session: Session,
  surveyId: string,
  {step, selections}: WizardPosition,
): Promise<void> {
  const stored: StoredSelections = {surveyId, selections};
  await Promise.allSettled([
    session.surveys.saveStep(surveyId, step),
    session.settings.saveSetting(SELECTIONS_SETTING_KEY, stored),
  ]);
}
