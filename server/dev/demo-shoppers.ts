import { insertUser } from '#api/accounts/users/users.repository.js';
import type { Product } from '#api/catalog/products/products.schema.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { getTimestamp, HOUR_MS } from '#clock.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { Locale } from '#text/localized-text.js';

export type DemoShopperKey = 'closet' | 'balcony' | 'runner' | 'film' | 'home';

/** The storage, with the ids of the demo records that the demo activity refers to. */
export interface DemoContext extends StorageContext {
  productIdsByHandle: Map<string, string>;
  shopperIds: Record<DemoShopperKey, string>;
  testShopperId: string;
}

/** The demo shoppers have no password, so nobody signs in as them. */
export function createDemoShoppers({ database, clock }: StorageContext): DemoContext['shopperIds'] {
  function createShopper(key: DemoShopperKey, displayName: string, locale: Locale): string {
    const credentials = { email: `${key}@wislet.test`, phone: null, passwordHash: null };
    return insertUser(database, {
      ...credentials,
      role: 'shopper',
      displayName,
      locale,
      createdAt: getTimestamp(clock),
    });
  }

  return {
    closet: createShopper('closet', 'linen.days', 'en'),
    balcony: createShopper('balcony', 'بلكونة_خضرا', 'ar'),
    runner: createShopper('runner', 'corniche_5k', 'en'),
    film: createShopper('film', 'beirut35mm', 'en'),
    home: createShopper('home', 'زاوية_البيت', 'ar'),
  };
}

export function getDemoProduct({ database, productIdsByHandle }: DemoContext, handle: string): Product {
  return getProduct(database, requireFound(productIdsByHandle.get(handle), `demo product ${handle}`));
}

/** Returns a context whose clock is hourCount hours behind, for creating records in the past. */
export function createPastContext(context: DemoContext, hourCount: number): DemoContext {
  return { ...context, clock: { getTimeMs: () => context.clock.getTimeMs() - hourCount * HOUR_MS } };
}
