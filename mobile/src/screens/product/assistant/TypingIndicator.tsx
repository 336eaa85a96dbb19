import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatBubble } from '../../../components/chat/ChatBubble';
import { Row } from '../../../components/ui/layout';
import { Skeleton } from '../../../components/ui/Skeleton';

const DOT_COUNT = 3;

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();

  return (
    <ChatBubble isOwn={false}>
      <Row gap="xs" accessible role="progressbar" aria-label={t('assistant.typing')} style={styles.dots}>
        {Array.from({ length: DOT_COUNT }, (_, index) => (
          <Skeleton key={index} width={9} height={9} />
        ))}
      </Row>
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  dots: { height: 22 },
});
