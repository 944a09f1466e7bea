import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {AppText, Caption} from './AppText';
import {Touchable} from './Touchable';

/** `trailing` wraps under a title that would be narrower than this at the default text size. */
const MIN_TITLE_WIDTH = 90;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  role = 'button',
  onPress,
}: ListRowProps) {
  const minWidth = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const content = (
    <>
      {leading}
      <View style={[styles.titles, {minWidth}]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable role={role} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  titles: {flex: 1},
});
