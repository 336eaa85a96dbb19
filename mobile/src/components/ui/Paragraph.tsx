import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { startsWithArabicLetter } from '../../domain/localizedText';
import { useLocale } from '../../i18n/useLocale';
import { AppText } from './AppText';

/** Running text that may be in the other language. It aligns to the side where its own lines begin. */
export function Paragraph({ text, style }: { text: string; style?: TextProps['style'] }): ReactElement {
  const isInOtherScript = startsWithArabicLetter(text) !== (useLocale() === 'ar');

  return (
    <AppText selectable style={[isInOtherScript && styles.endAligned, style]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  endAligned: { textAlign: 'right' },
});
