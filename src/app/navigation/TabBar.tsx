import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {OfflineBar, SyncStatusBadge, useSyncTabBadge} from '../../features/sync';
import {Row} from '../../shared/components/layout';
import {AppText, BrandMark} from '../../shared/components/ui';
import {useIsResizedByKeyboard, useLayoutSize} from '../../shared/hooks';
import {createThemedStyles, SPACING} from '../../theme';
import {TabButton} from './TabButton';
import type {TabRoutes} from './types';

/** A top bar with the brand and the sync status in a wide window, and bottom tabs otherwise. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const isWide = useLayoutSize() === 'wide';
  const isResizedByKeyboard = useIsResizedByKeyboard();
  const syncBadge = useSyncTabBadge();
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};

  const tabs = (
    <Row role="tablist" gap={isWide ? 'sm' : 'none'}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          isInline={isWide}
          badge={route.name === 'Sync' && !isWide ? syncBadge : null}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </Row>
  );

  if (!isWide) {
    return isResizedByKeyboard ? null : (
      <View>
        <OfflineBar />
        <View style={[styles.bottomBar, sideInsets, {paddingBottom: insets.bottom}]}>{tabs}</View>
      </View>
    );
  }
  return (
    <View style={[styles.topBar, sideInsets, {paddingTop: insets.top}]}>
      <Row gap="md" style={styles.topBarContent}>
        <BrandMark />
        <AppText variant="title" maxFontSizeMultiplier={1} style={styles.brandName}>
          Dewmark
        </AppText>
        <Row flex={1}>
          <SyncStatusBadge />
        </Row>
        {tabs}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bottomBar: {backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border},
    topBar: {
      backgroundColor: colors.surface,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    topBarContent: {paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm},
    brandName: {fontSize: 20},
  }),
);
