import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiChatMessage, Product } from 'wislet-client/types';
import { ChatBubble } from '../../../components/chat/ChatBubble';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/layout';
import { useReportContent } from '../../../components/useReportContent';
import { AnswerSources } from './AnswerSources';

const REPORT_REASONS = ['wrong', 'offensive'] as const;

interface AnswerProps {
  answer: AiChatMessage;
  product: Product;
  isReporting: boolean;
  onToggleReport: () => void;
  onAskSupport: () => void;
}

export function Answer({
  answer: { id, text, sources },
  product,
  isReporting,
  onToggleReport,
  onAskSupport,
}: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const reportAnswer = useReportContent('answer', id);

  function sendReport(reason: (typeof REPORT_REASONS)[number]): void {
    onToggleReport();
    reportAnswer(reason);
  }

  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-end">
        <ChatBubble isOwn={false} text={text}>
          <AnswerSources sources={sources} attributes={product.attributes} />
          {sources.length === 0 && (
            <Button
              variant="secondary"
              icon="lifebuoy"
              label={t('assistant.askSupport')}
              isCompact
              onPress={onAskSupport}
            />
          )}
        </ChatBubble>
        <IconButton
          icon="flag-outline"
          shape="small"
          label={t('social.report.answer')}
          onPress={onToggleReport}
        />
      </Row>
      {isReporting && (
        <>
          <AppText variant="caption" color="textMuted">
            {t('assistant.reportMessage')}
          </AppText>
          <Row gap="sm" isWrapping>
            {REPORT_REASONS.map((reason) => (
              <Chip
                key={reason}
                label={t(`social.reportReasons.${reason}`)}
                requiresConnection
                onPress={() => sendReport(reason)}
              />
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}
