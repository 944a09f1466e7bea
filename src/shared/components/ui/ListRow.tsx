import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  role?: 'button' | 'link';
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  role = 'button',
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable role={role} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1, minWidth: '35%'},
});
