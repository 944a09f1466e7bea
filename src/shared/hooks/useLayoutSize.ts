import {useWindowDimensions} from 'react-native';
import {SPACING} from '../../theme';

const MEDIUM_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 900;
const SHORT_MAX_HEIGHT = 480;

/** `compact` has one column, `medium` two, and `wide` a top bar with lists beside their detail. */
export type LayoutSize = 'compact' | 'medium' | 'wide';

/** Follows the window rather than the device, so rotation and split view change it. */
export function useLayoutSize(): LayoutSize {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const isShort = useIsShortWindow();
  // Large text needs wider columns, though not in proportion, because spacing does not scale.
  const width = windowWidth / Math.sqrt(Math.max(fontScale, 1));
  if (width >= WIDE_MIN_WIDTH && !isShort) {
    return 'wide';
  }
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}

export function useScreenPadding(): number {
  return useLayoutSize() === 'compact' ? SPACING.lg : SPACING.xl;
}

/** True for a phone in landscape, where fixed headers would leave no room for the content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_MAX_HEIGHT;
}
