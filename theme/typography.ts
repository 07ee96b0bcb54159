import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  value: { fontFamily: extraBold, fontSize: 68, lineHeight: 72, letterSpacing: -2.5 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  rowMedium: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  rowStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 11.5, lineHeight: 15 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 1.56, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The limit of the system text scale in charts and bars, whose geometry is fixed. */
export const FIXED_LAYOUT_FONT_SCALE = 1.15;
export const DEFAULT_MAX_FONT_SCALE = 2;

/** Text that is already large grows less. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  value: 1,
  display: 1.2,
  title: 1.4,
  figure: 1.6,
  small: FIXED_LAYOUT_FONT_SCALE,
};
