import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { collapseLineBreaks } from 'wislet-client/text';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { Paragraph } from '../ui/Paragraph';

interface ChatBubbleProps extends PropsWithChildren {
  isOwn: boolean;
  text?: string;
  caption?: string;
}

export function ChatBubble({ isOwn, text = '', caption, children }: ChatBubbleProps): ReactElement {
  return (
    <Column gap="xs" style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {text !== '' && <Paragraph text={collapseLineBreaks(text)} color={isOwn ? 'surface' : 'text'} />}
      {children}
      {caption !== undefined && (
        <AppText variant="caption" color={isOwn ? 'primaryTint' : 'textMuted'}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.xs, backgroundColor: colors.primary },
  other: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
