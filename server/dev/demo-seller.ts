import { addStoreMember } from '#api/catalog/stores/store-members.service.js';
import { recordPayout } from '#api/sellers/earnings/payouts.service.js';
import { editSellerStore } from '#api/sellers/seller-accounts/seller-store.service.js';
import { listSellerLines } from '#api/sellers/seller-lines/seller-lines.repository.js';
import { setLineReadiness } from '#api/sellers/seller-lines/seller-lines.service.js';
import { updateSellerProduct } from '#api/sellers/seller-products/seller-edits.service.js';
import type { Seller } from '#roles.js';
import { createPastContext, type DemoContext, getDemoProduct } from './demo-shoppers.js';

const SELLER_PRODUCT_HANDLE = 'flared-summer-dress';

/** Call it before the demo orders are placed, so that their lines carry a commission. */
export function createDemoSeller(context: DemoContext, userId: string): Seller {
  const storeId = getDemoProduct(context, SELLER_PRODUCT_HANDLE).store.id;
  const seller: Seller = { id: userId, role: 'shopper', sessionId: '', storeId };
  addStoreMember(context.database, storeId, userId);
  editSellerStore(context.database, seller, {
    description: 'Linen and cotton clothes, cut and sewn in small batches in Beirut.',
    pickupAddress: 'Mar Mikhael, Armenia Street, the workshop with the green door',
    pickupPhone: '+9613000008',
  });
  return seller;
}

/** Leaves a line that is ready for pickup, a payout, and a change that waits for approval. */
export function createDemoSellerActivity(context: DemoContext, seller: Seller): void {
  const { database } = context;
  for (const { id } of listSellerLines(database, seller.storeId, { stage: 'before_pickup', limit: 1 })
    .items) {
    setLineReadiness(database, seller.storeId, id, { isReady: true });
  }
  recordPayout(createPastContext(context, 96), seller.storeId, {
    amountUsd: 40,
    method: 'whish',
    reference: '480213',
  });
  updateSellerProduct(
    createPastContext(context, 4),
    seller,
    getDemoProduct(context, SELLER_PRODUCT_HANDLE).id,
    {
      title: { en: 'Flared summer dress with pockets', ar: 'فستان صيفي كلوش بجيوب' },
    },
  );
}
