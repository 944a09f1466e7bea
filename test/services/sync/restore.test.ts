import {setReasons} from '../../support/builders';
import {PUSH} from '../../support/fakeTransport';
import {createTestBed, createTestBedWithDraft} from '../../support/testBed';

const UPRN = '100023336956';

async function createBackedUpDraft() {
  const testBed = await createTestBedWithDraft();
  return {...testBed, restoreBackup: testBed.server.createBackup(testBed.tenant)};
}

describe('after the server is restored from an older backup', () => {
  test('a draft’s newer edits and photos are sent again', async () => {
    const {device, tenant, surveyId, getServerSurvey, restoreBackup} = await createBackedUpDraft();
    const photo = await device.addPhoto(surveyId);
    await device.sync();

    restoreBackup();
    await device.sync();

    expect(getServerSurvey().photos).toEqual([photo]);
    expect(Object.keys(tenant.data.photos)).toEqual([photo.id]);
  });

  test('newer case edits and events are sent again', async () => {
    const {device, caseId, getServerCase, restoreBackup} = await createBackedUpDraft();
    await device.session.cases.recordEvents(caseId, [
      {type: 'emergencyRaised', wasFoundLater: false},
    ]);
    await device.pushCaseEdit(caseId, {tenantName: 'Ms Begum'});

    restoreBackup();
    await device.sync();

    expect(getServerCase(caseId)).toMatchObject({emergency: true, tenantName: 'Ms Begum'});
  });

  test('an edit that was never sent is applied after the lost one', async () => {
    const {device, surveyId, getServerSurvey, restoreBackup} = await createBackedUpDraft();
    await device.session.surveys.editSurvey(surveyId, setReasons('Lost'));
    await device.sync();
    await device.session.surveys.editSurvey(surveyId, setReasons('Never sent'));

    restoreBackup();
    await device.sync();

    expect(getServerSurvey().conclusion.reasons).toBe('Never sent');
  });

  test('a newer case is created again, and both of its versions are sealed again', async () => {
    const {device, server, tenant, getServerCase} = await createTestBed();
    const restoreBackup = server.createBackup(tenant);
    const caseId = await device.createCase();
    const surveyId = await device.createSealedSurvey(caseId, {photoCount: 1});
    await device.sealSurvey(
      await device.session.surveys.startCorrection(surveyId, 'Wrong room name'),
    );

    restoreBackup();
    server.clock.advanceTime(1000);
    await device.sync();

    expect(getServerCase(caseId).surveys).toMatchObject([
      {version: 1, status: 'sealed'},
      {version: 2, status: 'sealed'},
    ]);
    expect(await device.session.chain.verifyOnDevice(UPRN)).toMatchObject({
      isIntact: true,
      checkedEntryCount: 2,
    });
  });

  test('a device that is behind the backup reverts nothing', async () => {
    const {device, server, tenant, caseId, addLeadDevice} = await createTestBedWithDraft();
    const staleDevice = await addLeadDevice();
    await device.pushCaseEdit(caseId, {tenantName: 'Ms Begum'});

    server.createBackup(tenant)();
    await staleDevice.sync();

    expect((await staleDevice.getCase(caseId)).tenantName).toBe('Ms Begum');
  });

  test('any device that holds a lost seal returns it', async () => {
    const {device, surveyId, addLeadDevice, getServerSurvey, restoreBackup} =
      await createBackedUpDraft();
    await device.sealSurvey(surveyId);
    const leadDevice = await addLeadDevice();

    restoreBackup();
    await leadDevice.sync();

    expect(getServerSurvey().status).toBe('sealed');
  });

  test('a lost seal that is refused with 422 becomes a draft with the sealed content', async () => {
    const {device, surveyId, getServerSurvey, restoreBackup} = await createBackedUpDraft();
    await device.session.surveys.editSurvey(surveyId, setReasons('Sealed'));
    await device.sealSurvey(surveyId);
    restoreBackup();
    device.transport.refuseNextRequest(PUSH, 'validation_failed');

    await device.sync();

    expect(getServerSurvey()).toMatchObject({status: 'draft', conclusion: {reasons: 'Sealed'}});
  });
});

describe('a device that holds a lost seal without its photos', () => {
  async function createLostSealWithPhoto() {
    const {device, server, surveyId, addLeadDevice, restoreBackup} = await createBackedUpDraft();
    await device.addPhoto(surveyId);
    await device.sealSurvey(surveyId);
    const leadDevice = await addLeadDevice();
    restoreBackup();
    server.clock.advanceTime(1000);
    await leadDevice.sync();
    return {device, leadDevice};
  }

  test('reports a break', async () => {
    const {leadDevice} = await createLostSealWithPhoto();

    const {firstBreak} = await leadDevice.session.chain.verifyOnDevice(UPRN);

    expect(firstBreak).toMatchObject({version: 1, reason: 'entryMissing'});
  });

  test('reports an intact chain once another device has sent the photos', async () => {
    const {device, leadDevice} = await createLostSealWithPhoto();

    await device.sync();
    await leadDevice.sync();

    expect((await leadDevice.session.chain.verifyOnDevice(UPRN)).isIntact).toBe(true);
  });
});

describe('when another device seals the backup’s older draft before a lost seal is returned', () => {
  async function createReplacedSeal() {
    const {device, caseId, surveyId, addLeadDevice, restoreBackup} = await createBackedUpDraft();
    const photo = await device.addPhoto(surveyId);
    await device.session.surveys.editSurvey(surveyId, setReasons('Sealed first'));
    await device.sealSurvey(surveyId);
    restoreBackup();
    const leadDevice = await addLeadDevice();
    await leadDevice.session.surveys.editSurvey(surveyId, setReasons('Sealed second'));
    await leadDevice.sealSurvey(surveyId);
    await device.sync();
    return {device, caseId, photo};
  }

  test('the content of the lost seal is kept in a correction', async () => {
    const {device, caseId, photo} = await createReplacedSeal();

    expect((await device.getCase(caseId)).surveys[1]).toMatchObject({
      status: 'draft',
      record: {conclusion: {reasons: 'Sealed first'}, photos: [photo]},
    });
  });

  test('the device that holds the lost seal reports a break', async () => {
    const {device} = await createReplacedSeal();

    const {firstBreak} = await device.session.chain.verifyOnDevice(UPRN);

    expect(firstBreak).toMatchObject({version: 1, reason: 'trustedEntryMismatch'});
  });
});
