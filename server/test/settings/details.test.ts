import {describe, expect, test} from 'vitest';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

const DETAILS = {
  name: 'Tai Cwm Tŷ',
  contact: {
    address: '1 Bridge Street\nMillbeck',
    phone: '+44 (0)1632 960400',
    email: 'repairs@homes.example',
  },
  dutyPhone: '07700 900999',
};

describe('the organisation’s details', () => {
  test('reach a device at its next pull', async () => {
    const {admin, surveyor} = await createTestOrganisation(server);

    await admin.sendRequest('put', '/settings/details', {body: DETAILS});

    expect((await surveyor.pullCases()).organisation).toMatchObject(DETAILS);
  });

  test.each([
    {field: 'name', fields: {name: '  '}},
    {field: 'dutyPhone', fields: {dutyPhone: 'ask reception'}},
    {field: 'contact.email', fields: {contact: {...DETAILS.contact, email: 'repairs'}}},
  ])('are refused with an invalid $field', async ({field, fields}) => {
    const {admin} = await createTestOrganisation(server);

    const response = await admin.sendRequest('put', '/settings/details', {
      body: {...DETAILS, ...fields},
    });

    expect(response.body.errors).toMatchObject([{field}]);
  });
});

describe('the first-run checklist', () => {
  test('reports the steps that are done', async () => {
    const {admin} = await createTestOrganisation(server);
    await admin.sendRequest('put', '/settings/details', {body: DETAILS});

    expect((await admin.get('/setup')).body).toEqual({
      hasContactDetails: true,
      hasProperties: false,
      hasSurveyors: true,
      hasAssignedCases: false,
      isDismissed: false,
    });
  });

  test('counts an assigned case', async () => {
    const {admin} = await createAssignedCase(server);

    expect((await admin.get('/setup')).body).toMatchObject({hasAssignedCases: true});
  });

  test('stays dismissed', async () => {
    const {admin} = await createTestOrganisation(server);

    await admin.post('/setup/dismissal');

    expect((await admin.get('/setup')).body).toMatchObject({isDismissed: true});
  });
});
