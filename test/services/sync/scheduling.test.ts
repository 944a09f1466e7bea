import {getRetryDelayMs, isDue} from '../../../src/services/sync/backoff';
import {PULL, PUSH} from '../../support/fakeTransport';
import {advanceTime, createTestBed, waitUntilIdle} from '../../support/testBed';

test.each([
  [1, 30_000],
  [2, 60_000],
  [6, 960_000],
  [7, 1_800_000],
  [2000, 1_800_000],
])('after attempt %i the retry delay is %i ms', (attemptCount, expectedDelayMs) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
});

test('an item is due when the clock was set back by more than the longest backoff', () => {
  expect(isDue({nextTryAtMs: 1_800_001}, 0)).toBe(true);
});

test('syncs shortly after an edit', async () => {
  const {device} = await createTestBed();
  await device.createCase();

  await advanceTime(device, 1500);

  expect(device.getSummary().recordCount).toBe(0);
});

test('syncs at launch', async () => {
  const {device} = await createTestBed();
  await device.createCase();

  await device.restart();
  await waitUntilIdle(device);

  expect(device.getSummary().recordCount).toBe(0);
});

test('syncs when the connection returns', async () => {
  const {device} = await createTestBed();
  device.connectivity.setOnline(false);
  await device.createCase();

  device.connectivity.setOnline(true);
  await waitUntilIdle(device);

  expect(device.getSummary().recordCount).toBe(0);
});

test('Retry syncs while connectivity wrongly reports offline', async () => {
  const {device} = await createTestBed();
  device.connectivity.setOnline(false);
  await device.createCase();

  await device.sync();

  expect(device.getSummary()).toMatchObject({recordCount: 0, isOnline: true});
});

test('the timer syncs while connectivity wrongly reports offline', async () => {
  const {device} = await createTestBed();
  device.connectivity.setOnline(false);

  await advanceTime(device, 60_000);

  expect(device.getSummary().lastSuccessAt).toBe('2027-01-11T10:01:00.000Z');
});

test('doubles the delay when a scheduled retry also fails', async () => {
  const {device, server} = await createTestBed();
  server.switches.isOffline = true;
  await device.sync();

  await advanceTime(device, 30_000);

  expect(device.getSummary()).toMatchObject({
    isOnline: false,
    nextRetryAt: '2027-01-11T10:01:30.000Z',
  });
});

test.each([
  {elapsedMs: 29_000, expectedPushCount: 1},
  {elapsedMs: 30_000, expectedPushCount: 2},
])(
  'has pushed an item $expectedPushCount times $elapsedMs ms after a 500',
  async ({elapsedMs, expectedPushCount}) => {
    const {device} = await createTestBed();
    await device.createCase();
    device.transport.refuseNextRequest(PUSH, 'internal_error');
    await device.sync();

    await advanceTime(device, elapsedMs);

    expect(device.transport.countRequests(PUSH)).toBe(expectedPushCount);
  },
);

test('abandons a push that gets no answer, and keeps its items', async () => {
  const {device} = await createTestBed();
  await device.createCase();
  const heldPush = device.transport.holdNextRequest(PUSH);
  void device.sync();
  await heldPush;

  await advanceTime(device, 31_000);

  expect(device.getSummary()).toMatchObject({
    recordCount: 1,
    lastError: 'The server took too long to answer.',
  });
});

test('still pushes when the pull fails', async () => {
  const {device} = await createTestBed();
  await device.createCase();
  device.transport.refuseNextRequest(PULL, 'internal_error');
  device.transport.refuseNextRequest(PULL, 'internal_error');

  await device.sync();

  expect(device.getSummary()).toMatchObject({
    recordCount: 0,
    lastError: 'Something went wrong on the server.',
  });
});

test('stops every timer when the session closes during a request', async () => {
  const {device} = await createTestBed();
  await device.createCase();
  const heldPush = device.transport.holdNextRequest(PUSH);
  void device.sync();
  await heldPush;

  await device.manager.close();

  expect(jest.getTimerCount()).toBe(0);
});

test('reports the duration of a run to diagnostics', async () => {
  const {device} = await createTestBed();

  expect(device.diagnostics.endedSpanNames).toContain('sync');
});
