import type { ReactElement } from 'react';
import { BulkStatusUpdateSchema } from 'wislet-client/schemas';
import type { OrderStatus } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { ORDER_STATUSES } from '../../domain/statuses';

const ENDING_DIALOGS: Partial<Record<OrderStatus, { label: string; message: string }>> = {
  cancelled: {
    label: 'Cancel order',
    message: 'The items go back in stock and the invoice becomes void. This cannot be undone.',
  },
  delivery_failed: {
    label: 'Delivery failed',
    message: 'The invoice becomes void and the items are not restocked. This cannot be undone.',
  },
};

interface StatusButtonsProps {
  /** Names the orders in a dialog's title. */
  subject: string;
  nextStatuses: OrderStatus[];
  onChange: (status: OrderStatus, reason?: string) => Promise<string | undefined>;
}

/** A forward transition is a button; a transition that voids the order opens a confirmation dialog. */
export function StatusButtons({ subject, nextStatuses, onChange }: StatusButtonsProps): ReactElement[] {
  return nextStatuses.toReversed().map((status) => {
    const dialog = ENDING_DIALOGS[status];
    const { label } = ORDER_STATUSES[status];
    return dialog === undefined ? (
      <ActionButton
        key={status}
        variant="contained"
        label={`Mark as ${label.charAt(0).toLowerCase()}${label.slice(1)}`}
        onClick={() => onChange(status)}
      />
    ) : (
      <DialogButton
        key={status}
        {...dialog}
        color="error"
        title={`${dialog.label}: ${subject}`}
        initialValues={{ reason: '' }}
        onSubmit={({ reason }) => onChange(status, reason)}
      >
        <ContentInput
          source="reason"
          label="Reason"
          helperText="The shopper sees it."
          maxLength={BulkStatusUpdateSchema.properties.reason.maxLength}
          isRequired={status === 'delivery_failed'}
          autoFocus
        />
      </DialogButton>
    );
  });
}
