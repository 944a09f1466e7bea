import {StyleSheet, Text, View, type ViewProps} from 'react-native';
import {FONTS, LIGHT_COLORS, LIMITED_TEXT_SCALE, SPACING} from '../../../theme';
import {MAP_ATTRIBUTION, TILE_MANIFEST} from './tileManifest';

/** Clips a map and shows the credit that the licences of its data require. */
export function MapFrame({
  children,
  style,
  onLayout,
}: Pick<ViewProps, 'children' | 'style' | 'onLayout'>) {
  return (
    <View testID="map" style={[styles.frame, style]} onLayout={onLayout}>
      {children}
      <View style={styles.attribution}>
        <Text maxFontSizeMultiplier={LIMITED_TEXT_SCALE} style={styles.attributionText}>
          {MAP_ATTRIBUTION}
        </Text>
      </View>
    </View>
  );
}

// The tiles are light in both colour schemes.
const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: TILE_MANIFEST.seaColor},
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: LIGHT_COLORS.surface,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  attributionText: {
    fontFamily: FONTS.regular,
    fontSize: 10,
    lineHeight: 16,
    color: LIGHT_COLORS.neutral,
  },
});
