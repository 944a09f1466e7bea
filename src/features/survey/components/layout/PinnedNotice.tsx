import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenPadding} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';

/** The most that text grows in a part that does not scroll, so that the form keeps enough space. */
export const PINNED_TEXT_SCALE = 1.3;

/** Holds a banner above or below a step's scrolling content. */
export function PinnedNotice({children}: {children: ReactNode}) {
  const paddingHorizontal = useScreenPadding();
  return <View style={{paddingHorizontal, paddingVertical: SPACING.md}}>{children}</View>;
}
