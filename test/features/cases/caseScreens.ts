import type {CaseRecord, Role, SurveyRecord} from '@dewmark/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {NewCaseEvent} from '../../../src/services/session';
import {addRequiredContent, buildCaseRecord} from '../../support/builders';
import {createSignedInApp, pressButton} from '../../support/ui/renderApp';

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

export async function pressControl(role: 'radio' | 'checkbox' | 'switch', name: string | RegExp) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  const textInput = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(textInput, text));
}

/** `value` is "YYYY-MM-DD" for a date field and "HH:mm" for a time field. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await act(async () => fireEvent.changeText(screen.getByTestId('datePicker'), value));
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
