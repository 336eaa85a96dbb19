import type { ReactElement } from 'react';
import { recordDeliveryAttempt } from 'wislet-client/api';
import { formatCashAmount } from 'wislet-client/money';
import type { DeliveryAttempt, OperatorOrder } from 'wislet-client/types';
import { DialogButton } from '../../../components/DialogButton';
import { FutureDateInput } from '../../../components/inputs/FutureDateInput';
import { ReasonInputs } from './ReasonInputs';

interface AttemptValues {
  reason: DeliveryAttempt['outcome'];
  note: string;
  nextAttemptDate: string | null;
}

export function AttemptButton({ order }: { order: OperatorOrder }): ReactElement {
  async function saveAttempt({ reason, note, nextAttemptDate }: AttemptValues): Promise<string> {
    await recordDeliveryAttempt({
      path: { id: order.id },
      body: {
        outcome: reason,
        note,
        nextAttemptDate: nextAttemptDate || undefined,
        expectedRevision: order.revision,
      },
    });
    return 'Attempt recorded. The shopper has been told.';
  }

  return (
    <DialogButton<AttemptValues>
      label="Absent or postponed"
      size="small"
      title={`Attempt ${order.deliveryAttemptCount + 1} to deliver ${order.number}`}
      message={`The order waits to go out again. The cash at the door stays ${formatCashAmount(order.cashDue)}.`}
      submitLabel="Record attempt"
      initialValues={{ reason: 'absent', note: '', nextAttemptDate: null }}
      onSubmit={saveAttempt}
    >
      <FutureDateInput
        source="nextAttemptDate"
        label="Next attempt"
        helperText="Leave it empty to agree on a day later."
      />
      <ReasonInputs kind="deliveryAttempt" isRequired />
    </DialogButton>
  );
}
