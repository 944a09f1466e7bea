import {createPermission} from '../../../src/services/platform/native/permissions';

const mockCheck = jest.fn();
const mockRequest = jest.fn();

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('react-native-permissions', () => ({
  checkMultiple: () => mockCheck(),
  requestMultiple: () => mockRequest(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function createLocationPermission() {
  return createPermission({ios: [], android: [FINE, COARSE]});
}

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'undetermined'],
  ['blocked', 'blocked', 'denied'],
  ['unavailable', 'unavailable', 'denied'],
])('reports system statuses %s and %s as %s', async (fineStatus, coarseStatus, expectedStatus) => {
  mockCheck.mockResolvedValue({[FINE]: fineStatus, [COARSE]: coarseStatus});

  expect(await createLocationPermission().getPermission()).toBe(expectedStatus);
});

test('resolves a request to granted when the user allows only approximate location', async () => {
  mockRequest.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'granted'});

  expect(await createLocationPermission().requestPermission()).toBe('granted');
});

test.each(['denied', 'granted'])(
  'after a refusal, reports system status %s unchanged',
  async status => {
    const permission = createLocationPermission();
    mockRequest.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'denied'});
    await permission.requestPermission();

    mockCheck.mockResolvedValue({[FINE]: status, [COARSE]: status});

    expect(await permission.getPermission()).toBe(status);
  },
);
