import type { ReactElement } from 'react';
import { revertOrderStatus } from 'wislet-client/api';
import type { OperatorOrder } from 'wislet-client/types';
import { explainInvalidState } from '../../../api/RequestError';
import { DialogButton } from '../../../components/DialogButton';
import { getOrderStatus } from '../../../domain/statuses';
import { ReasonInputs, type ReasonValues } from './ReasonInputs';

const FINAL_DELIVERY_MESSAGE =
  'This delivery can no longer be undone: its cash is settled, or it has a return.';

export function RevertButton({ order }: { order: OperatorOrder }): ReactElement {
  const { status, previousStatus = status, isLocal } = order;

  async function revertStatus(values: ReasonValues): Promise<string> {
    await revertOrderStatus({
      path: { id: order.id },
      body: { ...values, expectedStatus: status, expectedRevision: order.revision },
    }).catch(explainInvalidState(FINAL_DELIVERY_MESSAGE));
    return 'Undone. The shopper has been told.';
  }

  return (
    <DialogButton<ReasonValues>
      label="Undo last step"
      size="small"
      title={`Undo the last step of ${order.number}?`}
      message={`It goes back from “${getOrderStatus(status, isLocal).label}” to “${getOrderStatus(previousStatus, isLocal).label}”.`}
      submitLabel="Undo"
      initialValues={{ reason: 'marked_by_mistake', note: '' }}
      onSubmit={revertStatus}
    >
      <ReasonInputs kind="revert" isRequired />
    </DialogButton>
  );
}
