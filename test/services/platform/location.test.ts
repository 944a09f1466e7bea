import Geolocation, {type GeoPosition} from 'react-native-geolocation-service';
import {location} from '../../../src/services/platform/native/location';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-geolocation-service', () => ({watchPosition: jest.fn()}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {IOS: {}, ANDROID: {}}}));

function receiveFixes({accuracy = 8, mocked}: {accuracy?: number; mocked?: boolean}) {
  const position: GeoPosition = {
    coords: {latitude: 53.48, longitude: -2.24, accuracy, altitude: 0, heading: 0, speed: 0},
    timestamp: 1000.4,
    mocked,
  };
  const onFix = jest.fn();
  location.watchPosition(onFix);
  jest.mocked(Geolocation.watchPosition).mock.lastCall?.[0](position);
  return onFix.mock.calls.flat();
}

test('converts a position to a fix', () => {
  expect(receiveFixes({})).toEqual([
    {lat: 53.48, lng: -2.24, accuracyM: 8, timestampMs: 1000, isMocked: false},
  ]);
});

test('marks a fix from a mock provider', () => {
  expect(receiveFixes({mocked: true})).toMatchObject([{isMocked: true}]);
});

test.each([-1, 0])('drops a position whose accuracy is %i, which means unknown', accuracy => {
  expect(receiveFixes({accuracy})).toEqual([]);
});
