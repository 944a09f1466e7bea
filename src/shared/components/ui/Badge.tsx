import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useColors, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status pill. It stretches in a column, so place it in a `Row`. */
export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Fill`]}]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  label: {flexShrink: 1},
});
