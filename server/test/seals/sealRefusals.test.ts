import {expect, test} from 'vitest';
import {
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  buildRoom,
  renameRooms,
} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

async function createCaseWithSealedSurvey() {
  const {surveyor, caseId} = await createAssignedCase(server);
  const survey = buildFinalisedSurvey(caseId);
  const {sealHash} = await surveyor.sealSurvey(survey);
  return {surveyor, caseId, survey, sealHash};
}

test('answers 409 with the current head when chainHead is stale', async () => {
  const {surveyor, caseId, sealHash} = await createCaseWithSealedSurvey();

  const response = await surveyor.pushSeal(buildFinalisedSurvey(caseId), null);

  expect(response).toMatchObject({
    status: 409,
    body: {code: 'chain_head_changed', chainHead: sealHash},
  });
});

test('answers 409 when another item has sealed the survey', async () => {
  const {surveyor, survey, sealHash} = await createCaseWithSealedSurvey();

  const response = await surveyor.pushSeal(renameRooms(survey, 'Hall'), sealHash);

  expect(response).toMatchObject({status: 409, body: {code: 'survey_already_sealed'}});
});

test('answers 409 to the second of two corrections of one version', async () => {
  const {surveyor, survey, sealHash} = await createCaseWithSealedSurvey();
  await surveyor.sealSurvey(buildFinalisedCorrection(survey));

  const response = await surveyor.pushSeal(buildFinalisedCorrection(survey), sealHash);

  expect(response).toMatchObject({status: 409, body: {code: 'parent_superseded'}});
});

test('answers 409 naming the photos that are absent or stored with another hash', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  const [stored, absent, altered] = [buildPhoto(), buildPhoto(), buildPhoto()];
  await surveyor.uploadPhoto(caseId, stored);
  await surveyor.uploadPhoto(caseId, altered);
  const photos = [stored, absent, {...altered, sha256: 'a'.repeat(64)}];

  const response = await surveyor.pushSeal(buildFinalisedSurvey(caseId, {photos}));

  expect(response).toMatchObject({
    status: 409,
    body: {code: 'photos_missing', photoIds: [absent.id, altered.id]},
  });
});

test('does not accept a photo that was uploaded to another case', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  const photo = buildPhoto();
  await surveyor.uploadPhoto((await surveyor.createCase({uprn: '2'})).id, photo);

  const response = await surveyor.pushSeal(buildFinalisedSurvey(caseId, {photos: [photo]}));

  expect(response.body.code).toBe('photos_missing');
});

test.each([
  ['Add at least one room', {rooms: []}],
  ['Mould needs a score', {hazardScores: []}],
  ['Finalise the survey', {finalisedAt: null}],
  ['A survey can hold 60 rooms. Remove 1', {rooms: Array.from({length: 61}, () => buildRoom())}],
])('answers 422 with the missing item "%s"', async (message, fields) => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const response = await surveyor.pushSeal(buildFinalisedSurvey(caseId, fields));

  expect(response).toMatchObject({
    status: 422,
    body: {code: 'survey_incomplete', missingItems: [{message}]},
  });
});

test('answers 422 to a correction whose reason is under 10 characters', async () => {
  const {surveyor, survey, sealHash} = await createCaseWithSealedSurvey();

  const response = await surveyor.pushSeal(buildFinalisedCorrection(survey, 'Typo'), sealHash);

  expect(response).toMatchObject({status: 422, body: {missingItems: [{step: 'review'}]}});
});

test('answers 422 to a correction of a survey that is not sealed', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const response = await surveyor.pushSeal(buildFinalisedCorrection(buildFinalisedSurvey(caseId)));

  expect(response).toMatchObject({status: 422, body: {code: 'parent_not_found'}});
});
