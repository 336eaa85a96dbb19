import type { ReactElement } from 'react';
import { useCouriersQuery } from '../../api/queries';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { CourierInput } from '../../components/inputs/CourierInput';

const LABEL = 'Mark as out for delivery';

interface DispatchButtonProps {
  subject: string;
  onDispatch: (courierId?: string) => Promise<string | undefined>;
}

/** Asks who takes the orders, unless the shop has no couriers. */
export function DispatchButton({ subject, onDispatch }: DispatchButtonProps): ReactElement {
  const couriers = useCouriersQuery().data?.filter(({ active, isUnnamed }) => active && !isUnnamed);

  if (couriers?.length === 0) {
    return <ActionButton variant="contained" label={LABEL} onClick={() => onDispatch()} />;
  }
  return (
    <DialogButton
      variant="contained"
      label={LABEL}
      title={`Who takes ${subject}?`}
      submitLabel="Send out"
      initialValues={{ courierId: couriers?.length === 1 ? couriers[0]?.id : undefined }}
      onSubmit={({ courierId }) => onDispatch(courierId)}
    >
      <CourierInput />
    </DialogButton>
  );
}
