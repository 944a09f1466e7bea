import {describeGpsStatus, formatGpsAccuracy, type PhotoGpsFields} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row} from '../../../shared/components/layout';
import {AppText, Badge} from '../../../shared/components/ui';

export function GpsStatusBadge({gps}: {gps: PhotoGpsFields}) {
  const {label, tone} = describeGpsStatus(gps);
  return (
    <Badge label={label} tone={tone} icon={gps.gpsVerified ? 'checkmark-circle' : 'warning'} />
  );
}

/** The GPS flag with its accuracy or failure reason, for a dark background. */
export function GpsStatusLine({gps}: {gps: PhotoGpsFields}) {
  return (
    <Row wrap justify="center" aria-live="polite">
      <GpsStatusBadge gps={gps} />
      <AppText variant="caption" color="onMedia" align="center" style={styles.detail}>
        {gps.gpsVerified && gps.accuracyM !== null
          ? `Accurate to ${formatGpsAccuracy(gps.accuracyM)}`
          : describeGpsStatus(gps).detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: {flexShrink: 1},
});
