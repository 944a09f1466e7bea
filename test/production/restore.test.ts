import {buildJpegBytes, setReasons} from '../support/builders';
import type {TestDevice} from '../support/testDevice';
import {createBackup, waitForSignedCopies, type Backup} from './support/backup';
import {runReleaseScript, type Settings} from './support/deployment';
import {runCleanUpTasks} from './support/resources';
import {createProductionTestBed} from './support/testBed';

const BACKED_UP_UPRN = '1';
const NEWER_UPRN = '2';
const PHOTO_BYTES = buildJpegBytes();
const EXPECTED_CHAINS = [
  [BACKED_UP_UPRN, {isIntact: true, checkedEntryCount: 2, checkedPhotoCount: 2}],
  [NEWER_UPRN, {isIntact: true, checkedEntryCount: 1, checkedPhotoCount: 1}],
] as const;

type RestoreStores = (backup: Backup) => Promise<Partial<Settings>>;

const RESTORES: [string, RestoreStores][] = [
  ['the database alone', async backup => ({DATABASE_URL: await backup.restoreDatabase()})],
  [
    'the database and the bucket',
    async backup => ({
      DATABASE_URL: await backup.restoreDatabase(),
      S3_BUCKET: await backup.restoreBucket(),
    }),
  ],
];

async function syncNewerWork(device: TestDevice, backedUpSurveyId: string) {
  const {surveys} = device.session;
  const correctionId = await surveys.startCorrection(backedUpSurveyId, 'Missed a reading');
  await device.addPhoto(correctionId);
  await device.sealSurvey(correctionId);

  const newerCaseId = await device.createCase({uprn: NEWER_UPRN, tenantName: 'Ms Begum'});
  await device.createSealedSurvey(newerCaseId, {photoCount: 1});
  const draftId = await device.createDraft(newerCaseId);
  await surveys.editSurvey(draftId, setReasons('Leaking gutter'));
  const draftPhoto = await device.addPhoto(draftId, PHOTO_BYTES);
  await device.sync();
  return {newerCaseId, correctionId, draftId, draftPhoto};
}

async function restoreAndSync(restoreStores: RestoreStores) {
  const {settings, organisation, ...testBed} = await createProductionTestBed();
  const device = await testBed.addSignedInDevice(organisation.surveyor);
  const caseId = await device.createCase({uprn: BACKED_UP_UPRN});
  const surveyId = await device.createSealedSurvey(caseId, {photoCount: 1});
  await waitForSignedCopies(settings);
  const backup = await createBackup(settings);
  // Tokens are replaced hourly, so a backup seldom has a device's current ones.
  await device.signIn(organisation.surveyor);
  const newerWork = await syncNewerWork(device, surveyId);
  await waitForSignedCopies(settings);

  await testBed.stopServer();
  const restoredSettings = {...settings, ...(await restoreStores(backup))};
  await runReleaseScript(restoredSettings, 'dist/cli.js', 'rotate-epoch');
  await testBed.startServer(restoredSettings);

  // This device is new, so whatever it shows has come from the restored server.
  const leadDevice = await testBed.addSignedInDevice(organisation.lead);
  const caseBeforeSync = await leadDevice.session.cases.getCase(newerWork.newerCaseId);
  // The first sync is refused, and signs the surveyor out.
  await device.sync();
  await device.signIn(organisation.surveyor);
  await leadDevice.sync();
  return {...newerWork, device, leadDevice, caseBeforeSync};
}

describe.each(RESTORES)('after a restore of %s', (_name, restoreStores) => {
  let result: Awaited<ReturnType<typeof restoreAndSync>>;

  beforeAll(async () => {
    result = await restoreAndSync(restoreStores);
  });

  afterAll(runCleanUpTasks);

  test('the server lacks the newer case until the device syncs', () => {
    expect(result.caseBeforeSync).toBeNull();
  });

  test('the newer case is back on the server', async () => {
    expect((await result.leadDevice.getCase(result.newerCaseId)).tenantName).toBe('Ms Begum');
  });

  test('the newer draft is back on the server', async () => {
    expect(await result.leadDevice.getSurvey(result.draftId)).toMatchObject({
      status: 'draft',
      record: {conclusion: {reasons: 'Leaking gutter'}},
    });
  });

  test('the draft’s photo is back on the server', async () => {
    const {leadDevice, newerCaseId, draftPhoto} = result;

    const uri = await leadDevice.session.photos.getPhotoUri(newerCaseId, draftPhoto, 'original');

    expect(uri).toBe(`data:image/jpeg;base64,${Buffer.from(PHOTO_BYTES).toString('base64')}`);
  });

  test('the newer correction is sealed again under its author', async () => {
    expect(await result.leadDevice.getSurvey(result.correctionId)).toMatchObject({
      status: 'sealed',
      version: 2,
      createdBy: {displayName: 'Sam Okafor'},
    });
  });

  test('the device has nothing left to send', () => {
    expect(result.device.getSummary()).toMatchObject({
      recordCount: 0,
      photoCount: 0,
      failedItems: [],
    });
  });

  test.each(EXPECTED_CHAINS)(
    'the server finds the chain of UPRN %s intact',
    async (uprn, expected) => {
      expect(await result.leadDevice.session.chain.verifyOnServer(uprn)).toMatchObject(expected);
    },
  );

  test.each(EXPECTED_CHAINS)(
    'the device finds the chain of UPRN %s intact',
    async (uprn, expected) => {
      expect(await result.device.session.chain.verifyOnDevice(uprn)).toMatchObject(expected);
    },
  );
});
