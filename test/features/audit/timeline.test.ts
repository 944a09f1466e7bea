import {buildTimeline} from '@dewmark/domain';
import type {NewCaseEvent} from '../../../src/services/session';
import {setReasons, TEST_NOW} from '../../support/builders';
import {
  createTestBed,
  createTestBedWithDraft,
  createTestBedWithSealedSurvey,
} from '../../support/testBed';
import {requireValue, type TestDevice} from '../../support/testDevice';

const INSPECTION_REQUEST: NewCaseEvent = {
  type: 'inspectionRequested',
  occurredAt: TEST_NOW,
  note: '',
};

async function getTimeline({session}: TestDevice, caseId: string) {
  return buildTimeline(requireValue(await session.cases.getCase(caseId)));
}

test('lists a seal and the creation of the case once each, newest first', async () => {
  const {device, caseId} = await createTestBedWithSealedSurvey();
  const caseDetail = requireValue(await device.session.cases.getCase(caseId));
  const auditEvents = (['caseCreated', 'surveySealed'] as const).map(action => ({
    id: action,
    caseId,
    at: TEST_NOW,
    actor: null,
    action,
    detail: '',
    changes: [],
  }));

  expect(buildTimeline({...caseDetail, auditEvents})).toMatchObject([
    {survey: {version: 1}},
    {title: 'Case reported'},
  ]);
});

test('compares a correction with its parent, field by field', async () => {
  const {device, caseId, surveyId} = await createTestBedWithSealedSurvey();
  const correctionId = await device.session.surveys.startCorrection(surveyId, 'Cause confirmed');
  await device.session.surveys.editSurvey(correctionId, setReasons('Slipped slate'));
  await device.sealSurvey(correctionId);

  const timeline = await getTimeline(device, caseId);

  expect(timeline.find(({id}) => id === correctionId)?.changes).toEqual([
    {label: 'Finding · Reasons', before: null, after: 'Slipped slate'},
  ]);
});

test('shows the value that a conflicting edit overwrote', async () => {
  const {device, addLeadDevice, caseId, surveyId} = await createTestBedWithDraft();
  const leadDevice = await addLeadDevice();
  await leadDevice.session.surveys.editSurvey(surveyId, setReasons('Condensation'));
  await device.session.surveys.editSurvey(surveyId, setReasons('Slipped slate'));
  await leadDevice.sync();
  await device.sync();

  const timeline = await getTimeline(device, caseId);

  expect(timeline.flatMap(entry => entry.changes ?? [])).toEqual([
    {label: 'Finding · Reasons', before: 'Condensation', after: 'Slipped slate'},
  ]);
});

test('shows a void on its target instead of as an entry of its own', async () => {
  const {device} = await createTestBed();
  const caseId = await device.createCase();
  await device.session.cases.recordEvents(caseId, [INSPECTION_REQUEST]);
  const eventId = requireValue((await getTimeline(device, caseId))[0]).id;

  await device.session.cases.recordEvents(caseId, [
    {type: 'eventVoided', occurredAt: TEST_NOW, eventId, reason: 'Wrong case'},
  ]);

  expect(await getTimeline(device, caseId)).toMatchObject([
    {
      title: 'Inspection requested',
      voidNote: 'Voided on 11 Jan 2027, 10:00 by Sam Okafor, Surveyor: Wrong case',
    },
    {title: 'Case reported'},
  ]);
});

test('flags an event with a timing problem, and one that is not sent', async () => {
  const {device} = await createTestBed();
  const caseId = await device.createCase();
  await device.session.cases.recordEvents(caseId, [INSPECTION_REQUEST]);
  const caseDetail = requireValue(await device.session.cases.getCase(caseId));
  const events = caseDetail.events.map(event => ({...event, timingProblem: 'inFuture' as const}));

  const [entry] = buildTimeline({...caseDetail, events});

  expect(entry).toMatchObject({flags: [{label: 'Dated in the future'}, {label: 'Not sent yet'}]});
});
