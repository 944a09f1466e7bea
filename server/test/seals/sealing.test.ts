import {createHash, createPublicKey, verify} from 'node:crypto';
import type {ChainEntry} from '@dewmark/domain';
import {describe, expect, test} from 'vitest';
import {
  ADDRESS,
  buildDraftItem,
  buildDraftSurvey,
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  buildSealItem,
  renameRooms,
  UPRN,
  VISITED_AT,
} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {pushUntilSealed} from '../support/pushUntilSealed';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

describe('a seal', () => {
  test('covers the property, author, time and photo hashes', async () => {
    const {orgId, surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId, {photos: [buildPhoto()]});

    const {canonicalJson} = await surveyor.sealSurvey(survey);

    expect(JSON.parse(canonicalJson!)).toEqual({
      formatVersion: 1,
      orgId,
      uprn: UPRN,
      address: ADDRESS,
      caseId,
      chainIndex: 1,
      version: 1,
      parentId: null,
      correctionReason: null,
      author: {id: surveyor.id, displayName: 'Sam Patel', role: 'surveyor'},
      sealedAt: NOW,
      survey,
    });
  });

  test('is the SHA-256 of canonicalJson followed by the previous hash', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const first = await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const second = await surveyor.sealSurvey(
      renameRooms(buildFinalisedSurvey(caseId), 'Tŷ bach 🏠'),
    );

    expect(second.sealHash).toBe(
      createHash('sha256').update(`${second.canonicalJson}${first.sealHash}`).digest('hex'),
    );
  });

  test('has a signature that the published key verifies', async () => {
    const {orgId, surveyor, caseId} = await createAssignedCase(server);
    const {sealHash, signature} = await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const {body} = await surveyor.get<{keys: [{publicKey: string}]}>('/signing-keys');

    const x = Buffer.from(body.keys[0].publicKey, 'base64').toString('base64url');
    const publicKey = createPublicKey({format: 'jwk', key: {kty: 'OKP', crv: 'Ed25519', x}});
    const message = Buffer.from(`${orgId}:${UPRN}:1::${sealHash}`);
    expect(verify(null, message, publicKey, Buffer.from(signature, 'base64'))).toBe(true);
  });

  test('holds recomputed derived values', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId, {photos: [buildPhoto()]});

    await surveyor.sealSurvey({
      ...survey,
      readings: survey.readings.map(reading => ({...reading, fRsi: 1, pass: true})),
    });

    expect((await surveyor.getCase(caseId)).surveys).toMatchObject([
      {readings: [{fRsi: 0.6, pass: false}]},
    ]);
  });

  test('makes a correction version 2 and leaves version 1 unchanged', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId);
    await surveyor.sealSurvey(survey);

    await surveyor.sealSurvey(
      renameRooms(buildFinalisedCorrection(survey, 'Wrong room name'), 'Hall'),
    );

    expect((await surveyor.getCase(caseId)).surveys).toMatchObject([
      {...survey, version: 1},
      {
        version: 2,
        parentId: survey.id,
        correctionReason: 'Wrong room name',
        rooms: [{name: 'Hall'}],
      },
    ]);
  });

  test('holds what the surveyor reviewed and audits the draft value that it omits', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const draft = buildDraftSurvey(caseId);
    await lead.pushItems(caseId, [buildDraftItem(renameRooms(draft, 'Nursery'))]);

    await surveyor.pushItems(caseId, [buildSealItem({...draft, finalisedAt: VISITED_AT}, draft)]);

    const {surveys, auditEvents} = await surveyor.getCase(caseId);
    expect(surveys).toMatchObject([{status: 'sealed', rooms: [{name: 'Bedroom'}]}]);
    expect(auditEvents.at(-2)).toMatchObject({
      action: 'draftValuesOmitted',
      changes: [{before: 'Nursery', after: 'Bedroom'}],
    });
  });
});

describe('retries', () => {
  test('a retry after a lost response gives the same seal and no second entry', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const item = buildSealItem(buildFinalisedSurvey(caseId));
    const lostResponse = await surveyor.pushItems(caseId, [item]);
    server.setTime('2027-01-12T10:30:00.000Z');

    const retry = await surveyor.pushItems(caseId, [item]);

    expect(retry.body).toEqual(lostResponse.body);
    expect(retry.body.case?.chain).toHaveLength(1);
  });

  test('20 concurrent seals, 5 of them repeats, form one linear chain', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const caseIds = [caseId, (await surveyor.createCase()).id, (await surveyor.createCase()).id];
    const requests = caseIds.flatMap(id =>
      Array.from({length: 5}, () => ({caseId: id, item: buildSealItem(buildFinalisedSurvey(id))})),
    );

    await Promise.all(
      [...requests, ...requests.slice(0, 5)].map(request =>
        pushUntilSealed(surveyor, request.caseId, request.item),
      ),
    );

    const {chain} = await lead.getCase(caseId);
    expect(chain.map(({surveyId}) => surveyId).sort()).toEqual(
      requests.map(({item}) => item.entityId).sort(),
    );
    expect((await lead.get(`/properties/${UPRN}/verification`)).body).toMatchObject({
      isIntact: true,
      checkedEntryCount: 15,
    });
  });
});

describe('two cases at one property', () => {
  async function createInterleavedSeals() {
    const {surveyor, secondSurveyor, caseId} = await createAssignedCase(server);
    const otherCase = await secondSurveyor.createCase();
    const first = await surveyor.sealSurvey(buildFinalisedSurvey(caseId));
    const {cursor} = await surveyor.pullCases();
    const second = await secondSurveyor.sealSurvey(buildFinalisedSurvey(otherCase.id));
    return {surveyor, caseId, cursor, first, second};
  }

  test('share one chain, in which the other case’s content is withheld', async () => {
    const {surveyor, caseId, first, second} = await createInterleavedSeals();
    const third = await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    const {body} = await surveyor.get<{entries: ChainEntry[]}>(`/properties/${UPRN}/chain`);

    expect(body.entries).toEqual([
      {...first, chainIndex: 1, prevSealHash: null},
      {...second, chainIndex: 2, prevSealHash: first.sealHash, canonicalJson: null},
      {...third, chainIndex: 3, prevSealHash: second.sealHash},
    ]);
  });

  test('are both revised by a seal on either', async () => {
    const {surveyor, caseId, cursor, first, second} = await createInterleavedSeals();

    const {cases} = await surveyor.pullCases(cursor);

    expect(cases).toMatchObject([{id: caseId, chain: [first, {...second, canonicalJson: null}]}]);
  });
});
