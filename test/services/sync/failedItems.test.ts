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

test.each([
  {
    errors: [{field: 'items.0.record.readings.0.surfaceTempC', message: 'Enter 50 or less'}],
    expectedExplanation: 'Readings · North wall · Surface temperature: Enter 50 or less.',
  },
  {
    errors: [
      {field: 'items.0.baseRecord.conclusion.reasons', message: 'Too long'},
      {field: 'items.0.record.conclusion.reasons', message: 'Too long'},
    ],
    expectedExplanation: 'Conclusion · Reasons: Too long.',
  },
  {
    errors: [{field: 'assigneeId', message: 'Choose someone with an active account'}],
    expectedExplanation: 'Choose someone with an active account.',
  },
])('explains a refused value as "$expectedExplanation"', async ({errors, expectedExplanation}) => {
  const {device, surveyId} = await createTestBedWithDraft();
  await device.addPhoto(surveyId);
  device.transport.refuseNextItem('validation_failed', {errors});

  await device.sync();

  expect(device.getSummary().failedItems).toMatchObject([{explanation: expectedExplanation}]);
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

describe.each([
  {timing: 'after', firstRefusal: 'validation_failed', laterRefusals: []},
  {timing: 'before', firstRefusal: 'internal_error', laterRefusals: ['validation_failed']},
] as const)('an edit made after a pull and $timing the refusal of an item', scenario => {
  async function replaceItemAfterPull() {
    const {device, caseId, addLeadDevice, getServerCase} = await createTestBedWithDraft();
    await (await addLeadDevice()).pushCaseEdit(caseId, {tenantName: 'Ben', tenantPhone: '0163'});
    device.transport.refuseNextItem(scenario.firstRefusal);
    await device.pushCaseEdit(caseId, {tenantName: 'Asha'});
    scenario.laterRefusals.forEach(code => device.transport.refuseNextItem(code));
    await device.pushCaseEdit(caseId, {tenantPhone: ''});
    return getServerCase(caseId);
  }

  test('can undo the pulled change', async () => {
    expect(await replaceItemAfterPull()).toMatchObject({tenantName: 'Asha', tenantPhone: ''});
  });

  test('audits the pulled value that the refused item overwrites', async () => {
    expect((await replaceItemAfterPull()).auditEvents).toMatchObject([
      {changes: [{label: 'Tenant name', before: 'Ben', after: 'Asha'}]},
    ]);
  });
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
