import {describeGpsStatus, type PhotoGpsFields} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

/** The GPS status at the foot of a thumbnail. */
export function GpsFlag({gps}: {gps: PhotoGpsFields}) {
  const styles = useStyles();
  const {label, tone} = describeGpsStatus(gps);
  return (
    <View style={[styles.flag, gps.gpsVerified ? styles.verified : styles.unverified]}>
      {gps.gpsVerified && <Icon name="checkmark-circle" size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone} align="center" style={styles.label}>
        {gps.gpsVerified ? 'GPS' : label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    flag: {
      position: 'absolute',
      bottom: 0,
      left: 0,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: 2,
    },
    verified: {
      margin: SPACING.xs,
      paddingHorizontal: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.successFill,
    },
    unverified: {right: 0, backgroundColor: colors.warningFill},
    label: {flexShrink: 1, fontSize: 11, lineHeight: 16},
  }),
);
