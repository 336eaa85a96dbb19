import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TicketReplyInputSchema } from 'wislet-client/schemas';
import type { SupportTicket } from 'wislet-client/types';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { Conversation } from '../../components/chat/Conversation';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useReplyToTicketMutation, useTicketQuery } from '../../queries/tickets';
import { radii } from '../../theme/tokens';
import { TicketStatusBadge } from './TicketStatusBadge';
import { useTicketSubject } from './useTicketSubject';

function TicketFooter({ ticket }: { ticket: SupportTicket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replyMutation = useReplyToTicketMutation(ticket.id);
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');

  if (ticket.status === 'closed') {
    return (
      <>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('errors.ticket_closed')}
        </AppText>
        <Button
          variant="secondary"
          label={t('support.newTicket')}
          onPress={() => navigation.navigate('NewTicket', { orderId: ticket.orderId ?? undefined })}
        />
      </>
    );
  }
  return (
    <MessageComposer
      placeholder={t('support.replyPlaceholder')}
      text={text}
      maxLength={TicketReplyInputSchema.properties.text.maxLength}
      isSending={replyMutation.isPending}
      onChangeText={setText}
      onSend={(reply) => replyMutation.mutate(reply, { onSuccess: () => setText('') })}
    />
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const { formatDayAndTime } = useDateFormatters();
  const ticketQuery = useTicketQuery(route.params.ticketId);
  const subject = useTicketSubject(ticketQuery.data);

  return (
    <Screen
      resizesForKeyboard
      header={
        <ScreenHeader title={subject}>
          {ticketQuery.data && <TicketStatusBadge status={ticketQuery.data.status} />}
        </ScreenHeader>
      }
      footer={ticketQuery.data && <TicketFooter ticket={ticketQuery.data} />}
    >
      <QueryBoundary query={ticketQuery}>
        {(ticket) => (
          <Conversation onRefresh={ticketQuery.refetch}>
            <ChatBubble isOwn text={ticket.message} caption={formatDayAndTime(ticket.createdAt)}>
              {ticket.photos.map((url) => (
                <RemoteImage key={url} url={url} size="medium" style={styles.photo} />
              ))}
            </ChatBubble>
            {ticket.replies.map(({ from, text, at }, index) => (
              <ChatBubble
                key={index}
                isOwn={from === 'shopper'}
                text={text}
                caption={joinFacts([from === 'operator' ? t('support.team') : '', formatDayAndTime(at)])}
              />
            ))}
            {ticket.status === 'open' && (
              <AppText variant="caption" color="textMuted" isCentered>
                {t('support.waiting')}
              </AppText>
            )}
          </Conversation>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, height: 150, borderRadius: radii.image },
});
