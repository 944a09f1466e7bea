import {PIN_SOURCE_LABELS} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import type {CaseDetail} from '../../../services/session';
import {Badge} from '../../../shared/components/ui';
import {useNow, useServices} from '../../../shared/hooks';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {useAccount} from '../../auth';
import {getPinState} from '../casePins';
import {buildPinMarker} from './markers';
import {SetPinCard} from './SetPinCard';

const PIN_ZOOM = 10;

/** The property's pin on the bundled tiles, or the way to set one. */
export function CasePinCard({caseDetail}: {caseDetail: CaseDetail}) {
  const styles = useStyles();
  const {TileMap} = useServices();
  const now = useNow();
  const {bankHolidays} = useAccount().organisation;
  const {id, lat, lng, pinSource} = caseDetail;
  if (lat === null || lng === null) {
    return <SetPinCard key={id} caseId={id} />;
  }

  const center = {lat, lng};
  const marker = {
    ...buildPinMarker(center, getPinState([caseDetail], now, bankHolidays)),
    id,
    accessibilityLabel: 'Property map pin',
  };
  return (
    <View style={styles.card}>
      <TileMap
        key={`${lat},${lng}`}
        isInteractive={false}
        initialViewport={{center, zoom: PIN_ZOOM}}
        markers={[marker]}
        style={StyleSheet.absoluteFill}
      />
      {pinSource === 'onSite' && (
        <View style={styles.source}>
          <Badge label={PIN_SOURCE_LABELS.onSite} tone="info" icon="locate-outline" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      height: 148,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
    },
    source: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
  }),
);
