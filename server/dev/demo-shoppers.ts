import { insertUser } from '#api/accounts/users/users.repository.js';
import type { Product } from '#api/catalog/products/products.schema.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { getTimestamp, HOUR_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { Locale } from '#text/localized-text.js';

export type DemoShopperKey = 'closet' | 'balcony' | 'runner' | 'film' | 'home';

/** The context, with the ids of the demo records that the demo activity refers to. */
export interface DemoContext extends AppContext {
  productIdsByHandle: Map<string, string>;
  shopperIds: Record<DemoShopperKey, string>;
  testShopperId: string;
  courierId: string;
}

export function createDemoShoppers({ database, clock }: StorageContext): DemoContext['shopperIds'] {
  function createShopper(key: DemoShopperKey, displayName: string, locale: Locale, phone: string): string {
    const credentials = { email: `${key}@wislet.test`, phone, passwordHash: null };
    return insertUser(database, {
      ...credentials,
      role: 'shopper',
      displayName,
      locale,
      createdAt: getTimestamp(clock),
    });
  }

  return {
    closet: createShopper('closet', 'linen.days', 'en', '+9613000001'),
    balcony: createShopper('balcony', 'بلكونة_خضرا', 'ar', '+9613000002'),
    runner: createShopper('runner', 'corniche_5k', 'en', '+9613000003'),
    film: createShopper('film', 'beirut35mm', 'en', '+9613000004'),
    home: createShopper('home', 'زاوية_البيت', 'ar', '+9613000005'),
  };
}

export function getDemoProduct({ database, productIdsByHandle }: DemoContext, handle: string): Product {
  return getProduct(database, requireFound(productIdsByHandle.get(handle), `demo product ${handle}`));
}

/** Returns a context whose clock is hourCount hours behind, for creating records in the past. */
export function createPastContext(context: DemoContext, hourCount: number): DemoContext {
  return { ...context, clock: { getTimeMs: () => context.clock.getTimeMs() - hourCount * HOUR_MS } };
}
