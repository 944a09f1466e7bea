import {expect, test} from 'vitest';
import type {CaseRowPage, Overview} from '../../src/modules/overview/schemas';
import {buildFinalisedSurvey, VISITED_AT} from '../support/builders';
import {requireSuccess} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();
const {lead, surveyor} = await createTestOrganisation(server);

// The tests only read these cases. Each reference names the state of its case on 12 January.
await lead.createCase({
  externalRef: 'overdue',
  uprn: '100023336956',
  address: '82 Tenter Lane, Millbeck, MB1 7HD',
  reportedAt: '2026-12-01T09:00:00Z',
});
await lead.createCase({
  externalRef: 'dueSoon',
  address: 'Flat 14/2, St John’s Court, Millbeck',
  reportedAt: '2026-12-30T09:00:00Z',
  hazardTypes: ['damp', 'radon'],
});
await lead.createCase({
  externalRef: 'emergency',
  address: 'Tŷ Gwyn, Pen-y-bont',
  reportedAt: NOW,
  emergency: true,
  assigneeId: surveyor.id,
});
const sealedCase = await lead.createCase({externalRef: 'sealed', assigneeId: surveyor.id});
await surveyor.sealSurvey(buildFinalisedSurvey(sealedCase.id));
const closedCase = await lead.createCase({
  externalRef: 'closed',
  address: '3 Fuller Street',
  reportedAt: '2026-11-02T09:00:00Z',
});
await lead.post(`/cases/${closedCase.id}/events`, {
  type: 'caseClosed',
  occurredAt: VISITED_AT,
  closureType: 'duplicate',
  reason: 'Reported twice',
});

async function searchCases(query: Record<string, string>) {
  const {items, nextCursor} = requireSuccess(await lead.get<CaseRowPage>('/overview/cases', query));
  return {references: items.map(row => row.externalRef), nextCursor};
}

async function readEveryPage(query: Record<string, string>, cursor = ''): Promise<unknown[]> {
  const {references, nextCursor} = await searchCases({...query, cursor, limit: '1'});
  return nextCursor ? [...references, ...(await readEveryPage(query, nextCursor))] : references;
}

test.each([
  ['open', ['emergency', 'overdue', 'dueSoon', 'sealed']],
  ['emergency', ['emergency']],
  ['overdue', ['overdue']],
  ['dueSoon', ['emergency', 'dueSoon']],
  ['unassigned', ['overdue', 'dueSoon']],
  ['awaitingReview', ['sealed']],
  ['closed', ['closed']],
])('the %s view lists %j', async (view, expectedReferences) => {
  expect((await searchCases({view})).references).toEqual(expectedReferences);
});

test('the overview’s counts agree with the views', async () => {
  const {body} = await lead.get<Overview>('/overview');

  expect(body.caseCounts).toEqual({open: 4, emergency: 1, overdue: 1, dueSoon: 2, unassigned: 2});
});

test.each([
  ['lane tent', ['overdue']],
  ['MB1 7HD', ['overdue']],
  ['mb17hd', ['overdue']],
  ['1000233', ['overdue']],
  ['0100023336956', ['overdue']],
  ["st john's", ['dueSoon']],
  ['14/2 court', ['dueSoon']],
  ['Tŷ Gwyn', ['emergency']],
  ['pen y bont', ['emergency']],
  ['SEALED', ['sealed']],
  ['\\ & ! :* ( %', []],
])('a search for %j finds %j', async (search, expectedReferences) => {
  expect((await searchCases({search})).references).toEqual(expectedReferences);
});

test.each([
  {name: 'assigneeId', value: surveyor.id, expectedReferences: ['emergency', 'sealed']},
  {name: 'hazardType', value: 'radon', expectedReferences: ['dueSoon']},
  {name: 'status', value: 'investigating', expectedReferences: ['sealed']},
  {name: 'uprn', value: '100023336956', expectedReferences: ['overdue']},
])('filters by $name', async ({name, value, expectedReferences}) => {
  expect((await searchCases({[name]: value})).references).toEqual(expectedReferences);
});

test.each([
  ['deadline', 'ascending', ['emergency', 'overdue', 'dueSoon', 'sealed', 'closed']],
  ['deadline', 'descending', ['closed', 'sealed', 'dueSoon', 'overdue', 'emergency']],
  ['address', 'ascending', ['sealed', 'closed', 'overdue', 'dueSoon', 'emergency']],
  ['reportedAt', 'descending', ['emergency', 'sealed', 'dueSoon', 'overdue', 'closed']],
])('pages through every case once by %s, %s', async (sort, direction, expectedReferences) => {
  expect(await readEveryPage({view: 'all', sort, direction})).toEqual(expectedReferences);
});

test('finds no case of another organisation', async () => {
  const otherOrganisation = await createTestOrganisation(server);

  const {body} = await otherOrganisation.lead.get<CaseRowPage>('/overview/cases', {
    search: 'tenter',
  });

  expect(body.items).toEqual([]);
});
