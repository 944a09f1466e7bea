import {formatQuantity, sortLayers, type FabricElement} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText} from '../../../../shared/components/ui';
import {createThemedStyles} from '../../../../theme';
import {Caption} from '../layout/Caption';
import {LayerFill} from './LayerFill';

/** The outside is to the left of a wall, above a roof and below a floor. */
const ORIENTATIONS = {
  wall: {flexDirection: 'row', outsideLabel: '← Outside', insideLabel: 'Inside →'},
  roof: {flexDirection: 'column', outsideLabel: '↑ Outside', insideLabel: 'Inside ↓'},
  floor: {flexDirection: 'column-reverse', outsideLabel: '↓ Outside', insideLabel: 'Inside ↑'},
} as const;

/** Draws each layer in proportion to its thickness. */
export function CrossSection({element}: {element: FabricElement}) {
  const styles = useStyles();
  const {flexDirection, outsideLabel, insideLabel} = ORIENTATIONS[element.element];
  const totalMm = element.layers.reduce((sum, layer) => sum + (layer.thicknessMm ?? 0), 0);
  const totalThickness = formatQuantity(totalMm, 'mm');
  if (totalMm === 0) {
    return (
      <View style={[styles.drawing, styles.empty]}>
        <Caption>Enter a thickness to draw the layers.</Caption>
      </View>
    );
  }
  return (
    <Stack accessible role="img" aria-label={`Cross-section, ${totalThickness} thick`} gap="xs">
      <View style={[styles.drawing, {flexDirection}]}>
        {sortLayers(element.layers).map(layer => (
          <View key={layer.id} style={{flex: (layer.thicknessMm ?? 0) / totalMm}}>
            <LayerFill layer={layer} />
          </View>
        ))}
      </View>
      <Row wrap justify="space-between">
        <Caption>{outsideLabel}</Caption>
        <AppText variant="captionStrong">{totalThickness}</AppText>
        <Caption>{insideLabel}</Caption>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    drawing: {
      height: 140,
      gap: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: 6,
    },
    empty: {alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed'},
  }),
);
