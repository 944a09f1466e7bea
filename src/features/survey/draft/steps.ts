import {
  CONCLUSION_ITEM_ID,
  CONTEXT_FIELD_LABELS,
  findMissingItems,
  findUnansweredContextFields,
  getKeys,
  listSurveyHazards,
  SURVEY_STEP_LABELS,
  type SurveyRecord,
  type SurveyStep,
} from '@dewmark/domain';
import type {OpenDraft} from './draftSlice';

export const SURVEY_STEPS = getKeys(SURVEY_STEP_LABELS);

/** `incomplete` means that the step has content, and something in it blocks finalising. */
export type StepProgress = 'empty' | 'incomplete' | 'complete';

const CONTENT_CHECKS: Record<SurveyStep, (record: SurveyRecord) => boolean> = {
  property: record =>
    findUnansweredContextFields(record).every(label => label === CONTEXT_FIELD_LABELS.weather),
  rooms: record => record.rooms.length > 0,
  readings: record => record.readings.length + record.moistureReadings.length > 0,
  fabric: record => record.fabricElements.length > 0,
  hazards: record => record.hazardScores.length > 0,
  review: () => false,
};

/** Returns undefined before the first step and after the last. */
export function getAdjacentStep(step: SurveyStep, offset: 1 | -1): SurveyStep | undefined {
  return SURVEY_STEPS[SURVEY_STEPS.indexOf(step) + offset];
}

export function listStepProgress({
  record,
  caseHazardTypes,
}: OpenDraft): {step: SurveyStep; progress: StepProgress}[] {
  const blockedSteps = new Set(findMissingItems(record, caseHazardTypes).map(item => item.step));
  return SURVEY_STEPS.map(step => {
    const progress = blockedSteps.has(step) ? 'incomplete' : 'complete';
    return {step, progress: CONTENT_CHECKS[step](record) ? progress : 'empty'};
  });
}

/** A step that is laid out as a list and the form of one of its items. */
export type ListStep = Exclude<SurveyStep, 'property' | 'review'>;

export function isListStep(step: SurveyStep): step is ListStep {
  return step !== 'property' && step !== 'review';
}

export function listItemIds({record, caseHazardTypes}: OpenDraft, step: ListStep): string[] {
  switch (step) {
    case 'rooms':
      return record.rooms.map(({id}) => id);
    case 'readings':
      return [...record.readings, ...record.moistureReadings].map(({id}) => id);
    case 'fabric':
      return record.fabricElements.map(({id}) => id);
    case 'hazards':
      return [...listSurveyHazards(record, caseHazardTypes), CONCLUSION_ITEM_ID];
  }
}
