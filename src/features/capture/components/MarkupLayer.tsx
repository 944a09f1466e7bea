import {createShapePath, type MarkupShape} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {DARK_COLORS} from '../../../theme';

const VIEW_BOX_HEIGHT = 1000;

interface MarkupLayerProps {
  markup: readonly MarkupShape[];
  aspectRatio: number;
  /** As a fraction of the image's shorter side. */
  relativeStrokeWidth?: number;
}

/** Draws over an image that covers the same parent. The dark edge keeps a line visible on any wall. */
export function MarkupLayer({markup, aspectRatio, relativeStrokeWidth = 0.009}: MarkupLayerProps) {
  if (markup.length === 0) {
    return null;
  }
  const size = {width: VIEW_BOX_HEIGHT * aspectRatio, height: VIEW_BOX_HEIGHT};
  const path = markup.map(shape => createShapePath(shape, size)).join(' ');
  const strokeWidth = relativeStrokeWidth * Math.min(size.width, size.height);
  return (
    <View aria-hidden testID="markup" style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={DARK_COLORS.mediaOverlay} strokeWidth={strokeWidth * 1.7} />
          <Path d={path} stroke={DARK_COLORS.warning} strokeWidth={strokeWidth} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
