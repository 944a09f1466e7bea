import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
