import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {getLayerAppearance, HATCH_TILE_SIZE, type DrawnLayer} from './layerPalette';

/** Fills its parent with the colour and hatching of a layer's material. */
export function LayerFill({layer}: {layer: DrawnLayer}) {
  const patternId = useId();
  const {fill, hatchColor, hatchPath} = getLayerAppearance(layer);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {backgroundColor: fill}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={HATCH_TILE_SIZE}
            height={HATCH_TILE_SIZE}>
            <Path d={hatchPath} fill="none" stroke={hatchColor} strokeWidth={1.2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export function LayerSwatch({layer}: {layer: DrawnLayer}) {
  return (
    <View style={styles.swatch}>
      <LayerFill layer={layer} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 24, height: 24, borderRadius: 6, overflow: 'hidden'},
});
