import {removePhotos} from '@dewmark/domain';
import {createNetworkError, UPLOAD} from '../../support/fakeTransport';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';

async function createInterruptedUpload() {
  const {device} = await createTestBed();
  const surveyId = await device.createFinalisedSurvey(await device.createCase(), {photoCount: 5});
  device.transport.interceptNext(UPLOAD, (request, forward) => forward(request));
  device.transport.interceptNext(UPLOAD, (request, forward) => forward(request));
  device.transport.interceptNext(UPLOAD, async () => {
    device.transport.isConnected = false;
    throw createNetworkError();
  });
  await device.sync();
  return {device, surveyId};
}

async function createSurveyWithCorruptPhoto() {
  const testBed = await createTestBedWithDraft();
  const {device, surveyId} = testBed;
  const photo = await device.addPhoto(surveyId);
  device.disk.execute("UPDATE photo_blobs SET bytes = x'00ff'");
  await device.session.surveys.finaliseSurvey(surveyId);
  await device.sync();
  return {...testBed, photo};
}

describe('when the connection drops during photo 3 of 5', () => {
  test('the survey is not sealed', async () => {
    const {device, surveyId} = await createInterruptedUpload();

    expect((await device.getSurvey(surveyId)).status).toBe('finalised');
  });

  test('only the other three are sent before the seal', async () => {
    const {device, surveyId} = await createInterruptedUpload();
    device.transport.reset();
    device.transport.isConnected = true;

    await device.sync();

    expect(device.transport.countRequests(UPLOAD)).toBe(3);
    expect((await device.getSurvey(surveyId)).status).toBe('sealed');
  });
});

describe('when the bytes of a queued photo are corrupt', () => {
  test('the failed item names the photo', async () => {
    const {device} = await createSurveyWithCorruptPhoto();

    expect(device.getSummary().failedItems).toMatchObject([
      {
        explanation:
          'Bedroom · North wall · Photo taken 11 Jan 2027, 10:00. The copy on this device is damaged. Retake or remove it.',
        actions: ['retry', 'returnToDraft'],
      },
    ]);
  });

  test('its survey returns to draft with the photo identified', async () => {
    const {device, surveyId, photo} = await createSurveyWithCorruptPhoto();

    await device.session.surveys.returnToDraft(surveyId);

    expect(await device.getSurvey(surveyId)).toMatchObject({
      status: 'draft',
      notice: {reason: 'photosMissing', photoIds: [photo.id]},
    });
  });

  test('removing the photo removes the failed item', async () => {
    const {device, surveyId, photo} = await createSurveyWithCorruptPhoto();
    await device.session.surveys.returnToDraft(surveyId);

    await device.session.surveys.editSurvey(surveyId, record => removePhotos(record, [photo.id]));

    expect(device.getSummary().failedItems).toEqual([]);
  });

  test('another survey of the case is sealed', async () => {
    const {device, caseId} = await createSurveyWithCorruptPhoto();

    await device.createSealedSurvey(caseId, {photoCount: 1});

    expect((await device.getCase(caseId)).surveys.map(survey => survey.status)).toEqual([
      'sealed',
      'sealFailed',
    ]);
  });
});

test('uploads three photos at a time', async () => {
  const {device} = await createTestBed();
  const surveyId = await device.createDraft(await device.createCase(), {photoCount: 5});
  const heldUploads = [1, 2, 3].map(() => device.transport.holdNextRequest(UPLOAD));

  void device.sync();
  await Promise.all(heldUploads);
  await device.getSurvey(surveyId);

  expect(device.transport.countRequests(UPLOAD)).toBe(3);
});

test('uploads the photo of a case event', async () => {
  const {device, tenant} = await createTestBed();
  const event = {
    type: 'accessAttempted',
    method: 'visit',
    result: 'cardLeft',
    note: '',
    photo: null,
  } as const;
  await device.session.cases.recordEvents(
    await device.createCase(),
    [event],
    device.capturePhoto(),
  );

  await device.sync();

  expect(Object.keys(tenant.data.photos)).toHaveLength(1);
});
