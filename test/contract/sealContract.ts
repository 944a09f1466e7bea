import {randomUUID} from 'node:crypto';
import {createCorrection} from '@dewmark/domain';
import {downloadPhoto} from '../../src/services/api/endpoints/photos.api';
import {
  addRoom,
  buildJpegBytes,
  buildPhoto,
  buildSurveyRecord,
  computeSha256,
  TEST_NOW,
} from '../support/builders';
import {requireValue} from '../support/testDevice';
import {createContractCase, type ContractTarget} from './contractClient';

export function defineSealContract(getTarget: () => ContractTarget): void {
  async function createCaseWithSeal() {
    const contractCase = await createContractCase(getTarget());
    const survey = buildSurveyRecord(contractCase.caseId);
    const result = await contractCase.client.pushSeal(survey);
    return {...contractCase, survey, sealHash: requireValue(result.case?.chain[0]).sealHash};
  }

  async function createCaseWithPhoto() {
    const contractCase = await createContractCase(getTarget());
    const bytes = buildJpegBytes();
    const photo = buildPhoto(bytes);
    await contractCase.client.uploadPhoto(photo, bytes);
    return {...contractCase, photo, bytes};
  }

  test('returns the bytes of a photo that was uploaded twice', async () => {
    const {client, photo, bytes} = await createCaseWithPhoto();

    await client.uploadPhoto(photo, bytes);

    expect(await downloadPhoto(client.api, photo, 'original')).toEqual(bytes);
  });

  test('refuses bytes that do not match their hash', async () => {
    const {client} = await createContractCase(getTarget());

    await expect(client.uploadPhoto(buildPhoto(), buildJpegBytes())).rejects.toMatchObject({
      problem: {status: 422, code: 'photo_hash_mismatch'},
    });
  });

  test('refuses other bytes for a stored photo id', async () => {
    const {client, photo} = await createCaseWithPhoto();
    const otherBytes = buildJpegBytes();

    await expect(
      client.uploadPhoto({...buildPhoto(otherBytes), id: photo.id}, otherBytes),
    ).rejects.toMatchObject({problem: {status: 422, code: 'photo_conflict'}});
  });

  test('hashes the canonical JSON followed by the previous seal hash', async () => {
    const {client, caseId, sealHash} = await createCaseWithSeal();

    const result = await client.pushSeal(buildSurveyRecord(caseId), sealHash);

    const entry = requireValue(result.case?.chain[1]);
    expect(entry).toMatchObject({
      chainIndex: 2,
      prevSealHash: sealHash,
      sealHash: computeSha256(entry.canonicalJson + sealHash),
    });
  });

  test('refuses a stale chain head with 409 and the current head', async () => {
    const {client, caseId, sealHash} = await createCaseWithSeal();

    await expect(client.pushSeal(buildSurveyRecord(caseId))).rejects.toMatchObject({
      problem: {status: 409, code: 'chain_head_changed', chainHead: sealHash},
    });
  });

  test('refuses a seal with 409 and the photos that are not stored', async () => {
    const {client, caseId, photo} = await createCaseWithPhoto();
    const missingPhoto = buildPhoto();

    await expect(
      client.pushSeal(buildSurveyRecord(caseId, [photo, missingPhoto])),
    ).rejects.toMatchObject({
      problem: {status: 409, code: 'photos_missing', photoIds: [missingPhoto.id]},
    });
  });

  test('refuses an incomplete survey with 422 and the missing items', async () => {
    const {client, caseId} = await createContractCase(getTarget());

    await expect(client.pushSeal({...buildSurveyRecord(caseId), rooms: []})).rejects.toMatchObject({
      problem: {status: 422, missingItems: [{step: 'rooms'}]},
    });
  });

  test('refuses an edit of a sealed survey with 409', async () => {
    const {client, survey} = await createCaseWithSeal();

    await expect(client.pushSurvey(survey, addRoom('Hall')(survey))).rejects.toMatchObject({
      problem: {status: 409, code: 'survey_already_sealed'},
    });
  });

  test('refuses a second correction of one version with 409', async () => {
    const {client, survey, sealHash} = await createCaseWithSeal();
    const buildCorrection = () =>
      createCorrection(survey, {
        id: randomUUID(),
        reason: 'The room was misnamed',
        startedAt: TEST_NOW,
      });
    await client.pushSeal(buildCorrection(), sealHash);

    await expect(client.pushSeal(buildCorrection(), sealHash)).rejects.toMatchObject({
      problem: {status: 409, code: 'parent_superseded'},
    });
  });
}
