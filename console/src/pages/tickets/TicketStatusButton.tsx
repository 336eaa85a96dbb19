import type { ReactElement } from 'react';
import { closeTicket, reopenTicket } from 'wislet-client/api';
import type { OperatorTicket } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { useTicketWrite } from './useTicketWrite';

export function TicketStatusButton({ ticket }: { ticket: OperatorTicket }): ReactElement {
  const runWrite = useTicketWrite();
  const path = { id: ticket.id };
  const body = { expectedReplyCount: ticket.replyCount };

  return ticket.status === 'closed' ? (
    <DialogButton
      label="Reopen ticket"
      title="Reopen this ticket?"
      message="It returns to the open tickets, and the shopper is told."
      initialValues={{}}
      onSubmit={() => reopenTicket({ path }).then(() => 'Ticket reopened.')}
    />
  ) : (
    <DialogButton
      // The key closes the dialog when a message loads behind it.
      key={ticket.replyCount}
      label="Close ticket"
      title="Close this ticket?"
      message="The shopper is told, and cannot reply unless you reopen it."
      initialValues={{}}
      onSubmit={() => runWrite(() => closeTicket({ path, body }).then(() => 'Ticket closed.'))}
    />
  );
}
