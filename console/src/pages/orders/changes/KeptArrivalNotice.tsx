import type { ReactElement } from 'react';
import type { OperatorOrder } from 'wislet-client/types';
import { Notice } from '../../../components/Notice';
import { formatArrivalWindow } from '../../../domain/dates';

interface KeptArrivalNoticeProps {
  order: OperatorOrder;
  earlierWindow: OperatorOrder['arrivalWindow'] | undefined;
}

/** Says when an order arrives once some of its items have left it. */
export function KeptArrivalNotice({ order, earlierWindow }: KeptArrivalNoticeProps): ReactElement | null {
  const window = earlierWindow ?? order.arrivalWindow;

  return (
    window && (
      <Notice tone={earlierWindow ? 'primary' : 'info'}>
        {order.number} {earlierWindow ? 'then arrives sooner' : 'keeps its date'}:{' '}
        {formatArrivalWindow(window)}.
      </Notice>
    )
  );
}
