import type {Database} from '../../db/connection';

export function findSealedSurveyCase(database: Database, orgId: string, surveyId: string) {
  return database
    .selectFrom('seals')
    .select('caseId')
    .where('orgId', '=', orgId)
    .where('surveyId', '=', surveyId)
    .executeTakeFirst();
}
