import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '../../../theme';
import {useContentInsets} from '../../hooks/useContentInsets';
import {useScreenPadding} from '../../hooks/useLayoutSize';
import {AppText, Touchable} from '../ui';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** The tab's main action, a `Button` with the `onDark` variant. */
  action?: ReactNode;
  /** Overrides the screen padding, for a header above a narrow list pane. */
  paddingHorizontal?: number;
  /** `CountTile` elements. */
  children?: ReactNode;
}

/** The brand-coloured header of a tab. */
export function TabHeader({title, subtitle, action, paddingHorizontal, children}: TabHeaderProps) {
  const styles = useStyles();
  const screenPadding = useScreenPadding();
  const paddingTop = useContentInsets().top + SPACING.lg;
  return (
    <View
      style={[styles.header, {paddingTop, paddingHorizontal: paddingHorizontal ?? screenPadding}]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onHeader">
            {title}
          </AppText>
          <AppText variant="caption" color="onHeaderSecondary">
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
      {children && <View style={styles.tiles}>{children}</View>}
    </View>
  );
}

interface CountTileProps {
  value: string;
  label: string;
  color?: ColorName;
  isSelected?: boolean;
  /** Makes the tile a filter toggle. */
  onPress?(): void;
}

export function CountTile({
  value,
  label,
  color = 'onHeader',
  isSelected = false,
  onPress,
}: CountTileProps) {
  const styles = useStyles();
  const tileProps = {
    'aria-label': `${value} ${label}`,
    style: [styles.tile, isSelected && styles.selectedTile],
  };
  const content = (
    <>
      <AppText variant="title" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...tileProps} role="checkbox" aria-checked={isSelected} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible role="group">
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {gap: SPACING.md, paddingBottom: SPACING.lg, backgroundColor: colors.header},
    titleRow: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
    },
    titles: {flex: 1},
    tiles: {flexDirection: 'row', gap: SPACING.sm},
    tile: {
      flex: 1,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderWidth: 2,
      borderColor: colors.header,
      borderRadius: RADIUS.card,
      backgroundColor: colors.headerTile,
    },
    selectedTile: {borderColor: colors.onHeader},
  }),
);
