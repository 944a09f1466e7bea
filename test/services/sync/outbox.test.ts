import {createObservation, createRoom, removeRoom} from '@dewmark/domain';
import {addRoom, setReasons} from '../../support/builders';
import {PUSH} from '../../support/fakeTransport';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';

test('counts a new case with its survey and two photos as 1 record and 2 photos', async () => {
  const {device} = await createTestBed();

  await device.createFinalisedSurvey(await device.createCase(), {photoCount: 2});

  expect(device.getSummary()).toMatchObject({
    recordCount: 1,
    photoCount: 2,
    queuedCases: [{address: '14 Mill Lane, Halifax, HX1 2AB', photoCount: 2, sealCount: 1}],
  });
});

test('seals a survey that was finalised offline before a restart', async () => {
  const {device} = await createTestBed();
  device.transport.isConnected = false;
  const surveyId = await device.createFinalisedSurvey(await device.createCase(), {photoCount: 2});
  await device.restart();

  device.transport.isConnected = true;
  await device.sync();

  expect(await device.getSurvey(surveyId)).toMatchObject({status: 'sealed', version: 1});
  expect(device.getSummary()).toMatchObject({recordCount: 0, photoCount: 0, lastError: null});
});

test('coalesces edits of one survey into one item until it is sent', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  await device.session.surveys.editSurvey(surveyId, setReasons('M'));
  await device.session.surveys.editSurvey(surveyId, setReasons('Mould'));

  expect(device.getSummary().queuedCases).toMatchObject([{changeCount: 1}]);
});

describe.each([
  {description: 'a new value', laterValue: 'Second'},
  {description: 'the old value', laterValue: ''},
])('a field that is set to $description', ({laterValue}) => {
  test('reaches the server when the earlier push was in flight', async () => {
    const {device, surveyId, getServerSurvey} = await createTestBedWithDraft();
    await device.session.surveys.editSurvey(surveyId, setReasons('First'));
    const heldPush = device.transport.holdNextRequest(PUSH);
    const run = device.sync();
    const releasePush = await heldPush;

    await device.session.surveys.editSurvey(surveyId, setReasons(laterValue));
    releasePush();
    await run;

    expect(getServerSurvey().conclusion.reasons).toBe(laterValue);
  });

  test('reaches the server when the earlier push was not acknowledged', async () => {
    const {device, surveyId, getServerSurvey} = await createTestBedWithDraft();
    await device.session.surveys.editSurvey(surveyId, setReasons('First'));
    device.transport.loseNextResponse(PUSH);
    await device.sync();

    await device.session.surveys.editSurvey(surveyId, setReasons(laterValue));
    await device.sync();

    expect(getServerSurvey().conclusion.reasons).toBe(laterValue);
  });
});

test('keeps a room deleted when a pull arrives before the push', async () => {
  const {device, surveyId, addLeadDevice} = await createTestBedWithDraft();
  const leadDevice = await addLeadDevice();
  await device.session.surveys.editSurvey(surveyId, record => removeRoom(record, 'bedroom'));
  await leadDevice.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));
  await leadDevice.sync();

  device.transport.refuseNextRequest(PUSH, 'internal_error');
  await device.sync();

  expect((await device.getSurvey(surveyId)).record.rooms).toMatchObject([{name: 'Kitchen'}]);
});

test('audits a value that it overwrites, although a pull delivered that value first', async () => {
  const {device, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
  const leadDevice = await addLeadDevice();
  await device.session.surveys.editSurvey(surveyId, setReasons('From the surveyor'));
  await leadDevice.session.surveys.editSurvey(surveyId, setReasons('From the lead'));
  await leadDevice.sync();

  await device.sync();

  expect((await device.getCase(caseId)).auditEvents).toMatchObject([
    {
      action: 'conflictOverwritten',
      changes: [{before: 'From the lead', after: 'From the surveyor'}],
    },
  ]);
});

test.each([
  {reply: 'a Wi-Fi login page with 200', status: 200, body: '<html>Sign in to Guest Wi-Fi</html>'},
  {reply: 'truncated JSON', status: 200, body: '{"acceptedItemIds":["'},
  {reply: 'JSON that acknowledges nothing', status: 200, body: '{"acceptedItemIds":[]}'},
  {reply: 'an empty body', status: 200, body: ''},
  {reply: 'a proxy’s HTML 413', status: 413, body: '<html>Request Entity Too Large</html>'},
])('dequeues nothing when the reply is $reply', async ({status, body}) => {
  const {device} = await createTestBed();
  await device.createCase();
  device.transport.interceptNext(PUSH, async () => new Response(body, {status}));

  await device.sync();

  expect(device.getSummary()).toMatchObject({
    recordCount: 1,
    failedItems: [],
    lastError:
      'The reply was incomplete or did not come from the Dewmark server. This network may need you to sign in.',
  });
});

test('splits the items of one case into pushes of at most 5 MB', async () => {
  const {device, getServerCase} = await createTestBed();
  const caseId = await device.createCase();
  const observations = Array.from({length: 450}, (_, index) => ({
    ...createObservation({id: `${index}`}),
    note: 'x'.repeat(4000),
  }));
  const rooms = [{...createRoom({id: 'hall', name: 'Hall'}), observations}];
  for (let index = 0; index < 3; index += 1) {
    await device.session.surveys.editSurvey(await device.createDraft(caseId), record => ({
      ...record,
      rooms,
    }));
  }

  await device.sync();

  expect(device.transport.countRequests(PUSH)).toBe(2);
  expect(getServerCase(caseId).surveys).toHaveLength(3);
});
