import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatDate } from 'wislet-client/time';
import type { OperatorOrder } from 'wislet-client/types';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/formats';
import { OrderLinks } from './OrderLinks';

/** What an operator should know before acting on the order. */
export function OrderNotices({ order }: { order: OperatorOrder }): ReactElement {
  const { phoneHistory, expiresAt, deliveryAttemptCount, linkedOrders } = order;
  const isOpen = order.nextStatuses.length > 0;
  const isOut = order.status === 'out_for_delivery';

  return (
    <>
      {order.isLate && (
        <Notice tone="error">This order is late, and the shopper can see that. Give it a new date.</Notice>
      )}
      {isOpen && phoneHistory?.isBlocked && <Notice tone="error">This order&apos;s phone is blocked.</Notice>}
      {isOpen && phoneHistory && phoneHistory.refusedCount > 0 && (
        <Notice>
          This phone has refused or missed {formatCount(phoneHistory.refusedCount, 'order')} before.
        </Notice>
      )}
      {expiresAt !== null && (
        <Notice>
          This account has no verified phone. The order is cancelled on {formatDate(expiresAt)} unless you
          confirm it.
        </Notice>
      )}
      {isOpen && !isOut && deliveryAttemptCount > 0 && (
        <Notice>
          Back after {formatCount(deliveryAttemptCount, 'delivery attempt')}.{' '}
          {order.arrivalWindow === null
            ? 'Agree on a day with the shopper, then change the date or send it out again.'
            : `Send it out again on ${formatDate(order.arrivalWindow.earliestAt)}.`}
        </Notice>
      )}
      {isOut && !order.actions.includes('record_attempt') && (
        <Notice>This is the last attempt. It ends as delivered or failed.</Notice>
      )}
      {order.isDeletionRequested && (
        <Notice>
          This shopper deleted their account. The address is erased when the order ends, or 23 days after the
          request.
        </Notice>
      )}
      {order.exchangedReturnId !== null && (
        <Notice tone="info" action={<Link to={`/returns/${order.exchangedReturnId}`}>View return</Link>}>
          This is the replacement for a return. If it is cancelled or fails, the shopper is owed a refund.
        </Notice>
      )}
      {linkedOrders.length > 0 && (
        <Notice tone="info" action={<OrderLinks orders={linkedOrders} />}>
          Linked to {formatCount(linkedOrders.length, 'other order')}. Each has its own delivery and cash.
        </Notice>
      )}
    </>
  );
}
