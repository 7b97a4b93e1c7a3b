// Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time.
export const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

export const typography = {
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.heavy, fontSize: 21, lineHeight: 28 },
  button: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.heavy, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

// Limits on the system font scale, by variant. At 200% one word of a title would be wider than a
// small phone, and five tab labels would not fit on one line. All other text scales freely.
export const maxFontScales = { title: 1.4, heading: 1.6, tab: 1.2 };
