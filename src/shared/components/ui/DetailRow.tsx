import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';
import {AppText} from './AppText';

/** A read-only label and value. The value moves under the label when both do not fit on a line. */
export function DetailRow({label, value}: {label: string; value: string}) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: 2,
  },
  text: {flexShrink: 1},
});
