import Bugsnag, {Event, type OnErrorCallback} from '@bugsnag/react-native';
import BugsnagPerformance from '@bugsnag/react-native-performance';
import {createDiagnostics} from '../../../src/services/platform/native/diagnostics';

jest.mock('@bugsnag/react-native', () => ({
  Event: jest.requireActual('@bugsnag/core/event'),
  start: jest.fn(),
  notify: jest.fn(),
}));
jest.mock('@bugsnag/react-native-performance', () => ({start: jest.fn()}));

const OPTIONS = {apiKey: 'key', appVersion: '1.0.0'};
const UNHANDLED_STATE = {
  severity: 'error',
  unhandled: true,
  severityReason: {type: 'unhandledException'},
};

beforeEach(() => {
  jest.clearAllMocks();
});

/** Returns the JSON that Bugsnag would send for a value caught by its `component`. */
function serializeReport(thrownValue: unknown, component: string): string {
  createDiagnostics(OPTIONS);
  const onError = jest.mocked(Bugsnag.start).mock.lastCall?.[0]?.onError as OnErrorCallback;
  const event = Event.create(thrownValue, true, UNHANDLED_STATE, component, 0);
  void onError(event, () => {});
  return JSON.stringify(event);
}

test('starts no Bugsnag client without an API key', () => {
  createDiagnostics({...OPTIONS, apiKey: null});

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(BugsnagPerformance.start).not.toHaveBeenCalled();
});

test('turns network spans off', () => {
  createDiagnostics(OPTIONS);

  expect(BugsnagPerformance.start).toHaveBeenCalledWith(
    expect.objectContaining({autoInstrumentNetworkRequests: false}),
  );
});

test.each([
  ['a message', new Error('14 Mill Lane'), 'notify()'],
  ["a cause's message", new Error('Failed', {cause: new Error('14 Mill Lane')}), 'notify()'],
  ['an object as a cause', new Error('Failed', {cause: {address: '14 Mill Lane'}}), 'notify()'],
  ['a thrown object', {address: '14 Mill Lane'}, 'ErrorUtils globalHandler'],
  ['a rejection value', {address: '14 Mill Lane'}, 'promise rejection tracking'],
])('removes survey content in %s', (_description, thrownValue, component) => {
  expect(serializeReport(thrownValue, component)).not.toContain('Mill Lane');
});

test('keeps the error class', () => {
  expect(serializeReport(new RangeError('Failed'), 'notify()')).toContain(
    '"errorClass":"RangeError"',
  );
});

test('does not pass a non-Error value to Bugsnag', () => {
  createDiagnostics(OPTIONS).reportError({address: '14 Mill Lane'});

  expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('A non-Error value was thrown'));
});
