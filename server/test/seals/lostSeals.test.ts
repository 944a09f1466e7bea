import type {ChainEntry} from '@dewmark/domain';
import {expect, test} from 'vitest';
import {buildFinalisedSurvey, buildSealItem, renameRooms, UPRN} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';
import {deleteSeal} from '../support/tampering';

const server = await startTestServer();

/** Leaves the state after a restore: the seal's row is gone and its signed copy remains. */
async function loseSeal() {
  const fixture = await createAssignedCase(server);
  const survey = buildFinalisedSurvey(fixture.caseId);
  const lostSeal = await fixture.surveyor.sealSurvey(survey);
  await server.runJobs();
  await deleteSeal(server, lostSeal);
  server.setTime('2027-01-13T10:00:00.000Z');
  const returnSeal = (entry: ChainEntry = lostSeal, record = survey) =>
    fixture.lead.pushItems(fixture.caseId, [{...buildSealItem(record), lostSeal: entry}]);
  return {...fixture, survey, lostSeal, returnSeal};
}

test.each([
  {canonicalJson: '{}'},
  {canonicalJson: null},
  {signature: 'AAAA'},
  {keyId: 'unknown'},
  {chainIndex: 2},
])('rejects a lost seal with %o', async fields => {
  const {lostSeal, returnSeal} = await loseSeal();

  expect(await returnSeal({...lostSeal, ...fields})).toMatchObject({
    status: 422,
    body: {code: 'invalid_lost_seal'},
  });
});

test('rejects a genuine seal presented for another survey', async () => {
  const {caseId, lostSeal, returnSeal} = await loseSeal();

  expect((await returnSeal(lostSeal, buildFinalisedSurvey(caseId))).body.code).toBe(
    'invalid_lost_seal',
  );
});

test('seals the signed content under its original author, whatever the item holds', async () => {
  const {surveyor, survey, lostSeal, returnSeal} = await loseSeal();

  const {body} = await returnSeal(lostSeal, renameRooms(survey, 'Hall'));

  expect(body.case?.surveys).toMatchObject([
    {...survey, status: 'sealed', createdBy: {id: surveyor.id}},
  ]);
});

test('audits the replaced hash once when two devices return the seal', async () => {
  const {lostSeal, returnSeal} = await loseSeal();
  await returnSeal();

  const {chain, auditEvents} = (await returnSeal()).body.case!;

  expect(auditEvents.filter(({action}) => action === 'lostSealRecorded')).toMatchObject([
    {changes: [{before: lostSeal.sealHash, after: chain.at(-1)?.sealHash}]},
  ]);
});

test('verifies as intact once the seal has been returned', async () => {
  const {lead, returnSeal} = await loseSeal();

  await returnSeal();

  expect((await lead.get(`/properties/${UPRN}/verification`)).body).toMatchObject({isIntact: true});
});

test('does not let a forged lost seal row hide a removed entry', async () => {
  const {orgId, lead, lostSeal} = await loseSeal();
  const {sealHash, signature, keyId} = lostSeal;
  const row = {orgId, uprn: UPRN, sealHash, replacementSealHash: sealHash, signature, keyId};

  await server.context.database
    .insertInto('lostSeals')
    .values({...row, encryptedEntry: Buffer.alloc(0)})
    .execute();

  expect((await lead.get(`/properties/${UPRN}/verification`)).body).toMatchObject({
    firstBreak: {reason: 'entryMissing'},
  });
});
