import {randomUUID} from 'node:crypto';
import {createWorkItem} from '@dewmark/domain';
import {expect, test} from 'vitest';
import type {Case} from '../../src/modules/cases/schemas';
import {VISITED_AT} from '../support/builders';
import type {Client} from '../support/client';
import {createAssignedCase} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();
const INVESTIGATION = {type: 'investigationCompleted', outcome: 'significantHazard'};

function recordEvent(client: Client, caseId: string, event: object) {
  return client.post<Case>(`/cases/${caseId}/events`, {occurredAt: VISITED_AT, ...event});
}

function buildWaiver(caseId: string) {
  return {
    id: randomUUID(),
    type: 'milestoneWaived',
    milestoneId: `investigation:${caseId}`,
    reason: 'The home is empty',
  };
}

test.each([
  ['event_in_future', {...INVESTIGATION, occurredAt: '2027-01-13T09:00:00Z'}],
  ['event_before_report', {...INVESTIGATION, occurredAt: '2027-01-03T09:00:00Z'}],
  ['event_out_of_order', {type: 'summarySent'}],
])('answers %s to %j', async (code, event) => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const response = await recordEvent(surveyor, caseId, event);

  expect(response).toMatchObject({status: 422, body: {code, errors: [{field: 'occurredAt'}]}});
});

test.each([
  ['type', {type: 'unknown'}],
  ['outcome', {type: 'investigationCompleted'}],
  ['reason', {type: 'caseClosed', reason: ' '}],
  ['closureType', {type: 'caseClosed', reason: 'Closed with the investigation open'}],
  [
    'eventId',
    {type: 'eventVoided', eventId: '00000000-0000-4000-8000-000000000000', reason: 'Mistake'},
  ],
])('names %s when given %j', async (field, event) => {
  const {lead, caseId} = await createAssignedCase(server);

  expect(await recordEvent(lead, caseId, event)).toMatchObject({
    status: 422,
    body: {errors: [{field}]},
  });
});

test('does not let a surveyor waive a milestone', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  expect((await recordEvent(surveyor, caseId, buildWaiver(caseId))).status).toBe(403);
});

test('does not let a surveyor void a lead’s waiver', async () => {
  const {lead, surveyor, caseId} = await createAssignedCase(server);
  const waiver = buildWaiver(caseId);
  await recordEvent(lead, caseId, waiver);

  const response = await recordEvent(surveyor, caseId, {
    type: 'eventVoided',
    eventId: waiver.id,
    reason: 'Mistake',
  });

  expect(response.status).toBe(403);
});

test('starts the summary and safety work clocks from a significant hazard', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  await recordEvent(surveyor, caseId, INVESTIGATION);

  expect((await surveyor.getCase(caseId)).milestones).toMatchObject([
    {kind: 'investigation', state: 'met', doneAt: VISITED_AT},
    {kind: 'summary', dueAt: '2027-01-14T23:59:59.999Z'},
    {kind: 'safetyWork', dueAt: '2027-01-18T23:59:59.999Z'},
  ]);
});

test('removes the clocks that a voided investigation started', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  const eventId = randomUUID();
  await recordEvent(surveyor, caseId, {...INVESTIGATION, id: eventId});

  await recordEvent(surveyor, caseId, {type: 'eventVoided', eventId, reason: 'Wrong case'});

  expect((await surveyor.getCase(caseId)).milestones).toMatchObject([
    {kind: 'investigation', state: 'pending', doneAt: null},
  ]);
});

test('records the actor and the server’s time', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const {body} = await recordEvent(surveyor, caseId, {
    ...INVESTIGATION,
    recordedAt: VISITED_AT,
    actor: null,
  });

  expect(body.events).toMatchObject([{recordedAt: NOW, actor: {id: surveyor.id}}]);
});

test('records a retried event once', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  const event = {...INVESTIGATION, id: randomUUID()};
  await recordEvent(surveyor, caseId, event);

  expect((await recordEvent(surveyor, caseId, event)).body.events).toHaveLength(1);
});

test('reopens a closed case for an emergency', async () => {
  const {lead, caseId} = await createAssignedCase(server);
  const closure = await recordEvent(lead, caseId, {
    type: 'caseClosed',
    closureType: 'duplicate',
    reason: 'Reported twice',
  });

  const emergency = await recordEvent(lead, caseId, {type: 'emergencyRaised'});

  expect([closure.body.status, emergency.body.status]).toEqual(['closed', 'open']);
});

test.each(['0000-01-01', '0027-01-20', '9999-12-31'])(
  'refuses a work item with the target date %s',
  async targetFinishDate => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const workItems = [
      {...createWorkItem({id: 'fan'}), description: 'Fit a fan', targetFinishDate},
    ];

    const {body} = await recordEvent(surveyor, caseId, {...INVESTIGATION, workItems});

    expect(body.errors).toMatchObject([{field: 'workItems.0.targetFinishDate'}]);
  },
);
