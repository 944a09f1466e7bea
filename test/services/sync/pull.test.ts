import type {SessionChange} from '../../../src/services/session';
import {addRoom, setReasons} from '../../support/builders';
import {PULL, PUSH, UPLOAD} from '../../support/fakeTransport';
import {updateUser} from '../../support/inMemoryServer/accounts';
import {
  addSignedInDevice,
  createTestBed,
  createTestBedWithDraft,
  createTestBedWithSealedSurvey,
  DAY_MS,
} from '../../support/testBed';

type TestBed = Awaited<ReturnType<typeof createTestBedWithDraft>>;

async function reassignCase({organisation, caseId, addLeadDevice}: TestBed): Promise<void> {
  await (await addLeadDevice()).pushCaseEdit(caseId, {assigneeId: organisation.secondSurveyor.id});
}

test('pulls every page', async () => {
  const {device, addLeadDevice} = await createTestBed();
  await Promise.all(Array.from({length: 31}, () => device.createCase()));
  await device.sync();

  const leadDevice = await addLeadDevice();

  expect((await leadDevice.session.cases.listCases()).totalCount).toBe(31);
});

test('announces a newly assigned case', async () => {
  const {device, organisation, addLeadDevice} = await createTestBed();
  const leadDevice = await addLeadDevice();
  const caseId = await leadDevice.createCase({assigneeId: organisation.surveyor.id});
  await leadDevice.sync();
  const changes: SessionChange[] = [];
  device.session.subscribe(change => changes.push(change));

  await device.sync();

  expect(changes).toContainEqual(
    expect.objectContaining({origin: 'server', assignedCaseIds: [caseId]}),
  );
});

test('keeps the organisation current, also after an offline restart', async () => {
  const {device, tenant} = await createTestBed();
  tenant.settings.dutyPhone = '01632 960123';

  await device.sync();
  device.transport.isConnected = false;
  await device.restart();

  expect(device.session.organisation.dutyPhone).toBe('01632 960123');
});

test('ignores a copy with a lower revision', async () => {
  const {device, caseId, getServerCase} = await createTestBedWithDraft();
  const staleCopy = getServerCase(caseId);
  await device.pushCaseEdit(caseId, {tenantName: 'Ms Begum'});
  device.transport.interceptNext(PULL, async (request, forward) =>
    Response.json({...(await (await forward(request)).json()), cases: [staleCopy]}),
  );

  await device.sync();

  expect((await device.getCase(caseId)).tenantName).toBe('Ms Begum');
});

test('shows the server’s due date when it differs from the device’s', async () => {
  const {caseId, surveyId, getServerCase, addLeadDevice} = await createTestBedWithDraft();
  getServerCase(caseId).milestones.forEach(
    milestone => (milestone.dueAt = '2027-01-19T23:59:59.999Z'),
  );
  const leadDevice = await addLeadDevice();

  await leadDevice.session.surveys.editSurvey(surveyId, addRoom('Kitchen'));

  expect((await leadDevice.getCase(caseId)).nextMilestone?.dueAt).toBe('2027-01-19T23:59:59.999Z');
});

describe('when a case is reassigned', () => {
  test('the new assignee gets its history', async () => {
    const testBed = await createTestBedWithSealedSurvey();
    const secondDevice = await addSignedInDevice(
      testBed.server,
      testBed.organisation.secondSurveyor,
    );
    await reassignCase(testBed);

    await secondDevice.sync();

    expect((await secondDevice.getSurvey(testBed.surveyId)).status).toBe('sealed');
  });

  test('the former assignee’s queued survey is sealed before the case leaves the device', async () => {
    const testBed = await createTestBedWithDraft();
    const {device, caseId, surveyId, getServerSurvey} = testBed;
    await device.addPhoto(surveyId);
    await reassignCase(testBed);

    await device.sealSurvey(surveyId);

    expect(getServerSurvey().status).toBe('sealed');
    expect(await device.session.cases.getCase(caseId)).toBeNull();
  });

  test('the former assignee sees their work for as long as a photo is queued', async () => {
    const testBed = await createTestBedWithDraft();
    const {device, surveyId} = testBed;
    const photo = await device.addPhoto(surveyId);
    await reassignCase(testBed);
    device.transport.refuseNextRequest(UPLOAD, 'internal_error');

    await device.sync();

    expect((await device.getSurvey(surveyId)).record.photos).toEqual([photo]);
  });
});

test('removes other people’s cases when a lead becomes a surveyor', async () => {
  const {tenant, organisation, caseId, addLeadDevice} = await createTestBedWithDraft();
  const leadDevice = await addLeadDevice();
  updateUser(tenant, organisation.lead.id, {role: 'surveyor'});

  await leadDevice.sync();

  expect(await leadDevice.session.cases.getCase(caseId)).toBeNull();
});

test.each([
  {dayCount: 90, expectedCaseCount: 1},
  {dayCount: 91, expectedCaseCount: 0},
])(
  'holds $expectedCaseCount cases that were closed $dayCount days ago',
  async ({dayCount, expectedCaseCount}) => {
    const {device, server, caseId, addLeadDevice} = await createTestBedWithDraft();
    const leadDevice = await addLeadDevice();
    await leadDevice.session.cases.recordEvents(caseId, [
      {type: 'caseClosed', closureType: 'duplicate', reason: 'Reported twice'},
    ]);
    await leadDevice.sync();
    server.clock.advanceTime(dayCount * DAY_MS);

    await device.sync();

    expect((await device.session.cases.listCases()).totalCount).toBe(expectedCaseCount);
  },
);

describe('when the device clock is 3 days fast', () => {
  test('the offset is shown, and sent with each push', async () => {
    const {device} = await createTestBed();
    device.clock.advanceTime(3 * DAY_MS);
    await device.createCase();
    let pushBody: unknown;
    device.transport.interceptNext(PUSH, async (request, forward) => {
      pushBody = await request.clone().json();
      return forward(request);
    });

    await device.sync();

    expect(device.getSummary()).toMatchObject({clockOffsetMs: 259_200_000, recordCount: 0});
    expect(pushBody).toMatchObject({clockOffsetMs: 259_200_000});
  });

  test('its edit loses to one that reaches the server later', async () => {
    const {device, surveyId, getServerSurvey, addLeadDevice} = await createTestBedWithDraft();
    const leadDevice = await addLeadDevice();
    device.clock.advanceTime(3 * DAY_MS);
    await leadDevice.session.surveys.editSurvey(surveyId, setReasons('Arrived last'));
    await device.session.surveys.editSurvey(surveyId, setReasons('Dated later'));

    await device.sync();
    await leadDevice.sync();

    expect(getServerSurvey().conclusion.reasons).toBe('Arrived last');
  });
});
