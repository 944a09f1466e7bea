import type {SurveyRecord} from '@dewmark/domain';
import type {Case} from '../../src/modules/cases/schemas';
import {buildFinalisedSurvey, VISITED_AT} from '../support/builders';
import {requireSuccess} from '../support/client';
import {createAssignedCase} from '../support/organisation';
import type {TestServer} from '../support/server';
import {tamperWithSeals} from '../support/tampering';

export const INVESTIGATION = {
  type: 'investigationCompleted',
  outcome: 'significantHazard',
  findings: 'The bathroom fan has failed.',
};

/** Creates an assigned case, with functions that add to it as its surveyor. */
export async function createDocumentCase(server: TestServer) {
  const fixture = await createAssignedCase(server);
  const {surveyor, caseId} = fixture;

  async function recordEvent(fields: object) {
    const event = {occurredAt: VISITED_AT, ...fields};
    return requireSuccess(await surveyor.post<Case>(`/cases/${caseId}/events`, event));
  }

  async function sealSurvey(fields: Partial<SurveyRecord> = {}, photoBytes?: Buffer) {
    const survey = buildFinalisedSurvey(caseId, fields);
    const {sealHash} = await surveyor.sealSurvey(survey, photoBytes);
    return {survey, sealHash, reportPath: `/surveys/${survey.id}/report`};
  }

  return {
    ...fixture,
    recordEvent,
    sealSurvey,
    lettersPath: `/cases/${caseId}/letters`,
    bundlePath: `/cases/${caseId}/evidence-bundle`,
  };
}

export function replaceSealHash(server: TestServer, surveyId: string): Promise<void> {
  return tamperWithSeals(server, database =>
    database
      .updateTable('seals')
      .set({sealHash: '0'.repeat(64)})
      .where('surveyId', '=', surveyId)
      .execute(),
  );
}
