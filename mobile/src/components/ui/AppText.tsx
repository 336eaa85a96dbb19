import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { colors, type ColorName } from '../../theme/tokens';
import { MAX_FONT_SCALE, maxFontScales, textStyles, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  isStruckThrough?: boolean;
}

export function AppText(props: AppTextProps): ReactElement {
  const {
    variant = 'body',
    color = 'text',
    isCentered,
    isFlexible,
    isStruckThrough,
    style,
    ...textProps
  } = props;
  const locale = useLocale();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textStyles[locale][variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a Text, React Native mirrors 'left' under a right-to-left layout, so it means start.
  text: { textAlign: 'left', flexShrink: 1 },
  centered: { textAlign: 'center' },
  flexible: { flexGrow: 1, flexBasis: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
});
