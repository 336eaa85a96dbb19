// Each weight is imported from its own path, so that only these four font files are bundled.
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { TextStyle } from 'react-native';
import type { Locale } from 'wislet-client/types';

export const fontSources = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  SpaceGrotesk_700Bold,
};

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
  latinHeading: 'SpaceGrotesk_700Bold',
} as const satisfies Record<string, keyof typeof fontSources>;

export const MAX_FONT_SCALE = 1.6;

const englishStyles = {
  display: { fontFamily: fonts.latinHeading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.latinHeading, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.latinHeading, fontSize: 18, lineHeight: 26 },
  priceLarge: { fontFamily: fonts.latinHeading, fontSize: 24, lineHeight: 32 },
  price: { fontFamily: fonts.latinHeading, fontSize: 18, lineHeight: 26 },
  priceSmall: { fontFamily: fonts.latinHeading, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof englishStyles;

/** Large type grows less than body text, as the platforms' own styles do, so that its words still fit a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.2,
  priceLarge: 1.3,
  heading: 1.35,
};

export const textStyles: Record<Locale, Record<TextVariant, TextStyle>> = {
  en: englishStyles,
  // Space Grotesk has no Arabic glyphs, and Arabic ascenders and descenders need taller lines.
  ar: {
    ...englishStyles,
    display: { fontFamily: fonts.semiBold, fontSize: 30, lineHeight: 46 },
    title: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 38 },
    heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 28 },
    bodyStrong: { ...englishStyles.bodyStrong, lineHeight: 24 },
    label: { ...englishStyles.label, lineHeight: 24 },
    body: { ...englishStyles.body, lineHeight: 24 },
    captionStrong: { ...englishStyles.captionStrong, lineHeight: 20 },
    caption: { ...englishStyles.caption, lineHeight: 20 },
  },
};
