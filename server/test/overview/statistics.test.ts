import {expect, test} from 'vitest';
import type {Case} from '../../src/modules/cases/schemas';
import type {Overview} from '../../src/modules/overview/schemas';
import {VISITED_AT} from '../support/builders';
import {type Client, requireSuccess} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

async function getOverview(client: Client): Promise<Overview> {
  return requireSuccess(await client.get<Overview>('/overview'));
}

async function recordEvent(client: Client, caseId: string, event: object): Promise<Case> {
  return requireSuccess(
    await client.post<Case>(`/cases/${caseId}/events`, {occurredAt: NOW, ...event}),
  );
}

function recordInvestigation(client: Client, caseId: string, occurredAt: string): Promise<Case> {
  return recordEvent(client, caseId, {
    type: 'investigationCompleted',
    outcome: 'noHazard',
    occurredAt,
  });
}

function omitEmptyResults<Result extends {metCount: number; missedCount: number}>(
  results: Result[],
): Result[] {
  return results.filter(({metCount, missedCount}) => metCount + missedCount > 0);
}

test('the chart runs for 12 weeks up to the current one', async () => {
  const {lead} = await createTestOrganisation(server);
  server.setTime('2027-01-17T23:00:00.000Z');

  const startDates = (await getOverview(lead)).weeklyResults.map(week => week.startDate);

  expect([startDates.length, startDates[0], startDates[11]]).toEqual([
    12,
    '2026-10-26',
    '2027-01-11',
  ]);
});

test('a met milestone counts in the week of its completion', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  await recordInvestigation(lead, caseId, VISITED_AT);

  const {weeklyResults} = await getOverview(lead);

  expect(omitEmptyResults(weeklyResults)).toEqual([
    {startDate: '2027-01-11', metCount: 1, missedCount: 0},
  ]);
});

test('a late milestone counts once, in the week of its deadline', async () => {
  const {lead} = await createTestOrganisation(server);
  const {id} = await lead.createCase({reportedAt: '2026-12-01T09:00:00Z'});
  await recordInvestigation(lead, id, VISITED_AT);

  const {weeklyResults} = await getOverview(lead);

  expect(omitEmptyResults(weeklyResults)).toEqual([
    {startDate: '2026-12-14', metCount: 0, missedCount: 1},
  ]);
});

test.each([
  ['a pending emergency', '2027-01-05T09:00:00.000Z', []],
  ['an emergency just overdue', '2027-01-05T09:01:00.000Z', ['emergency']],
  ['an investigation on its due date', '2027-01-18T23:59:00.000Z', ['emergency']],
  ['an overdue investigation', '2027-01-19T00:00:00.000Z', ['emergency', 'investigation']],
  ['an emergency missed over 90 days ago', '2027-04-05T09:00:00.000Z', ['investigation']],
])('with %s (%s), the missed kinds are %j', async (_state, now, expectedKinds) => {
  const {lead} = await createTestOrganisation(server);
  await lead.createCase({emergency: true});
  server.setTime(now);

  const {kindResults} = await getOverview(lead);

  expect(omitEmptyResults(kindResults)).toEqual(
    expectedKinds.map(kind => ({kind, metCount: 0, missedCount: 1})),
  );
});

test('voiding a completion removes its result', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  const {events} = await recordInvestigation(lead, caseId, '2027-01-05T09:00:00Z');

  await recordEvent(lead, caseId, {
    type: 'eventVoided',
    eventId: events[0]!.id,
    reason: 'Wrong case',
  });

  expect(omitEmptyResults((await getOverview(lead)).kindResults)).toEqual([]);
});

test('a reopened case is counted as open again', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  await recordEvent(lead, caseId, {
    type: 'caseClosed',
    closureType: 'duplicate',
    reason: 'Reported twice',
  });

  await recordEvent(lead, caseId, {type: 'caseReopened', reason: 'It is another room'});

  expect((await getOverview(lead)).caseCounts.open).toBe(1);
});

test('concurrent changes are all counted', async () => {
  const {lead, surveyor} = await createTestOrganisation(server);
  const uprns = Array.from({length: 10}, (_, index) => String(index + 1));
  const cases = await Promise.all(uprns.map(uprn => lead.createCase({uprn})));

  await Promise.all(
    cases.slice(3).map(({id}) => lead.patch(`/cases/${id}`, {assigneeId: surveyor.id})),
  );

  expect((await getOverview(lead)).caseCounts).toMatchObject({open: 10, unassigned: 3});
});
