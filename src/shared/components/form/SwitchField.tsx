import {StyleSheet, View} from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useColors,
  type Tone,
} from '../../../theme';
import {AppText, Caption, Touchable} from '../ui';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  tone?: Tone;
  onChange(value: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchField({label, hint, value, tone = 'brand', onChange}: SwitchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      <View style={[styles.track, value && {backgroundColor: colors[tone]}]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.md,
    },
    labels: {flexShrink: 1},
    track: {width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder},
    thumb: {width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.surface},
    checkedThumb: {alignSelf: 'flex-end'},
  }),
);
