import {expect, test} from 'vitest';
import type {Case} from '../../src/modules/cases/schemas';
import {upsertProperties} from '../../src/modules/properties/queries';
import {ADDRESS, buildNewCase, UPRN} from '../support/builders';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

test.each([
  ['uprn', {uprn: '1.00011E+11'}],
  ['uprn', {uprn: '1234567890123'}],
  ['address', {address: ' \u0000 '}],
  ['hazardTypes', {hazardTypes: []}],
  ['hazardTypes.0', {hazardTypes: ['dragons']}],
  ['reportedAt', {reportedAt: '2027-02-30T09:00:00Z'}],
  ['reportedAt', {reportedAt: '0000-01-01T00:00:00Z'}],
  ['reportedAt', {reportedAt: '2027-01-13T09:00:00Z'}],
  ['lng', {lat: 53.7}],
])('names %s when given %j', async (field, fields) => {
  const {lead} = await createTestOrganisation(server);

  const response = await lead.post('/cases', {...buildNewCase(), ...fields});

  expect(response).toMatchObject({status: 422, body: {errors: [{field}]}});
});

test('rejects an assignee from another organisation', async () => {
  const {lead} = await createTestOrganisation(server);
  const {surveyor} = await createTestOrganisation(server);

  const response = await lead.post('/cases', buildNewCase({assigneeId: surveyor.id}));

  expect(response).toMatchObject({status: 422, body: {errors: [{field: 'assigneeId'}]}});
});

test('does not return another’s case to a surveyor who repeats its externalRef', async () => {
  const {lead, surveyor} = await createTestOrganisation(server);
  await lead.createCase({externalRef: 'REP-1'});

  const response = await surveyor.post('/cases', buildNewCase({externalRef: 'REP-1'}));

  expect(response).toMatchObject({status: 422, body: {code: 'external_ref_taken'}});
});

test('makes the investigation due two weeks after a Monday report', async () => {
  const {lead} = await createTestOrganisation(server);

  const {milestones} = await lead.createCase({reportedAt: '2027-01-04T09:00:00Z'});

  expect(milestones).toMatchObject([
    {kind: 'investigation', dueAt: '2027-01-18T23:59:59.999Z', state: 'pending'},
  ]);
});

test('counts from the London date of an instant that has an offset', async () => {
  const {lead} = await createTestOrganisation(server);
  server.setTime('2027-06-08T09:00:00.000Z');

  const caseCopy = await lead.createCase({reportedAt: '2027-06-07T00:30:00+01:00'});

  expect(caseCopy).toMatchObject({
    reportedAt: '2027-06-06T23:30:00.000Z',
    milestones: [{dueAt: '2027-06-21T22:59:59.999Z'}],
  });
});

test('runs an emergency clock for 24 hours from the report', async () => {
  const {lead} = await createTestOrganisation(server);

  const {emergency, milestones} = await lead.createCase({
    emergency: true,
    reportedAt: '2027-01-12T08:15:00Z',
  });

  expect(emergency).toBe(true);
  expect(milestones[0]).toMatchObject({kind: 'emergency', dueAt: '2027-01-13T08:15:00.000Z'});
});

test('removes spaces and leading zeros from the UPRN', async () => {
  const {lead} = await createTestOrganisation(server);

  expect((await lead.createCase({uprn: '0100 1280 9147'})).uprn).toBe('10012809147');
});

test.each([
  [{}, {lat: 53.7, lng: -1.8, pinSource: 'register'}],
  [
    {lat: 51.5, lng: 0},
    {lat: 51.5, lng: 0, pinSource: 'api'},
  ],
  [{uprn: '2'}, {lat: null, lng: null, pinSource: null}],
])('given %j, sets the pin to %j', async (fields, expectedPin) => {
  const {orgId, lead} = await createTestOrganisation(server);
  await upsertProperties(server.context.database, orgId, [
    {uprn: UPRN, address: ADDRESS, lat: 53.7, lng: -1.8},
  ]);

  expect(await lead.createCase(fields)).toMatchObject(expectedPin);
});

test('creates one case for concurrent requests with one externalRef', async () => {
  const {lead} = await createTestOrganisation(server);

  const responses = await Promise.all(
    ['1', '2', '3', '3'].map(uprn =>
      lead.post<Case>('/cases', buildNewCase({uprn, externalRef: 'REP-1'})),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 200, 201]);
  expect(new Set(responses.map(({body}) => body.id)).size).toBe(1);
});

test('returns the same case as a later read', async () => {
  const {lead} = await createTestOrganisation(server);

  const caseCopy = await lead.createCase({
    emergency: true,
    tenantName: 'Łukasz "O’Neil" {1}',
    vulnerabilities: ['youngChild'],
    appointmentAt: '2027-01-14T10:00:00Z',
  });

  expect(await lead.getCase(caseCopy.id)).toEqual(caseCopy);
});
