import type {ClockDefaults} from '../../organisation/types';
import type {SurveyRecord, SurveyStatus} from '../../survey/types';
import {compareInstants} from '../../time';
import type {CaseEventRecord} from '../events';
import type {LetterOrganisation} from '../letters/letter';
import type {Milestone} from '../milestone';
import type {CaseRecord} from '../types';

export interface CaseworkSurvey {
  id: string;
  status: SurveyStatus;
  sealedAt: string | null;
  record: SurveyRecord;
}

/** The parts of a whole case that the app's and the console's copies have in common. */
export interface CaseworkCase extends CaseRecord {
  clockDefaults: ClockDefaults;
  milestones: readonly Milestone[];
  events: readonly CaseEventRecord[];
  surveys: readonly CaseworkSurvey[];
}

type CaseworkOrganisation = LetterOrganisation & {bankHolidays: readonly string[]};
type FinalisedSurvey = SurveyRecord & {finalisedAt: string};

/** The argument of every workflow, validation and letter function. */
export interface CaseInput<
  Case extends CaseworkCase = CaseworkCase,
  Organisation extends CaseworkOrganisation = CaseworkOrganisation,
> {
  caseRecord: Case;
  events: Case['events'];
  clockDefaults: ClockDefaults;
  organisation: Organisation;
  bankHolidays: readonly string[];
  now: string;
  surveyIds: string[];
  hasSealedSurvey: boolean;
  lastSurveyFinalisedAt: string | null;
}

export function findLastFinalisedSurvey({surveys}: CaseworkCase): FinalisedSurvey | undefined {
  return surveys
    .map(survey => survey.record)
    .filter((record): record is FinalisedSurvey => record.finalisedAt !== null)
    .sort((first, second) => compareInstants(first.finalisedAt, second.finalisedAt))
    .at(-1);
}

export function buildCaseInput<
  Case extends CaseworkCase,
  Organisation extends CaseworkOrganisation,
>(caseRecord: Case, organisation: Organisation, now: string): CaseInput<Case, Organisation> {
  const {events, clockDefaults, surveys} = caseRecord;
  return {
    caseRecord,
    events,
    clockDefaults,
    organisation,
    bankHolidays: organisation.bankHolidays,
    now,
    surveyIds: surveys.map(survey => survey.id),
    hasSealedSurvey: surveys.some(survey => survey.status === 'sealed'),
    lastSurveyFinalisedAt: findLastFinalisedSurvey(caseRecord)?.finalisedAt ?? null,
  };
}
