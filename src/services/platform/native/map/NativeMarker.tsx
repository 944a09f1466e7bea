import {StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';
import {MARKER_ANCHORS} from '../../../../shared/components/map';
import type {MapMarker} from '../../map';

export function NativeMarker({marker}: {marker: MapMarker}) {
  const anchor = MARKER_ANCHORS[marker.anchor];

  // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
  return (
    <Marker
      identifier={marker.id}
      coordinate={{latitude: marker.position.lat, longitude: marker.position.lng}}
      anchor={anchor}
      centerOffset={{x: 0, y: (0.5 - anchor.y) * marker.size.height}}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}>
      <View
        accessible
        collapsable={false}
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        style={[styles.content, marker.size]}>
        {marker.content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
});
