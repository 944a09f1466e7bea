import {UPLOAD} from '../../support/fakeTransport';
import {updateUser} from '../../support/inMemoryServer/accounts';
import {
  addDevice,
  createTestBed,
  createTestBedWithDraft,
  DAY_MS,
  waitForStateChange,
} from '../../support/testBed';

const LOG_IN = 'POST /auth/login';
const REFRESH = 'POST /auth/refresh';

async function createOfflineDeviceWithQueue() {
  const testBed = await createTestBed();
  testBed.device.transport.isConnected = false;
  return {...testBed, caseId: await testBed.device.createCase()};
}

async function createExpiredDeviceWithQueue() {
  const testBed = await createOfflineDeviceWithQueue();
  testBed.device.clock.advanceTime(15 * DAY_MS);
  await testBed.device.restart();
  testBed.device.transport.isConnected = true;
  return testBed;
}

test.each([
  ['invalid_credentials', 'invalidCredentials'],
  ['disabled', 'disabled'],
  ['rate_limited', 'rateLimited'],
  ['internal_error', 'serverError'],
] as const)('reports the refusal %s as %s', async (code, expectedFailure) => {
  const {server, organisation} = await createTestBed();
  const device = addDevice(server);
  device.transport.refuseNextRequest(LOG_IN, code);

  expect(await device.manager.signIn(organisation.surveyor)).toMatchObject({
    failure: expectedFailure,
  });
});

test('reports a sign-in with no connection as offline', async () => {
  const {server, organisation} = await createTestBed();
  server.switches.isOffline = true;

  expect(await addDevice(server).manager.signIn(organisation.surveyor)).toMatchObject({
    failure: 'offline',
  });
});

test('reports a sign-in that takes over 30 seconds as offline', async () => {
  const {server, organisation} = await createTestBed();
  const device = addDevice(server);
  device.transport.delayMs = 20_000;
  server.switches.delayMs = 20_000;

  const result = device.manager.signIn(organisation.surveyor);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toMatchObject({failure: 'offline', error: {kind: 'timeout'}});
});

describe('the offline session', () => {
  test('opens after 14 days', async () => {
    const {device} = await createOfflineDeviceWithQueue();
    device.clock.advanceTime(14 * DAY_MS);

    await device.restart();

    expect(device.manager.getState().status).toBe('signedIn');
  });

  test('requires a sign-in after 15 days', async () => {
    const {device, organisation} = await createExpiredDeviceWithQueue();

    expect(device.manager.getState()).toEqual({
      status: 'signedOut',
      reason: 'expired',
      orgCode: organisation.orgCode,
      username: 'surveyor',
    });
  });

  test('expires while the app stays open', async () => {
    const {device} = await createOfflineDeviceWithQueue();
    device.clock.advanceTime(15 * DAY_MS);

    void device.sync();

    expect(await waitForStateChange(device)).toMatchObject({reason: 'expired'});
  });

  test('keeps its queue for the next sign-in', async () => {
    const {device, organisation, tenant, caseId} = await createExpiredDeviceWithQueue();

    await device.signIn(organisation.surveyor);

    expect(Object.keys(tenant.data.cases)).toEqual([caseId]);
  });

  test('is not extended by setting the clock back', async () => {
    const {device} = await createOfflineDeviceWithQueue();

    for (const dayCount of [13, -13, 2]) {
      device.clock.advanceTime(dayCount * DAY_MS);
      await device.restart();
    }

    expect(device.manager.getState()).toMatchObject({reason: 'expired'});
  });

  test('starts again at each successful sync', async () => {
    const {device} = await createTestBed();
    device.clock.advanceTime(10 * DAY_MS);
    await device.sync();
    device.clock.advanceTime(10 * DAY_MS);

    await device.restart();

    expect(device.manager.getState().status).toBe('signedIn');
  });
});

describe('on a device that holds another user’s queue', () => {
  test('the second user neither sees nor uploads it', async () => {
    const {device, organisation, tenant} = await createExpiredDeviceWithQueue();

    await device.signIn(organisation.lead);

    expect((await device.session.cases.listCases()).rows).toEqual([]);
    expect(tenant.data.cases).toEqual({});
  });

  test('the first user recovers it', async () => {
    const {device, organisation, caseId} = await createExpiredDeviceWithQueue();
    await device.signIn(organisation.lead);
    await device.manager.signOut({discardQueue: true});

    await device.signIn(organisation.surveyor);

    expect((await device.getCase(caseId)).syncState).toBe('synced');
  });
});

describe('tokens', () => {
  test('are refreshed once when the access token expires during three uploads', async () => {
    const {device, server} = await createTestBed();
    const surveyId = await device.createFinalisedSurvey(await device.createCase(), {photoCount: 3});
    device.transport.interceptNext(UPLOAD, (request, forward) => {
      server.expireAccessTokens();
      return forward(request);
    });

    await device.sync();

    expect(device.transport.countRequests(REFRESH)).toBe(1);
    expect((await device.getSurvey(surveyId)).status).toBe('sealed');
  });

  test('still refresh 30 minutes after a refresh whose response was lost', async () => {
    const {device, server} = await createTestBed();
    server.expireAccessTokens();
    device.transport.loseNextResponse(REFRESH);
    await device.sync();
    device.clock.setTime('2027-01-11T10:30:00.000Z');

    await device.sync();

    expect(device.getSummary().lastSuccessAt).toBe('2027-01-11T10:30:00.000Z');
  });

  test('that were refreshed are used after a restart', async () => {
    const {device, server} = await createTestBed();
    server.expireAccessTokens();
    await device.sync();

    await device.restart();
    await device.sync();

    expect(device.transport.countRequests(REFRESH)).toBe(1);
  });

  test('that the server has revoked end the session', async () => {
    const {device, server} = await createTestBed();
    server.switches.refusalStatus = 401;

    void device.sync();

    expect(await waitForStateChange(device)).toMatchObject({
      status: 'signedOut',
      reason: 'expired',
    });
  });
});

describe('a disabled account', () => {
  test('pauses the queue and fails no item', async () => {
    const {device, server, surveyId} = await createTestBedWithDraft();
    server.switches.refusalStatus = 403;

    await device.sealSurvey(surveyId);

    expect(device.getSummary()).toMatchObject({
      pausedReason: 'disabled',
      lastError: 'Account disabled, contact your administrator.',
      recordCount: 1,
      failedItems: [],
    });
  });

  test('cannot open its session again', async () => {
    const {device, server} = await createTestBed();
    server.switches.refusalStatus = 403;
    await device.sync();

    await device.restart();

    expect(device.manager.getState()).toMatchObject({status: 'signedOut', reason: 'disabled'});
  });

  test('has its finalised survey sealed once it is enabled', async () => {
    const {device, tenant, organisation, surveyId} = await createTestBedWithDraft();
    updateUser(tenant, organisation.surveyor.id, {disabled: true});
    await device.sealSurvey(surveyId);
    updateUser(tenant, organisation.surveyor.id, {disabled: false});

    await device.sync();

    expect((await device.getSurvey(surveyId)).status).toBe('sealed');
    expect(device.getSummary().pausedReason).toBeNull();
  });
});
