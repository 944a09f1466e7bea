import {randomUUID} from 'node:crypto';
import {pullCases} from '../../src/services/api/endpoints/sync.api';
import {
  buildDeleteItem,
  buildEventItem,
  buildSurveyItem,
} from '../../src/services/sync/outboxItems';
import {addRoom, buildSurveyRecord, setReasons, TEST_NOW} from '../support/builders';
import {createContractCase, type ContractTarget} from './contractClient';

export function defineSyncContract(getTarget: () => ContractTarget): void {
  async function createCaseWithDraft() {
    const contractCase = await createContractCase(getTarget());
    const draft = buildSurveyRecord(contractCase.caseId);
    await contractCase.client.pushSurvey(null, draft);
    return {...contractCase, draft};
  }

  async function createReassignedCase() {
    const contractCase = await createCaseWithDraft();
    const {cursor} = await pullCases(contractCase.client.api, {});
    await contractCase.leadClient.pushCaseEdit({
      assigneeId: getTarget().organisation.secondSurveyor.id,
    });
    return {...contractCase, cursor};
  }

  test('returns a new case with its investigation deadline', async () => {
    const {createdCase} = await createContractCase(getTarget());

    expect(createdCase).toMatchObject({
      status: 'open',
      milestones: [{kind: 'investigation', dueAt: '2027-01-18T23:59:59.999Z'}],
    });
  });

  test('acknowledges a replayed item and changes nothing', async () => {
    const {client, draft} = await createCaseWithDraft();
    const item = buildSurveyItem(randomUUID(), draft, setReasons('First')(draft));
    await client.push([item]);
    await client.pushSurvey(item.record, setReasons('Second')(draft));

    expect(await client.push([item])).toMatchObject({
      acceptedItemIds: [item.id],
      case: {surveys: [{conclusion: {reasons: 'Second'}}]},
    });
  });

  test('merges edits of different fields', async () => {
    const {client, leadClient, draft} = await createCaseWithDraft();
    await leadClient.pushSurvey(draft, setReasons('Cold bridge')(draft));

    const result = await client.pushSurvey(draft, addRoom('Hall')(draft));

    expect(result.case?.surveys).toMatchObject([
      {conclusion: {reasons: 'Cold bridge'}, rooms: [{name: 'Bedroom'}, {name: 'Hall'}]},
    ]);
  });

  test('keeps the last of two edits of one field and audits the other', async () => {
    const {client, leadClient, draft} = await createCaseWithDraft();
    await leadClient.pushSurvey(draft, setReasons('First')(draft));

    const result = await client.pushSurvey(draft, setReasons('Last')(draft));

    expect(result.case?.auditEvents.at(-1)).toMatchObject({
      action: 'conflictOverwritten',
      changes: [{before: 'First', after: 'Last'}],
    });
  });

  test('keeps a draft that was edited after the copy that a delete is based on', async () => {
    const {client, leadClient, draft} = await createCaseWithDraft();
    await leadClient.pushSurvey(draft, addRoom('Hall')(draft));

    const result = await client.push([buildDeleteItem(randomUUID(), draft)]);

    expect(result.case?.surveys).toHaveLength(1);
  });

  test('names a refused item and accepts nothing else from its push', async () => {
    const {client, caseId} = await createContractCase(getTarget());
    const closure = buildEventItem(randomUUID(), {
      id: randomUUID(),
      type: 'caseClosed',
      closureType: 'duplicate',
      reason: 'Reported twice',
      occurredAt: TEST_NOW,
    });

    const refusedPush = client.push([
      buildSurveyItem(randomUUID(), null, buildSurveyRecord(caseId)),
      closure,
    ]);

    await expect(refusedPush).rejects.toMatchObject({problem: {status: 403, itemId: closure.id}});
    expect((await client.push([])).case?.surveys).toEqual([]);
  });

  test('answers 404 for another surveyor’s case', async () => {
    const {otherSurveyorClient, caseId} = await createContractCase(getTarget());

    await expect(
      otherSurveyorClient.pushSurvey(null, buildSurveyRecord(caseId)),
    ).rejects.toMatchObject({problem: {status: 404}});
  });

  test('pulls the cases that changed after a cursor, a page at a time', async () => {
    const {client} = await createContractCase(getTarget());
    const {cursor} = await pullCases(client.api, {});
    const first = await createContractCase(getTarget());
    const second = await createContractCase(getTarget());

    const firstPage = await pullCases(client.api, {since: cursor, limit: 1});
    const lastPage = await pullCases(client.api, {since: firstPage.cursor});

    expect(firstPage).toMatchObject({cases: [{id: first.caseId}], hasMore: true, isReset: false});
    expect(lastPage).toMatchObject({cases: [{id: second.caseId}], hasMore: false});
  });

  test('tells a former assignee to remove the case', async () => {
    const {client, caseId, cursor} = await createReassignedCase();

    expect(await pullCases(client.api, {since: cursor})).toMatchObject({
      cases: [],
      removedCaseIds: [caseId],
    });
  });

  test('accepts a former assignee’s own survey and returns no copy', async () => {
    const {client, draft} = await createReassignedCase();

    expect((await client.pushSurvey(draft, addRoom('Hall')(draft))).case).toBeNull();
  });

  test('refuses a former assignee’s edit of the case', async () => {
    const {client} = await createReassignedCase();

    await expect(client.pushCaseEdit({tenantName: 'Ms Begum'})).rejects.toMatchObject({
      problem: {code: 'case_reassigned'},
    });
  });
}
