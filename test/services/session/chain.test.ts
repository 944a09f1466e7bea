import {computeSealHash, type ChainEntry} from '@dewmark/domain';
import {computeSha256} from '../../support/builders';
import {addSignedInDevice, createTestBedWithSealedSurvey} from '../../support/testBed';
import {requireValue} from '../../support/testDevice';

const UPRN = '100023336956';

type Alteration = (entries: ChainEntry[]) => ChainEntry[];

const editVersion2: Alteration = entries =>
  entries.map(entry =>
    entry.version === 2
      ? {...entry, canonicalJson: requireValue(entry.canonicalJson).replace('Bedroom', 'Garage')}
      : entry,
  );

const recomputeEditedChain: Alteration = entries => {
  let lastHash: string | null = null;
  return editVersion2(entries).map(entry => {
    const prevSealHash = lastHash;
    lastHash = computeSealHash(requireValue(entry.canonicalJson), prevSealHash, computeSha256);
    return {...entry, prevSealHash, sealHash: lastHash};
  });
};

async function createThreeVersions() {
  const testBed = await createTestBedWithSealedSurvey({photoCount: 1});
  const {device, tenant, caseId, surveyId, getServerCase} = testBed;
  const secondId = await device.session.surveys.startCorrection(surveyId, 'First correction');
  await device.sealSurvey(secondId);
  await device.sealSurvey(
    await device.session.surveys.startCorrection(secondId, 'Second correction'),
  );

  async function receiveAlteredChain(alter: Alteration): Promise<void> {
    tenant.data.chains[UPRN] = alter(requireValue(tenant.data.chains[UPRN]));
    getServerCase(caseId).revision = ++tenant.data.revision;
    await device.sync();
  }
  return {...testBed, receiveAlteredChain};
}

test('verifies hashes, signatures and photos offline', async () => {
  const {device} = await createThreeVersions();
  device.transport.isConnected = false;

  expect(await device.session.chain.verifyOnDevice(UPRN)).toMatchObject({
    isIntact: true,
    checkedEntryCount: 3,
    checkedPhotoCount: 1,
  });
});

test('counts the photos that are not on this device', async () => {
  const leadDevice = await (await createThreeVersions()).addLeadDevice();

  expect(await leadDevice.session.chain.verifyOnDevice(UPRN)).toMatchObject({
    isIntact: true,
    uncheckedPhotoCount: 1,
  });
});

describe.each<{name: string; alter: Alteration; version: number; reason: string}>([
  {name: 'an edited survey', alter: editVersion2, version: 2, reason: 'hashMismatch'},
  {
    name: 'a removed middle entry',
    alter: entries => entries.toSpliced(1, 1),
    version: 2,
    reason: 'entryMissing',
  },
  {
    name: 'a removed last entry',
    alter: entries => entries.slice(0, 2),
    version: 3,
    reason: 'entryMissing',
  },
  {
    name: 'a wholly recomputed chain',
    alter: recomputeEditedChain,
    version: 2,
    reason: 'trustedEntryMismatch',
  },
])('a device that held the chain and receives $name', ({alter, version, reason}) => {
  test(`reports a break at version ${version}`, async () => {
    const {device, receiveAlteredChain} = await createThreeVersions();

    await receiveAlteredChain(alter);

    expect((await device.session.chain.verifyOnDevice(UPRN)).firstBreak).toMatchObject({
      version,
      reason,
    });
  });

  test('still shows the three surveys as they were sealed', async () => {
    const {device, caseId, receiveAlteredChain} = await createThreeVersions();
    const {surveys} = await device.getCase(caseId);

    await receiveAlteredChain(alter);

    expect((await device.getCase(caseId)).surveys).toEqual(surveys);
  });
});

test('a device that never held the chain detects a recomputed one by its signatures', async () => {
  const {receiveAlteredChain, addLeadDevice} = await createThreeVersions();
  await receiveAlteredChain(recomputeEditedChain);

  const {firstBreak} = await (await addLeadDevice()).session.chain.verifyOnDevice(UPRN);

  expect(firstBreak).toMatchObject({version: 2, reason: 'signatureInvalid'});
});

describe.each([
  {damage: 'could not be decrypted', canonicalJson: ''},
  {damage: 'has no survey', canonicalJson: '{"formatVersion":1}'},
])('a new device that receives a sealed document that $damage', ({canonicalJson}) => {
  async function receiveDamagedDocument() {
    const testBed = await createThreeVersions();
    const intactEntries = requireValue(testBed.tenant.data.chains[UPRN]);
    await testBed.receiveAlteredChain(entries =>
      entries.map(entry => (entry.version === 2 ? {...entry, canonicalJson} : entry)),
    );
    return {...testBed, intactEntries, newDevice: await testBed.addLeadDevice()};
  }

  test('completes its pull', async () => {
    const {newDevice} = await receiveDamagedDocument();

    expect(newDevice.getSummary()).toMatchObject({hasCompletedPull: true, lastError: null});
  });

  test('reports a break at that version', async () => {
    const {newDevice} = await receiveDamagedDocument();

    const {firstBreak} = await newDevice.session.chain.verifyOnDevice(UPRN);

    expect(firstBreak).toMatchObject({version: 2, reason: 'hashMismatch'});
  });

  test('shows the survey once the server is repaired', async () => {
    const {newDevice, caseId, intactEntries, receiveAlteredChain} = await receiveDamagedDocument();
    await receiveAlteredChain(() => intactEntries);

    await newDevice.sync();

    expect((await newDevice.getCase(caseId)).surveys).toHaveLength(3);
  });
});

test('reports a malformed signature as a break', async () => {
  const {device, receiveAlteredChain} = await createThreeVersions();

  await receiveAlteredChain(entries => entries.map(entry => ({...entry, signature: '!'})));

  expect((await device.session.chain.verifyOnDevice(UPRN)).firstBreak).toMatchObject({
    version: 1,
    reason: 'signatureInvalid',
  });
});

test('reports a photo on the device whose bytes have changed', async () => {
  const {device} = await createThreeVersions();

  device.disk.execute("UPDATE photo_blobs SET bytes = x'00ff'");

  expect((await device.session.chain.verifyOnDevice(UPRN)).firstBreak).toMatchObject({
    version: 1,
    reason: 'photoMismatch',
  });
});

test('is intact on a device assigned one of two cases whose seals interleave', async () => {
  const {device, server, organisation, caseId} = await createTestBedWithSealedSurvey();
  const secondDevice = await addSignedInDevice(server, organisation.secondSurveyor);
  await secondDevice.createSealedSurvey(await secondDevice.createCase());
  await device.createSealedSurvey(caseId);

  expect(await device.session.chain.verifyOnDevice(UPRN)).toMatchObject({
    isIntact: true,
    checkedEntryCount: 2,
    uncheckedEntryCount: 1,
  });
});
