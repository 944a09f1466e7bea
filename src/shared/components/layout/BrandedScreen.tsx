import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {AppText, BrandMark} from '../ui';
import {ScrollContent} from './ScrollContent';
import {Stack} from './Stack';

const MAX_WIDTH = 480;

/** The mark above one centred card, for the screens that show while no session is open. */
export function BrandedScreen({children, footnote}: {children: ReactNode; footnote?: string}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <ScrollContent maxWidth={MAX_WIDTH} contentContainerStyle={styles.content}>
        <Stack gap="xs" align="center">
          <BrandMark size={72} />
          <AppText role="heading" variant="metric" color="onHeader" style={styles.name}>
            Dewmark
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            Damp, mould and hazard surveys
          </AppText>
        </Stack>
        <View style={styles.card}>{children}</View>
        {footnote ? (
          <AppText variant="caption" color="onHeaderSecondary" align="center">
            {footnote}
          </AppText>
        ) : null}
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.header},
    content: {justifyContent: 'center', gap: SPACING.xl},
    name: {marginTop: SPACING.sm},
    card: {
      gap: SPACING.lg,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
  }),
);
