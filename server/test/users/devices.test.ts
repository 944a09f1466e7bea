import {describe, expect, test} from 'vitest';
import type {AuthResult} from '../../src/modules/auth/schemas';
import type {UserAccount} from '../../src/modules/users/schemas';
import {createClient} from '../support/client';
import {createTestOrganisation, PASSWORD} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';

const server = await startTestServer();
const anonymousClient = createClient(server);
const QUEUED_COUNTS = {queuedRecordCount: '1', queuedPhotoCount: '2'};

async function createSurveyorWithTablet() {
  const {orgCode, admin, surveyor} = await createTestOrganisation(server);
  const userPath = `/users/${surveyor.id}`;

  async function logIn(deviceName: string, password = PASSWORD) {
    const credentials = {orgCode, username: 'surveyor', password, deviceName};
    const {status, body} = await anonymousClient.post<AuthResult>('/auth/login', credentials);
    return {
      ...createClient(server, () => body.accessToken),
      status,
      refreshToken: body.refreshToken,
    };
  }

  async function listDevices() {
    return (await admin.get<UserAccount>(userPath)).body.devices;
  }

  return {admin, userPath, logIn, listDevices, tablet: await logIn('Tablet')};
}

describe('the device list', () => {
  test('shows the last sync and the queued counts', async () => {
    const {tablet, listDevices} = await createSurveyorWithTablet();

    await tablet.pullCases('', QUEUED_COUNTS);

    expect(await listDevices()).toMatchObject([
      {name: 'Tablet', client: 'app', lastSyncAt: NOW, queuedRecordCount: 1, queuedPhotoCount: 2},
    ]);
  });

  test('keeps a signed-out device only if it has queued work', async () => {
    const {admin, userPath, tablet, logIn, listDevices} = await createSurveyorWithTablet();
    await tablet.pullCases('', QUEUED_COUNTS);
    await logIn('Phone');

    await admin.sendRequest('delete', `${userPath}/sessions`);

    expect(await listDevices()).toMatchObject([{name: 'Tablet', isSignedIn: false}]);
  });

  test('lists a device once after it signs in again', async () => {
    const {admin, userPath, tablet, logIn, listDevices} = await createSurveyorWithTablet();
    await tablet.pullCases('', QUEUED_COUNTS);
    await admin.sendRequest('delete', `${userPath}/sessions`);

    await logIn('Tablet');

    expect(await listDevices()).toMatchObject([{name: 'Tablet', isSignedIn: true}]);
  });

  test('drops a device whose session has expired', async () => {
    const {listDevices} = await createSurveyorWithTablet();

    server.setTime('2027-02-12T10:00:00.000Z');

    expect(await listDevices()).toEqual([]);
  });
});

describe('signing a user out', () => {
  test('revokes the refresh token', async () => {
    const {admin, userPath, tablet} = await createSurveyorWithTablet();

    await admin.sendRequest('delete', `${userPath}/sessions`);

    const response = await anonymousClient.post('/auth/refresh', {
      refreshToken: tablet.refreshToken,
    });
    expect(response.status).toBe(401);
  });

  test('of one device leaves the others signed in', async () => {
    const {admin, userPath, tablet, logIn, listDevices} = await createSurveyorWithTablet();
    const [tabletDevice] = await listDevices();
    const phone = await logIn('Phone');

    await admin.sendRequest('delete', `${userPath}/sessions`, {
      query: {deviceId: tabletDevice!.id},
    });

    expect((await tablet.get('/cases')).status).toBe(401);
    expect((await phone.get('/cases')).status).toBe(200);
  });
});

describe('a password reset', () => {
  const body = {password: 'a-new-password'};

  test('replaces the password', async () => {
    const {admin, userPath, logIn} = await createSurveyorWithTablet();

    await admin.sendRequest('put', `${userPath}/password`, {body});

    expect((await logIn('Tablet')).status).toBe(401);
    expect((await logIn('Tablet', 'a-new-password')).status).toBe(200);
  });

  test('signs the user out', async () => {
    const {admin, userPath, tablet} = await createSurveyorWithTablet();

    await admin.sendRequest('put', `${userPath}/password`, {body});

    expect((await tablet.get('/cases')).status).toBe(401);
  });
});
