import type {Schemas} from '@/api';
import type {CaseDetail} from '@/features/cases';

export interface SealedSurvey {
  entry: Schemas['ChainEntry'];
  /** Undefined when the sealed document is damaged. */
  survey: Schemas['Survey'] | undefined;
}

/** Returns the case's own seals, newest first. */
export function listSealedSurveys({id, chain, surveys}: CaseDetail): SealedSurvey[] {
  return chain
    .filter(entry => entry.caseId === id)
    .map(entry => ({entry, survey: surveys.find(survey => survey.id === entry.surveyId)}))
    .reverse();
}

export function isSuperseded({surveys}: CaseDetail, surveyId: string): boolean {
  return surveys.some(({parentId, status}) => parentId === surveyId && status === 'sealed');
}
