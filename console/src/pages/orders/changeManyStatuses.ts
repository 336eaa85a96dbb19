import { changeOrderStatuses } from 'wislet-client/api';
import type { ChangeOrderStatusesData } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { formatCount } from '../../domain/formats';

/** Returns the confirmation, or throws an error that names the orders that were left as they are. */
export async function changeManyStatuses(body: ChangeOrderStatusesData['body']): Promise<string> {
  const { changedCount, skippedOrderNumbers } = (await changeOrderStatuses({ body })).data;
  const message = `${formatCount(changedCount, 'order')} updated.`;
  if (skippedOrderNumbers.length > 0) {
    throw new RequestError(
      `${message} Someone else had just changed ${skippedOrderNumbers.join(', ')}.`,
      'order_status_changed',
    );
  }
  return message;
}
