import { Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { answerTicket } from 'wislet-client/api';
import { TicketAnswerInputSchema } from 'wislet-client/schemas';
import type { OperatorTicket } from 'wislet-client/types';
import { ActionForm, SubmitButton } from '../../components/ActionForm';
import { ContentInput } from '../../components/inputs/ContentInput';

/** On a closed ticket it shows only an unsent reply, which can be sent after reopening. */
function ReplyFields({ isClosed }: { isClosed: boolean }): ReactElement | null {
  const { isDirty, isSubmitting } = useFormState();

  if (isClosed && !isDirty) {
    return null;
  }
  return (
    // A sent reply empties the input, so it takes no typing meanwhile.
    <Stack
      component="fieldset"
      disabled={isSubmitting}
      spacing={1.5}
      sx={{ alignItems: 'end', border: 0, margin: 0, padding: 0 }}
    >
      <ContentInput
        source="text"
        label="Reply"
        maxLength={TicketAnswerInputSchema.properties.text.maxLength}
        isRequired
        multiline
        autoFocus
      />
      <SubmitButton label="Send reply" disabled={isClosed} />
    </Stack>
  );
}

export function ReplyForm({ ticket }: { ticket: OperatorTicket }): ReactElement {
  // As the form's key, it empties the input after each reply.
  const [sentCount, setSentCount] = useState(0);

  async function sendReply(text: string): Promise<string> {
    await answerTicket({ path: { id: ticket.id }, body: { text, expectedReplyCount: ticket.replyCount } });
    setSentCount(sentCount + 1);
    return 'Reply sent.';
  }

  return (
    <ActionForm
      key={sentCount}
      initialValues={{ text: '' }}
      onSubmit={({ text }) => sendReply(text)}
      warnWhenUnsavedChanges
    >
      <ReplyFields isClosed={ticket.status === 'closed'} />
    </ActionForm>
  );
}
