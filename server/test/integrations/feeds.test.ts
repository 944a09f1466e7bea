import {randomUUID} from 'node:crypto';
import canonicalize from 'canonicalize';
import {describe, expect, test} from 'vitest';
import {computeSha256} from '../../src/crypto/hash';
import type {Database} from '../../src/db/connection';
import type {CaseFeedPage, SurveyFeedPage} from '../../src/modules/feeds/schemas';
import {rotateEpochs} from '../../src/modules/sync/queries';
import {buildFinalisedSurvey, buildRoom} from '../support/builders';
import {type Client, requireSuccess} from '../support/client';
import {createAssignedCase} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

async function readCases(client: Client, cursor = '', limit = '100') {
  return requireSuccess(await client.get<CaseFeedPage>('/feeds/cases', {cursor, limit}));
}

async function readSurveys(client: Client, cursor = '', limit = '100') {
  return requireSuccess(await client.get<SurveyFeedPage>('/feeds/surveys', {cursor, limit}));
}

/** Inserts a seal whose document does not decrypt, and returns its survey id. */
async function insertDamagedSeal(
  database: Database,
  {orgId, caseId}: {orgId: string; caseId: string},
  byteCount = 100,
) {
  const surveyId = randomUUID();
  const link = {chainIndex: 1, prevSealHash: null, sealHash: '', signature: '', keyId: ''};
  await database
    .insertInto('seals')
    .values({
      ...link,
      orgId,
      caseId,
      surveyId,
      uprn: surveyId,
      version: 1,
      sealedAt: NOW,
      encryptedCanonicalJson: Buffer.alloc(byteCount),
    })
    .execute();
  return surveyId;
}

describe('the case feed', () => {
  test('returns only the cases that changed after resumeCursor', async () => {
    const {lead, caseId} = await createAssignedCase(server);
    await lead.createCase({uprn: '2'});
    const {resumeCursor} = await readCases(lead);

    await lead.patch(`/cases/${caseId}`, {tenantName: 'Amina Begum'});

    expect(await readCases(lead, resumeCursor)).toMatchObject({
      items: [{id: caseId, tenantName: 'Amina Begum'}],
      nextCursor: null,
    });
  });

  test('pages through cases that share a revision', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const secondCase = await lead.createCase();
    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const firstPage = await readCases(lead, '', '1');
    const secondPage = await readCases(lead, firstPage.nextCursor!, '1');

    const ids = [...firstPage.items, ...secondPage.items].map(({id}) => id);
    expect(ids).toEqual([caseId, secondCase.id].sort());
  });
});

describe('the survey feed', () => {
  test('returns the whole sealed survey', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId, {rooms: [buildRoom('Tŷ bach "1" 🏠')]});
    const {canonicalJson, ...entry} = await surveyor.sealSurvey(survey);

    expect((await readSurveys(lead)).items).toMatchObject([{...entry, document: {survey}}]);
  });

  test('returns a document from which the seal hash can be recomputed', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const {sealHash} = await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const {items} = await readSurveys(lead);

    expect(computeSha256(canonicalize(items[0]?.document)!)).toBe(sealHash);
  });

  test('pages in the order of sealing', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));
    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const firstPage = await readSurveys(lead, '', '1');
    const secondPage = await readSurveys(lead, firstPage.nextCursor!, '1');

    expect(firstPage.items).toMatchObject([{chainIndex: 1}]);
    expect(secondPage).toMatchObject({items: [{chainIndex: 2}], nextCursor: null});
  });

  test('returns a seal that commits after a later one has been read', async () => {
    const fixture = await createAssignedCase(server);
    const transaction = await server.context.database.startTransaction().execute();
    const surveyId = await insertDamagedSeal(transaction, fixture);
    await fixture.surveyor.sealSurvey(buildFinalisedSurvey(fixture.caseId));
    const {resumeCursor} = await readSurveys(fixture.lead);

    await transaction.commit().execute();

    expect((await readSurveys(fixture.lead, resumeCursor)).items).toMatchObject([{surveyId}]);
  });

  test('returns a damaged document as null', async () => {
    const fixture = await createAssignedCase(server);
    await insertDamagedSeal(server.context.database, fixture);

    expect((await readSurveys(fixture.lead)).items).toMatchObject([{document: null}]);
  });

  test('ends a page once it holds 8 MiB', async () => {
    const fixture = await createAssignedCase(server);
    await insertDamagedSeal(server.context.database, fixture, 8 * 1024 * 1024);
    const surveyId = await insertDamagedSeal(server.context.database, fixture);

    const {nextCursor} = await readSurveys(fixture.lead);

    expect((await readSurveys(fixture.lead, nextCursor!)).items).toMatchObject([{surveyId}]);
  });
});

describe.each([
  ['cases', readCases],
  ['surveys', readSurveys],
])('/feeds/%s', (name, readPage) => {
  async function readToEnd() {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));
    return {lead, resumeCursor: (await readPage(lead)).resumeCursor};
  }

  test('keeps its position when nothing has changed', async () => {
    const {lead, resumeCursor} = await readToEnd();

    expect(await readPage(lead, resumeCursor)).toEqual({items: [], nextCursor: null, resumeCursor});
  });

  test('starts again after a restore', async () => {
    const {lead, resumeCursor} = await readToEnd();

    await rotateEpochs(server.context.database);

    expect((await readPage(lead, resumeCursor)).items).toHaveLength(1);
  });

  test('refuses a limit above 500', async () => {
    const {lead} = await createAssignedCase(server);

    expect((await lead.get(`/feeds/${name}`, {limit: '501'})).status).toBe(422);
  });
});
