import {addRoom, setReasons} from '../../support/builders';
import {PUSH, UPLOAD} from '../../support/fakeTransport';
import {createTestBedWithDraft, createTestBedWithSealedSurvey} from '../../support/testBed';
import type {TestDevice} from '../../support/testDevice';

async function finaliseCorrection({session}: TestDevice, parentId: string, roomName: string) {
  const surveyId = await session.surveys.startCorrection(parentId, `${roomName} was left out`);
  await session.surveys.editSurvey(surveyId, addRoom(roomName));
  await session.surveys.finaliseSurvey(surveyId);
}

test('a seal whose response was lost is retried into the same chain entry', async () => {
  const {device, caseId, surveyId, getServerSurvey} = await createTestBedWithDraft();
  device.transport.loseNextResponse(PUSH);
  await device.sealSurvey(surveyId);
  const {sealHash} = getServerSurvey();

  await device.sync();

  expect(await device.getCase(caseId)).toMatchObject({
    syncState: 'synced',
    chain: [{sealHash}],
    surveys: [{sealHash}],
  });
});

describe('after chain_head_changed', () => {
  test('the survey passes through sealFailed and is sealed with the new head', async () => {
    const {device, server, surveyId} = await createTestBedWithDraft();
    server.switches.chainConflictCount = 1;
    const statuses: Promise<string>[] = [];
    device.session.subscribe(() =>
      statuses.push(device.getSurvey(surveyId).then(({status}) => status)),
    );

    await device.sealSurvey(surveyId);

    expect([...new Set(await Promise.all(statuses))]).toEqual([
      'finalised',
      'sealing',
      'sealFailed',
      'sealed',
    ]);
  });

  test('five refusals in a row start the backoff', async () => {
    const {device, server, surveyId} = await createTestBedWithDraft();
    server.switches.chainConflictCount = 100;

    await device.sealSurvey(surveyId);

    expect(device.transport.countRequests(PUSH)).toBe(5);
    expect(device.getSummary().nextRetryAt).toBe('2027-01-11T10:08:00.000Z');
  });
});

describe('when two devices correct version 1 offline', () => {
  async function createCompetingCorrections() {
    const testBed = await createTestBedWithSealedSurvey();
    const leadDevice = await testBed.addLeadDevice();
    await finaliseCorrection(leadDevice, testBed.surveyId, 'Kitchen');
    await finaliseCorrection(testBed.device, testBed.surveyId, 'Bathroom');
    await leadDevice.sync();
    await testBed.device.sync();
    return testBed;
  }

  test('the second keeps its content in a draft of version 3 and is told why', async () => {
    const {device, caseId} = await createCompetingCorrections();

    expect((await device.getCase(caseId)).surveys[2]).toMatchObject({
      status: 'draft',
      version: 3,
      step: 'review',
      record: {
        correctionReason: 'Bathroom was left out',
        rooms: [{name: 'Bedroom'}, {name: 'Kitchen'}, {name: 'Bathroom'}],
      },
      notice: {
        message:
          'Leila Haddad sealed version 2 on another device before your correction was sent. Your changes are kept in this new correction. Check it, then finalise it.',
      },
    });
  });

  test('the superseded draft is removed from the server', async () => {
    const {caseId, getServerCase} = await createCompetingCorrections();

    expect(getServerCase(caseId).surveys.map(survey => survey.version)).toEqual([1, 2, 3]);
  });
});

describe('when another device has sealed the draft', () => {
  test('unsent edits become a correction that keeps the other device’s values', async () => {
    const {device, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
    const leadDevice = await addLeadDevice();
    await leadDevice.session.surveys.editSurvey(surveyId, setReasons('From the lead'));
    await leadDevice.sealSurvey(surveyId);
    await device.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));

    await device.sealSurvey(surveyId);

    expect((await device.getCase(caseId)).surveys).toMatchObject([
      {status: 'sealed', record: {rooms: [{name: 'Bedroom'}]}},
      {
        notice: {reason: 'alreadySealed'},
        record: {
          parentId: surveyId,
          rooms: [{name: 'Bedroom'}, {name: 'Kitchen'}],
          conclusion: {reasons: 'From the lead'},
        },
      },
    ]);
  });

  test('a finalised photo that the seal omits is kept in a correction and uploaded', async () => {
    const {device, tenant, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
    const leadDevice = await addLeadDevice();
    const photo = await device.addPhoto(surveyId);
    device.transport.refuseNextRequest(UPLOAD, 'internal_error');
    await device.sealSurvey(surveyId);
    await leadDevice.sealSurvey(surveyId);

    await device.sync();

    expect((await device.getCase(caseId)).surveys[1]?.record.photos).toEqual([photo]);
    expect(Object.keys(tenant.data.photos)).toEqual([photo.id]);
  });

  test.each(['finaliseSurvey', 'discardDraft'] as const)(
    '%s with no edits leaves only the sealed survey',
    async action => {
      const {device, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
      await (await addLeadDevice()).sealSurvey(surveyId);
      await device.session.surveys[action](surveyId);

      await device.sync();

      expect(await device.getCase(caseId)).toMatchObject({
        syncState: 'synced',
        surveys: [{status: 'sealed'}],
      });
    },
  );
});

describe('after photos_missing', () => {
  test('photos that are on the device are uploaded again and the survey is sealed', async () => {
    const {device, tenant, surveyId} = await createTestBedWithDraft({photoCount: 2});
    tenant.data.photos = {};

    await device.sealSurvey(surveyId);

    expect((await device.getSurvey(surveyId)).status).toBe('sealed');
  });

  test('a device without the bytes returns the survey to draft and names the photos', async () => {
    const {tenant, surveyId, addLeadDevice} = await createTestBedWithDraft({photoCount: 1});
    const leadDevice = await addLeadDevice();
    tenant.data.photos = {};

    await leadDevice.sealSurvey(surveyId);

    expect(await leadDevice.getSurvey(surveyId)).toMatchObject({
      status: 'draft',
      notice: {details: ['Bedroom · North wall · Photo taken 11 Jan 2027, 10:00']},
    });
  });
});

test('a seal that is refused with 422 returns to draft with the missing items named', async () => {
  const {device, caseId, surveyId, addLeadDevice} = await createTestBedWithDraft();
  await (await addLeadDevice()).pushCaseEdit(caseId, {hazardTypes: ['damp', 'mould', 'radon']});

  await device.sealSurvey(surveyId);

  expect(await device.getSurvey(surveyId)).toMatchObject({
    status: 'draft',
    record: {finalisedAt: null},
    notice: {reason: 'incomplete', details: [expect.stringMatching(/radon/i)]},
  });
});
