import type {CaseRecord, Role, SurveyRecord} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import type {NewCaseEvent} from '../../../src/services/session';
import {addRequiredContent, buildCaseRecord} from '../builders';
import {pressButton} from './interactions';
import {createSignedInApp} from './renderApp';

interface CaseAppOptions {
  role?: Role;
  fields?: Partial<CaseRecord>;
  events?: NewCaseEvent[];
}

/** Returns a signed-in app that holds one case at 14 Mill Lane, and is not rendered yet. */
export async function createAppWithCase({role, fields, events}: CaseAppOptions = {}) {
  const app = await createSignedInApp(role);
  const {cases, surveys, sync} = app.session;
  const caseId = await cases.createCase(buildCaseRecord(fields), events);
  return {
    ...app,
    caseId,
    tenant: app.server.tenants.get(app.organisation.orgCode)!,
    getCase: async () => (await cases.getCase(caseId))!,
    async sealSurvey(content: Partial<SurveyRecord> = {}): Promise<string> {
      const surveyId = await surveys.startSurvey(caseId);
      await surveys.editSurvey(surveyId, record => ({...addRequiredContent(record), ...content}));
      await surveys.finaliseSurvey(surveyId);
      await sync.syncNow();
      return surveyId;
    },
    async renderCaseDetail() {
      await app.renderApp();
      await pressButton(/14 Mill Lane/);
      await screen.findByText('Milestones');
    },
  };
}

export async function openCaseDetail(options?: CaseAppOptions) {
  const app = await createAppWithCase(options);
  await app.renderCaseDetail();
  return app;
}

export async function chooseMoreAction(name: RegExp): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

/** Resolves once the form has closed and Case detail shows. */
export async function saveForm(buttonName = 'Save'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByText('Milestones');
}

/** Completed on Friday 8 January 2027. */
export function buildInvestigation(
  fields: Partial<Extract<NewCaseEvent, {type: 'investigationCompleted'}>> = {},
): NewCaseEvent {
  return {
    type: 'investigationCompleted',
    occurredAt: '2027-01-08T11:00:00.000Z',
    outcome: 'significantHazard',
    hazardTypes: ['mould'],
    findings: 'Mould on the north wall.',
    needsFurtherInvestigation: false,
    workItems: [],
    surveyId: null,
    ...fields,
  };
}
