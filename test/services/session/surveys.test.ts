import {createSurveyRecord} from '@dewmark/domain';
import {addRoom, buildReading, setReasons, TEST_NOW} from '../../support/builders';
import {PUSH} from '../../support/fakeTransport';
import {
  createTestBed,
  createTestBedWithDraft,
  createTestBedWithSealedSurvey,
} from '../../support/testBed';

const REASON = 'The room was misnamed';

test('restores a half-typed note and the wizard step after the process is killed', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  device.transport.isConnected = false;
  await device.session.surveys.saveStep(surveyId, 'hazards');
  await device.session.surveys.editSurvey(surveyId, setReasons('Black mould behind the war'));

  await device.restart();

  expect(await device.getSurvey(surveyId)).toMatchObject({
    step: 'hazards',
    record: {conclusion: {reasons: 'Black mould behind the war'}},
  });
});

test('applies concurrent edits to the stored record in the order of the calls', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  await Promise.all(
    ['Hall', 'Kitchen'].map(name => device.session.surveys.editSurvey(surveyId, addRoom(name))),
  );

  expect((await device.getSurvey(surveyId)).record.rooms.map(room => room.name)).toEqual([
    'Bedroom',
    'Hall',
    'Kitchen',
  ]);
});

test('recomputes derived values on each edit', async () => {
  const {device, surveyId} = await createTestBedWithDraft();

  const saved = await device.session.surveys.editSurvey(surveyId, record => ({
    ...record,
    readings: [buildReading({roomId: 'bedroom'})],
  }));

  expect(saved.readings[0]?.fRsi).toBeCloseTo(0.6);
});

test.each([/INTO outbox/, /COMMIT/])(
  'saves and announces nothing when the disk fills at %s',
  async pattern => {
    const {device, surveyId} = await createTestBedWithDraft();
    const listener = jest.fn();
    device.session.subscribe(listener);
    device.disk.failingStatementPattern = pattern;

    await expect(
      device.session.surveys.editSurvey(surveyId, setReasons('Unsaved')),
    ).rejects.toThrow('SQLITE_FULL');

    expect((await device.getSurvey(surveyId)).record.conclusion.reasons).toBe('');
    expect(listener).not.toHaveBeenCalled();
  },
);

test('does not carry a change that failed to save into the next edit', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  const {editSurvey} = device.session.surveys;
  await editSurvey(surveyId, addRoom('Hall'));
  device.disk.failingStatementPattern = /COMMIT/;
  await Promise.allSettled([editSurvey(surveyId, addRoom('Unsaved'))]);
  device.disk.failingStatementPattern = null;

  const {rooms} = await editSurvey(surveyId, addRoom('Kitchen'));

  expect(rooms.map(room => room.name)).toEqual(['Bedroom', 'Hall', 'Kitchen']);
});

test('shows nothing of a discarded draft in the next one', async () => {
  const {device, surveyId} = await createTestBedWithDraft({photoCount: 1});
  await device.session.surveys.saveStep(surveyId, 'fabric');
  await device.session.surveys.discardDraft(surveyId);
  const caseId = await device.createCase({uprn: '7'});

  const id = await device.session.surveys.startSurvey(caseId);

  expect(await device.getSurvey(id)).toMatchObject({
    step: 'property',
    record: createSurveyRecord({id, caseId, startedAt: TEST_NOW}),
  });
});

test('deletes a discarded draft whose creation was not acknowledged from the server', async () => {
  const {device, getServerCase} = await createTestBed();
  const caseId = await device.createCase();
  const surveyId = await device.createDraft(caseId);
  device.transport.loseNextResponse(PUSH);
  await device.sync();

  await device.session.surveys.discardDraft(surveyId);
  await device.sync();

  expect(getServerCase(caseId).surveys).toEqual([]);
});

test('returns the missing items instead of finalising an incomplete survey', async () => {
  const {device} = await createTestBed();
  const surveyId = await device.session.surveys.startSurvey(await device.createCase());

  const missingItems = await device.session.surveys.finaliseSurvey(surveyId);

  expect(missingItems.map(item => item.step)).toEqual(['rooms', 'hazards', 'hazards']);
  expect((await device.getSurvey(surveyId)).status).toBe('draft');
});

test('refuses an edit of a finalised survey', async () => {
  const {device} = await createTestBed();
  const surveyId = await device.createFinalisedSurvey(await device.createCase());

  await expect(device.session.surveys.editSurvey(surveyId, addRoom('Hall'))).rejects.toMatchObject({
    code: 'surveyLocked',
  });
});

test('refuses an edit of a sealed survey', async () => {
  const {device, surveyId} = await createTestBedWithSealedSurvey();

  await expect(device.session.surveys.editSurvey(surveyId, addRoom('Hall'))).rejects.toMatchObject({
    code: 'surveyLocked',
  });
});

test('refuses to return a survey to draft once its seal may have reached the server', async () => {
  const {device, surveyId} = await createTestBedWithDraft();
  device.transport.loseNextResponse(PUSH);
  await device.sealSurvey(surveyId);

  await expect(device.session.surveys.returnToDraft(surveyId)).rejects.toMatchObject({
    code: 'sealInProgress',
  });
});

test('starts a revisit from the rooms of a sealed survey, without its readings', async () => {
  const {device, caseId, surveyId} = await createTestBedWithSealedSurvey({photoCount: 1});

  const revisitId = await device.session.surveys.startSurvey(caseId, surveyId);

  expect(await device.getSurvey(revisitId)).toMatchObject({
    version: 1,
    record: {previousSurveyId: surveyId, rooms: [{name: 'Bedroom'}], readings: []},
  });
});

describe('a correction', () => {
  test('is sealed as version 2 with its parent and reason', async () => {
    const {device, surveyId} = await createTestBedWithSealedSurvey();
    const correctionId = await device.session.surveys.startCorrection(surveyId, REASON);

    await device.sealSurvey(correctionId);

    expect(await device.getSurvey(correctionId)).toMatchObject({
      status: 'sealed',
      version: 2,
      record: {parentId: surveyId, correctionReason: REASON},
    });
  });

  test('needs a reason of at least 10 characters', async () => {
    const {device, surveyId} = await createTestBedWithSealedSurvey();

    await expect(device.session.surveys.startCorrection(surveyId, 'Typo')).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('is refused for a version that is not the newest', async () => {
    const {device, surveyId} = await createTestBedWithSealedSurvey();
    await device.sealSurvey(await device.session.surveys.startCorrection(surveyId, REASON));

    await expect(device.session.surveys.startCorrection(surveyId, REASON)).rejects.toMatchObject({
      code: 'notNewestVersion',
    });
  });

  test('is refused while another is in progress', async () => {
    const {device, surveyId} = await createTestBedWithSealedSurvey();
    await device.session.surveys.startCorrection(surveyId, REASON);

    await expect(device.session.surveys.startCorrection(surveyId, REASON)).rejects.toMatchObject({
      code: 'correctionInProgress',
    });
  });
});

test('remembers a setting after a restart', async () => {
  const {device} = await createTestBed();
  await device.session.settings.saveSetting('instruments', [{name: 'Hygrometer 4'}]);

  await device.restart();

  expect(await device.session.settings.getSetting('instruments')).toEqual([{name: 'Hygrometer 4'}]);
});
