import {expect, test} from 'vitest';
import type {Case} from '../../src/modules/cases/schemas';
import {upsertProperties} from '../../src/modules/properties/queries';
import {ADDRESS, buildFinalisedSurvey} from '../support/builders';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

test.each(['assigneeId', 'externalRef'])('does not let a surveyor change %s', async field => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const response = await surveyor.patch(`/cases/${caseId}`, {[field]: null});

  expect(response).toMatchObject({status: 403, body: {errors: [{field}]}});
});

test('rejects a disabled assignee', async () => {
  const {admin, secondSurveyor, caseId} = await createAssignedCase(server);
  await admin.patch(`/users/${secondSurveyor.id}`, {disabled: true});

  const response = await admin.patch(`/cases/${caseId}`, {assigneeId: secondSurveyor.id});

  expect(response).toMatchObject({status: 422, body: {errors: [{field: 'assigneeId'}]}});
});

test('rejects a new UPRN once a survey is sealed', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);
  await surveyor.sealSurvey(buildFinalisedSurvey(caseId));

  const response = await surveyor.patch(`/cases/${caseId}`, {uprn: '2'});

  expect(response).toMatchObject({status: 422, body: {code: 'uprn_locked'}});
});

test('audits the old and new value of an edit', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const {body} = await surveyor.patch<Case>(`/cases/${caseId}`, {address: '41 Alder Road'});

  expect(body.auditEvents.at(-1)).toMatchObject({
    action: 'caseEdited',
    actor: {displayName: 'Sam Patel', role: 'surveyor'},
    changes: [{label: 'Address', before: ADDRESS, after: '41 Alder Road'}],
  });
});

test('audits a reassignment by name', async () => {
  const {lead, secondSurveyor, caseId} = await createAssignedCase(server);

  const {body} = await lead.patch<Case>(`/cases/${caseId}`, {assigneeId: secondSurveyor.id});

  expect(body.auditEvents.at(-1)).toMatchObject({
    detail: 'Case assigned to Robin Clarke.',
    changes: [{before: 'Sam Patel', after: 'Robin Clarke'}],
  });
});

test('moves the deadline when the report time is corrected', async () => {
  const {lead, caseId} = await createAssignedCase(server);

  await lead.patch(`/cases/${caseId}`, {reportedAt: '2027-01-05T09:00:00Z'});

  expect((await lead.getCase(caseId)).milestones).toMatchObject([
    {dueAt: '2027-01-19T23:59:59.999Z'},
  ]);
});

test('moves a register pin with a corrected UPRN', async () => {
  const {orgId, lead} = await createTestOrganisation(server);
  await upsertProperties(server.context.database, orgId, [
    {uprn: '1', address: '1 Alder Road', lat: 53.1, lng: -1.1},
    {uprn: '2', address: '2 Alder Road', lat: 53.2, lng: -1.2},
  ]);
  const {id} = await lead.createCase({uprn: '1'});

  expect((await lead.patch(`/cases/${id}`, {uprn: '2'})).body).toMatchObject({
    lat: 53.2,
    lng: -1.2,
  });
});

test('keeps the revision when nothing changes', async () => {
  const {lead, caseId} = await createAssignedCase(server);

  expect((await lead.patch<Case>(`/cases/${caseId}`, {address: ADDRESS})).body.revision).toBe(1);
});

test('applies concurrent edits that swap two UPRNs without a deadlock', async () => {
  const {lead} = await createTestOrganisation(server);
  const first = await lead.createCase({uprn: '1'});
  const second = await lead.createCase({uprn: '2'});

  await Promise.all([
    lead.patch(`/cases/${first.id}`, {uprn: '2'}),
    lead.patch(`/cases/${second.id}`, {uprn: '1'}),
    lead.patch(`/cases/${first.id}`, {tenantName: 'Amina Begum'}),
  ]);

  expect(await lead.getCase(first.id)).toMatchObject({uprn: '2', tenantName: 'Amina Begum'});
  expect(await lead.getCase(second.id)).toMatchObject({uprn: '1'});
});

test('records a pin from a surveyor as set on site', async () => {
  const {surveyor, caseId} = await createAssignedCase(server);

  const {body} = await surveyor.patch<Case>(`/cases/${caseId}`, {lat: 53.7, lng: -1.9});

  expect(body.pinSource).toBe('onSite');
});
