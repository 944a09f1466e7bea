/** Each weight is its own family, named after its file, which resolves on iOS and on Android. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8},
  metric: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  title: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  heading: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18},
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** The most that the system's text size enlarges text in a bar, a dialog or a drawing. */
export const LIMITED_TEXT_SCALE = 1.3;
