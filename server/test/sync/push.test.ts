import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  buildCaseEditItem,
  buildCaseRecord,
  buildDraftItem,
  buildDraftSurvey,
  buildEventItem,
  buildNewCaseItem,
  renameRooms,
} from '../support/builders';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const THREE_DAYS_MS = 259_200_000;

describe('refusals', () => {
  test('names the item and the field of an out-of-range value', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const draft = buildDraftSurvey(caseId);
    const item = buildDraftItem({...draft, context: {...draft.context, occupantCount: 21}});

    const response = await surveyor.pushItems(caseId, [buildEventItem(), item]);

    expect(response).toMatchObject({
      status: 422,
      body: {itemId: item.id, errors: [{field: 'items.1.record.context.occupantCount'}]},
    });
  });

  test('applies no item when a later one is refused', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const leadOnlyItem = buildEventItem({
      type: 'caseClosed',
      closureType: 'duplicate',
      reason: 'Reported twice',
    });

    const response = await surveyor.pushItems(caseId, [buildEventItem(), leadOnlyItem]);

    expect(response).toMatchObject({status: 403, body: {itemId: leadOnlyItem.id}});
    expect((await surveyor.getCase(caseId)).events).toEqual([]);
  });

  test('hides a case from a surveyor who was never assigned to it', async () => {
    const {secondSurveyor, caseId} = await createAssignedCase(server);

    expect((await secondSurveyor.pushItems(caseId, [buildEventItem()])).status).toBe(404);
  });

  test('rejects a survey id that belongs to another case', async () => {
    const {surveyor, secondSurveyor, caseId} = await createAssignedCase(server);
    const draft = buildDraftSurvey(caseId);
    await surveyor.pushItems(caseId, [buildDraftItem(draft)]);
    const otherCase = await secondSurveyor.createCase();
    const item = buildDraftItem({...draft, caseId: otherCase.id});

    expect(await secondSurveyor.pushItems(otherCase.id, [item])).toMatchObject({
      status: 422,
      body: {itemId: item.id},
    });
  });

  test('rejects a case item for a case other than caseId', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);

    const response = await surveyor.pushItems(caseId, [buildNewCaseItem(buildCaseRecord())]);

    expect(response).toMatchObject({status: 422, body: {errors: [{field: 'caseId'}]}});
  });

  test('names the limit of a push over 5 MB', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);

    const response = await surveyor.pushItems(caseId, [{padding: 'x'.repeat(5 * 1024 * 1024)}]);

    expect(response).toMatchObject({
      status: 413,
      body: {detail: 'The request is over the limit of 5.0 MB'},
    });
  });
});

describe('cases', () => {
  test('assigns a new case to the surveyor who created it', async () => {
    const {surveyor, secondSurveyor} = await createTestOrganisation(server);
    const record = buildCaseRecord({assigneeId: secondSurveyor.id});

    const {body} = await surveyor.pushItems(record.id, [buildNewCaseItem(record)]);

    expect(body.case?.assigneeId).toBe(surveyor.id);
  });

  test('stores a new case with its event and draft as the response shows them', async () => {
    const {surveyor} = await createTestOrganisation(server);
    const record = buildCaseRecord();
    const items = [
      buildNewCaseItem(record),
      buildEventItem(),
      buildDraftItem(buildDraftSurvey(record.id)),
    ];

    const {body} = await surveyor.pushItems(record.id, items);

    expect(body).toEqual({
      acceptedItemIds: items.map(({id}) => id),
      case: await surveyor.getCase(record.id),
    });
  });

  test('drops a surveyor’s change of assignee and keeps the rest of the edit', async () => {
    const {surveyor, caseId, caseCopy} = await createAssignedCase(server);

    const {body} = await surveyor.pushItems(caseId, [
      buildCaseEditItem(caseCopy, {assigneeId: null, tenantName: 'Amina'}),
    ]);

    expect(body.case).toMatchObject({assigneeId: surveyor.id, tenantName: 'Amina'});
  });

  test('merges edits to different fields', async () => {
    const {lead, surveyor, caseId, caseCopy} = await createAssignedCase(server);
    await lead.patch(`/cases/${caseId}`, {tenantPhone: '07700 900412'});

    const {body} = await surveyor.pushItems(caseId, [
      buildCaseEditItem(caseCopy, {tenantName: 'Amina'}),
    ]);

    expect(body.case).toMatchObject({tenantName: 'Amina', tenantPhone: '07700 900412'});
  });

  test('audits the value that a later edit to the same field overwrote', async () => {
    const {lead, surveyor, caseId, caseCopy} = await createAssignedCase(server);
    await lead.patch(`/cases/${caseId}`, {tenantName: 'Amena'});

    const {body} = await surveyor.pushItems(caseId, [
      buildCaseEditItem(caseCopy, {tenantName: 'Amina'}),
    ]);

    expect(body.case?.auditEvents.at(-1)).toMatchObject({
      action: 'conflictOverwritten',
      changes: [{before: 'Amena', after: 'Amina'}],
    });
  });

  test('does not revert a later edit when an accepted item is replayed', async () => {
    const {lead, surveyor, caseId, caseCopy} = await createAssignedCase(server);
    const item = buildCaseEditItem(caseCopy, {tenantName: 'Amena'});
    await surveyor.pushItems(caseId, [item]);
    const {body: editedCase} = await lead.patch(`/cases/${caseId}`, {tenantName: 'Amina'});

    expect((await surveyor.pushItems(caseId, [item])).body).toEqual({
      acceptedItemIds: [item.id],
      case: editedCase,
    });
  });

  test('accepts text that holds a NUL and a lone surrogate', async () => {
    const {surveyor, caseId, caseCopy} = await createAssignedCase(server);
    const text = 'a\u0000b\ud83d';

    const {body} = await surveyor.pushItems(caseId, [
      buildCaseEditItem(caseCopy, {address: text}),
      buildDraftItem(renameRooms(buildDraftSurvey(caseId), text)),
    ]);

    expect(body.case).toMatchObject({
      address: 'ab\ufffd',
      surveys: [{rooms: [{name: 'ab\ufffd'}]}],
    });
  });
});

describe('events', () => {
  test.each([
    ['inFuture', '2027-01-15T10:00:00.000Z'],
    ['beforeReport', '2027-01-01T10:00:00.000Z'],
    ['outOfOrder', '2027-01-11T10:00:00.000Z'],
  ])('stores and flags an event that is %s', async (timingProblem, occurredAt) => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const item = buildEventItem({type: 'safetyWorkCompleted', note: ''}, occurredAt);

    const {body} = await surveyor.pushItems(caseId, [item], {clockOffsetMs: THREE_DAYS_MS});

    expect(body.case?.events).toMatchObject([
      {occurredAt, timingProblem, clockOffsetMs: THREE_DAYS_MS},
    ]);
  });

  test('orders toggles by arrival, not by a fast device clock', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    await lead.pushItems(caseId, [buildEventItem()]);
    await surveyor.pushItems(caseId, [
      buildEventItem({type: 'emergencyCleared', reason: 'Safe'}, '2027-01-15T10:00:00.000Z'),
    ]);

    const {body} = await lead.pushItems(caseId, [buildEventItem()]);

    expect(body.case?.emergency).toBe(true);
  });

  test('audits a device clock that is 3 days off, once for repeated pushes', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    await surveyor.pushItems(caseId, [buildEventItem()], {clockOffsetMs: -THREE_DAYS_MS});

    const {body} = await surveyor.pushItems(caseId, [buildEventItem()], {
      clockOffsetMs: -THREE_DAYS_MS,
    });

    expect(body.case?.auditEvents).toMatchObject([
      {action: 'caseCreated'},
      {detail: 'The device’s clock was 3 days slow.'},
    ]);
  });

  test('stores an event once when it arrives under two item ids', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const item = buildEventItem();
    await surveyor.pushItems(caseId, [item]);

    const {body} = await surveyor.pushItems(caseId, [{...item, id: randomUUID()}]);

    expect(body.case?.events).toHaveLength(1);
  });
});
