import {compareInstants, type SurveyRecord} from '@dewmark/domain';
import type {CaseDetail, Organisation} from '../../services/session';

type FinalisedSurvey = SurveyRecord & {finalisedAt: string};

export function findLastFinalisedSurvey({surveys}: CaseDetail): FinalisedSurvey | undefined {
  return surveys
    .map(survey => survey.record)
    .filter((record): record is FinalisedSurvey => record.finalisedAt !== null)
    .sort((first, second) => compareInstants(first.finalisedAt, second.finalisedAt))
    .at(-1);
}

/** Returns the argument of the domain's workflow, validation and letter functions. */
export function buildCaseInput(caseDetail: CaseDetail, organisation: Organisation, now: string) {
  const {events, clockDefaults, surveys} = caseDetail;
  return {
    caseRecord: caseDetail,
    events,
    clockDefaults,
    organisation,
    bankHolidays: organisation.bankHolidays,
    now,
    surveyIds: surveys.map(survey => survey.id),
    hasSealedSurvey: surveys.some(survey => survey.status === 'sealed'),
    lastSurveyFinalisedAt: findLastFinalisedSurvey(caseDetail)?.finalisedAt ?? null,
  };
}

export type CaseInput = ReturnType<typeof buildCaseInput>;
