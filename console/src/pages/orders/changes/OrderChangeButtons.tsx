import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { OperatorOrder } from 'wislet-client/types';
import { ArrivalButton } from './ArrivalButton';
import { AttemptButton } from './AttemptButton';
import { CancelItemsButton } from './CancelItemsButton';
import { CourierButton } from './CourierButton';
import { DispositionButton } from './DispositionButton';
import { RevertButton } from './RevertButton';
import { SplitButton } from './SplitButton';

export function OrderChangeButtons({ order }: { order: OperatorOrder }): ReactElement | null {
  const { actions } = order;
  const isDeliveryFinal = order.status === 'delivered' && !actions.includes('revert_status');

  return actions.length === 0 && !isDeliveryFinal ? null : (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1 }}>
      {actions.includes('dispose_lines') && <DispositionButton order={order} />}
      {actions.includes('record_attempt') && <AttemptButton order={order} />}
      {actions.includes('cancel_lines') && <CancelItemsButton order={order} />}
      {actions.includes('split') && <SplitButton order={order} />}
      {actions.includes('revise_arrival') && <ArrivalButton order={order} />}
      {actions.includes('change_courier') && <CourierButton order={order} />}
      {actions.includes('revert_status') && <RevertButton order={order} />}
      {isDeliveryFinal && (
        <Typography variant="body2" color="textSecondary">
          {order.returns.length > 0
            ? 'This delivery cannot be undone, because it has a return.'
            : "To undo this delivery, first reverse its settlement on the courier's page."}
        </Typography>
      )}
    </Stack>
  );
}
