import type { BulkResult } from 'wislet-client/types';
import { splitIntoBatches } from '../../../domain/batches';
import { formatCount } from '../../../domain/formats';

/** The most products that one request takes. */
export const BATCH_SIZE = 1000;

export interface BulkButtonProps {
  productIds: string[];
  onSuccess?: () => void;
}

/** Returns the total changedCount as a phrase, such as `3 products`. noun names what the endpoint counts. */
export async function editInBatches(
  { productIds, onSuccess }: BulkButtonProps,
  sendBatch: (productIds: string[]) => Promise<{ data: BulkResult }>,
  noun = 'product',
): Promise<string> {
  let changedCount = 0;
  for (const batch of splitIntoBatches(productIds, BATCH_SIZE)) {
    changedCount += (await sendBatch(batch)).data.changedCount;
  }
  onSuccess?.();
  return formatCount(changedCount, noun);
}
