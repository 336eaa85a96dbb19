import type { BulkResult } from 'wislet-client/types';
import { formatCount } from '../../../domain/formats';

/** The most products that one request takes. */
export const BATCH_SIZE = 1000;

export interface BulkButtonProps {
  productIds: string[];
  onSuccess: () => void;
}

/** Returns the changed products as a phrase, such as `3 products`. */
export async function editInBatches(
  { productIds, onSuccess }: BulkButtonProps,
  sendBatch: (productIds: string[]) => Promise<{ data: BulkResult }>,
): Promise<string> {
  let changedCount = 0;
  for (let index = 0; index < productIds.length; index += BATCH_SIZE) {
    changedCount += (await sendBatch(productIds.slice(index, index + BATCH_SIZE))).data.changedCount;
  }
  onSuccess();
  return formatCount(changedCount, 'product');
}
