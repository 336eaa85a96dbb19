import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE, maxFontScales, textStyles, type TextVariant } from '../src/theme/typography';

/** Stands in for the phone's text size setting, which react-native-web lacks. It scales AppText only. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const stylesByVariant of Object.values(textStyles)) {
    for (const variant of Object.keys(stylesByVariant) as TextVariant[]) {
      const scale = Math.min(fontScale, maxFontScales[variant] ?? MAX_FONT_SCALE);
      const { fontSize = 0, lineHeight = 0, ...style } = stylesByVariant[variant];
      stylesByVariant[variant] = { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
    }
  }
}
