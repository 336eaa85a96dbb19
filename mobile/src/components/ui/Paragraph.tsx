import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { startsWithArabicLetter } from '../../domain/localizedText';
import { useLocale } from '../../i18n/useLocale';
import type { ColorName } from '../../theme/tokens';
import { AppText } from './AppText';

interface ParagraphProps {
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  style?: TextProps['style'];
}

/** Running text that may be in the other language. It aligns to the side where its own lines begin. */
export function Paragraph({ text, color, numberOfLines, style }: ParagraphProps): ReactElement {
  const isInOtherScript = startsWithArabicLetter(text) !== (useLocale() === 'ar');

  return (
    <AppText
      selectable={numberOfLines === undefined}
      numberOfLines={numberOfLines}
      color={color}
      style={[isInOtherScript && styles.endAligned, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  endAligned: { textAlign: 'right' },
});
