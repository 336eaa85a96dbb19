import type { Database } from '#database/database.js';
import { refreshProductLabel } from '../labels/labels.service.js';
import type { SearchableText } from '../search-index/search-indexing.repository.js';
import { indexProduct } from '../search-index/search-indexing.service.js';
import { refreshProductListing } from './products.repository.js';
import { queueWishlistAlerts } from './saved-products.service.js';

/** Updates everything derived from a product. Call it last in a transaction that changes the product, its variants or images. */
export function publishProductChange(
  database: Database,
  productId: string,
  previousText?: SearchableText,
): void {
  database.assertInTransaction();
  refreshProductListing(database, productId);
  refreshProductLabel(database, productId);
  indexProduct(database, productId, previousText);
  queueWishlistAlerts(database, productId);
}
