import type {CaseFilter} from '../../../src/services/session';
import {buildCaseRecord} from '../../support/builders';
import {createTestBed, createTestBedWithSealedSurvey} from '../../support/testBed';

const EMERGENCY = {type: 'emergencyRaised', wasFoundLater: false} as const;
const CLOSURE = {type: 'caseClosed', closureType: 'duplicate', reason: 'Reported twice'} as const;

/** Today is Monday 11 January. Each case is named by the first part of its address. */
async function createCaseList() {
  const {organisation, addLeadDevice} = await createTestBed();
  const device = await addLeadDevice();
  const {cases} = device.session;
  await cases.createCase(buildCaseRecord({address: 'Closed'}), [CLOSURE]);
  await device.createCase({
    address: 'On track, 14 St. John’s Road, HX3 9QT',
    uprn: '200000000007',
    hazardTypes: ['radon'],
  });
  await device.createCase({
    address: 'Due soon, 9 John Road',
    uprn: '200000001400',
    reportedAt: '2026-12-29T09:00:00.000Z',
    appointmentAt: '2027-01-11T15:00:00.000Z',
  });
  await device.createCase({
    address: 'Overdue',
    reportedAt: '2026-12-01T09:00:00.000Z',
    assigneeId: organisation.surveyor.id,
  });
  await cases.createCase(
    buildCaseRecord({address: 'Emergency', reportedAt: '2027-01-11T09:00:00.000Z'}),
    [EMERGENCY],
  );
  return cases;
}

async function createRegister() {
  const {device, tenant} = await createTestBed();
  tenant.data.properties.push(
    {uprn: '100023336956', address: '14 Mill Lane, Halifax, HX1 2AB', lat: 53.72, lng: -1.86},
    {uprn: '100023336957', address: '2 Bank Top, Halifax, HX1 3CD', lat: null, lng: null},
  );
  await device.sync();
  device.transport.isConnected = false;
  return device;
}

test.each<[CaseFilter, string[]]>([
  [{}, ['Emergency', 'Overdue', 'Due soon', 'On track', 'Closed']],
  [{status: 'active'}, ['Emergency', 'Overdue', 'Due soon', 'On track']],
  [{status: 'closed'}, ['Closed']],
  [{hazardType: 'radon'}, ['On track']],
  [{assigneeId: null, status: 'active'}, ['Emergency', 'Due soon', 'On track']],
  [{clockState: 'dueSoon'}, ['Emergency', 'Due soon']],
  [{hasAppointmentToday: true}, ['Due soon']],
  [{searchText: 'ROAD st johns'}, ['On track']],
  [{searchText: '14 john'}, ['On track']],
  [{searchText: 'hx39qt'}, ['On track']],
  [{searchText: '0200000000007'}, ['On track']],
  [{searchText: '%'}, []],
])('the filter %j lists %j', async (filter, expectedNames) => {
  const {rows} = await (await createCaseList()).listCases(filter);

  expect(rows.map(row => row.address.split(',')[0])).toEqual(expectedNames);
});

test('lists one page at a time', async () => {
  const cases = await createCaseList();

  expect(await cases.listCases({}, {offset: 1, limit: 1})).toMatchObject({
    rows: [
      {
        address: 'Overdue',
        syncState: 'local',
        nextMilestone: {kind: 'investigation', state: 'overdue'},
      },
    ],
    totalCount: 5,
    nextOffset: 2,
  });
});

test.each([
  ['2027-01-11T10:00:00.000Z', {overdue: 1, dueSoon: 2, pending: 1}],
  ['2027-01-14T10:00:00.000Z', {overdue: 3, dueSoon: 1, pending: 0}],
])('counts the clock states at %s', async (instant, expectedCounts) => {
  expect(await (await createCaseList()).countClockStates({}, instant)).toEqual(expectedCounts);
});

test('lists the other cases at a property', async () => {
  const {device} = await createTestBed();
  const earlierCaseId = await device.createCase();
  const caseId = await device.createCase();
  await device.createCase({uprn: '7'});

  expect(await device.session.cases.listCasesAtProperty('100023336956', caseId)).toMatchObject([
    {id: earlierCaseId},
  ]);
});

test('moves the deadline offline when the report time is edited', async () => {
  const {device, caseId} = await createTestBedWithSealedSurvey();

  await device.session.cases.editCase(caseId, record => ({
    ...record,
    reportedAt: '2027-01-05T09:00:00.000Z',
  }));

  expect(await device.session.cases.listOpenCases()).toMatchObject([
    {syncState: 'queued', nextMilestone: {dueAt: '2027-01-19T23:59:59.999Z'}},
  ]);
});

test('refuses to change the UPRN of a case with a sealed survey', async () => {
  const {device, caseId} = await createTestBedWithSealedSurvey();

  await expect(device.pushCaseEdit(caseId, {uprn: '7'})).rejects.toMatchObject({
    userMessage: 'The UPRN cannot change once a survey is finalised.',
  });
});

test('records none of several events when one is not permitted', async () => {
  const {device} = await createTestBed();
  const caseId = await device.createCase();

  await expect(
    device.session.cases.recordEvents(caseId, [EMERGENCY, CLOSURE]),
  ).rejects.toMatchObject({code: 'forbidden'});

  expect((await device.getCase(caseId)).events).toEqual([]);
});

test('searches the property register offline', async () => {
  const device = await createRegister();

  expect(await device.session.cases.searchProperties('bank top')).toEqual([
    {uprn: '100023336957', address: '2 Bank Top, Halifax, HX1 3CD', lat: null, lng: null},
  ]);
});

test('gives a new case the pin of its property in the register', async () => {
  const device = await createRegister();

  const caseId = await device.createCase({uprn: '1000 2333 6956'});

  expect(await device.getCase(caseId)).toMatchObject({
    lat: 53.72,
    lng: -1.86,
    pinSource: 'register',
  });
});
