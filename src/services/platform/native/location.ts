import type {GpsFix} from '@dewmark/domain';
import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import {PERMISSIONS} from 'react-native-permissions';
import type {LocationService} from '../location';
import {createPermission} from './permissions';

const FIX_INTERVAL_MS = 2000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  // The default, 100 m, would let the fix of a surveyor who stays in one home go stale.
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  // Uses GPS alone if the user declines Google's location accuracy dialog.
  forceRequestLocation: true,
};

function convertPosition({coords, timestamp, mocked}: GeoPosition): GpsFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: Math.round(timestamp),
    // The library reports this on Android only.
    isMocked: mocked ?? false,
  };
}

export const location: LocationService = {
  // Android ignores a request for precise location that does not include approximate location.
  ...createPermission({
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    android: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  }),

  watchPosition(onFix) {
    const handlePosition = (position: GeoPosition) => {
      // An unknown accuracy is negative on iOS and 0 on Android, and would pass as the best.
      if (position.coords.accuracy > 0) {
        onFix(convertPosition(position));
      }
    };
    // An error needs no handler: it means no fix, which the photo records as `noFix`.
    const watchId = Geolocation.watchPosition(handlePosition, undefined, WATCH_OPTIONS);
    return () => Geolocation.clearWatch(watchId);
  },
};
