import type { ReactElement } from 'react';
import { changeOrderCourier } from 'wislet-client/api';
import type { OperatorOrder } from 'wislet-client/types';
import { DialogButton } from '../../../components/DialogButton';
import { CourierInput } from '../../../components/inputs/CourierInput';

export function CourierButton({ order }: { order: OperatorOrder }): ReactElement {
  return (
    <DialogButton
      label="Change courier"
      size="small"
      title={`Who has ${order.number}?`}
      message={order.isCashHeld ? 'Its cash moves to that courier.' : undefined}
      submitLabel="Save"
      initialValues={{ courierId: order.courier?.active ? order.courier.id : '' }}
      onSubmit={(body) => changeOrderCourier({ path: { id: order.id }, body }).then(() => 'Courier changed.')}
    >
      <CourierInput />
    </DialogButton>
  );
}
