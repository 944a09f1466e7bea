import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption} from '../../../../shared/components/ui';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../../theme';

const MAX_LINE_COUNT = 4;

interface StatusRowProps {
  title: string;
  caption: string;
  note?: string | null;
  leading?: ReactNode;
  badge: ReactNode;
}

/** Unlike `ListRow`, the caption runs under the badge, and a wide badge wraps under the title. */
export function StatusRow({title, caption, note, leading, badge}: StatusRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Stack gap="none" flex={1}>
        <Row wrap gap="none" justify="space-between" style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={MAX_LINE_COUNT} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </Row>
        <Caption numberOfLines={MAX_LINE_COUNT}>{caption}</Caption>
        {note ? (
          <AppText variant="label" numberOfLines={MAX_LINE_COUNT}>
            {note}
          </AppText>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET_SIZE},
  titleRow: {marginBottom: 2},
  title: {flexGrow: 1, flexBasis: '40%', marginRight: SPACING.xs},
});
