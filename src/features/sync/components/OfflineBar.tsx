import {StyleSheet} from 'react-native';
import {Row} from '../../../shared/components/layout';
import {AppText, Icon} from '../../../shared/components/ui';
import {createThemedStyles, SPACING} from '../../../theme';
import {useSyncSummary} from '../syncSlice';
import {describeOfflineStatus} from '../syncStatus';

/** A one-line notice for a layout with no top bar. Renders nothing while the device is online. */
export function OfflineBar() {
  const styles = useStyles();
  const label = useSyncSummary(summary =>
    summary.isOnline ? null : describeOfflineStatus(summary),
  );
  if (label === null) {
    return null;
  }

  return (
    <Row aria-live="polite" justify="center" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={15} color="surface" />
      <AppText variant="captionStrong" color="surface" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
      backgroundColor: colors.neutral,
    },
    label: {flexShrink: 1},
  }),
);
