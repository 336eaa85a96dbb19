import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { useProductChatQuery } from '../../../queries/assistant';

export function RemainingQuestions({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslation();
  const chat = useProductChatQuery(productId).data;

  return chat === undefined ? null : (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
      {t('assistant.remainingCount', { count: chat.remainingQuestionCount })}
    </AppText>
  );
}
