import {describe, expect, test} from 'vitest';
import type {CasePage} from '../../src/modules/cases/schemas';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

describe('GET /cases/{id}', () => {
  test('hides a case from a surveyor to whom it is not assigned', async () => {
    const {secondSurveyor, caseId} = await createAssignedCase(server);

    expect((await secondSurveyor.get(`/cases/${caseId}`)).status).toBe(404);
  });

  test.each([
    ['2027-01-13T23:59:59.999Z', 'pending'],
    ['2027-01-14T00:00:00.000Z', 'dueSoon'],
    ['2027-01-19T00:00:00.000Z', 'overdue'],
  ])('at %s shows an unchanged milestone as %s', async (now, state) => {
    const {surveyor, caseId} = await createAssignedCase(server);
    server.setTime(now);

    expect(await surveyor.getCase(caseId)).toMatchObject({revision: 1, milestones: [{state}]});
  });
});

describe('GET /cases', () => {
  test('lists only their assigned cases for a surveyor', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    await lead.createCase();

    expect((await surveyor.get('/cases')).body).toMatchObject({
      items: [{id: caseId}],
      nextCursor: null,
    });
  });

  test('pages through cases that were reported at the same instant', async () => {
    const {lead} = await createTestOrganisation(server);
    const cases = await Promise.all([lead.createCase(), lead.createCase(), lead.createCase()]);

    const {body: firstPage} = await lead.get<CasePage>('/cases', {limit: '2'});
    const {body: lastPage} = await lead.get<CasePage>('/cases', {
      limit: '2',
      cursor: firstPage.nextCursor!,
    });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({id}) => id);
    expect(listedIds.sort()).toEqual(cases.map(({id}) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});
