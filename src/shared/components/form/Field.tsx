import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADIUS, TOUCH_TARGET_SIZE} from '../../../theme';
import {Stack} from '../layout';
import {AppText, Caption} from '../ui';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** The field's share of a `Row`. */
  flex?: number;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({label, hint, error, flex, children}: FieldProps & {children: ReactNode}) {
  return (
    <Stack gap="xs" flex={flex}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box around a text input, a picker's value or a stepper. */
export function InputFrame({isFocused = false, hasError = false, children}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    // An overlay, so that a thicker border does not move the content.
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.control,
      pointerEvents: 'none',
    },
    focused: {borderWidth: 2, borderColor: colors.brand},
    invalid: {borderWidth: 2, borderColor: colors.danger},
  }),
);
