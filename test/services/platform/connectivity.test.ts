import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from '../../../src/services/platform/native/connectivity';

const mockGetState = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: unknown) => void) => listener(mockGetState()),
}));

test("probes the app's own server", () => {
  createConnectivity('https://dewmark.example');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({reachabilityUrl: 'https://dewmark.example/health'}),
  );
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reports %j as isOnline %p', (state, expectedIsOnline) => {
  const listener = jest.fn();
  mockGetState.mockReturnValue(state);

  createConnectivity('https://dewmark.example').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
