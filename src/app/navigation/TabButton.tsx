import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../shared/components/ui';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useColors,
  type Tone,
} from '../../theme';
import type {TabRoutes} from './types';

const TAB_ICONS = {Cases: 'briefcase', Map: 'map', Sync: 'sync', Settings: 'settings'} as const;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  /** Puts the label beside the icon instead of under it. */
  isInline: boolean;
  badge: {text: string; tone: Tone; description: string} | null;
  onPress(): void;
}

export function TabButton({name, isSelected, isInline, badge, onPress}: TabButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'brand' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      accessibilityHint={badge?.description}
      onPress={onPress}
      style={isInline ? [styles.inline, isSelected && styles.inlineSelected] : styles.stacked}>
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={isInline ? 20 : 24}
          color={color}
        />
        {badge && (
          <View style={[styles.badge, {backgroundColor: colors[badge.tone]}]}>
            <AppText
              variant="captionStrong"
              color="onSolid"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.badgeText}>
              {badge.text}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant={isInline ? 'bodyStrong' : 'captionStrong'} color={color}>
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    stacked: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm},
    inline: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.control,
    },
    inlineSelected: {backgroundColor: colors.brandFill},
    badge: {
      position: 'absolute',
      top: -4,
      left: 16,
      width: 20,
      alignItems: 'center',
      borderRadius: RADIUS.pill,
    },
    badgeText: {fontSize: 11},
  }),
);
