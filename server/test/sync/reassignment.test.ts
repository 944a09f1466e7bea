import {expect, test} from 'vitest';
import {
  buildCaseEditItem,
  buildDeleteItem,
  buildDraftItem,
  buildDraftSurvey,
  buildEventItem,
  buildFinalisedSurvey,
  buildPhoto,
} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

/** Both surveyors pull, and then a case with one event moves from the first to the second. */
async function reassignCase() {
  const {lead, surveyor, secondSurveyor, caseId, caseCopy} = await createAssignedCase(server);
  await surveyor.pushItems(caseId, [buildEventItem()]);
  const formerAssignee = {...surveyor, cursor: (await surveyor.pullCases()).cursor};
  const newAssignee = {...secondSurveyor, cursor: (await secondSurveyor.pullCases()).cursor};
  await lead.patch(`/cases/${caseId}`, {assigneeId: newAssignee.id});
  return {formerAssignee, newAssignee, caseId, caseCopy};
}

test('rejects a case edit from the former assignee', async () => {
  const {formerAssignee, caseId, caseCopy} = await reassignCase();
  const item = buildCaseEditItem(caseCopy, {tenantName: 'Amina'});

  expect(await formerAssignee.pushItems(caseId, [item])).toMatchObject({
    status: 403,
    body: {code: 'case_reassigned', itemId: item.id},
  });
});

test('does not let the former assignee delete the new assignee’s draft', async () => {
  const {formerAssignee, newAssignee, caseId} = await reassignCase();
  const draft = buildDraftSurvey(caseId);
  await newAssignee.pushItems(caseId, [buildDraftItem(draft)]);

  expect((await formerAssignee.pushItems(caseId, [buildDeleteItem(draft)])).status).toBe(403);
});

test('gives the new assignee the history of the case', async () => {
  const {newAssignee, caseId} = await reassignCase();

  const {cases} = await newAssignee.pullCases(newAssignee.cursor);

  expect(cases).toMatchObject([{id: caseId, events: [{type: 'emergencyRaised'}]}]);
});

test('tells the former assignee to remove the case', async () => {
  const {formerAssignee, caseId} = await reassignCase();

  expect(await formerAssignee.pullCases(formerAssignee.cursor)).toMatchObject({
    cases: [],
    removedCaseIds: [caseId],
  });
});

test('seals the former assignee’s queued survey and photo', async () => {
  const {formerAssignee, newAssignee, caseId} = await reassignCase();
  const photo = buildPhoto();

  await formerAssignee.uploadPhoto(caseId, photo);
  await formerAssignee.pushSeal(buildFinalisedSurvey(caseId, {photos: [photo]}));

  expect((await newAssignee.getCase(caseId)).surveys).toMatchObject([
    {status: 'sealed', createdBy: {id: formerAssignee.id}},
  ]);
});

test('returns no copy of the case to the former assignee', async () => {
  const {formerAssignee, caseId} = await reassignCase();
  const item = buildEventItem();

  expect((await formerAssignee.pushItems(caseId, [item])).body).toEqual({
    acceptedItemIds: [item.id],
    case: null,
  });
});

test('audits that work came from a former assignee', async () => {
  const {formerAssignee, newAssignee, caseId} = await reassignCase();

  await formerAssignee.pushItems(caseId, [buildEventItem()]);

  const {auditEvents} = await newAssignee.getCase(caseId);
  expect(auditEvents.at(-1)?.detail).toBe(
    '1 change from Sam Patel arrived after the case was reassigned.',
  );
});
