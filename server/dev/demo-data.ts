import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { findCredentialsByEmail } from '#api/accounts/users/users.repository.js';
import { storeImage } from '#api/platform/media/media.service.js';
import type { AppContext } from '#context.js';
import { createDemoCatalog, prepareDemoProducts, readCatalogImage } from './demo/catalog.js';
import type { DemoContext } from './demo/context.js';
import { recordFailedDeliverySms } from './demo/failed-jobs.js';
import { scheduleModerationCases } from './demo/moderation.js';
import { scheduleOffers } from './demo/offers.js';
import { scheduleRoutineOrders } from './demo/routine-orders.js';
import { scheduleScriptedOrders } from './demo/scripted-orders.js';
import { type DemoSeller, scheduleSellers } from './demo/sellers.js';
import { scheduleSettlements } from './demo/settlements.js';
import { addTestShopperContacts, createCouriers, saveShopSettings } from './demo/shop-setup.js';
import { storeShopperPhotos } from './demo/shopper-photos.js';
import { registerShopper } from './demo/shoppers.js';
import { createTestShopperInterests, schedulePosts } from './demo/social.js';
import { importSupplierFile, setUpSupplierStore } from './demo/supplier-import.js';
import { scheduleSupport } from './demo/support.js';
import { Timeline } from './demo/timeline.js';
import { TEST_OPERATOR, TEST_SELLER, TEST_SHOPPER } from './test-logins.js';

export function createTestOperator(context: AppContext): Promise<string> {
  return createEmailUser(context, 'operator', { ...TEST_OPERATOR, locale: 'en' });
}

async function createTestSeller(context: AppContext): Promise<DemoSeller> {
  const userId = await createEmailUser(context, 'shopper', { ...TEST_SELLER, locale: 'en' });
  const photo = await readCatalogImage('drawing:clutch-bag');
  return { userId, photoUrl: await storeImage(context, { ownerId: userId, purpose: 'product' }, photo) };
}

function runHistory(context: DemoContext, seller: DemoSeller): void {
  saveShopSettings(context);
  setUpSupplierStore(context);
  createTestShopperInterests(context);
  scheduleSellers(context, seller);
  scheduleOffers(context);
  scheduleScriptedOrders(context);
  scheduleRoutineOrders(context);
  scheduleSettlements(context);
  scheduleSupport(context);
  schedulePosts(context);
  scheduleModerationCases(context);
  context.clock.runActions();
  recordFailedDeliverySms(context);
}

/** Loads the test logins and the demo shop, on the first start only. Its history ends within a day before that start. */
export async function loadDemoData(realContext: AppContext): Promise<void> {
  const { database, logger } = realContext;
  if (findCredentialsByEmail(database, TEST_OPERATOR.email) !== undefined) {
    return;
  }
  logger.info('Loading the demo shop');
  const context = { ...realContext, clock: new Timeline(realContext.clock) };
  const [, products] = await Promise.all([
    importSupplierFile(context, 'supplier-products.csv'),
    prepareDemoProducts(context),
  ]);
  const operatorContext = { ...context, operatorId: await createTestOperator(context) };
  const testShopperId = await createEmailUser(context, 'shopper', { ...TEST_SHOPPER, locale: 'en' });
  const seller = await createTestSeller(context);
  const photographerId = registerShopper(context, 'balcony');
  const photoUrlsByName = await storeShopperPhotos(context, photographerId);
  database.runTransaction(() => {
    addTestShopperContacts(database, testShopperId);
    const demoContext: DemoContext = {
      ...operatorContext,
      productIdsByHandle: createDemoCatalog(context, products),
      shopperIdsByKey: new Map([
        ['test', testShopperId],
        ['balcony', photographerId],
      ]),
      photoUrlsByName,
      sellerIdsByStoreId: new Map(),
      courierIds: createCouriers(operatorContext),
    };
    runHistory(demoContext, seller);
  });
  await importSupplierFile(context, 'supplier-products-update.csv');
}
