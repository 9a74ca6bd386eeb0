import type { TextStyle } from 'react-native';

/** A weight is a family of its own: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  serif: 'Fraunces-Bold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
