import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Stack} from '../../../../shared/components/layout';
import {Banner} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';

const MAX_CONTENT_WIDTH = 560;

interface CaptureLayoutProps {
  /** The viewfinder or the photo. */
  media: ReactNode;
  warnings?: ReactNode;
  errorMessage: string | null;
  /** The controls under `media`. */
  children: ReactNode;
}

export function CaptureLayout({media, warnings, errorMessage, children}: CaptureLayoutProps) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <>
      <View style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>{media}</View>
        <ScrollView style={[styles.content, styles.banners]}>
          <Stack gap="sm">
            {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
            {warnings}
          </Stack>
        </ScrollView>
      </View>
      <Stack gap="lg" style={[styles.content, {paddingBottom}]}>
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1},
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  banners: {flexGrow: 0},
});
