import {LIMITS, removeRoom, removeUnreferencedPhotos} from '@dewmark/domain';
import {buildJpegBytes} from '../../support/builders';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';
import {requireValue, type TestDevice} from '../../support/testDevice';

const BYTES = new Uint8Array([1, 2, 3]);
const DATA_URI = 'data:image/jpeg;base64,AQID';

function listOriginalIds({disk}: TestDevice) {
  return disk
    .execute("SELECT photo_id FROM photo_blobs WHERE size = 'original' ORDER BY sequence")
    .map(row => row.photo_id);
}

async function createPhotoFromAnotherDevice() {
  const testBed = await createTestBedWithDraft();
  const photo = await testBed.device.addPhoto(testBed.surveyId, BYTES);
  await testBed.device.sync();
  const leadDevice = await testBed.addLeadDevice();
  const getOriginalUri = () =>
    leadDevice.session.photos.getPhotoUri(testBed.caseId, photo, 'original');
  return {...testBed, photo, leadDevice, getOriginalUri};
}

test('deletes the temporary file once a photo is saved', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  await device.addPhoto(surveyId);

  expect(device.photoFiles.files.size).toBe(0);
});

test('reports the duration of a photo save to diagnostics', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  await device.addPhoto(surveyId);

  expect(device.diagnostics.endedSpanNames).toContain('savePhoto');
});

test('leaves no reference and no temporary file when the process is killed before the insert', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  const interruptedSave = device.session.surveys.attachPhoto(
    surveyId,
    device.capturePhoto(),
    record => {
      device.disk.dropConnections();
      return record;
    },
  );
  await expect(interruptedSave).rejects.toThrow('The connection is closed');

  await device.restart();

  expect((await device.getSurvey(surveyId)).record.photos).toEqual([]);
  expect(device.photoFiles.files.size).toBe(0);
});

test('keeps the temporary file and saves no reference when the bytes do not fit on the disk', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  device.disk.failingStatementPattern = /INTO photo_blobs/;

  await expect(device.addPhoto(surveyId)).rejects.toThrow('SQLITE_FULL');

  expect((await device.getSurvey(surveyId)).record.photos).toEqual([]);
  expect(device.photoFiles.files.size).toBe(1);
});

test('refuses a photo over 20 MB and names the limit', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  await expect(
    device.addPhoto(surveyId, new Uint8Array(LIMITS.photoBytes * 1.25)),
  ).rejects.toMatchObject({
    userMessage: 'This photo is 25.0 MB. A photo can be up to 20.0 MB.',
  });
});

test('displays and uploads a queued photo after every file outside the database is lost', async () => {
  const {device, tenant, caseId, surveyId} = await createTestBedWithDraft();
  const photo = await device.addPhoto(surveyId, BYTES);
  device.photoFiles.files.clear();

  await device.restart();
  const uri = await device.session.photos.getPhotoUri(caseId, photo, 'thumbnail');
  await device.sync();

  expect(uri).toBe(DATA_URI);
  expect(tenant.data.photos[photo.id]?.bytes).toEqual(BYTES);
});

test('takes the photos of a deleted room out of the queue', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  await device.addPhoto(surveyId);

  await device.session.surveys.editSurvey(surveyId, record => removeRoom(record, 'bedroom'));

  expect(device.getSummary().photoCount).toBe(0);
});

test('seals a photo that was restored by undo after a sync', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  const photo = await device.addPhoto(surveyId);
  const {record: recordBeforeDelete} = await device.getSurvey(surveyId);
  await device.session.surveys.editSurvey(surveyId, record => removeRoom(record, 'bedroom'));
  await device.sync();

  await device.session.surveys.editSurvey(surveyId, () => recordBeforeDelete);
  await device.sealSurvey(surveyId);

  expect(await device.getSurvey(surveyId)).toMatchObject({
    status: 'sealed',
    record: {photos: [photo]},
  });
});

test('deletes the photos of a discarded draft', async () => {
  const {device, surveyId} = await createTestBedWithDraft({photoCount: 2});

  await device.session.surveys.discardDraft(surveyId);
  await device.sync();

  expect((await device.session.photos.getStorageUsage()).photoByteCount).toBe(0);
});

test('a correction that removes a photo leaves the inherited one and version 1 unchanged', async () => {
  const {device, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
  const photos = [await device.addPhoto(surveyId), await device.addPhoto(surveyId)];
  await device.sealSurvey(surveyId);
  const officeDevice = await addLeadDevice();
  const correctionId = await officeDevice.session.surveys.startCorrection(
    surveyId,
    'Wrong photo attached',
  );

  await officeDevice.session.surveys.editSurvey(correctionId, record =>
    removeUnreferencedPhotos({...record, readings: record.readings.slice(0, 1)}),
  );
  await officeDevice.sealSurvey(correctionId);

  expect((await officeDevice.getCase(caseId)).surveys).toMatchObject([
    {status: 'sealed', record: {photos}},
    {status: 'sealed', record: {photos: [photos[0]]}},
  ]);
});

test('evicts the oldest sealed originals when space is short, and never an unsealed one', async () => {
  const {device, caseId, surveyId} = await createTestBedWithDraft({photoCount: 3});
  const newestSealedPhoto = await device.addPhoto(surveyId, buildJpegBytes(1000));
  await device.sealSurvey(surveyId);
  const draftId = await device.createDraft(caseId);
  const uploadedPhoto = await device.addPhoto(draftId);
  await device.sync();
  device.transport.isConnected = false;
  const unsentPhoto = await device.addPhoto(draftId);

  device.photoFiles.freeByteCount = 10_000;
  await device.sync();

  expect(listOriginalIds(device)).toEqual([newestSealedPhoto.id, uploadedPhoto.id, unsentPhoto.id]);
});

test('of 200 surveys on a full device, keeps the originals of only the 20 unsent ones', async () => {
  const {device} = await createTestBed();
  const unsentPhotoIds: string[] = [];
  device.photoFiles.freeByteCount = 0;
  for (let uprn = 1; uprn <= 180; uprn += 1) {
    await device.createSealedSurvey(await device.createCase({uprn: `${uprn}`}), {photoCount: 1});
  }
  for (let uprn = 181; uprn <= 200; uprn += 1) {
    const surveyId = await device.createDraft(await device.createCase({uprn: `${uprn}`}));
    unsentPhotoIds.push((await device.addPhoto(surveyId)).id);
  }
  device.transport.isConnected = false;

  await device.sync();

  expect(listOriginalIds(device)).toEqual(unsentPhotoIds);
});

describe('a photo from another device', () => {
  test('is downloaded on demand and then shown offline', async () => {
    const {leadDevice, getOriginalUri} = await createPhotoFromAnotherDevice();
    await getOriginalUri();

    leadDevice.transport.isConnected = false;

    expect(await getOriginalUri()).toBe(DATA_URI);
  });

  test('is refused when its bytes do not match its hash', async () => {
    const {tenant, photo, getOriginalUri} = await createPhotoFromAnotherDevice();
    requireValue(tenant.data.photos[photo.id]).bytes = buildJpegBytes();

    await expect(getOriginalUri()).rejects.toMatchObject({code: 'photoMismatch'});
  });
});
