import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenPadding} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';

/** Holds a banner above or below a step's scrolling content. */
export function PinnedNotice({children}: {children: ReactNode}) {
  const paddingHorizontal = useScreenPadding();
  return <View style={{paddingHorizontal, paddingVertical: SPACING.md}}>{children}</View>;
}
