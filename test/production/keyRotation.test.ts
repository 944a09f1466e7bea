import {createApi} from '../contract/contractClient';
import {generateKey, runReleaseScript} from './support/deployment';
import {runCleanUpTasks} from './support/resources';
import {createProductionTestBed} from './support/testBed';

const UPRN = '1';

afterEach(runCleanUpTasks);

async function createTestBedWithSeal() {
  const testBed = await createProductionTestBed();
  const device = await testBed.addSignedInDevice(testBed.organisation.lead);
  const caseId = await device.createCase({uprn: UPRN});
  await device.createSealedSurvey(caseId, {photoCount: 1});
  return {...testBed, device, caseId};
}

test('after rewrap-keys, the new MASTER_KEY alone decrypts earlier surveys and photos', async () => {
  const {settings, device, stopServer, startServer} = await createTestBedWithSeal();
  const nextSettings = {...settings, MASTER_KEY: generateKey()};

  await stopServer();
  await runReleaseScript(
    {...nextSettings, RETIRED_MASTER_KEYS: settings.MASTER_KEY},
    'dist/cli.js',
    'rewrap-keys',
  );
  await startServer(nextSettings);

  expect(await device.session.chain.verifyOnServer(UPRN)).toMatchObject({
    isIntact: true,
    checkedPhotoCount: 1,
  });
});

test('a chain that spans a change of SIGNING_KEY stays intact', async () => {
  const {settings, device, caseId, ...testBed} = await createTestBedWithSeal();
  const {data: signingKeys} = await createApi(testBed).GET('/signing-keys');

  await testBed.stopServer();
  await testBed.startServer({
    ...settings,
    SIGNING_KEY: generateKey(),
    RETIRED_PUBLIC_KEYS: signingKeys?.keys[0]?.publicKey,
  });
  await device.createSealedSurvey(caseId);

  const expected = {isIntact: true, checkedEntryCount: 2};
  expect(await device.session.chain.verifyOnServer(UPRN)).toMatchObject(expected);
  expect(await device.session.chain.verifyOnDevice(UPRN)).toMatchObject(expected);
});
