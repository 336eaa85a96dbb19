import { staleTimesMs } from '../queries/core/createQueryClient';
import { useOrderListQuery } from '../queries/orders';
import { useWishlistQuery } from '../queries/wishlist';

/** Keeps the orders and wishlist queries active, so they are cached, and refetched after a write, without their screens. */
export function useOfflineCopies(): void {
  useOrderListQuery(staleTimesMs.reference);
  useWishlistQuery();
}
