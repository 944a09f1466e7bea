import {STATUTORY_CLOCK_DEFAULTS} from '@dewmark/domain';
import {expect, test} from 'vitest';
import type {Client} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

function putClockDefaults(client: Client, fields: object) {
  return client.sendRequest('put', '/settings/clock-defaults', {
    body: {...STATUTORY_CLOCK_DEFAULTS, ...fields},
  });
}

test.each([
  [{emergencyHours: 25}, 'Awaab’s Law allows 24 hours for the emergency action, not 25.'],
  [{investigateDays: 11}, 'Awaab’s Law allows 10 working days for the investigation, not 11.'],
  [{summaryDays: 4}, 'Awaab’s Law allows 3 working days for the written summary, not 4.'],
  [{safetyWorkDays: 6}, 'Awaab’s Law allows 5 working days for the safety work, not 6.'],
  [
    {safetyWorkTrigger: 'summary'},
    'Awaab’s Law allows 5 working days for safety work from the completed investigation, not from the written summary.',
  ],
])('names the statutory figure when %o is not confirmed', async (fields, expectedDetail) => {
  const {admin} = await createTestOrganisation(server);

  const response = await putClockDefaults(admin, fields);

  expect(response.body).toMatchObject({code: 'confirmation_required', detail: expectedDetail});
});

test('applies a shorter period to a new case without confirmation', async () => {
  const {admin} = await createTestOrganisation(server);

  await putClockDefaults(admin, {investigateDays: 7});

  expect((await admin.createCase()).milestones).toMatchObject([
    {dueAt: '2027-01-13T23:59:59.999Z'},
  ]);
});

test('leaves an existing case on the periods that it was created with', async () => {
  const {admin, caseId} = await createAssignedCase(server);
  await putClockDefaults(admin, {investigateDays: 15, isConfirmed: true});

  const response = await admin.patch(`/cases/${caseId}`, {tenantName: 'Mrs Hughes'});

  expect(response.body).toMatchObject({milestones: [{dueAt: '2027-01-18T23:59:59.999Z'}]});
});

test('does not ask again about a period that was already confirmed', async () => {
  const {admin} = await createTestOrganisation(server);
  await putClockDefaults(admin, {investigateDays: 15, isConfirmed: true});

  const response = await putClockDefaults(admin, {investigateDays: 15, summaryDays: 2});

  expect(response.status).toBe(204);
});

test('logs the change with the warning that was confirmed', async () => {
  const {admin} = await createTestOrganisation(server);

  await putClockDefaults(admin, {summaryDays: 4, isConfirmed: true});

  const expectedWarning = 'Awaab’s Law allows 3 working days for the written summary, not 4.';
  expect((await admin.get('/admin-log')).body).toHaveProperty('items.0.changes', [
    {label: 'Written summary', before: '3 working days', after: '4 working days'},
    {label: 'Warning confirmed', before: null, after: expectedWarning},
  ]);
});

test.each([0, 2.5, 61, null])('names the allowed range for a period of %s', async summaryDays => {
  const {admin} = await createTestOrganisation(server);

  const response = await putClockDefaults(admin, {summaryDays, isConfirmed: true});

  expect(response.body.errors).toEqual([
    {field: 'summaryDays', message: 'Enter a whole number from 1 to 60'},
  ]);
});
