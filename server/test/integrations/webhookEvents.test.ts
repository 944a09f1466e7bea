import {describe, expect, test} from 'vitest';
import {enqueueEvents} from '../../src/modules/webhooks/enqueueEvents';
import {enqueueMilestoneAlerts} from '../../src/modules/webhooks/jobs';
import {createImportClient} from '../imports/importClient';
import {buildFinalisedSurvey, buildSealItem, UPRN, VISITED_AT} from '../support/builders';
import {requireSuccess} from '../support/client';
import {LOOPBACK_ONLY_POLICY} from '../support/loopback';
import {createAssignedCase} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';
import {createSubscriber, runScheduledJobs, setEndpoint, startReceiver} from './webhookReceiver';

const server = await startTestServer({outboundPolicy: LOOPBACK_ONLY_POLICY});

const NO_HAZARD_EVENT = {
  type: 'investigationCompleted',
  outcome: 'noHazard',
  findings: 'The wall is dry',
  occurredAt: VISITED_AT,
};

describe('a change', () => {
  test('reports a new case with identifiers only', async () => {
    const {lead, collectEvents} = await createSubscriber(server);

    const {id} = await lead.createCase({externalRef: 'HS-1', tenantName: 'Amina Begum'});

    expect(await collectEvents()).toEqual([
      {
        id: expect.any(String) as string,
        type: 'case.created',
        timestamp: NOW,
        data: {caseId: id, uprn: UPRN, externalRef: 'HS-1'},
      },
    ]);
  });

  test.each([
    [{type: 'contactLogged'}, []],
    [{type: 'emergencyRaised', wasFoundLater: true}, ['emergency.raised']],
    [NO_HAZARD_EVENT, ['milestone.done']],
    [
      {
        type: 'investigationCompleted',
        outcome: 'emergencyHazard',
        findings: 'Water in the fuse box',
      },
      ['emergency.raised', 'milestone.done'],
    ],
  ])('that records %j sends %j', async (event, expectedTypes) => {
    const {lead, caseId, collectEvents} = await createSubscriber(server);

    requireSuccess(await lead.post(`/cases/${caseId}/events`, {...event, occurredAt: VISITED_AT}));

    expect((await collectEvents()).map(({type}) => type)).toEqual(expectedTypes);
  });

  test('reports a seal once when its push is replayed', async () => {
    const {surveyor, caseId, collectEvents} = await createSubscriber(server);
    const item = buildSealItem(buildFinalisedSurvey(caseId));

    const {body} = await surveyor.pushItems(caseId, [item], {chainHead: null});
    await surveyor.pushItems(caseId, [item], {chainHead: null});

    const {surveyId, sealHash} = body.case!.chain[0]!;
    expect((await collectEvents()).map(({type, data}) => [type, data])).toEqual([
      ['survey.sealed', {caseId, uprn: UPRN, externalRef: null, surveyId, version: 1, sealHash}],
    ]);
  });

  test('does not report a seal again for a new case at its property', async () => {
    const {lead, surveyor, caseId, collectEvents} = await createSubscriber(server);
    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    await lead.createCase();

    expect(await collectEvents()).toMatchObject([{type: 'survey.sealed'}, {type: 'case.created'}]);
  });

  test('reports each of 20 concurrent cases once', async () => {
    const {lead, collectEvents} = await createSubscriber(server);

    await Promise.all(
      Array.from({length: 20}, (_, index) => lead.createCase({uprn: String(index + 1)})),
    );

    expect(await collectEvents()).toHaveLength(20);
  });

  test('sends nothing when its transaction rolls back', async () => {
    const {orgId, collectEvents} = await createSubscriber(server);
    const transaction = await server.context.database.startTransaction().execute();
    await enqueueEvents(transaction, orgId, [{type: 'endpoint.test', data: {}}], NOW);

    await transaction.rollback().execute();
    await runScheduledJobs(server, NOW);

    expect(await collectEvents()).toEqual([]);
  });

  test('stores nothing for an organisation with no endpoint', async () => {
    const {admin, surveyor, caseId} = await createAssignedCase(server);

    await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

    expect((await admin.get('/webhook/deliveries')).body).toMatchObject({items: []});
  });
});

describe('an investigation that is due on Monday 18 January', () => {
  test.each([
    ['2027-01-13T23:59:00.000Z', []],
    ['2027-01-14T00:00:00.000Z', ['milestone.due_soon']],
    ['2027-01-18T23:59:59.999Z', ['milestone.due_soon']],
    ['2027-01-19T00:00:00.000Z', ['milestone.overdue']],
  ])('at %s sends %j', async (instant, expectedTypes) => {
    const {collectEvents} = await createSubscriber(server);

    await runScheduledJobs(server, instant);

    expect((await collectEvents()).map(({type}) => type)).toEqual(expectedTypes);
  });

  test('is reported once as due soon and once as overdue', async () => {
    const {collectEvents} = await createSubscriber(server);

    for (const day of ['14', '15', '19', '20']) {
      await runScheduledJobs(server, `2027-01-${day}T09:00:00.000Z`);
    }

    const milestone = {kind: 'investigation', dueAt: '2027-01-18T23:59:59.999Z'};
    expect(await collectEvents()).toMatchObject([
      {type: 'milestone.due_soon', data: {uprn: UPRN, milestone: {...milestone, state: 'dueSoon'}}},
      {type: 'milestone.overdue', data: {uprn: UPRN, milestone: {...milestone, state: 'overdue'}}},
    ]);
  });

  test('is reported once by concurrent checks', async () => {
    const {orgId, collectEvents} = await createSubscriber(server);
    server.setTime('2027-01-14T09:00:00.000Z');

    await Promise.all(
      Array.from({length: 5}, () => enqueueMilestoneAlerts(server.context, {orgId})),
    );

    expect(await collectEvents()).toHaveLength(1);
  });

  test('is not reported as overdue once it is done', async () => {
    const {lead, caseId, collectEvents} = await createSubscriber(server);
    await lead.post(`/cases/${caseId}/events`, NO_HAZARD_EVENT);

    await runScheduledJobs(server, '2027-01-19T09:00:00.000Z');

    expect(await collectEvents()).toMatchObject([
      {type: 'milestone.done', data: {milestone: {kind: 'investigation'}}},
      {type: 'milestone.overdue', data: {milestone: {kind: 'summary'}}},
    ]);
  });

  test('is not reported to an endpoint that is added a week later', async () => {
    const {admin} = await createAssignedCase(server);
    const receiver = await startReceiver();
    server.setTime('2027-01-25T09:00:00.000Z');
    await setEndpoint(admin, receiver.url);

    await runScheduledJobs(server, '2027-01-25T09:01:00.000Z');

    expect(receiver.requests).toEqual([]);
  });
});

test.each<[Record<string, string>, string[]]>([
  [
    {
      'Date reported': '01/12/2026',
      'Investigation date': '15/12/2026',
      Outcome: 'Significant hazard',
    },
    [],
  ],
  [{'Date reported': '12/01/2027 09:00'}, ['case.created']],
])('an import of %j sends %j', async (cells, expectedTypes) => {
  const {admin, importFile} = await createImportClient(server, 'cases');
  const receiver = await startReceiver();
  await setEndpoint(admin, receiver.url);

  const result = await importFile([{Reference: 'DM-1', UPRN, Address: '1 Mill Lane', ...cells}]);
  await runScheduledJobs(server, NOW);

  expect(result.importedCount).toBe(1);
  expect(receiver.requests.map(({event}) => event.type)).toEqual(expectedTypes);
});
