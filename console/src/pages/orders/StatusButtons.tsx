import type { ReactElement } from 'react';
import type { OrderStatus } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { getOrderStatus } from '../../domain/statuses';
import { NO_REASON, ReasonInputs, type ReasonValues } from './changes/ReasonInputs';
import { StockEffectNotice } from './changes/StockEffectNotice';
import { DispatchButton } from './DispatchButton';

const ENDING_DIALOGS: Partial<
  Record<OrderStatus, { label: string; message: string; children: ReactElement }>
> = {
  cancelled: {
    label: 'Cancel order',
    message: 'The invoice becomes void, and there is nothing to pay. This cannot be undone.',
    children: (
      <>
        <ReasonInputs kind="cancellation" />
        <StockEffectNotice />
      </>
    ),
  },
  delivery_failed: {
    label: 'Delivery failed',
    message:
      'There will be no further attempt, and the invoice becomes void. You restock or write off the items afterwards. This cannot be undone.',
    children: <ReasonInputs kind="deliveryFailure" isRequired />,
  },
};

export interface StatusChange extends Partial<ReasonValues> {
  status: OrderStatus;
  courierId?: string;
}

interface StatusButtonsProps {
  /** Names the orders in a dialog's title. */
  subject: string;
  /** The usual one comes first. */
  nextStatuses: OrderStatus[];
  isLocal: boolean;
  /** The sellers who still have items of the order. */
  uncollectedStoreNames?: string[];
  onChange: (change: StatusChange) => Promise<string | undefined>;
}

/** A forward transition is a button; a transition that voids the order opens a confirmation dialog. */
export function StatusButtons({
  subject,
  nextStatuses,
  isLocal,
  uncollectedStoreNames = [],
  onChange,
}: StatusButtonsProps): ReactElement[] {
  return nextStatuses.toReversed().map((status) => {
    if (status === 'out_for_delivery') {
      return (
        <DispatchButton
          key={status}
          subject={subject}
          onDispatch={(courierId) => onChange({ status, courierId })}
        />
      );
    }
    if (status === 'purchased_from_supplier' && uncollectedStoreNames.length > 0) {
      return (
        <DialogButton
          key={status}
          label="Mark as purchased"
          variant="contained"
          title={`Have you picked up from ${[...new Set(uncollectedStoreNames)].join(' and ')}?`}
          message="This records their items as picked up, and takes them off the seller's list of orders to prepare."
          initialValues={{}}
          onSubmit={() => onChange({ status })}
        />
      );
    }
    const dialog = ENDING_DIALOGS[status];
    const { label } = getOrderStatus(status, isLocal);
    return dialog === undefined ? (
      <ActionButton
        key={status}
        variant={status === nextStatuses[0] ? 'contained' : 'outlined'}
        label={`Mark as ${label.charAt(0).toLowerCase()}${label.slice(1)}`}
        onClick={() => onChange({ status })}
      />
    ) : (
      <DialogButton<ReasonValues>
        key={status}
        {...dialog}
        color="error"
        title={`${dialog.label}: ${subject}`}
        initialValues={NO_REASON}
        onSubmit={(values) => onChange({ status, ...values })}
      />
    );
  });
}
