import type {SessionState} from '../../src/services/session';
import {createInMemoryServer} from './inMemoryServer';
import {createTestOrganisation, type TestUser} from './organisation';
import {createTestDevice, requireValue, type TestDevice} from './testDevice';
import type {TestServer} from './fakeServices';

export const DAY_MS = 86_400_000;

const devices: TestDevice[] = [];

// With fake timers, sync runs only when a test asks for it or advances the time.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(async () => {
  await disposeDevices();
  jest.useRealTimers();
});

export async function disposeDevices(): Promise<void> {
  await Promise.all(devices.splice(0).map(device => device.dispose()));
}

/** Returns a signed-out device, which is disposed of after the test. */
export function addDevice(server: TestServer): TestDevice {
  const device = createTestDevice(server);
  devices.push(device);
  return device;
}

export async function addSignedInDevice(server: TestServer, user: TestUser): Promise<TestDevice> {
  const device = addDevice(server);
  await device.signIn(user);
  return device;
}

/** Resolves when no sync run is in progress, without starting one. */
export function waitUntilIdle({session}: TestDevice): Promise<void> {
  return new Promise(resolve => {
    const resolveIfIdle = () => session.sync.getSummary().isSyncing || resolve();
    session.sync.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

export function waitForStateChange({manager}: TestDevice): Promise<SessionState> {
  return new Promise(resolve => manager.subscribe(resolve));
}

/** Advances the device's clock and the timers, and waits for any sync that this starts. */
export function advanceTime(device: TestDevice, durationMs: number): Promise<void> {
  device.clock.advanceTime(durationMs);
  jest.advanceTimersByTime(durationMs);
  return waitUntilIdle(device);
}

/** Returns an in-memory server with one organisation, and its surveyor's signed-in device. */
export async function createTestBed() {
  const server = createInMemoryServer();
  const organisation = await createTestOrganisation(server.baseUrl, server);
  const tenant = requireValue(server.tenants.get(organisation.orgCode));
  const device = await addSignedInDevice(server, organisation.surveyor);
  return {
    server,
    organisation,
    tenant,
    device,
    getServerCase: (caseId: string) => requireValue(tenant.data.cases[caseId]).copy,
    addLeadDevice: () => addSignedInDevice(server, organisation.lead),
  };
}

/** Adds a case and a draft that can be finalised, both on the server. */
export async function createTestBedWithDraft({photoCount = 0} = {}) {
  const testBed = await createTestBed();
  const caseId = await testBed.device.createCase();
  const surveyId = await testBed.device.createDraft(caseId, {photoCount});
  await testBed.device.sync();
  testBed.device.transport.reset();
  const getServerSurvey = () =>
    requireValue(testBed.getServerCase(caseId).surveys.find(({id}) => id === surveyId));
  return {...testBed, caseId, surveyId, getServerSurvey};
}

export async function createTestBedWithSealedSurvey({photoCount = 0} = {}) {
  const testBed = await createTestBedWithDraft({photoCount});
  await testBed.device.sealSurvey(testBed.surveyId);
  return testBed;
}
