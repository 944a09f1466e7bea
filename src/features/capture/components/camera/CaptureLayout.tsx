import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Stack} from '../../../../shared/components/layout';
import {Banner} from '../../../../shared/components/ui';
import {useIsShortWindow} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';

const MAX_CONTENT_WIDTH = 560;

interface CaptureLayoutProps {
  /** The viewfinder or the photo. */
  media: ReactNode;
  warnings?: ReactNode;
  errorMessage: string | null;
  /** The controls: under `media`, or beside it in a short window. */
  children: ReactNode;
}

export function CaptureLayout({media, warnings, errorMessage, children}: CaptureLayoutProps) {
  const isShort = useIsShortWindow();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <View style={[styles.fill, isShort && styles.row]}>
      <View style={styles.fill}>
        <View style={StyleSheet.absoluteFill}>{media}</View>
        <ScrollView style={[styles.content, styles.banners]}>
          <Stack gap="sm">
            {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
            {warnings}
          </Stack>
        </ScrollView>
      </View>
      <Stack gap="lg" style={[styles.content, isShort && styles.sideControls, {paddingBottom}]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  sideControls: {width: '40%', justifyContent: 'center'},
  banners: {flexGrow: 0},
});
