import {formatQuantity, sortLayers, type FabricElement} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption} from '../../../../shared/components/ui';
import {createThemedStyles} from '../../../../theme';
import {LayerFill} from './LayerFill';

const DRAWING_SIZE = {height: 140};

/** The outside is to the left of a wall, above a roof and below a floor. */
const ORIENTATIONS = {
  wall: {flexDirection: 'row', outsideLabel: '← Outside', insideLabel: 'Inside →'},
  roof: {flexDirection: 'column', outsideLabel: '↑ Outside', insideLabel: 'Inside ↓'},
  floor: {flexDirection: 'column-reverse', outsideLabel: '↓ Outside', insideLabel: 'Inside ↑'},
} as const;

function getTotalThicknessMm({layers}: FabricElement): number {
  return layers.reduce((sum, layer) => sum + (layer.thicknessMm ?? 0), 0);
}

/** Draws each layer in proportion to its thickness. At least one layer must have one. */
export function LayerStack({
  element,
  size,
}: {
  element: FabricElement;
  size: {width?: number; height: number};
}) {
  const styles = useStyles();
  const {flexDirection} = ORIENTATIONS[element.element];
  const totalMm = getTotalThicknessMm(element);
  return (
    <View style={[styles.drawing, size, {flexDirection}]}>
      {sortLayers(element.layers).map(layer => (
        <View key={layer.id} style={{flex: (layer.thicknessMm ?? 0) / totalMm}}>
          <LayerFill layer={layer} />
        </View>
      ))}
    </View>
  );
}

export function CrossSection({element}: {element: FabricElement}) {
  const styles = useStyles();
  const {outsideLabel, insideLabel} = ORIENTATIONS[element.element];
  const totalMm = getTotalThicknessMm(element);
  const totalThickness = formatQuantity(totalMm, 'mm');
  if (totalMm === 0) {
    return (
      <View style={[styles.drawing, styles.empty, DRAWING_SIZE]}>
        <Caption>Enter a thickness to draw the layers.</Caption>
      </View>
    );
  }
  return (
    <Stack accessible role="img" aria-label={`Cross-section, ${totalThickness} thick`} gap="xs">
      <LayerStack element={element} size={DRAWING_SIZE} />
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
      gap: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: 6,
    },
    empty: {alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed'},
  }),
);
