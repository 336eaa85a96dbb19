import type { SellerApplicationInput } from '#api/sellers/applications/applications.schema.js';
import { submitApplication } from '#api/sellers/applications/applications.service.js';
import { getEarnings } from '#api/sellers/earnings/earnings.repository.js';
import { getTimestamp } from '#clock.js';
import { TEST_SELLER } from '../test-logins.js';
import { type DemoContext, getDemoProduct } from './context.js';
import { callAsOperator, callAsSeller } from './route-calls.js';
import { getShopperId, getShopperPhone } from './shoppers.js';

type Applicant = Parameters<typeof getShopperPhone>[0];
type Business = Pick<SellerApplicationInput, 'businessName' | 'category' | 'governorate' | 'description'>;

const PAYOUT_DAYS = [-16, -9];

export interface DemoSeller {
  userId: string;
  /** The seller's upload, for a new product. */
  photoUrl: string;
}

/** Returns the application's id. */
function applyToSell(context: DemoContext, applicant: Applicant, business: Business): string {
  const input = { ...business, phone: getShopperPhone(applicant), socialLink: null, logoUrl: null };
  return submitApplication(context, getShopperId(context, applicant), input).id;
}

function scheduleApplications(context: DemoContext): void {
  const { clock } = context;
  clock.scheduleAction([-20, 16], () => {
    const id = applyToSell(context, 'desk', {
      businessName: 'Phone Corner',
      category: 'electronics',
      governorate: 'mount_lebanon',
      description: 'Second-hand phones, sold as seen.',
    });
    const body = { reviewerNote: 'We list only new goods for now.' };
    clock.scheduleAfterDays(2, 10, () => callAsOperator(context, 'rejectSellerApplication', { id, body }));
  });
  clock.scheduleAction([-4, 16], () => {
    const id = applyToSell(context, 'thyme', {
      businessName: 'مونة الضيعة',
      category: 'home',
      governorate: 'nabatieh',
      description: 'سلال قش وأطباق فخار من صنع أيدينا.',
    });
    clock.scheduleAfterDays(1, 10, () => callAsOperator(context, 'reviewSellerApplication', { id }));
    clock.scheduleAfterDays(3, 10, () => callAsOperator(context, 'approveSellerApplication', { id }));
  });
  clock.scheduleAction([-1, 15], () => {
    applyToSell(context, 'balcony', {
      businessName: 'مشتل البلكونة',
      category: 'home',
      governorate: 'north',
      description: 'شتول حبق وزعتر وغاردينيا بأحواض فخار، نزرعها في طرابلس.',
    });
  });
}

function payEarnings(context: DemoContext, storeId: string, reference: string): void {
  const { payableUsd } = getEarnings(context.database, storeId, getTimestamp(context.clock));
  if (payableUsd > 0) {
    const body = { amountUsd: payableUsd, method: 'whish', reference };
    callAsOperator(context, 'recordPayout', { id: storeId, body });
  }
}

/** Both wait for approval. */
function submitProducts(context: DemoContext, storeId: string, photoUrl: string): void {
  callAsSeller(context, storeId, 'updateSellerProduct', {
    id: getDemoProduct(context, 'flared-summer-dress').id,
    body: { title: { en: 'Flared summer dress with pockets', ar: 'فستان صيفي كلوش بجيوب' } },
  });
  callAsSeller(context, storeId, 'createSellerProduct', {
    body: {
      categoryId: 'bags',
      title: { en: 'Hand-stitched clutch bag', ar: 'حقيبة يد صغيرة بخياطة يدوية' },
      description: { en: 'Cotton canvas, lined, with a zip.', ar: 'قماش قطني مبطّن، مع سحّاب.' },
      images: [photoUrl],
      variants: [{ priceUsd: 24, stock: 6, weightGrams: 180 }],
    },
  });
}

/** The test seller runs a store from the first day, so that its order lines carry a commission. */
export function scheduleSellers(context: DemoContext, { userId, photoUrl }: DemoSeller): void {
  const { storeId } = getDemoProduct(context, 'linen-shirt');
  callAsOperator(context, 'addStoreMember', { id: storeId, body: { email: TEST_SELLER.email } });
  context.sellerIdsByStoreId.set(storeId, userId);
  callAsSeller(context, storeId, 'updateSellerStore', {
    body: {
      description: 'Linen and cotton clothes, cut and sewn in small batches in Beirut.',
      pickupAddress: 'Mar Mikhael, Armenia Street, the workshop with the green door',
      pickupPhone: '+9613000008',
    },
  });
  for (const [index, day] of PAYOUT_DAYS.entries()) {
    context.clock.scheduleAction([day, 16], () => payEarnings(context, storeId, String(480_213 + index)));
  }
  context.clock.scheduleAction([0, 9.5], () => submitProducts(context, storeId, photoUrl));
  scheduleApplications(context);
}
