import {
  BAND_2026_LABELS,
  getBand2026,
  getHazardBandStatus,
  getKeys,
  HAZARD_BANDS,
  type HazardBand,
} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText} from '../../../../shared/components/ui';
import {useColors} from '../../../../theme';

/** From the lowest band to the highest. */
const BAND_GROUPS = getKeys(BAND_2026_LABELS)
  .map(band2026 => ({
    label: BAND_2026_LABELS[band2026],
    bands: HAZARD_BANDS.filter(band => getBand2026(band) === band2026).reverse(),
  }))
  .reverse();

function BandCell({band, isCurrent}: {band: HazardBand; isCurrent: boolean}) {
  const colors = useColors();
  const {tone} = getHazardBandStatus(band);
  const backgroundColor = isCurrent ? colors[tone] : colors[`${tone}Fill`];
  return (
    <View style={[styles.cell, isCurrent && styles.currentCell, {backgroundColor}]}>
      <AppText variant="captionStrong" color={isCurrent ? 'onSolid' : tone}>
        {band}
      </AppText>
    </View>
  );
}

/** Bands J to A, grouped under the three bands that replaced them in 2026. */
export function BandStrip({currentBand}: {currentBand: HazardBand | null}) {
  const description = currentBand ? getHazardBandStatus(currentBand).label : 'not scored';
  return (
    <Row accessible role="img" aria-label={`Band: ${description}`} gap="xs">
      {BAND_GROUPS.map(({label, bands}) => {
        const isCurrent = bands.some(band => band === currentBand);
        return (
          <Stack key={label} gap="xs" flex={bands.length}>
            <View style={styles.cells}>
              {bands.map(band => (
                <BandCell key={band} band={band} isCurrent={band === currentBand} />
              ))}
            </View>
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'secondaryText'}
              align="center">
              {label}
            </AppText>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cells: {height: 44, flexDirection: 'row', gap: 2},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 6,
    borderRadius: 6,
  },
  currentCell: {marginVertical: 0},
});
