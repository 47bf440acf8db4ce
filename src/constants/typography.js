// Each weight is its own family: with fontWeight set, Android falls back to the system font.
const FONTS = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.semiBold, fontSize: 30, lineHeight: 34 },
  title: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  // lineHeight is omitted because it misaligns the text of a single-line iOS TextInput.
  input: { fontFamily: FONTS.medium, fontSize: 17 },
};

export const AXIS_FONT = { fontFamily: FONTS.regular, fontSize: 12 };

/**
 * Limits font scaling in the fixed title bar and tab bar, so that content keeps
 * most of the screen.
 */
export const MAX_BAR_FONT_SCALE = 1.4;
