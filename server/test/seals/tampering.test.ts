import {copyFile, rm} from 'node:fs/promises';
import path from 'node:path';
import type {ChainEntry, ChainVerification} from '@dewmark/domain';
import {expect, test} from 'vitest';
import {computeSha256} from '../../src/crypto/hash';
import type {Tables} from '../../src/db/tables';
import {buildPhotoKey} from '../../src/modules/photos/service';
import {buildSealLocation} from '../../src/modules/seals/entries';
import {createEncryptedStorage} from '../../src/storage/encryptedStorage';
import {
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  UPRN,
} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';
import {deleteSeal, tamperWithSeals} from '../support/tampering';

const server = await startTestServer();

/** Seals versions 1 to 3 and stores their signed copies. Version 2 adds the second photo. */
async function createChain() {
  const {orgId, lead, surveyor, caseId} = await createAssignedCase(server);
  const photos = [buildPhoto(), buildPhoto()] as const;
  const first = buildFinalisedSurvey(caseId, {photos: [photos[0]]});
  const second = buildFinalisedCorrection(
    buildFinalisedSurvey(caseId, {id: first.id, photos: [...photos]}),
  );
  const entries = [
    await surveyor.sealSurvey(first),
    await surveyor.sealSurvey(second),
    await surveyor.sealSurvey(buildFinalisedCorrection(second)),
  ] as const;
  await server.runJobs();
  return {
    orgId,
    surveyor,
    caseId,
    entries,
    firstPhotoKey: buildPhotoKey({...photos[0], orgId}, 'original'),
    secondPhotoKey: buildPhotoKey({...photos[1], orgId}, 'original'),
    verifyChain: async () =>
      (await lead.get<ChainVerification>(`/properties/${UPRN}/verification`)).body,
  };
}

function getObjectPath(key: string): string {
  return path.join(server.photoDirectory, key);
}

function updateSeal({surveyId}: ChainEntry, columns: Partial<Tables['seals']>): Promise<void> {
  return tamperWithSeals(server, database =>
    database.updateTable('seals').set(columns).where('surveyId', '=', surveyId).execute(),
  );
}

/** Edits a sealed survey as someone who also holds the data key could. Returns the new JSON. */
async function editSealedSurvey(orgId: string, entry: ChainEntry): Promise<string> {
  const cipher = await server.context.keyring.getCipher(orgId);
  const canonicalJson = entry.canonicalJson!.replace('"areaM2":1.8', '"areaM2":0.1');
  await updateSeal(entry, {
    encryptedCanonicalJson: cipher.encrypt(canonicalJson, buildSealLocation(entry.surveyId)),
  });
  return canonicalJson;
}

async function recomputeChain(orgId: string, entries: readonly ChainEntry[]): Promise<void> {
  let prevSealHash: string | null = null;
  for (const entry of entries) {
    const sealHash = computeSha256((await editSealedSurvey(orgId, entry)) + (prevSealHash ?? ''));
    await updateSeal(entry, {prevSealHash, sealHash});
    prevSealHash = sealHash;
  }
}

test.each(
  ['seals', 'lost_seals', 'case_events', 'audit_events', 'photos'].flatMap(table => [
    `UPDATE ${table} SET org_id = org_id`,
    `DELETE FROM ${table}`,
    `TRUNCATE ${table} CASCADE`,
  ]),
)('the database refuses %s', async statement => {
  await expect(server.context.pool.query(statement)).rejects.toThrow('is append-only');
});

test('reports an edited survey at its version', async () => {
  const {orgId, entries, verifyChain} = await createChain();

  await editSealedSurvey(orgId, entries[1]);

  expect((await verifyChain()).firstBreak).toMatchObject({version: 2, reason: 'hashMismatch'});
});

test('reports a damaged ciphertext at its version', async () => {
  const {entries, verifyChain} = await createChain();

  await updateSeal(entries[1], {encryptedCanonicalJson: Buffer.from('damaged')});

  expect((await verifyChain()).firstBreak).toMatchObject({version: 2, reason: 'hashMismatch'});
});

test('still pulls the other versions when one ciphertext is damaged', async () => {
  const {surveyor, entries} = await createChain();

  await updateSeal(entries[1], {encryptedCanonicalJson: Buffer.from('damaged')});

  expect((await surveyor.pullCases()).cases).toMatchObject([
    {surveys: [{version: 1}, {version: 3}]},
  ]);
});

test('does not seal a survey again over its damaged ciphertext', async () => {
  const {surveyor, caseId, entries} = await createChain();
  await updateSeal(entries[0], {encryptedCanonicalJson: Buffer.from('damaged')});
  const survey = buildFinalisedSurvey(caseId, {id: entries[0].surveyId});

  const response = await surveyor.pushSeal(survey, entries[2].sealHash);

  expect(response.body.code).toBe('survey_already_sealed');
});

test('reports a photo replaced using the data key at the version that added it', async () => {
  const {orgId, secondPhotoKey, verifyChain} = await createChain();
  const storage = await createEncryptedStorage(server.context, orgId);

  await storage.putObject(secondPhotoKey, Buffer.from('a clean wall'));

  expect((await verifyChain()).firstBreak).toMatchObject({version: 2, reason: 'photoMismatch'});
});

test('reports a photo replaced with another stored file at the version that added it', async () => {
  const {firstPhotoKey, secondPhotoKey, verifyChain} = await createChain();

  await copyFile(getObjectPath(firstPhotoKey), getObjectPath(secondPhotoKey));

  expect((await verifyChain()).firstBreak).toMatchObject({version: 2, reason: 'photoMissing'});
});

test.each([
  ['middle', 2],
  ['last', 3],
])('reports a removed %s entry at version %i', async (_position, version) => {
  const {entries, verifyChain} = await createChain();

  await deleteSeal(server, entries[version - 1]!);

  expect((await verifyChain()).firstBreak).toMatchObject({version, reason: 'entryMissing'});
});

test('reports a removed last entry after a genuine seal has taken its index', async () => {
  const {surveyor, caseId, entries, verifyChain} = await createChain();
  await deleteSeal(server, entries[2]);

  await surveyor.sealSurvey(buildFinalisedSurvey(caseId));
  await server.runJobs();

  expect((await verifyChain()).firstBreak).toMatchObject({
    version: 3,
    reason: 'trustedEntryMismatch',
  });
});

test('reports a wholly recomputed chain at version 1', async () => {
  const {orgId, entries, verifyChain} = await createChain();

  await recomputeChain(orgId, entries);

  expect((await verifyChain()).firstBreak).toMatchObject({
    version: 1,
    reason: 'trustedEntryMismatch',
  });
});

test('reports a recomputed chain by its signatures when the signed copies are gone', async () => {
  const {orgId, entries, verifyChain} = await createChain();

  await recomputeChain(orgId, entries);
  await rm(getObjectPath(`${orgId}/seals`), {recursive: true});

  expect((await verifyChain()).firstBreak).toMatchObject({version: 1, reason: 'signatureInvalid'});
});

test('reports an untouched chain as intact, with what it checked', async () => {
  const {verifyChain} = await createChain();

  expect(await verifyChain()).toEqual({
    isIntact: true,
    firstBreak: null,
    checkedEntryCount: 3,
    uncheckedEntryCount: 0,
    checkedPhotoCount: 2,
    uncheckedPhotoCount: 0,
  });
});

test('still pulls a case whose seal decrypts to something other than a sealed document', async () => {
  const {orgId, surveyor, entries} = await createChain();
  const cipher = await server.context.keyring.getCipher(orgId);
  const encryptedCanonicalJson = cipher.encrypt('not JSON', buildSealLocation(entries[2].surveyId));
  await updateSeal(entries[2], {encryptedCanonicalJson});

  const {cases} = await surveyor.pullCases();

  expect(cases).toMatchObject([{surveys: [{version: 1}, {version: 2}]}]);
});
