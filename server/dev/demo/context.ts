import type { Product } from '#api/catalog/products/products.schema.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { addDays } from '#beirut-days.js';
import { getBeirutDate } from '#clock.js';
import type { AppContext } from '#context.js';
import { requireFound } from '#http/api-error.js';
import type { ShopperPhotoName } from './shopper-photos.js';
import type { Timeline } from './timeline.js';

/** The context of the demo's history, with the ids of the records that it refers to. */
export interface DemoContext extends AppContext {
  clock: Timeline;
  operatorId: string;
  productIdsByHandle: Map<string, string>;
  /** Has the shoppers who have registered so far. */
  shopperIdsByKey: Map<string, string>;
  /** The shoppers' uploads, each of which one post or review uses. */
  photoUrlsByName: Map<ShopperPhotoName, string>;
  /** Has the stores that a seller runs. */
  sellerIdsByStoreId: Map<string, string>;
  courierIds: { capital: string; regions: string };
}

export function getDemoProduct({ database, productIdsByHandle }: DemoContext, handle: string): Product {
  return getProduct(database, requireFound(productIdsByHandle.get(handle), `demo product ${handle}`));
}

/** Returns the date dayCount days after the timeline's current day, as YYYY-MM-DD. */
export function getDateAfter({ clock }: DemoContext, dayCount: number): string {
  return addDays(getBeirutDate(clock), dayCount);
}
