import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { updateDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { DeliveryRate } from '#api/sales/delivery/delivery.schema.js';
import { updateSettings } from '#api/accounts/settings/settings.repository.js';
import { findCredentialsByEmail } from '#api/accounts/users/users.repository.js';
import type { AppContext } from '#context.js';
import { createDemoCatalog, prepareDemoProducts } from './demo-catalog.js';
import { createDemoOperations } from './demo-operations.js';
import { createDemoShoppers, type DemoContext } from './demo-shoppers.js';
import { createDemoPosts, createTestShopperInterests } from './demo-social.js';
import { TEST_OPERATOR, TEST_SHOPPER } from './test-logins.js';

// Baalbek-Hermel stays unavailable, to show that state.
const DELIVERY_RATES: Omit<DeliveryRate, 'available'>[] = [
  { governorate: 'beirut', baseUsd: 3, perKgUsd: 2 },
  { governorate: 'mount_lebanon', baseUsd: 3.5, perKgUsd: 2 },
  { governorate: 'north', baseUsd: 4, perKgUsd: 2 },
  { governorate: 'south', baseUsd: 4, perKgUsd: 2 },
  { governorate: 'beqaa', baseUsd: 4.5, perKgUsd: 2 },
  { governorate: 'nabatieh', baseUsd: 4.5, perKgUsd: 2 },
  { governorate: 'akkar', baseUsd: 5, perKgUsd: 2.5 },
];

export async function createTestOperator(context: AppContext): Promise<void> {
  await createEmailUser(context, 'operator', { ...TEST_OPERATOR, locale: 'en' });
}

/** Loads the test logins and the demo shop, on the first start only. */
export async function loadDemoData(context: AppContext): Promise<void> {
  const { database, logger } = context;
  if (findCredentialsByEmail(database, TEST_OPERATOR.email) !== undefined) {
    return;
  }
  logger.info('Loading the demo catalogue');
  const products = await prepareDemoProducts(context);
  await createTestOperator(context);
  const testShopperId = await createEmailUser(context, 'shopper', { ...TEST_SHOPPER, locale: 'en' });
  database.runTransaction(() => {
    for (const rate of DELIVERY_RATES) {
      updateDeliveryRate(database, { ...rate, available: true });
    }
    updateSettings(database, { lbpPerUsd: 89_500, businessAddress: 'Beirut, Lebanon' });
    const demoContext: DemoContext = {
      ...context,
      productIdsByHandle: createDemoCatalog(context, products),
      shopperIds: createDemoShoppers(context),
      testShopperId,
    };
    createDemoOperations(demoContext);
    createDemoPosts(demoContext);
    createTestShopperInterests(demoContext);
  });
}
