import {expect, test} from 'vitest';
import {
  buildDeleteItem,
  buildDraftItem,
  buildDraftSurvey,
  buildRoom,
  renameRooms,
  VISITED_AT,
} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

async function createCaseWithDraft() {
  const fixture = await createAssignedCase(server);
  const draft = buildDraftSurvey(fixture.caseId);
  await fixture.surveyor.pushItems(fixture.caseId, [buildDraftItem(draft)]);
  return {...fixture, draft};
}

test('rejects an edit to a sealed survey with 409', async () => {
  const {surveyor, caseId, draft} = await createCaseWithDraft();
  await surveyor.sealSurvey({...draft, finalisedAt: VISITED_AT});

  const response = await surveyor.pushItems(caseId, [
    buildDraftItem(renameRooms(draft, 'Hall'), draft),
  ]);

  expect(response).toMatchObject({status: 409, body: {code: 'survey_already_sealed'}});
});

test('ignores seal fields, author and version in a record', async () => {
  const {lead, surveyor, caseId} = await createAssignedCase(server);
  const serverFields = {
    status: 'sealed',
    version: 9,
    sealHash: 'a'.repeat(64),
    createdBy: {id: lead.id},
  };

  const {body} = await surveyor.pushItems(caseId, [
    buildDraftItem({...buildDraftSurvey(caseId), ...serverFields}),
  ]);

  expect(body.case?.surveys).toMatchObject([
    {status: 'draft', version: 1, sealHash: null, createdBy: {id: surveyor.id}},
  ]);
});

test('marks a case with a draft as investigating', async () => {
  const {surveyor, caseId} = await createCaseWithDraft();

  expect((await surveyor.getCase(caseId)).status).toBe('investigating');
});

test('keeps the rooms that two devices add at the same time', async () => {
  const {surveyor, caseId, draft} = await createCaseWithDraft();
  const addRoom = (name: string) =>
    surveyor.pushItems(caseId, [
      buildDraftItem({...draft, rooms: [...draft.rooms, buildRoom(name)]}, draft),
    ]);

  await Promise.all([addRoom('Hall'), addRoom('Kitchen')]);

  const {surveys} = await surveyor.getCase(caseId);
  expect(surveys[0]?.rooms.map(({name}) => name).sort()).toEqual(['Bedroom', 'Hall', 'Kitchen']);
});

test('keeps the later of two edits to one field and audits the other', async () => {
  const {surveyor, caseId, draft} = await createCaseWithDraft();
  await surveyor.pushItems(caseId, [buildDraftItem(renameRooms(draft, 'Nursery'), draft)]);

  const {body} = await surveyor.pushItems(caseId, [
    buildDraftItem(renameRooms(draft, 'Box room'), draft),
  ]);

  expect(body.case?.surveys).toMatchObject([{rooms: [{name: 'Box room'}]}]);
  expect(body.case?.auditEvents.at(-1)).toMatchObject({
    action: 'conflictOverwritten',
    changes: [{before: 'Nursery', after: 'Box room'}],
  });
});

test('keeps the values of a discarded draft in the audit log', async () => {
  const {surveyor, caseId, draft} = await createCaseWithDraft();

  await surveyor.pushItems(caseId, [buildDeleteItem(draft)]);

  const {surveys, auditEvents} = await surveyor.getCase(caseId);
  expect(surveys).toEqual([]);
  expect(JSON.stringify(auditEvents.at(-1)?.changes)).toContain('Black mould behind the wardrobe');
});

test.each(['edit', 'delete'] as const)(
  'lets an edit beat a concurrent delete when the %s arrives first',
  async firstName => {
    const {surveyor, caseId, draft} = await createCaseWithDraft();
    const items = {
      edit: buildDraftItem(renameRooms(draft, 'Nursery'), draft),
      delete: buildDeleteItem(draft),
    };
    await surveyor.pushItems(caseId, [items[firstName]]);

    await surveyor.pushItems(caseId, Object.values(items));

    expect((await surveyor.getCase(caseId)).surveys).toMatchObject([{rooms: [{name: 'Nursery'}]}]);
  },
);

test('never deletes a sealed survey', async () => {
  const {surveyor, caseId, draft} = await createCaseWithDraft();
  await surveyor.sealSurvey({...draft, finalisedAt: VISITED_AT});

  const {body} = await surveyor.pushItems(caseId, [buildDeleteItem(draft)]);

  expect(body.case?.surveys).toMatchObject([{status: 'sealed'}]);
});

test('accepts the deletion of a draft that it never received', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  expect(
    (await surveyor.pushItems(caseId, [buildDeleteItem(buildDraftSurvey(caseId))])).status,
  ).toBe(200);
});
