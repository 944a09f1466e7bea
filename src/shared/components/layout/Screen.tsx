import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors, useIsDarkMode, type ColorName} from '../../../theme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** Set when the content under the status bar is dark in the light colour scheme too. */
  hasDarkHeader?: boolean;
}

/** The root of a screen. It applies the side insets; headers and bars apply the other two. */
export function Screen({children, background = 'background', hasDarkHeader = false}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDarkMode = useIsDarkMode();
  const isFocused = useIsFocused();
  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors[background], paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {isFocused && (
        <StatusBar barStyle={isDarkMode || hasDarkHeader ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
