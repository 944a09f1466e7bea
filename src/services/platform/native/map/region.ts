import type {PlatformOSType} from 'react-native';
import type {Region} from 'react-native-maps';
import {getBoundsCenter, getViewportBounds, TILE_SIZE_DP} from '../../../../shared/components/map';
import type {Size} from '../../../../shared/utils/geometry';
import type {MapViewport} from '../../map';

// `Region.latitude` is the centre of the view on iOS, but the mean of its north and south edges on
// Android. The two differ by more than a degree when the whole UK is in view.

export function convertToRegion(
  viewport: MapViewport,
  size: Size,
  platform: PlatformOSType,
): Region {
  const {west, south, east, north} = getViewportBounds(viewport, size);
  return {
    latitude: platform === 'android' ? (north + south) / 2 : viewport.center.lat,
    longitude: viewport.center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToViewport(
  region: Region,
  size: Size,
  platform: PlatformOSType,
): MapViewport {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  const bounds = {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
  return {
    center: platform === 'android' ? getBoundsCenter(bounds) : {lat: latitude, lng: longitude},
    zoom: Math.log2((360 / longitudeDelta) * (size.width / TILE_SIZE_DP)),
  };
}
