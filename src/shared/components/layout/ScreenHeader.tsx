import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SPACING} from '../../../theme';
import {useScreenPadding} from '../../hooks/useLayoutSize';
import {AppText, Caption, IconButton, LimitedTextScale} from '../ui';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for a task that the user leaves; `back` for a page that they return from. */
  navigationType?: 'back' | 'close';
  onNavigateBack(): void;
  /** Badges and buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationType = 'back',
  onNavigateBack,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const isClose = navigationType === 'close';
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingLeft: padding - SPACING.md,
          paddingRight: padding,
        },
      ]}>
      <IconButton
        icon={isClose ? 'close' : 'chevron-back'}
        label={isClose ? 'Close' : 'Go back'}
        onPress={onNavigateBack}
      />
      <LimitedTextScale>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
        </View>
        <View style={styles.accessories}>{children}</View>
      </LimitedTextScale>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingBottom: SPACING.sm,
      backgroundColor: colors.surface,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titles: {flex: 1, marginRight: SPACING.sm},
    accessories: {maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  }),
);
