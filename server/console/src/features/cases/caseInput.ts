import type {CaseInput as DomainCaseInput} from '@dewmark/domain';
import type {Schemas} from '@/api';

/** Gives each survey the `record` property that the domain's casework functions read. */
export function convertToCaseDetail(caseCopy: Schemas['Case']) {
  return {...caseCopy, surveys: caseCopy.surveys.map(survey => ({...survey, record: survey}))};
}

export type CaseDetail = ReturnType<typeof convertToCaseDetail>;
export type CaseInput = DomainCaseInput<CaseDetail, Schemas['Organisation']>;
