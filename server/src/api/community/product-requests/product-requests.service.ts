import { createOperatorProduct } from '#api/catalog/operator-products/operator-products.service.js';
import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { discardMedia } from '#api/platform/media/media.jobs.js';
import { attachMedia } from '#api/platform/media/media.service.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, createValidationError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { createDecisionNotice } from './product-requests.messages.js';
import {
  deleteRequestRow,
  findProductRequest,
  insertProductRequest,
  type RequestDecision,
  updateRequestDecision,
} from './product-requests.repository.js';
import type { ProductRequest, ProductRequestInput, RequestAnswer } from './product-requests.schema.js';

export function getProductRequest(database: Database, requestId: string): ProductRequest {
  return requireFound(findProductRequest(database, requestId), `product request ${requestId}`);
}

export function createProductRequest(
  { database, clock }: StorageContext,
  userId: string,
  input: ProductRequestInput,
): ProductRequest {
  return database.runTransaction(() => {
    if (input.photoUrl !== null) {
      attachMedia(database, { url: input.photoUrl, ownerId: userId, purpose: 'support' }, 'photoUrl');
    }
    return getProductRequest(
      database,
      insertProductRequest(database, { ...input, userId, createdAt: getTimestamp(clock) }),
    );
  });
}

export function deleteProductRequest(context: StorageContext, userId: string, requestId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { shopper, photoUrl } = getProductRequest(database, requestId);
    assertFound(shopper.id === userId, `product request ${requestId}`);
    deleteRequestRow(database, requestId);
    if (photoUrl !== null) {
      discardMedia(context, photoUrl);
    }
  });
}

function decideRequest(
  context: StorageContext,
  requestId: string,
  makeDecision: () => RequestDecision,
): ProductRequest {
  const { database } = context;
  return database.runTransaction(() => {
    const { status } = getProductRequest(database, requestId);
    if (status !== 'open') {
      throw new ApiError('invalid_state', `product request ${requestId} is already ${status}`);
    }
    updateRequestDecision(database, requestId, makeDecision());
    const request = getProductRequest(database, requestId);
    sendNotification(context, {
      userId: request.shopper.id,
      kind: 'update',
      ...createDecisionNotice(request),
    });
    return request;
  });
}

/** Returns the id of the answer's product, which the shopper must be able to buy. */
function resolveAnswer(context: StorageContext, { productId, newProduct }: RequestAnswer): string {
  const id = newProduct ? createOperatorProduct(context, newProduct).id : productId;
  const [product] = listProductSummariesByIds(context.database, [Number(id)]);
  if (!product?.active || !product.inStock) {
    throw newProduct
      ? createValidationError('newProduct.storeId', 'must be an open store, with the product in stock')
      : createValidationError('productId', 'must be a product that is for sale and in stock');
  }
  return product.id;
}

export function answerProductRequest(
  context: StorageContext,
  requestId: string,
  answer: RequestAnswer,
): ProductRequest {
  return decideRequest(context, requestId, () => ({
    status: 'answered',
    productId: resolveAnswer(context, answer),
  }));
}

export function declineProductRequest(
  context: StorageContext,
  requestId: string,
  declineReason: string,
): ProductRequest {
  return decideRequest(context, requestId, () => ({ status: 'declined', declineReason }));
}
