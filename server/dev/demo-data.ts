import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { updateSettings } from '#api/accounts/settings/settings.repository.js';
import { findCredentialsByEmail, updateUserPhone } from '#api/accounts/users/users.repository.js';
import { createCourier } from '#api/sales/couriers/couriers.service.js';
import { type DeliveryRate, updateDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { AppContext } from '#context.js';
import { createDemoCatalog, prepareDemoProducts } from './demo-catalog.js';
import { createDemoOffers } from './demo-offers.js';
import { createDemoOperations } from './demo-operations.js';
import { createDemoReviews } from './demo-reviews.js';
import { createDemoSeller, createDemoSellerActivity } from './demo-seller.js';
import { createDemoShoppers, type DemoContext } from './demo-shoppers.js';
import { createDemoModerationCases, createDemoPosts, createTestShopperInterests } from './demo-social.js';
import { TEST_OPERATOR, TEST_SELLER, TEST_SHOPPER } from './test-logins.js';

// Baalbek-Hermel stays unavailable, to show that state.
const DELIVERY_RATES: Omit<DeliveryRate, 'available'>[] = [
  { governorate: 'beirut', baseCents: 300, perKgCents: 200 },
  { governorate: 'mount_lebanon', baseCents: 350, perKgCents: 200 },
  { governorate: 'north', baseCents: 400, perKgCents: 200 },
  { governorate: 'south', baseCents: 400, perKgCents: 200 },
  { governorate: 'beqaa', baseCents: 450, perKgCents: 200 },
  { governorate: 'nabatieh', baseCents: 450, perKgCents: 200 },
  { governorate: 'akkar', baseCents: 500, perKgCents: 250 },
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
  const testSellerId = await createEmailUser(context, 'shopper', { ...TEST_SELLER, locale: 'en' });
  database.runTransaction(() => {
    for (const rate of DELIVERY_RATES) {
      updateDeliveryRate(database, { ...rate, available: true });
    }
    updateUserPhone(database, testShopperId, TEST_SHOPPER.phone);
    updateSettings(database, {
      lbpPerUsd: 89_500,
      businessAddress: 'Beirut, Lebanon',
      businessEmail: 'hello@wislet.test',
    });
    const demoContext: DemoContext = {
      ...context,
      productIdsByHandle: createDemoCatalog(context, products),
      shopperIds: createDemoShoppers(context),
      testShopperId,
      courierId: createCourier(database, { name: 'Coastal route', phone: '+9613000009', active: true }).id,
    };
    const seller = createDemoSeller(demoContext, testSellerId);
    createDemoOperations(demoContext);
    createDemoSellerActivity(demoContext, seller);
    createDemoReviews(demoContext);
    createDemoOffers(demoContext);
    createDemoPosts(demoContext);
    createDemoModerationCases(demoContext);
    createTestShopperInterests(demoContext);
  });
}
