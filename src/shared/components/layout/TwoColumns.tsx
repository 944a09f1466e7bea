import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {Stack} from './Stack';

interface TwoColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The width of the left column relative to the right one. */
  leftFlex?: number;
}

/** Two columns of cards, stacked in a compact window. Children keep their state on rotation. */
export function TwoColumns({left, right, leftFlex = 1}: TwoColumnsProps) {
  const isCompact = useLayoutSize() === 'compact';
  return (
    <Stack gap="lg" style={!isCompact && styles.row}>
      <Stack gap="lg" flex={isCompact ? undefined : leftFlex}>
        {left}
      </Stack>
      <Stack gap="lg" flex={isCompact ? undefined : 1}>
        {right}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
});
