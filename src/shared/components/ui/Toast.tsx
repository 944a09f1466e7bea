import {createContext, useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {useRequiredContext} from '../../hooks/useRequiredContext';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Keeps the toast above a tab bar or an action bar. */
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  action?: {label: string; onPress(): void};
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a brief message, replacing any that is showing. */
export function useShowToast() {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
          <View role="status" style={styles.toast}>
            <AppText color="surface" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText variant="bodyStrong" color="brandFill">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.control,
      backgroundColor: colors.text,
      pointerEvents: 'box-none',
    },
    message: {flexShrink: 1, paddingVertical: SPACING.md, pointerEvents: 'none'},
    action: {
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
