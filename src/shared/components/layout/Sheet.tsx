import {useEffect, type ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {AppText, Caption, IconButton, MODAL_ORIENTATIONS} from '../ui';
import {FocusOrderProvider} from './FocusOrder';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet in a compact window and a centred dialog otherwise. It opens when it is mounted.
 * iOS presents one modal per parent, so render a dialog that opens over it inside `children`.
 */
export function Sheet({title, subtitle, onClose, children, footer}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutSize() === 'compact';

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      aria-label={title}
      animationType="fade"
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isCompact && styles.compactBackdrop,
          {paddingTop: insets.top + SPACING.xl},
        ]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isCompact ? {paddingBottom: insets.bottom} : styles.dialog]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            <FocusOrderProvider>{children}</FocusOrderProvider>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
    },
    compactBackdrop: {justifyContent: 'flex-end'},
    sheet: {
      flexShrink: 1,
      width: '100%',
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    dialog: {maxWidth: 560, marginBottom: SPACING.xl, borderRadius: RADIUS.sheet},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titles: {flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
    // In Yoga, a child that can grow stretches a content-sized parent to all the available space.
    scrollView: {flexGrow: 0},
    content: {padding: SPACING.lg, gap: SPACING.lg},
    footer: {
      padding: SPACING.lg,
      gap: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
