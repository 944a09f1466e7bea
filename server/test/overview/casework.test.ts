import {randomUUID} from 'node:crypto';
import {createWorkItem} from '@dewmark/domain';
import {describe, expect, test} from 'vitest';
import type {CaseRowPage, OutstandingWorkPage} from '../../src/modules/overview/schemas';
import {
  buildDraftItem,
  buildDraftSurvey,
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  VISITED_AT,
} from '../support/builders';
import {type Client, requireSuccess} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

async function listCaseRows(client: Client) {
  return requireSuccess(await client.get<CaseRowPage>('/overview/cases')).items;
}

describe('survey state', () => {
  async function createReviewedCase(type: string) {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId);
    await surveyor.sealSurvey(survey);
    await lead.post(`/cases/${caseId}/events`, {
      type,
      occurredAt: NOW,
      surveyId: survey.id,
      comment: 'Checked',
    });
    return {lead, surveyor, survey};
  }

  test('shows a draft', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);

    await surveyor.pushItems(caseId, [buildDraftItem(buildDraftSurvey(caseId))]);

    expect(await listCaseRows(lead)).toMatchObject([
      {hasDraft: true, sealedVersion: null, reviewState: null},
    ]);
  });

  test.each([
    ['surveyApproved', 'approved'],
    ['surveyReturned', 'returned'],
  ])('%s sets the review state to %s', async (type, reviewState) => {
    const {lead} = await createReviewedCase(type);

    expect(await listCaseRows(lead)).toMatchObject([{sealedVersion: 1, reviewState}]);
  });

  test('a sealed correction awaits review again', async () => {
    const {lead, surveyor, survey} = await createReviewedCase('surveyReturned');

    await surveyor.sealSurvey(buildFinalisedCorrection(survey));

    expect(await listCaseRows(lead)).toMatchObject([{sealedVersion: 2, reviewState: 'awaiting'}]);
  });
});

describe('outstanding works', () => {
  /** `targetDates` gives each work item's target finish, by the item's id. */
  async function createCaseWithWork(
    lead: Client,
    targetDates: Record<string, string | null>,
  ): Promise<string> {
    const caseCopy = await lead.createCase();
    const workItems = Object.entries(targetDates).map(([id, targetFinishDate]) => ({
      ...createWorkItem({id, description: `Repair the ${id}`}),
      targetFinishDate,
    }));
    await lead.post(`/cases/${caseCopy.id}/events`, {
      type: 'investigationCompleted',
      occurredAt: VISITED_AT,
      outcome: 'significantHazard',
      workItems,
    });
    return caseCopy.id;
  }

  async function listWorkItemIds(lead: Client): Promise<string[]> {
    return requireSuccess(await lead.get<OutstandingWorkPage>('/overview/works')).items.map(
      ({id}) => id,
    );
  }

  test('lists the earliest target first and undated work last', async () => {
    const {lead} = await createTestOrganisation(server);
    await createCaseWithWork(lead, {gutter: null});
    await createCaseWithWork(lead, {roof: '2027-02-01'});
    await createCaseWithWork(lead, {fan: '2027-01-15'});

    expect(await listWorkItemIds(lead)).toEqual(['fan', 'roof', 'gutter']);
  });

  test('omits a completed item', async () => {
    const {lead} = await createTestOrganisation(server);
    const caseId = await createCaseWithWork(lead, {fan: '2027-01-15', roof: '2027-02-01'});

    await lead.post(`/cases/${caseId}/events`, {
      type: 'workItemUpdated',
      occurredAt: NOW,
      workItemId: 'fan',
      completedDate: '2027-01-12',
    });

    expect(await listWorkItemIds(lead)).toEqual(['roof']);
  });
});

describe('bulk assignment', () => {
  test('assigns every listed case', async () => {
    const {lead, secondSurveyor, caseId} = await createAssignedCase(server);
    const secondCase = await lead.createCase();
    const assigneeId = secondSurveyor.id;

    await lead.post('/case-assignments', {caseIds: [caseId, secondCase.id], assigneeId});

    expect(await listCaseRows(lead)).toMatchObject([{assigneeId}, {assigneeId}]);
  });

  test('changes nothing when one case does not exist', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);

    const response = await lead.post('/case-assignments', {
      caseIds: [caseId, randomUUID()],
      assigneeId: null,
    });

    expect(response.status).toBe(404);
    expect(await listCaseRows(lead)).toMatchObject([{assigneeId: surveyor.id}]);
  });

  test('refuses an assignee from another organisation', async () => {
    const {lead, caseId} = await createAssignedCase(server);
    const {surveyor} = await createTestOrganisation(server);

    const {body} = await lead.post('/case-assignments', {
      caseIds: [caseId],
      assigneeId: surveyor.id,
    });

    expect(body.errors).toEqual([
      {field: 'assigneeId', message: 'Choose someone with an active account'},
    ]);
  });
});
