// Classifies every identifier that a shopper or guest can send, keyed by `operationId location.field`.
import { TEST_ADDRESS } from '../support/orders.js';
import { SELLER_APPLICATION, type PopulatedShop } from './populated-shop.js';
import type { RequestInput } from './send-request.js';

interface OwnedIdentifier {
  /** Returns a request that names a record of `shop.owner`. A path parameter defaults to record 1. */
  buildInput?: (shop: PopulatedShop) => RequestInput;
  /** What another shopper receives. Defaults to a 404. */
  expectedResponse?: { status: number; text?: string };
}

const INVALID_FIELD = { status: 400 };
const EMPTY_PAGE = { status: 200, text: '{"items":[],"nextCursor":null}' };
const RETURN_OF_OWNED_ORDER: OwnedIdentifier = { buildInput: ({ returnInput }) => returnInput };
const NEW_PRODUCT = { categoryId: 'tops', title: { en: 'Scarf' }, variants: [{ priceUsd: 5 }] };

function buildReviewInput({ deliveredOrder, photoUrl }: PopulatedShop) {
  return { path: { id: deliveredOrder.lines[0].productId }, body: { rating: 5, photos: [photoUrl] } };
}

export const OWNED_IDENTIFIERS: Record<string, OwnedIdentifier> = {
  'getPrivateImage path.key': {
    buildInput: ({ supportPhotoUrl }) => ({ path: { key: supportPhotoUrl.split('/').at(-1) } }),
  },
  'markNotificationRead path.id': {},
  'unregisterDeviceToken path.token': { buildInput: ({ deviceToken }) => ({ path: { token: deviceToken } }) },
  'updateCartLine path.id': {
    buildInput: ({ cartLineId }) => ({ path: { id: cartLineId }, body: { quantity: 2 } }),
  },
  'removeCartLine path.id': { buildInput: ({ cartLineId }) => ({ path: { id: cartLineId } }) },
  'updateAddress path.id': { buildInput: () => ({ body: TEST_ADDRESS }) },
  'deleteAddress path.id': {},
  'placeOrder body.addressId': {
    buildInput: () => ({
      header: { 'idempotency-key': 'new-key' },
      body: { addressId: '1', expectedTotalUsd: 13 },
    }),
  },
  'placeOrder header.idempotency-key': {
    buildInput: ({ idempotencyKey }) => ({
      header: { 'idempotency-key': idempotencyKey },
      body: { addressId: '1', expectedTotalUsd: 13 },
    }),
  },
  'listOrders query.idempotencyKey': {
    buildInput: ({ idempotencyKey }) => ({ query: { idempotencyKey } }),
    expectedResponse: EMPTY_PAGE,
  },
  'getOrder path.id': {},
  'cancelOrder path.id': {},
  'getInvoicePdf path.id': {},
  'getCreditNotePdf path.id': { buildInput: ({ reducedOrder }) => ({ path: { id: reducedOrder.id } }) },
  'getCreditNotePdf path.creditNoteId': {
    buildInput: ({ reducedOrder }) => ({ path: { id: reducedOrder.id } }),
  },
  'listExchangeOptions path.id': {},
  'previewReturn path.id': RETURN_OF_OWNED_ORDER,
  'previewReturn body.lines.lineId': RETURN_OF_OWNED_ORDER,
  'requestReturn path.id': RETURN_OF_OWNED_ORDER,
  'requestReturn body.lines.lineId': RETURN_OF_OWNED_ORDER,
  'requestReturn body.photos': {
    buildInput: ({ returnInput, supportPhotoUrl }) => ({
      ...returnInput,
      body: { ...returnInput.body, photos: [supportPhotoUrl] },
    }),
  },
  'getReturn path.id': {},
  'cancelReturn path.id': {},
  'renameWishlistCollection path.id': {
    buildInput: ({ collectionId }) => ({ path: { id: collectionId }, body: { name: 'Winter' } }),
  },
  'deleteWishlistCollection path.id': { buildInput: ({ collectionId }) => ({ path: { id: collectionId } }) },
  'listWishlistItems path.id': { buildInput: ({ collectionId }) => ({ path: { id: collectionId } }) },
  'saveWishlistItem body.collectionId': { buildInput: ({ collectionId }) => ({ body: { collectionId } }) },
  'createPost body.photoUrl': {
    buildInput: ({ photoUrl }) => ({ body: { productId: '1', photoUrl } }),
    expectedResponse: INVALID_FIELD,
  },
  'deletePost path.id': {},
  'deleteComment path.id': {},
  'reportAnswer path.id': { buildInput: () => ({ path: { id: '2' }, body: { reason: 'Wrong' } }) },
  'createTicket body.orderId': { buildInput: () => ({ body: { message: 'Help', orderId: '1' } }) },
  'createTicket body.photos': {
    buildInput: ({ supportPhotoUrl }) => ({ body: { message: 'Help', photos: [supportPhotoUrl] } }),
    expectedResponse: INVALID_FIELD,
  },
  'getTicket path.id': {},
  'listTicketReplies path.id': {},
  'replyToTicket path.id': { buildInput: () => ({ body: { text: 'Any news?' } }) },
  'replyToTicket body.photos': {
    buildInput: ({ supportPhotoUrl }) => ({ body: { text: 'Here it is', photos: [supportPhotoUrl] } }),
  },
  'submitSellerApplication body.logoUrl': {
    buildInput: ({ logoUrl }) => ({ body: { ...SELLER_APPLICATION, logoUrl } }),
    expectedResponse: INVALID_FIELD,
  },
  'updateSellerStore body.logoUrl': {
    buildInput: ({ logoUrl }) => ({ body: { logoUrl } }),
    expectedResponse: INVALID_FIELD,
  },
  'createSellerProduct body.images': {
    buildInput: ({ sellerImageUrl }) => ({ body: { ...NEW_PRODUCT, images: [sellerImageUrl] } }),
    expectedResponse: INVALID_FIELD,
  },
  'getOfferedCoupon path.id': {},
  'previewCoupon body.addressId': { buildInput: () => ({ body: { couponCode: 'TEN', addressId: '1' } }) },
  'listOrderReviews path.id': {},
  'saveReview path.id': { buildInput: buildReviewInput, expectedResponse: { status: 403 } },
  'saveReview body.photos': { buildInput: buildReviewInput, expectedResponse: { status: 403 } },
  'deleteReview path.id': { buildInput: buildReviewInput },
  'createProductRequest body.photoUrl': {
    buildInput: ({ supportPhotoUrl }) => ({ body: { photoUrl: supportPhotoUrl } }),
    expectedResponse: INVALID_FIELD,
  },
  'deleteProductRequest path.id': {},
  'getSellerProduct path.id': {},
  'updateSellerProduct path.id': {},
  'updateSellerProduct body.images': {
    buildInput: ({ sellerImageUrl }) => ({ body: { images: [sellerImageUrl] } }),
  },
  'updateSellerProduct body.variants.id': {
    buildInput: () => ({ body: { variants: [{ id: '1', priceUsd: 1 }] } }),
  },
  'updateSellerProduct body.sizeChart.variantId': {
    buildInput: () => ({ body: { sizeChart: [{ variantId: '1', chestCm: 90 }] } }),
  },
  'withdrawProductChanges path.id': {},
  'setLineReadiness path.id': {
    buildInput: ({ sellerLineId }) => ({ path: { id: sellerLineId }, body: { isReady: true } }),
  },
  'markLineUnavailable path.id': { buildInput: ({ sellerLineId }) => ({ path: { id: sellerLineId } }) },
};

export const UNOWNED_IDENTIFIERS = [
  // Each shopper has their own keys, which order-attempts.test.ts covers.
  'resolveOrderAttempt header.idempotency-key',
  // The catalogue is the same for everyone.
  'listProducts query.categoryId',
  'listProducts query.storeId',
  'listSizes query.categoryId',
  'listSizes query.storeId',
  'getProduct path.id',
  'getProductSharePage path.id',
  'getPublicImage path.key',
  'listSimilarProducts path.id',
  'listReviews path.id',
  'recordProductView path.id',
  'askProductQuestion path.id',
  'getProductChat path.id',
  'addCartLine body.variantId',
  'previewReturn body.lines.exchangeVariantId',
  'requestReturn body.lines.exchangeVariantId',
  'saveWishlistItem path.productId',
  'saveWishlistItem body.variantId',
  'removeWishlistItem path.productId',
  'getStore path.id',
  'getStoreSharePage path.id',
  'followStore path.id',
  'unfollowStore path.id',
  'createPost body.productId',
  'createTicket body.productId',
  'listSellerProducts query.categoryId',
  'createSellerProduct body.categoryId',
  'updateSellerProduct body.categoryId',
  // A base is only compared with the sender's own record.
  'updateSellerProduct body.base.categoryId',
  'updateSellerProduct body.base.images',
  'updateSellerProduct body.base.sizeChart.variantId',
  'updateSellerProduct body.base.variants.id',
  // These are meant for another shopper's post or profile. test/community covers blocks and hidden posts.
  'listPosts query.authorId',
  'getPost path.id',
  'likePost path.id',
  'unlikePost path.id',
  'reportPost path.id',
  'reportComment path.id',
  'reportReview path.id',
  'reportShopper path.id',
  'listComments path.id',
  'createComment path.id',
  'getShopperProfile path.id',
  'followShopper path.id',
  'unfollowShopper path.id',
  'blockShopper path.id',
  'unblockShopper path.id',
  // Holding the token is what authorises these.
  'refreshSession body.refreshToken',
  'endSession body.refreshToken',
  'registerDeviceToken body.token',
  // A lower bound within the sender's own inbox.
  'getInboxUpdate query.afterId',
];
