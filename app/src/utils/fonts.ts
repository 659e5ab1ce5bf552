import {Platform} from 'react-native';

// A browser would fall back to a serif face for scripts that Poppins lacks.
const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Poppins-Regular'),
  medium: family('Poppins-Medium'),
  semiBold: family('Poppins-SemiBold'),
  bold: family('Poppins-Bold'),
  // A browser would try each text face first, and some draw emoji without colour.
  emoji: Platform.select({
    web: 'Apple Color Emoji, Segoe UI Emoji, Noto Color Emoji',
  }),
};

/** How far text follows the text size setting, unless a part sets a lower limit. */
export const LARGEST_TEXT = 2;

export const typeScale = {
  title: {fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 32},
  figure: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  tag: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
};
