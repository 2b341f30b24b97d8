/** One family per weight, because `fontWeight` does not select a custom font's file. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  title: { fontSize: 26, lineHeight: 34, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;

/** iOS scales text beyond 300%, at which one word is wider than a phone. */
export const MAX_FONT_SCALE = 2;

/** The font scale limit of text in buttons and toasts, which wrap but share the screen. */
export const CONTROL_FONT_SCALE = 1.6;

/** The font scale limit of text in bars and other rows that cannot grow or wrap. */
export const COMPACT_FONT_SCALE = 1.3;
