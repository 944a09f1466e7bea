import type {WorkItem} from '@dewmark/domain';
import {describe, expect, test} from 'vitest';
import type {Case} from '../../src/modules/cases/schemas';
import type {AssetList, HactCodes, RaiseRepair} from '../../src/modules/hact/schemas';
import {upsertProperties} from '../../src/modules/properties/queries';
import {
  ADDRESS,
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  REPORTED_AT,
  UPRN,
  VISITED_AT,
} from '../support/builders';
import {requireSuccess} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();

const UPRN_REFERENCE = {ID: UPRN, AllocatedBy: 'UPRN'};
const CUSTOM_CODES: HactCodes = {
  emergency: {priorityCode: '3', workClassCode: '10'},
  safety: {priorityCode: '4', workClassCode: '20'},
  preventative: {priorityCode: '5', workClassCode: '30'},
};
const MESSAGE: RaiseRepair = {
  DescriptionOfWork: 'Mould behind the wardrobe',
  LocationOfRepair: 'Bedroom',
  DateReported: REPORTED_AT,
  Priority: {PriorityCode: '3', RequiredCompletionDateTime: NOW},
  WorkClass: {WorkClassCode: '0'},
  SitePropertyUnit: [
    {
      Reference: [UPRN_REFERENCE],
      Address: {AddressLine: ['14 Alder Road', 'Millbeck'], PostalCode: 'MB4 2QT'},
    },
  ],
  WorkElement: [{Reference: {ID: 'HS-1'}, RateScheduleItem: [{}]}],
};

describe('an inbound RaiseRepair', () => {
  test('creates a case', async () => {
    const {lead} = await createTestOrganisation(server);

    expect(await lead.post('/hact/raise-repair', MESSAGE)).toMatchObject({
      status: 201,
      body: {
        uprn: UPRN,
        address: ADDRESS,
        externalRef: 'HS-1',
        reportedAt: REPORTED_AT,
        reportedProblem: 'Bedroom: Mould behind the wardrobe',
        hazardTypes: ['damp', 'mould'],
        emergency: false,
      },
    });
  });

  test('returns the same case when it is repeated', async () => {
    const {lead} = await createTestOrganisation(server);
    const {id} = (await lead.post<Case>('/hact/raise-repair', MESSAGE)).body;

    expect(await lead.post('/hact/raise-repair', MESSAGE)).toMatchObject({status: 200, body: {id}});
  });

  test('takes the reference and hazards from the query', async () => {
    const {lead} = await createTestOrganisation(server);

    const {body} = await lead.post(
      '/hact/raise-repair?externalRef=R-9&hazardTypes=fire,radon',
      MESSAGE,
    );

    expect(body).toMatchObject({externalRef: 'R-9', hazardTypes: ['fire', 'radon']});
  });

  test('is an emergency when it has the organisation’s emergency priority', async () => {
    const {admin} = await createTestOrganisation(server);
    await admin.sendRequest('put', '/settings/hact', {body: CUSTOM_CODES});

    expect((await admin.post<Case>('/hact/raise-repair', MESSAGE)).body.emergency).toBe(true);
  });

  test.each([
    [{BuildingNumber: '2', StreetName: 'Mill Lane', CityName: 'Millbeck'}, '2 Mill Lane, Millbeck'],
    [{PostalCode: 'MB4 2QT'}, ADDRESS],
    [undefined, ADDRESS],
  ])('for a registered property reads the address %j as %s', async (Address, expectedAddress) => {
    const {orgId, lead} = await createTestOrganisation(server);
    await upsertProperties(server.context.database, orgId, [
      {uprn: UPRN, address: ADDRESS, lat: null, lng: null},
    ]);
    const SitePropertyUnit = [{Reference: [UPRN_REFERENCE], Address}];

    const {body} = await lead.post<Case>('/hact/raise-repair', {...MESSAGE, SitePropertyUnit});

    expect(body.address).toBe(expectedAddress);
  });

  test.each([
    [[{ID: 'A1'}], 'Expected a Reference whose AllocatedBy is "UPRN"'],
    [[{ID: 'A1', AllocatedBy: 'UPRN'}], 'A UPRN has digits only'],
    [
      [UPRN_REFERENCE, {ID: '2', AllocatedBy: 'UPRN'}],
      'Expected one UPRN, that of the home, but received several',
    ],
    [[UPRN_REFERENCE], `Expected an Address, because UPRN ${UPRN} is not in the property register`],
  ])('with the references %j is refused', async (Reference, message) => {
    const {lead} = await createTestOrganisation(server);

    const {body} = await lead.post('/hact/raise-repair', {
      ...MESSAGE,
      SitePropertyUnit: [{Reference}],
    });

    expect(body.errors).toEqual([{field: 'SitePropertyUnit', message}]);
  });
});

describe('an outbound RaiseRepair', () => {
  async function createCaseWithWork(fields: Partial<WorkItem> = {}) {
    const {admin, caseId} = await createAssignedCase(server);
    const recordEvent = async (event: object) =>
      requireSuccess(
        await admin.post(`/cases/${caseId}/events`, {...event, occurredAt: VISITED_AT}),
      );
    const workItem: WorkItem = {
      id: 'work-1',
      kind: 'safety',
      description: 'Treat the mould',
      roomName: 'Bedroom',
      trade: 'dampSpecialist',
      targetStartDate: null,
      targetFinishDate: null,
      ...fields,
    };
    await recordEvent({
      type: 'investigationCompleted',
      outcome: 'significantHazard',
      workItems: [workItem],
    });
    const exportMessages = async () =>
      (await admin.get<RaiseRepair[]>(`/cases/${caseId}/hact`)).body;
    return {admin, recordEvent, exportMessages};
  }

  test('describes a work item with the organisation’s codes', async () => {
    const {admin, exportMessages} = await createCaseWithWork();
    await admin.sendRequest('put', '/settings/hact', {body: CUSTOM_CODES});

    expect(await exportMessages()).toMatchObject([
      {
        DescriptionOfWork: 'Treat the mould',
        LocationOfRepair: 'Bedroom',
        Priority: {PriorityCode: '4'},
        WorkClass: {WorkClassCode: '20'},
        SitePropertyUnit: [{Reference: [UPRN_REFERENCE]}],
        WorkElement: [{Reference: {ID: 'work-1'}}],
      },
    ]);
  });

  test.each([
    ['safety', null, '2027-01-18'],
    ['safety', '2027-01-14', '2027-01-14'],
    ['safety', '2027-02-01', '2027-01-18'],
    ['preventative', '2027-02-01', '2027-02-01'],
    ['preventative', null, '2027-01-18'],
  ] as const)(
    'requires %s work with target %s by %s',
    async (kind, targetFinishDate, expectedDate) => {
      const {exportMessages} = await createCaseWithWork({kind, targetFinishDate});

      const [message] = await exportMessages();

      expect(message?.Priority.RequiredCompletionDateTime).toBe(`${expectedDate}T23:59:59.999Z`);
    },
  );

  test('gives safety work the priority and deadline of an open emergency', async () => {
    const {recordEvent, exportMessages} = await createCaseWithWork();

    await recordEvent({type: 'emergencyRaised', wasFoundLater: true});

    expect(await exportMessages()).toMatchObject([
      {Priority: {PriorityCode: '1', RequiredCompletionDateTime: '2027-01-12T11:00:00.000Z'}},
    ]);
  });

  test('is not exported for completed work', async () => {
    const {recordEvent, exportMessages} = await createCaseWithWork();

    await recordEvent({type: 'safetyWorkCompleted'});

    expect(await exportMessages()).toEqual([]);
  });
});

describe('an AssetList', () => {
  test('names the property, the surveyor, the seal and each photo', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();
    const {surveyId, sealHash} = await surveyor.sealSurvey(
      buildFinalisedSurvey(caseId, {photos: [photo]}),
    );

    const {body} = await lead.get<AssetList>(`/surveys/${surveyId}/hact`);

    expect(body.Asset[0]).toMatchObject({
      Reference: [UPRN_REFERENCE],
      ServiceAssessmentOrInspection: [
        {
          ConductedBy: {Name: 'Sam Patel'},
          Report: [{Reference: [{ID: sealHash}, {ID: surveyId}, {ID: caseId}]}],
          Photo: [{URI: `/photos/${photo.id}`, Reference: [{ID: photo.sha256}]}],
        },
      ],
    });
  });

  test('dates a correction by the original visit', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId, {startedAt: '2027-01-06T14:00:00.000Z'});
    await surveyor.sealSurvey(survey);
    const {surveyId} = await surveyor.sealSurvey(buildFinalisedCorrection(survey));

    const {body} = await lead.get<AssetList>(`/surveys/${surveyId}/hact`);

    expect(body.Asset[0]?.ServiceAssessmentOrInspection).toMatchObject([
      {DateTime: '2027-01-06T14:00:00.000Z'},
    ]);
  });
});

test('refuses an emergency priority that other work shares', async () => {
  const {admin} = await createTestOrganisation(server);

  const {body} = await admin.sendRequest('put', '/settings/hact', {
    body: {...CUSTOM_CODES, safety: CUSTOM_CODES.emergency},
  });

  expect(body.errors).toMatchObject([{field: 'emergency.priorityCode'}]);
});
