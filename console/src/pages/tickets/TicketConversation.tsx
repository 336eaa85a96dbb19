import { Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { answerTicket } from 'wislet-client/api';
import { TicketReplyInputSchema } from 'wislet-client/schemas';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorTicket, TicketReply } from 'wislet-client/types';
import { ActionForm, SubmitButton } from '../../components/ActionForm';
import { ContentInput } from '../../components/inputs/ContentInput';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { PrivatePhoto } from './PrivatePhoto';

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
      <UserText text={text} />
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

export function TicketConversation({ ticket }: { ticket: OperatorTicket }): ReactElement {
  // As the form's key, it empties the input after each reply.
  const [sentCount, setSentCount] = useState(0);

  async function sendReply(body: { text: string }): Promise<string> {
    await answerTicket({ path: { id: ticket.id }, body });
    setSentCount(sentCount + 1);
    return 'Reply sent.';
  }

  return (
    <Section title="Conversation">
      <TicketMessage from="shopper" text={ticket.message} at={ticket.createdAt} photos={ticket.photos} />
      {ticket.replies.map((reply, index) => (
        <TicketMessage key={index} {...reply} />
      ))}
      {ticket.status !== 'closed' && (
        <ActionForm key={sentCount} initialValues={{ text: '' }} onSubmit={sendReply} warnWhenUnsavedChanges>
          <Stack spacing={1.5} sx={{ alignItems: 'end' }}>
            <ContentInput
              source="text"
              label="Reply"
              maxLength={TicketReplyInputSchema.properties.text.maxLength}
              isRequired
              multiline
              autoFocus
            />
            <SubmitButton label="Send reply" />
          </Stack>
        </ActionForm>
      )}
    </Section>
  );
}
