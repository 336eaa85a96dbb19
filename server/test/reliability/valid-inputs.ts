import { getUser } from '#api/accounts/users/users.repository.js';
import { buildShopifyCsv } from '../catalog/imports/import-helpers.js';
import { createTestImage } from '../support/images.js';
import { TEST_ADDRESS } from '../support/orders.js';
import { type PopulatedShop, SELLER_APPLICATION } from './populated-shop.js';
import type { RequestInput } from './send-request.js';

/** Returns, by operationId, a write that shop accepts. A path parameter defaults to record 1. */
export async function buildValidInputs(shop: PopulatedShop): Promise<Record<string, RequestInput>> {
  const { reducedOrder, dispatchedOrder, failedOrder } = shop;
  const lineId = reducedOrder.lines[0].id;
  const text = { en: 'Sale', ar: 'تخفيضات' };

  return {
    addCartLine: { body: { variantId: '1', quantity: 1 } },
    removeCartLine: { path: { id: shop.cartLineId } },
    createAddress: { body: TEST_ADDRESS },
    deleteAddress: {},
    placeOrder: { body: { addressId: '1', expectedTotalUsd: 13 } },
    resolveOrderAttempt: {},
    cancelOrder: {},
    createWishlistCollection: { body: { name: 'Winter' } },
    deleteWishlistCollection: { path: { id: shop.collectionId } },
    askProductQuestion: { body: { text: 'Is it in stock?' } },
    uploadImage: { body: { purpose: 'post', file: await createTestImage().toBuffer() } },
    createPost: { body: { productId: '1' } },
    deletePost: {},
    reportPost: { path: { id: '2' }, body: { reason: 'Spam' } },
    reportComment: { path: { id: '2' }, body: { reason: 'Spam' } },
    reportShopper: { path: { id: shop.otherShopper.id }, body: { reason: 'Spam' } },
    reportAnswer: { path: { id: '2' }, body: { reason: 'Wrong' } },
    decideModerationCase: { body: { decision: 'remove' } },
    requestAccountEmailCode: { body: { email: 'second@wislet.test' } },
    changePassword: { body: { password: 'long-password' } },
    createComment: { body: { text: 'Nice' } },
    deleteComment: {},
    createTicket: { body: { message: 'Help' } },
    replyToTicket: { body: { text: 'Any news?' } },
    submitSellerApplication: { body: SELLER_APPLICATION },
    createSellerProduct: { body: { categoryId: 'tops', title: text, variants: [{ priceUsd: 5 }] } },
    updateSellerProduct: { body: { variants: [{ options: { size: 'XXL' }, priceUsd: 5 }] } },
    markLineUnavailable: { path: { id: shop.sellerLineId } },
    approveProduct: {},
    rejectProduct: { body: { note: 'Blurry' } },
    addStoreMember: { body: { email: getUser(shop.server.context.database, shop.owner.id).email } },
    recordPayout: { body: { amountUsd: 1, method: 'omt' } },
    reversePayout: { path: { id: shop.payoutId } },
    createCoupon: { body: { code: 'FIVE', kind: 'amount', value: 5 } },
    deleteReview: { path: { id: shop.deliveredOrder.lines[0].productId } },
    createProductRequest: { body: { link: 'example.com/bag' } },
    deleteProductRequest: {},
    answerProductRequest: {
      body: {
        newProduct: { storeId: '1', categoryId: 'tops', title: text, variants: [{ priceUsd: 5, stock: 1 }] },
      },
    },
    declineProductRequest: { body: { reason: 'Discontinued' } },
    answerTicket: { body: { text: 'Tomorrow' } },
    closeTicket: {},
    reopenTicket: {},
    approveSellerApplication: { body: {} },
    rejectSellerApplication: { body: { reviewerNote: 'Incomplete' } },
    restorePost: {},
    removePost: {},
    replaceInDescriptions: { body: { productIds: ['1'], find: 'a', replacement: 'aa' } },
    createSizeGuide: {
      body: { storeId: '1', categoryId: 'tops', audience: 'kids', rows: [{ size: 'S', chestCm: 60 }] },
    },
    deleteSizeGuide: {},
    retryFailedJob: {},
    dismissFailedJob: {},
    createStore: { body: { name: 'New Store' } },
    createCategory: { body: { name: text, sizeSupported: false } },
    createProduct: { body: { storeId: '1', categoryId: 'tops', title: text, variants: [{ priceUsd: 5 }] } },
    updateProduct: { body: { variants: [{ options: { size: 'XL' }, priceUsd: 5 }] } },
    changeVariants: { body: { variants: [{ options: { size: 'XL' }, priceUsd: 5 }] } },
    createBroadcast: { body: { kind: 'offer', title: text, body: text } },
    previewCatalogImport: {
      body: {
        storeName: 'Supplier',
        categoryId: 'tops',
        priceMultiplier: '1',
        file: Buffer.from(buildShopifyCsv({})),
      },
    },
    startCatalogImport: {},
    changeOrderStatus: { body: { expectedStatus: 'placed', status: 'confirmed' } },
    cancelOrderLines: {
      path: { id: reducedOrder.id },
      body: { lines: [{ lineId, quantity: 1 }], reason: 'shopper_request' },
    },
    splitOrder: { path: { id: reducedOrder.id }, body: { lineIds: [lineId] } },
    recordPurchase: { body: { lines: [{ lineId }] } },
    undoLinePurchase: { path: { id: lineId } },
    reviseArrivalWindow: { body: { arrival: { earliestDate: '2027-02-01', latestDate: '2027-02-03' } } },
    recordDeliveryAttempt: { path: { id: dispatchedOrder.id }, body: { outcome: 'absent' } },
    revertOrderStatus: {
      path: { id: reducedOrder.id },
      body: { expectedStatus: 'confirmed', reason: 'marked_by_mistake' },
    },
    disposeOrderLines: {
      path: { id: failedOrder.id },
      body: { lines: [{ lineId: failedOrder.lines[0].id, disposition: 'restocked' }] },
    },
    requestReturn: shop.returnInput,
    cancelReturn: {},
    changeReturnStatus: { body: { expectedStatus: 'requested', status: 'approved' } },
    correctRefund: { path: { id: '2' }, body: { paymentId: shop.refundPaymentId, refundMethod: 'omt' } },
    createCourier: { body: { name: 'North route' } },
    createSettlement: {
      body: { courierId: '1', orderIds: [shop.deliveredOrder.id], receivedUsd: 40, receivedLbp: 0 },
    },
    reverseSettlement: {},
    addOrderNote: { body: { text: 'Call after 5' } },
    addShopperNote: { path: { id: shop.owner.id }, body: { text: 'Prefers WhatsApp' } },
    requestAccountPhoneCode: { body: { phone: '71 111 222' } },
    changeOrderStatuses: { body: { orderIds: ['1', '2'], expectedStatus: 'placed', status: 'confirmed' } },
  };
}
