import {expect, onTestFinished, test} from 'vitest';
import {rotateEpochs} from '../../src/modules/sync/queries';
import {buildEventItem} from '../support/builders';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();
const {pool, database} = server.context;
const AFTER_91_DAYS = '2027-04-13T10:00:00.000Z';

function buildClosureItem() {
  return buildEventItem({type: 'caseClosed', closureType: 'duplicate', reason: 'Reported twice'});
}

/** Blocks any transaction that saves the case, until the returned function is called. */
async function lockCaseRow(caseId: string): Promise<() => Promise<unknown>> {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM cases WHERE id = $1 FOR UPDATE', [caseId]);
  return () => client.query('COMMIT');
}

async function countBlockedTransactions(): Promise<number | null> {
  const {rowCount} = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('rejects a cursor that it did not issue', async () => {
  const {surveyor} = await createTestOrganisation(server);

  const response = await surveyor.get('/sync/pull', {since: 'yesterday'});

  expect(response).toMatchObject({status: 422, body: {errors: [{field: 'since'}]}});
});

test('tells a surveyor nothing about a case that was never theirs', async () => {
  const {secondSurveyor} = await createAssignedCase(server);

  expect(await secondSurveyor.pullCases()).toMatchObject({cases: [], removedCaseIds: []});
});

test('returns only the cases that changed after the cursor', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  await lead.createCase({uprn: '2'});
  const {cursor} = await lead.pullCases();
  await lead.patch(`/cases/${caseId}`, {tenantName: 'Amina'});

  expect(await lead.pullCases(cursor)).toMatchObject({cases: [{id: caseId}], isReset: false});
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding %s with Content-Encoding %s', async (accepted, expectedEncoding) => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const response = await surveyor.sendRequest('get', '/sync/pull', {
    headers: {'Accept-Encoding': accepted},
  });

  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect(response.body).toMatchObject({cases: [{id: caseId}]});
});

test('pages through every case once', async () => {
  const {lead} = await createTestOrganisation(server);
  await Promise.all(['1', '2', '3'].map(uprn => lead.createCase({uprn})));

  const firstPage = await lead.pullCases('', {limit: '2'});
  const lastPage = await lead.pullCases(firstPage.cursor, {limit: '2'});

  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.cases, ...lastPage.cases].map(({uprn}) => uprn).sort()).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('delivers a transaction that commits after a later one, with a pull between', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  const {cursor} = await lead.pullCases();
  const unlockCaseRow = await lockCaseRow(caseId);
  const firstTransaction = lead.patch(`/cases/${caseId}`, {tenantName: 'First'});
  await expect.poll(countBlockedTransactions, {timeout: 30_000}).toBe(1);

  await lead.createCase({uprn: '2', tenantName: 'Second'});
  const pullBetween = await lead.pullCases(cursor);
  await unlockCaseRow();
  await firstTransaction;

  expect(pullBetween.cases).toMatchObject([{tenantName: 'Second'}]);
  expect((await lead.pullCases(pullBetween.cursor)).cases).toMatchObject([{tenantName: 'First'}]);
});

test('starts again when the user’s role has changed', async () => {
  const {admin, secondSurveyor, caseId} = await createAssignedCase(server);
  const {cursor} = await secondSurveyor.pullCases();
  await admin.patch(`/users/${secondSurveyor.id}`, {role: 'lead'});

  expect(await secondSurveyor.pullCases(cursor)).toMatchObject({
    isReset: true,
    cases: [{id: caseId}],
  });
});

test('starts again when the epoch has been rotated', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  const {cursor} = await surveyor.pullCases();
  await rotateEpochs(database);

  expect(await surveyor.pullCases(cursor)).toMatchObject({
    isReset: true,
    epochStartRevision: 1,
    cases: [{id: caseId}],
  });
});

test('leaves a case closed over 90 days ago out of a full pull', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  await lead.pushItems(caseId, [buildClosureItem()]);
  server.setTime(AFTER_91_DAYS);

  expect((await lead.pullCases()).cases).toEqual([]);
});

test('sends a closure over 90 days old to a device that holds the open case', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  const {cursor} = await lead.pullCases();
  await lead.pushItems(caseId, [buildClosureItem()]);
  server.setTime(AFTER_91_DAYS);

  expect((await lead.pullCases(cursor)).cases).toMatchObject([{status: 'closed'}]);
});

test('records the time and the queued counts on the session', async () => {
  const {surveyor} = await createTestOrganisation(server);

  await surveyor.pullCases('', {queuedRecordCount: '1', queuedPhotoCount: '2'});

  const sessions = await database
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', surveyor.id)
    .execute();
  expect(sessions).toMatchObject([{lastSyncAt: NOW, queuedRecordCount: 1, queuedPhotoCount: 2}]);
});
