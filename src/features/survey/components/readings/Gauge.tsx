import {formatTemperature, getKeys, SURFACE_ZONES, type CondensationGauge} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption, Icon} from '../../../../shared/components/ui';
import {SPACING, useColors} from '../../../../theme';
import {getMarkerPosition} from './gaugePosition';

const MARKER_SIZE = 22;

function SurfaceMarker({gauge}: {gauge: CondensationGauge}) {
  const position = getMarkerPosition(gauge);
  return (
    <View>
      <Row gap="none">
        <View style={{flexGrow: position}} />
        <AppText variant="captionStrong">Surface {formatTemperature(gauge.surfaceTempC)}</AppText>
        <View style={{flexGrow: 1 - position}} />
      </Row>
      <View style={[styles.marker, {left: `${position * 100}%`}]}>
        <Icon name="caret-down" size={MARKER_SIZE} />
      </View>
    </View>
  );
}

function Boundary({tempC, label}: {tempC: number; label: string}) {
  return (
    <Stack gap="none" style={styles.boundary}>
      <AppText variant="captionStrong" color="secondaryText" align="center">
        {formatTemperature(tempC)}
      </AppText>
      <Caption align="center">{label}</Caption>
    </Stack>
  );
}

/** The surface's temperature against the two at which it gets damp. Null draws an empty scale. */
export function Gauge({gauge}: {gauge: CondensationGauge | null}) {
  const colors = useColors();
  const zoneLabel = gauge ? SURFACE_ZONES[gauge.zone].label : 'No result yet';
  return (
    <Stack accessible role="img" aria-label={`Condensation gauge: ${zoneLabel}`} gap="xs">
      {gauge && <SurfaceMarker gauge={gauge} />}
      <View style={styles.bar}>
        {getKeys(SURFACE_ZONES).map(zone => {
          const {label, tone} = SURFACE_ZONES[zone];
          const backgroundColor = colors[`${tone}Fill`];
          const borderColor = zone === gauge?.zone ? colors[tone] : backgroundColor;
          return (
            <View key={zone} style={[styles.zone, {backgroundColor, borderColor}]}>
              <AppText
                variant="captionStrong"
                color={tone}
                style={styles.zoneLabel}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
      {gauge && (
        <Row gap="none" align="flex-start" justify="center">
          <Boundary tempC={gauge.dewPointC} label="Dew point" />
          <Boundary tempC={gauge.minSurfaceTempC} label="80% surface RH" />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  marker: {width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, marginBottom: -SPACING.sm},
  bar: {flexDirection: 'row', gap: 2},
  zone: {flex: 1, alignItems: 'center', paddingVertical: 4, borderWidth: 1.5, borderRadius: 6},
  zoneLabel: {fontSize: 12},
  // Each label is 40% of the bar wide, and centred on the edge between two zones.
  boundary: {width: '40%', marginHorizontal: `${-10 / 3}%`},
});
