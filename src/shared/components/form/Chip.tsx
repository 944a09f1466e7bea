import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {AppText, Icon, Touchable, type IconName} from '../ui';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `button` is for a chip that performs an action, such as adding a preset. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** Filters are pills; form choices are not. */
  isPill?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isPill = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={isPill ? SPACING.xs : undefined}
      onPress={() => onPress()}
      style={[styles.chip, isPill && styles.pill, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: TOUCH_TARGET_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    pill: {minHeight: TOUCH_TARGET_SIZE - SPACING.xs, borderRadius: RADIUS.pill},
    selected: {borderColor: colors.brand, backgroundColor: colors.brand},
    label: {flexShrink: 1},
  }),
);
