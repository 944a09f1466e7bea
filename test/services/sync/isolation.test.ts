import type {PushRequest} from '../../../src/services/api/types';
import {addRoom} from '../../support/builders';
import {createNetworkError, PUSH, UPLOAD, type SendRequest} from '../../support/fakeTransport';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';

const EMERGENCY = {type: 'emergencyRaised', wasFoundLater: false} as const;

/** Behaves as a proxy whose size limit only a survey exceeds. */
async function refuseSurveys(request: Request, forward: SendRequest): Promise<Response> {
  const {items}: PushRequest = await request.clone().json();
  return items.some(item => item.entity === 'survey')
    ? new Response('<html>Request Entity Too Large</html>', {status: 413})
    : forward(request);
}

test('sends an emergency although every push of the case’s survey fails', async () => {
  const {device, caseId, surveyId, getServerCase} = await createTestBedWithDraft();
  device.transport.interceptNext(PUSH, refuseSurveys);
  device.transport.interceptNext(PUSH, refuseSurveys);
  await device.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));
  await device.sync();

  await device.session.cases.recordEvents(caseId, [EMERGENCY]);
  await device.sync();

  expect(getServerCase(caseId).emergency).toBe(true);
});

test.each([PUSH, UPLOAD])(
  'seals one case’s survey when the connection is reset during another case’s %s',
  async route => {
    const {device, surveyId} = await createTestBedWithDraft();
    await device.addPhoto(surveyId);
    const otherSurveyId = await device.createFinalisedSurvey(await device.createCase());
    device.transport.interceptNext(route, () => Promise.reject(createNetworkError()));

    await device.sync();

    expect((await device.getSurvey(otherSurveyId)).status).toBe('sealed');
  },
);

test('sends an emergency while a photo upload is still in flight', async () => {
  const {device, caseId, surveyId, getServerCase} = await createTestBedWithDraft();
  await device.addPhoto(surveyId);
  const heldUpload = device.transport.holdNextRequest(UPLOAD);
  void device.sync();
  await heldUpload;

  await device.session.cases.recordEvents(caseId, [EMERGENCY]);
  void device.sync();
  await new Promise(resolve =>
    device.session.sync.subscribe(summary => summary.recordCount === 0 && resolve(summary)),
  );

  expect(getServerCase(caseId).emergency).toBe(true);
  expect(device.getSummary().photoCount).toBe(1);
});

test('sends one case when the server fails on another', async () => {
  const {device} = await createTestBed();
  const firstCaseId = await device.createCase();
  const secondCaseId = await device.createCase();
  device.transport.refuseNextRequest(PUSH, 'internal_error');

  await device.sync();

  expect((await device.getCase(firstCaseId)).syncState).toBe('local');
  expect((await device.getCase(secondCaseId)).syncState).toBe('synced');
});
