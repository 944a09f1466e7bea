import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

export function Banner({tone, title, message, icon = DEFAULT_ICONS[tone], action}: BannerProps) {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText color={tone}>{message}</AppText> : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -SPACING.md,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
