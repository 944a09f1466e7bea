import type {DescribedField} from '@dewmark/domain';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {SPACING} from '../../../theme';
import {AppText, Caption} from './AppText';

interface DescribedFieldsProps {
  fields: readonly DescribedField[];
  columnCount: number;
}

/** A grid of read-only values under their labels. Long text takes a row to itself. */
export function DescribedFields({fields, columnCount}: DescribedFieldsProps) {
  const width: DimensionValue = `${Math.floor(100 / columnCount)}%`;
  if (fields.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {fields.map(({label, value, isLongText}) => (
        <View accessible key={label} style={isLongText ? styles.fullRow : [styles.cell, {width}]}>
          <Caption>{label}</Caption>
          <AppText variant={isLongText ? 'body' : 'bodyMedium'}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  cell: {paddingRight: SPACING.sm},
  fullRow: {width: '100%'},
});
