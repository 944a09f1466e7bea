import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayoutSize} from './useLayoutSize';

/** Returns the top and bottom safe-area insets that the tab bar does not already cover. */
export function useContentInsets(): {top: number; bottom: number} {
  const {top, bottom} = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isTabBarAtTop = useLayoutSize() === 'wide';
  if (!isInsideTabs) {
    return {top, bottom};
  }
  return isTabBarAtTop ? {top: 0, bottom} : {top, bottom: 0};
}
