import {Pressable, StyleSheet, View} from 'react-native';
import type {MapMarker, MapViewport} from '../../../services/platform';
import type {Size} from '../../utils/geometry';
import {projectPosition} from './mercator';
import {getViewportOrigin} from './viewport';

/** Each anchor as a fraction of the marker's box, from its top left corner. */
export const MARKER_ANCHORS = {bottom: {x: 0.5, y: 1}, center: {x: 0.5, y: 0.5}} as const;

interface MarkerLayerProps {
  markers: readonly MapMarker[];
  viewport: MapViewport;
  size: Size;
  isPressEnabled: boolean;
}

export function MarkerLayer({markers, viewport, size, isPressEnabled}: MarkerLayerProps) {
  const origin = getViewportOrigin(viewport, size);

  return markers.map(marker => {
    const {width, height} = marker.size;
    const anchor = MARKER_ANCHORS[marker.anchor];
    const point = projectPosition(marker.position, viewport.zoom);
    const left = Math.round(point.x) - Math.round(origin.x) - width * anchor.x;
    const top = Math.round(point.y) - Math.round(origin.y) - height * anchor.y;
    const isVisible = left > -width && left < size.width && top > -height && top < size.height;

    return (
      isVisible && (
        <View
          key={marker.id}
          testID={`map-marker-${marker.id}`}
          style={[styles.frame, {left, top, width, height}, !isPressEnabled && styles.inert]}>
          <MarkerContent marker={marker} />
        </View>
      )
    );
  });
}

function MarkerContent({marker}: {marker: MapMarker}) {
  if (!marker.onPress) {
    return (
      <View accessible role="img" aria-label={marker.accessibilityLabel} style={styles.content}>
        {marker.content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={({pressed}) => [styles.content, pressed && styles.pressed]}>
      {marker.content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  inert: {pointerEvents: 'none'},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.7},
});
