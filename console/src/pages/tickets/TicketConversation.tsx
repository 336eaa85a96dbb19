import { Button, Stack, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { listOperatorTicketReplies } from 'wislet-client/api';
import { collapseLineBreaks } from 'wislet-client/text';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorTicket, TicketReply } from 'wislet-client/types';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { ReplyForm } from './ReplyForm';

const STYLES_BY_SENDER = {
  shopper: { alignSelf: 'start', backgroundColor: 'background.default' },
  operator: { alignSelf: 'end', backgroundColor: 'primary.light' },
};

function TicketMessage({ from, text, at, photos }: Omit<TicketReply, 'id'>): ReactElement {
  return (
    <Stack
      spacing={0.5}
      sx={{ ...STYLES_BY_SENDER[from], maxWidth: '85%', padding: '12px 16px', borderRadius: 1 }}
    >
      <Typography variant="caption" color="textSecondary">
        {from === 'operator' ? 'Wislet' : 'Shopper'} · {formatDateTime(at)}
      </Typography>
      <UserText text={collapseLineBreaks(text)} />
      {photos.length > 0 && (
        <Stack direction="row" spacing={1}>
          {photos.map((url) => (
            <PrivatePhoto key={url} url={url} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}

/** The replies that precede ticket.replies, loaded a page at a time on request. */
function EarlierReplies({ ticketId, firstCursor }: { ticketId: string; firstCursor: string }): ReactElement {
  const { data, isError, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['ticket-replies', ticketId, firstCursor],
    queryFn: async ({ pageParam: cursor }) =>
      (await listOperatorTicketReplies({ path: { id: ticketId }, query: { cursor, limit: 100 } })).data,
    initialPageParam: firstCursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: false,
  });
  const replies = data?.pages.flatMap((page) => page.items).reverse();

  return (
    <>
      {(replies === undefined || hasNextPage) && (
        <Button
          color={isError ? 'error' : 'primary'}
          loading={isFetching}
          onClick={() => void fetchNextPage()}
        >
          {isError ? 'Earlier messages did not load. Try again' : 'Show earlier messages'}
        </Button>
      )}
      {replies?.map((reply) => (
        <TicketMessage key={reply.id} {...reply} />
      ))}
    </>
  );
}

export function TicketConversation({ ticket }: { ticket: OperatorTicket }): ReactElement {
  return (
    <Section title="Conversation">
      <TicketMessage from="shopper" text={ticket.message} at={ticket.createdAt} photos={ticket.photos} />
      {ticket.earlierRepliesCursor !== null && (
        <EarlierReplies ticketId={ticket.id} firstCursor={ticket.earlierRepliesCursor} />
      )}
      {ticket.replies.map((reply) => (
        <TicketMessage key={reply.id} {...reply} />
      ))}
      <ReplyForm ticket={ticket} />
    </Section>
  );
}
