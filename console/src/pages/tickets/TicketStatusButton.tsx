import type { ReactElement } from 'react';
import { closeTicket, reopenTicket } from 'wislet-client/api';
import type { OperatorTicket } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { DialogButton } from '../../components/DialogButton';

/** A request that repeats one whose response was lost changes nothing, and returns the ticket's current status. */
function getConfirmation({ status }: OperatorTicket, change: 'closed' | 'reopened'): string {
  const latestChange = status === 'closed' ? 'closed' : 'reopened';
  if (latestChange !== change) {
    throw new RequestError(
      `This ticket was ${latestChange} after your first attempt. Check it, then try again.`,
      'invalid_state',
    );
  }
  return `Ticket ${change}.`;
}

export function TicketStatusButton({ ticket }: { ticket: OperatorTicket }): ReactElement {
  const path = { id: ticket.id };
  const body = { expectedReplyCount: ticket.replyCount };

  return ticket.status === 'closed' ? (
    <DialogButton
      label="Reopen ticket"
      title="Reopen this ticket?"
      message="It returns to the open tickets, and the shopper is told."
      initialValues={{}}
      onSubmit={() => reopenTicket({ path }).then(({ data }) => getConfirmation(data, 'reopened'))}
    />
  ) : (
    <DialogButton
      // The key closes the dialog when a message loads behind it.
      key={ticket.replyCount}
      label="Close ticket"
      title="Close this ticket?"
      message="The shopper is told, and cannot reply unless you reopen it."
      initialValues={{}}
      onSubmit={() => closeTicket({ path, body }).then(({ data }) => getConfirmation(data, 'closed'))}
    />
  );
}
