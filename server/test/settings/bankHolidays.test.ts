import {sql} from 'kysely';
import {expect, test} from 'vitest';
import type {CasePage} from '../../src/modules/cases/schemas';
import type {HolidayChange} from '../../src/modules/settings/schemas';
import {type Client, requireSuccess} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

/** Falls within the test case's investigation, which runs from 4 to 18 January. */
const EXTRA_HOLIDAY = {addedDates: ['2027-01-06'], isConfirmed: true};

function changeHolidays(client: Client, change: Partial<HolidayChange>) {
  return client.patch('/settings/bank-holidays', change);
}

test('refuses an extra holiday that is not confirmed', async () => {
  const {admin} = await createTestOrganisation(server);

  const {body} = await changeHolidays(admin, {addedDates: ['2027-01-06']});

  expect(body.code).toBe('confirmation_required');
  expect(body.detail).toMatch(/^Wednesday 6 January 2027 is not .* 10 working days/);
});

test('restores an England and Wales bank holiday without confirmation', async () => {
  const {admin} = await createTestOrganisation(server);
  await changeHolidays(admin, {removedDates: ['2027-05-03']});

  await changeHolidays(admin, {addedDates: ['2027-05-03']});

  expect((await admin.pullCases()).organisation.bankHolidays).toContain('2027-05-03');
});

test('sends the moved due date to the assignee’s next pull', async () => {
  const {admin, surveyor} = await createAssignedCase(server);
  const {cursor} = await surveyor.pullCases();

  await changeHolidays(admin, EXTRA_HOLIDAY);

  const {cases} = await surveyor.pullCases(cursor);
  expect(cases).toMatchObject([{milestones: [{dueAt: '2027-01-19T23:59:59.999Z'}]}]);
});

test.each([
  {date: '2027-01-04', changedCaseCount: 0},
  {date: '2027-01-05', changedCaseCount: 1},
  {date: '2027-01-18', changedCaseCount: 1},
  {date: '2027-01-19', changedCaseCount: 0},
])('a holiday on $date changes $changedCaseCount cases', async ({date, changedCaseCount}) => {
  const {admin} = await createAssignedCase(server);

  const response = await changeHolidays(admin, {addedDates: [date], isConfirmed: true});

  expect(response.body).toEqual({changedCaseCount});
});

test('brings a due date forward when a holiday is removed', async () => {
  const {admin} = await createTestOrganisation(server);
  const {id} = await admin.createCase({reportedAt: '2026-12-31T09:00:00.000Z'});

  await changeHolidays(admin, {removedDates: ['2027-01-01']});

  expect((await admin.getCase(id)).milestones).toMatchObject([{dueAt: '2027-01-14T23:59:59.999Z'}]);
});

test('does not turn a missed milestone into a met one', async () => {
  const {admin, caseId} = await createAssignedCase(server);
  const occurredAt = '2027-01-19T10:00:00.000Z';
  server.setTime(occurredAt);
  const event = {type: 'investigationCompleted', outcome: 'noHazard', occurredAt};
  requireSuccess(await admin.post(`/cases/${caseId}/events`, event));

  await changeHolidays(admin, {addedDates: ['2027-01-06', '2027-01-20'], isConfirmed: true});

  expect((await admin.getCase(caseId)).milestones).toMatchObject([
    {kind: 'investigation', dueAt: '2027-01-18T23:59:59.999Z', state: 'missed'},
    {kind: 'summary', dueAt: '2027-01-25T23:59:59.999Z'},
  ]);
});

test('recomputes more than 50 cases in a job', async () => {
  const {admin} = await createTestOrganisation(server);
  await Promise.all(
    Array.from({length: 51}, (_, index) => admin.createCase({uprn: `${index + 1}`})),
  );

  const response = await changeHolidays(admin, EXTRA_HOLIDAY);
  await server.runJobs();

  const {items} = (await admin.get<CasePage>('/cases')).body;
  expect(response.body).toEqual({changedCaseCount: null});
  expect(items).toMatchObject(Array(51).fill({milestones: [{dueAt: '2027-01-19T23:59:59.999Z'}]}));
});

test('a later job corrects a milestone that the request missed', async () => {
  const {admin, caseId} = await createAssignedCase(server);
  const {database} = server.context;
  await changeHolidays(admin, EXTRA_HOLIDAY);
  await database
    .updateTable('milestones')
    .set({dueAt: '2027-01-18T23:59:59.999Z'})
    .where('caseId', '=', caseId)
    .execute();

  await sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())
  `.execute(database);
  await server.runJobs();

  expect((await admin.getCase(caseId)).milestones).toMatchObject([
    {dueAt: '2027-01-19T23:59:59.999Z'},
  ]);
});

test.each(['2027-02-30', '0027-01-06', '06/01/2027'])('refuses the date %s', async date => {
  const {admin} = await createTestOrganisation(server);

  expect((await changeHolidays(admin, {addedDates: [date], isConfirmed: true})).status).toBe(422);
});
