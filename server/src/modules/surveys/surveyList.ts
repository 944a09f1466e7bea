import {compareInstants} from '@dewmark/domain';
import type {Case} from '../cases/schemas';
import type {Survey} from './schemas';

/** Oldest first, in the same order on every read. */
export function sortSurveys(surveys: Survey[]): Survey[] {
  return surveys.toSorted(
    (first, second) =>
      compareInstants(first.startedAt, second.startedAt) ||
      first.version - second.version ||
      first.id.localeCompare(second.id),
  );
}

export function countSealedSurveys(surveys: Survey[]): number {
  return surveys.filter(survey => survey.status === 'sealed').length;
}

/** Asks the chain, because a seal whose document is damaged has no entry in `surveys`. */
export function isSurveySealed(caseCopy: Case, surveyId: string): boolean {
  return caseCopy.chain.some(entry => entry.surveyId === surveyId);
}

export function findSurvey(caseCopy: Case, surveyId: string | null): Survey | undefined {
  return caseCopy.surveys.find(survey => survey.id === surveyId);
}

export function removeSurvey(caseCopy: Case, surveyId: string): Case {
  return {...caseCopy, surveys: caseCopy.surveys.filter(survey => survey.id !== surveyId)};
}

/** Adds `survey`, or replaces the one with its id. */
export function putSurvey(caseCopy: Case, survey: Survey): Case {
  return {
    ...caseCopy,
    surveys: sortSurveys([...removeSurvey(caseCopy, survey.id).surveys, survey]),
  };
}
