/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

const { regular, semibold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: extraBold, fontSize: 52, lineHeight: 58, letterSpacing: -1.5 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  sentence: { fontFamily: semibold, fontSize: 19, lineHeight: 25 },
  reading: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_VARIANTS;
