import {DECISION_SUPPORT_NOTICE} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {AppText, Icon} from '../../../../shared/components/ui';
import {useIsShortWindow, useLayoutSize} from '../../../../shared/hooks';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

/** One line high, since it never scrolls out of view. */
export function DecisionSupportBanner() {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const isCompact = useLayoutSize() === 'compact';
  return (
    <Row style={[styles.banner, !isCompact && !isShort && styles.inset]}>
      <Icon name="information-circle" color="info" />
      <AppText variant="bodyStrong" color="info">
        {DECISION_SUPPORT_NOTICE.label}
      </AppText>
      {!isCompact && (
        <AppText color="info" style={styles.detail}>
          {DECISION_SUPPORT_NOTICE.detail}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.infoFill,
    },
    inset: {marginTop: SPACING.lg, marginHorizontal: SPACING.xl, borderRadius: RADIUS.control},
    detail: {flexShrink: 1},
  }),
);
