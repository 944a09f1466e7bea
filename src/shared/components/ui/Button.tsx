import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useColors,
  type ColorName,
} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'text',
  danger: 'onSolid',
  link: 'brand',
  dangerLink: 'danger',
  onDark: 'header',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Needed when several buttons on one screen share a `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isLink = variant === 'link' || variant === 'dangerLink';
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        align={isLink ? 'left' : 'center'}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
    },
    label: {flexShrink: 1},
    primary: {backgroundColor: colors.brand},
    secondary: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder},
    danger: {backgroundColor: colors.danger},
    link: {paddingHorizontal: 0, justifyContent: 'flex-start'},
    dangerLink: {paddingHorizontal: 0, justifyContent: 'flex-start'},
    onDark: {backgroundColor: colors.onHeader},
  }),
);
