import {useWindowDimensions} from 'react-native';
import {SPACING} from '../../theme';

const MEDIUM_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 900;

/** `compact` has one column, `medium` two, and `wide` a top bar with lists beside their detail. */
export type LayoutSize = 'compact' | 'medium' | 'wide';

/** Follows the window rather than the device, so rotation and split view change it. */
export function useLayoutSize(): LayoutSize {
  const {width} = useWindowDimensions();
  if (width >= WIDE_MIN_WIDTH) {
    return 'wide';
  }
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}

export function useScreenPadding(): number {
  return useLayoutSize() === 'compact' ? SPACING.lg : SPACING.xl;
}
