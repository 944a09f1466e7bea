import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, SPACING} from '../../../theme';
import {useContentInsets} from '../../hooks/useContentInsets';
import {useIsResizedByKeyboard} from '../../hooks/useIsResizedByKeyboard';
import {useScreenPadding} from '../../hooks/useLayoutSize';
import {LimitedTextScale} from '../ui';

/** The bar of main actions that is fixed to the bottom of a screen. */
export function ActionBar({children}: {children: ReactNode}) {
  const styles = useStyles();
  const paddingBottom = useContentInsets().bottom + SPACING.md;
  const paddingHorizontal = useScreenPadding();
  const display = useIsResizedByKeyboard() ? 'none' : 'flex';
  return (
    <View style={[styles.bar, {display, paddingBottom, paddingHorizontal}]}>
      <LimitedTextScale>{children}</LimitedTextScale>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.md,
      paddingTop: SPACING.md,
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
