import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocusOrderProvider, Row} from '../../../../shared/components/layout';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

const SIDE_PANEL_WIDTH = 340;

interface ViewerLayoutProps {
  stage: ReactNode;
  /** The panel's scrolling content. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A photo with a panel beside it in landscape, and under it in portrait. */
export function ViewerLayout({stage, children, footer}: ViewerLayoutProps) {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      <View style={styles.stage}>{stage}</View>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          {paddingBottom},
        ]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={!isLandscape && styles.bottomScrollView}
          contentContainerStyle={styles.content}>
          <FocusOrderProvider>{children}</FocusOrderProvider>
        </ScrollView>
        {footer && (
          <Row wrap justify="space-between" style={styles.footer}>
            {footer}
          </Row>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: {flex: 1},
    row: {flexDirection: 'row'},
    stage: {flex: 1, overflow: 'hidden'},
    panel: {backgroundColor: colors.surface, borderTopLeftRadius: RADIUS.sheet},
    sidePanel: {width: SIDE_PANEL_WIDTH, marginLeft: SPACING.lg},
    bottomPanel: {maxHeight: '50%', borderTopRightRadius: RADIUS.sheet},
    bottomScrollView: {flexGrow: 0},
    content: {padding: SPACING.lg, gap: SPACING.md},
    footer: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
