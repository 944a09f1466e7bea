import {addRoom, setReasons} from '../../support/builders';
import {PUSH} from '../../support/fakeTransport';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';
import {requireValue} from '../../support/testDevice';

async function createFailedSurveyEdit() {
  const testBed = await createTestBedWithDraft();
  const {device, surveyId} = testBed;
  await device.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));
  device.transport.refuseNextItem('validation_failed');
  await device.sync();
  return {...testBed, failedItem: requireValue(device.getSummary().failedItems[0])};
}

async function createFailedNewCase() {
  const {device} = await createTestBed();
  const caseId = await device.createCase();
  await device.createFinalisedSurvey(caseId, {photoCount: 1});
  device.transport.refuseNextItem('validation_failed');
  await device.sync();
  return {device, caseId, failedItem: requireValue(device.getSummary().failedItems[0])};
}

test('describes a refused item with its address, cause and ways out', async () => {
  const {failedItem} = await createFailedSurveyEdit();

  expect(failedItem).toMatchObject({
    address: '14 Mill Lane, Halifax, HX1 2AB',
    title: 'Survey changes',
    explanation: 'The server did not accept one of the values. Check what was entered.',
    actions: ['retry', 'edit', 'discard'],
  });
});

test('keeps the data of a failed item and does not send it again by itself', async () => {
  const {device, caseId} = await createFailedSurveyEdit();

  await device.sync();

  expect(await device.getCase(caseId)).toMatchObject({
    syncState: 'failed',
    surveys: [{record: {rooms: [{name: 'Bedroom'}, {name: 'Kitchen'}]}}],
  });
});

test('sends a failed item again on retry', async () => {
  const {device, failedItem, getServerSurvey} = await createFailedSurveyEdit();

  await device.session.sync.retryItem(failedItem.id);

  expect(getServerSurvey().rooms).toHaveLength(2);
});

test('replaces a failed item with a later edit, which also carries the failed change', async () => {
  const {device, surveyId, getServerSurvey} = await createFailedSurveyEdit();

  await device.session.surveys.editSurvey(surveyId, setReasons('Corrected'));
  await device.sync();

  expect(getServerSurvey()).toMatchObject({
    rooms: [{name: 'Bedroom'}, {name: 'Kitchen'}],
    conclusion: {reasons: 'Corrected'},
  });
});

test('replaces a refused item with an edit that was made before the refusal arrived', async () => {
  const {device, surveyId, getServerSurvey} = await createTestBedWithDraft();
  await device.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));
  device.transport.refuseNextRequest(PUSH, 'internal_error');
  await device.sync();
  await device.session.surveys.editSurvey(surveyId, addRoom('Hall'));

  device.transport.refuseNextItem('validation_failed');
  await device.sync();

  expect(getServerSurvey().rooms.map(room => room.name)).toEqual(['Bedroom', 'Kitchen', 'Hall']);
});

test('returns to the server copy when a failed item is discarded', async () => {
  const {device, caseId, failedItem} = await createFailedSurveyEdit();

  await device.session.sync.discardItem(failedItem.id);

  expect(await device.getCase(caseId)).toMatchObject({
    syncState: 'synced',
    surveys: [{record: {rooms: [{name: 'Bedroom'}]}}],
  });
});

test('sends the items that do not depend on a refused one at once', async () => {
  const {device, caseId, surveyId, getServerCase} = await createTestBedWithDraft();
  await device.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));
  await device.session.cases.recordEvents(caseId, [
    {type: 'emergencyRaised', wasFoundLater: false},
  ]);
  device.transport.refuseNextItem('validation_failed');

  await device.sync();

  expect(getServerCase(caseId).emergency).toBe(true);
});

test('holds back everything that depends on a refused new case', async () => {
  const {device} = await createFailedNewCase();

  expect(device.transport.countRequests(PUSH)).toBe(1);
  expect(device.getSummary()).toMatchObject({photoCount: 1, failedItems: [{title: 'New case'}]});
});

test('removes a refused new case with its survey and photos when it is discarded', async () => {
  const {device, caseId, failedItem} = await createFailedNewCase();

  await device.session.sync.discardItem(failedItem.id);

  expect(await device.session.cases.getCase(caseId)).toBeNull();
  expect(await device.session.photos.getStorageUsage()).toMatchObject({photoByteCount: 0});
});

test.each([408, 429, 500, 503])('fails no item after status %i', async status => {
  const {device} = await createTestBed();
  await device.createCase();
  device.transport.refuseNextRequest(PUSH, 'internal_error', {status});

  await device.sync();

  expect(device.getSummary()).toMatchObject({
    recordCount: 1,
    failedItems: [],
    nextRetryAt: '2027-01-11T10:00:30.000Z',
  });
});
