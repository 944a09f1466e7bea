import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';

/** Link buttons in a card. Their 48 dp height overlaps the card's own spacing. */
export function LinkRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginVertical: -SPACING.sm},
});
