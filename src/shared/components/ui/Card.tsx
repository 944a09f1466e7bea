import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {AppText, Caption} from './AppText';
import {Touchable} from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, subtitle, accessory, children, style}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {subtitle ? <Caption>{subtitle}</Caption> : null}
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

interface SelectableCardProps {
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A list row that opens its item, and is outlined while that item shows beside the list. */
export function SelectableCard({
  isSelected = false,
  accessibilityLabel,
  onPress,
  children,
  style,
}: SelectableCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{selected: isSelected}}
      onPress={() => onPress()}
      style={[styles.surface, styles.row, style]}>
      {children}
      {isSelected && <View style={styles.selectionOutline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
    },
    card: {padding: SPACING.lg, gap: SPACING.md},
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    titles: {flex: 1},
    row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    selectionOutline: {
      position: 'absolute',
      inset: -1,
      borderWidth: 2,
      borderColor: colors.brand,
      borderRadius: RADIUS.card,
      pointerEvents: 'none',
    },
  }),
);
