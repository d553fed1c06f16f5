import type { TextStyle } from 'react-native';

// Each weight is a family of its own: with a fontWeight, Android would fall back to a system font.
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  /** Bricolage has no Ω, θ, φ or ∠. */
  bank: 'DejaVuSansCondensed',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42 },
  number: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  bank: { fontFamily: fonts.bank, fontSize: 17, lineHeight: 25 },
  bankSmall: { fontFamily: fonts.bank, fontSize: 15, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
