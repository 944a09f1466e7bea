// webpack only bundles a `new URL` whose path is a literal.
const FONT_URLS = {
  'Inter-Regular': new URL('../src/assets/fonts/Inter-Regular.ttf', import.meta.url),
  'Inter-Medium': new URL('../src/assets/fonts/Inter-Medium.ttf', import.meta.url),
  'Inter-SemiBold': new URL('../src/assets/fonts/Inter-SemiBold.ttf', import.meta.url),
  'Inter-Bold': new URL('../src/assets/fonts/Inter-Bold.ttf', import.meta.url),
  Ionicons: new URL('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf', import.meta.url),
};

/** Registers the fonts that the native projects bundle, under the same family names. */
export async function loadFonts(): Promise<void> {
  const fonts = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) => new FontFace(family, `url(${url})`).load()),
  );
  fonts.forEach(font => document.fonts.add(font));
}
