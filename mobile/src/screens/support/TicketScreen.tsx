import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportTicket } from 'wislet-client/types';
import { Conversation } from '../../components/chat/Conversation';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useNotificationPermissionPrompt } from '../../queries/notificationPermission';
import { useEarlierRepliesQuery, useTicketQuery } from '../../queries/tickets';
import { ReplyComposer } from './ReplyComposer';
import { TicketMessage } from './TicketMessage';
import { TicketProduct } from './TicketProduct';
import { TicketStatusBadge } from './TicketStatusBadge';
import { useTicketSubject } from './useTicketSubject';

interface TicketConversationProps {
  ticket: SupportTicket;
  onRefresh: () => Promise<unknown>;
}

function TicketConversation({ ticket, onRefresh }: TicketConversationProps): ReactElement {
  const { t } = useTranslation();
  // A new reply changes the cursor, which returns the conversation to its latest messages.
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  const isReadingEarlierReplies = requestedCursor === ticket.earlierRepliesCursor;
  const earlierQuery = useEarlierRepliesQuery(ticket, isReadingEarlierReplies);
  const hasEarlierReplies = earlierQuery.data
    ? earlierQuery.hasNextPage
    : ticket.earlierRepliesCursor !== null;
  const replies = [...(earlierQuery.data ?? [])].reverse().concat(ticket.replies);
  useNotificationPermissionPrompt(ticket.status === 'open');

  function loadEarlierReplies(): void {
    setRequestedCursor(ticket.earlierRepliesCursor);
    earlierQuery.loadNextPage();
  }

  return (
    <Conversation isPinnedToEnd={!isReadingEarlierReplies} onRefresh={onRefresh}>
      {ticket.product && <TicketProduct product={ticket.product} />}
      <TicketMessage from="shopper" text={ticket.message} photos={ticket.photos} at={ticket.createdAt} />
      {hasEarlierReplies && (
        <Button
          variant="text"
          label={t('support.earlierReplies')}
          isLoading={earlierQuery.fetchStatus === 'fetching'}
          requiresConnection
          onPress={loadEarlierReplies}
        />
      )}
      <ErrorNotice error={earlierQuery.error} />
      {replies.map((reply) => (
        <TicketMessage key={reply.id} {...reply} />
      ))}
      {ticket.status === 'open' && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('support.waiting')}
        </AppText>
      )}
    </Conversation>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { ticketId, photoUri } = route.params;
  const ticketQuery = useTicketQuery(ticketId);
  const subject = useTicketSubject(ticketQuery.data);

  return (
    <Screen
      resizesForKeyboard
      header={
        <ScreenHeader title={subject}>
          {ticketQuery.data && <TicketStatusBadge status={ticketQuery.data.status} />}
        </ScreenHeader>
      }
      footer={ticketQuery.data && <ReplyComposer ticket={ticketQuery.data} recoveredPhotoUri={photoUri} />}
    >
      <QueryBoundary query={ticketQuery}>
        {(ticket) => <TicketConversation ticket={ticket} onRefresh={ticketQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
