import type { ReactElement } from 'react';
import { reviseArrivalWindow } from 'wislet-client/api';
import type { OperatorOrder } from 'wislet-client/types';
import { DialogButton } from '../../../components/DialogButton';
import { ArrivalInputs, type ArrivalValues, getArrivalValues } from './ArrivalInputs';
import { NO_REASON, ReasonInputs, type ReasonValues } from './ReasonInputs';

export function ArrivalButton({ order }: { order: OperatorOrder }): ReactElement {
  async function saveArrival(values: ArrivalValues & ReasonValues): Promise<string> {
    const body = { ...values, expectedRevision: order.revision };
    const { timeline } = (await reviseArrivalWindow({ path: { id: order.id }, body })).data;
    return timeline.length > order.timeline.length
      ? 'New date saved. The shopper has been told.'
      : 'The order already has these dates.';
  }

  return (
    <DialogButton<ArrivalValues & ReasonValues>
      label="Change date"
      size="small"
      title={`When does ${order.number} arrive?`}
      submitLabel="Save and tell the shopper"
      initialValues={{ ...NO_REASON, ...getArrivalValues(order) }}
      onSubmit={saveArrival}
    >
      <ArrivalInputs subject="Arrives" />
      <ReasonInputs kind="arrivalRevision" isRequired />
    </DialogButton>
  );
}
