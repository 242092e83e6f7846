export const SPACING = { gutter: 20, gap: 12, card: 16, small: 8 } as const;

export const RADIUS = { card: 22, button: 18, input: 16, sheet: 28, pill: 999 } as const;

export const SIZE = {
  /** Inputs and buttons are tall because operators wear gloves. */
  control: 56,
  touchTarget: 48,
  tabBar: 64,
  controlBorder: 1.5,
  maxContentWidth: 640,
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

/** Centers content on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
} as const;
