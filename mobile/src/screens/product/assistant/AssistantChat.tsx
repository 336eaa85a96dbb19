import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QuestionInputSchema } from 'wislet-client/schemas';
import type { Product } from 'wislet-client/types';
import { hasErrorCode } from '../../../api/problem';
import { ChatBubble } from '../../../components/chat/ChatBubble';
import { Conversation } from '../../../components/chat/Conversation';
import { MessageComposer } from '../../../components/chat/MessageComposer';
import { useMessageDraft } from '../../../components/chat/useMessageDraft';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useConfirmDiscard } from '../../../components/ui/useConfirmDiscard';
import { useSheetDiscardGuard } from '../../../components/ui/useSheetDiscardGuard';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAskQuestionMutation, useProductChatQuery } from '../../../queries/assistant';
import { spacing } from '../../../theme/tokens';
import { Answer } from './Answer';
import { TypingIndicator } from './TypingIndicator';

interface AssistantChatProps {
  product: Product;
  onAskSupport: (question: string) => void;
}

export function AssistantChat({ product, onAskSupport }: AssistantChatProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const chat = useProductChatQuery(product.id).data;
  const askMutation = useAskQuestionMutation(product.id);
  const draft = useMessageDraft();
  useSheetDiscardGuard(draft.hasText);
  const confirmDiscard = useConfirmDiscard();
  const [reportedAnswerId, setReportedAnswerId] = useState<string>();
  useAnnouncement(askMutation.data);
  const messages = chat?.messages ?? [];
  const isLimitReached =
    chat?.remainingQuestionCount === 0 || hasErrorCode(askMutation.error, 'question_limit_reached');
  const suggestions = (chat?.suggestedQuestions ?? [])
    .map(localizeText)
    .filter((question) => !messages.some((message) => message.text === question));

  function askQuestion(question: string): void {
    draft.setText('');
    setReportedAnswerId(undefined);
    askMutation.mutate(question, { onError: () => draft.restoreText(question) });
  }

  function askSupport(question: string): void {
    if (draft.hasText) {
      confirmDiscard(() => onAskSupport(question));
    } else {
      onAskSupport(question);
    }
  }

  return (
    <>
      <Notice message={t('assistant.disclaimer')} />
      <Conversation isPinnedToEnd={reportedAnswerId === undefined} style={styles.conversation}>
        <ChatBubble isOwn={false} text={t('assistant.greeting')} />
        {messages.map((message, index) =>
          message.role === 'user' ? (
            <ChatBubble key={message.id} isOwn text={message.text} />
          ) : (
            <Answer
              key={message.id}
              answer={message}
              product={product}
              isReporting={message.id === reportedAnswerId}
              onToggleReport={() =>
                setReportedAnswerId(message.id === reportedAnswerId ? undefined : message.id)
              }
              onAskSupport={() => askSupport(messages[index - 1]?.text ?? '')}
            />
          ),
        )}
        {askMutation.isPending && (
          <>
            <ChatBubble isOwn text={askMutation.variables} />
            <TypingIndicator />
          </>
        )}
      </Conversation>
      {isLimitReached && <Notice message={t('errors.question_limit_reached')} />}
      {!isLimitReached && <ErrorNotice error={askMutation.error} />}
      {!isLimitReached && !draft.hasText && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((question) => (
            <Chip
              key={question}
              label={question}
              disabled={askMutation.isPending}
              requiresConnection
              onPress={() => askQuestion(question)}
            />
          ))}
        </ChipRow>
      )}
      <OfflineBanner isRounded />
      <MessageComposer
        placeholder={t('assistant.placeholder')}
        draft={draft}
        maxLength={QuestionInputSchema.properties.text.maxLength}
        isSending={askMutation.isPending}
        disabled={isLimitReached}
        onSend={askQuestion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, marginHorizontal: -spacing.screen },
});
