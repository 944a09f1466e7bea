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
import {useIsShortWindow, useScreenPadding} from '../../hooks/useLayoutSize';
import {AppText, LimitedTextScale, Touchable} from '../ui';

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
  const isShort = useIsShortWindow();
  const paddingBottom = isShort ? SPACING.sm : SPACING.lg;
  const paddingTop = useContentInsets().top + paddingBottom;
  const tiles = children && (
    <View style={[styles.tiles, isShort && styles.inlineTiles]}>{children}</View>
  );
  return (
    <View
      style={[
        styles.header,
        {paddingTop, paddingBottom, paddingHorizontal: paddingHorizontal ?? screenPadding},
      ]}>
      <LimitedTextScale>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title" color="onHeader">
              {title}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {subtitle}
            </AppText>
          </View>
          {isShort && tiles}
          {action}
        </View>
        {!isShort && tiles}
      </LimitedTextScale>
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
    header: {gap: SPACING.md, backgroundColor: colors.header},
    titleRow: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
    },
    titles: {flex: 1},
    tiles: {flexDirection: 'row', gap: SPACING.sm},
    inlineTiles: {flex: 2.4},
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
