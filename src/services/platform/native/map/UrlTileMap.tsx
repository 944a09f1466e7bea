import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {type MapViewProps} from 'react-native-maps';
import {clampViewport, MapFrame, MAX_ZOOM, MIN_ZOOM} from '../../../../shared/components/map';
import {useViewSize} from '../../../../shared/hooks/useViewSize';
import type {MapViewport, TileMapProps} from '../../map';
import {NativeMarker} from './NativeMarker';
import {convertToRegion, convertToViewport} from './region';
import {TileOverlays} from './TileOverlays';

const ANIMATION_DURATION_MS = 250;
// The native map rounds a requested region. Without a tolerance, a correction would never end.
const ZOOM_TOLERANCE = 0.1;
const CENTER_TOLERANCE_DEGREES = 0.1;

// Apple Maps has no `none` type (the sea overlay replaces its content) and deprecates zoom limits.
const PLATFORM_PROPS = Platform.select<MapViewProps>({
  android: {mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM},
});

function exceedsLimits(viewport: MapViewport): boolean {
  const {center, zoom} = clampViewport(viewport);
  const centerOffset = Math.hypot(
    center.lat - viewport.center.lat,
    center.lng - viewport.center.lng,
  );
  return Math.abs(zoom - viewport.zoom) > ZOOM_TOLERANCE || centerOffset > CENTER_TOLERANCE_DEGREES;
}

interface UrlTileMapProps extends TileMapProps {
  /** Null while the tiles are being copied to disk. */
  tileDirectory: string | null;
}

export function UrlTileMap(props: UrlTileMapProps) {
  const {ref, initialViewport, markers, isInteractive, onViewportChange, tileDirectory} = props;
  const {size, onLayout} = useViewSize();
  const mapView = useRef<MapView>(null);
  const isMapReady = useRef(false);
  const requestedViewport = useRef(initialViewport);

  function showViewport(viewport: MapViewport) {
    requestedViewport.current = viewport;
    if (size && isMapReady.current) {
      const region = convertToRegion(clampViewport(viewport), size, Platform.OS);
      mapView.current?.animateToRegion(region, ANIMATION_DURATION_MS);
    }
  }

  function handleMapReady() {
    isMapReady.current = true;
    showViewport(requestedViewport.current);
  }

  function handleViewportChange(viewport: MapViewport) {
    requestedViewport.current = viewport;
    // Apple Maps does not implement `setMapBoundaries`, so the limits apply after the gesture.
    if (exceedsLimits(viewport)) {
      showViewport(viewport);
    }
    onViewportChange?.(clampViewport(viewport));
  }

  useImperativeHandle(ref, () => ({setViewport: showViewport}));

  return (
    <MapFrame style={props.style} onLayout={onLayout}>
      {size && (
        <MapView
          {...PLATFORM_PROPS}
          ref={mapView}
          style={StyleSheet.absoluteFill}
          initialRegion={convertToRegion(clampViewport(initialViewport), size, Platform.OS)}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={handleMapReady}
          onRegionChangeComplete={region =>
            handleViewportChange(convertToViewport(region, size, Platform.OS))
          }>
          {tileDirectory !== null && <TileOverlays tileDirectory={tileDirectory} />}
          {markers.map(marker => (
            <NativeMarker key={marker.id} marker={marker} />
          ))}
        </MapView>
      )}
    </MapFrame>
  );
}
