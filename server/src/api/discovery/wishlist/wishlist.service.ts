import { isProductListed } from '#api/catalog/products/products.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page, PageQuery } from '#database/pages.js';
import { ApiError, assertFound, createValidationError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { recordPopularitySignal } from '../feed/popularity.service.js';
import { resetAlertBaseline } from './wishlist-alerts.repository.js';
import {
  countCollections,
  deleteCollectionRow,
  findCollection,
  findCollectionIdByName,
  getDefaultCollectionId,
  insertCollection,
  listCollections,
  updateCollectionName,
} from './wishlist-collections.repository.js';
import {
  countWishlistItems,
  findWishlistItem,
  isVariantOfProduct,
  listCollectionItems,
  listSavedProductIds,
  moveCollectionItems,
  upsertWishlistItem,
} from './wishlist-items.repository.js';
import type {
  CollectionDeletionQuery,
  Wishlist,
  WishlistCollection,
  WishlistItem,
  WishlistItemInput,
} from './wishlist.schema.js';

// The name that the app shows for the default collection in Arabic.
const DEFAULT_COLLECTION_ARABIC_NAME = 'المحفوظات';
const MAX_COLLECTION_COUNT = 50;
const MAX_ITEM_COUNT = 1000;

export function getCollection(database: Database, userId: string, collectionId: string): WishlistCollection {
  return requireFound(findCollection(database, userId, collectionId), `collection ${collectionId}`);
}

function assertNameAvailable(database: Database, userId: string, name: string, collectionId?: string): void {
  const existingId =
    name === DEFAULT_COLLECTION_ARABIC_NAME
      ? getDefaultCollectionId(database, userId)
      : findCollectionIdByName(database, userId, name);
  if (existingId !== undefined && existingId !== collectionId) {
    throw new ApiError('name_taken', `collection ${existingId} already has this name`);
  }
}

export function getWishlist(database: Database, userId: string): Wishlist {
  return {
    collections: listCollections(database, userId),
    savedProductIds: listSavedProductIds(database, userId),
  };
}

export function createCollection(database: Database, userId: string, name: string): WishlistCollection {
  return database.runTransaction(() => {
    if (countCollections(database, userId) >= MAX_COLLECTION_COUNT) {
      throw new ApiError(
        'collection_limit_reached',
        `a wishlist holds at most ${MAX_COLLECTION_COUNT} collections`,
      );
    }
    assertNameAvailable(database, userId, name);
    return getCollection(database, userId, insertCollection(database, userId, name));
  });
}

export function renameCollection(
  database: Database,
  userId: string,
  collectionId: string,
  name: string,
): WishlistCollection {
  return database.runTransaction(() => {
    const collection = getCollection(database, userId, collectionId);
    if (collection.isDefault) {
      throw new ApiError('invalid_state', 'the default collection cannot be renamed');
    }
    assertNameAvailable(database, userId, name, collectionId);
    updateCollectionName(database, collectionId, name);
    return { ...collection, name };
  });
}

export function deleteCollection(
  database: Database,
  userId: string,
  collectionId: string,
  { items }: CollectionDeletionQuery,
): void {
  database.runTransaction(() => {
    if (getCollection(database, userId, collectionId).isDefault) {
      throw new ApiError('invalid_state', 'the default collection cannot be deleted');
    }
    if (items === 'keep') {
      moveCollectionItems(database, collectionId, getDefaultCollectionId(database, userId));
    }
    deleteCollectionRow(database, collectionId);
  });
}

export function listWishlistItems(
  database: Database,
  userId: string,
  collectionId: string,
  query: PageQuery,
): Page<WishlistItem> {
  return listCollectionItems(database, getCollection(database, userId, collectionId).id, query);
}

function assertCanAddItem(database: Database, userId: string, productId: string): void {
  assertFound(isProductListed(database, productId), `product ${productId}`);
  if (countWishlistItems(database, userId) >= MAX_ITEM_COUNT) {
    throw new ApiError('wishlist_limit_reached', `a wishlist holds at most ${MAX_ITEM_COUNT} items`);
  }
}

/** A product is in one collection, so saving it to another moves it, even if it is no longer for sale. */
export function saveWishlistItem(
  context: StorageContext,
  userId: string,
  productId: string,
  input: WishlistItemInput,
): void {
  const { database, clock } = context;
  database.runTransaction(() => {
    const savedItem = findWishlistItem(database, { userId, productId });
    if (savedItem === undefined) {
      assertCanAddItem(database, userId, productId);
    }
    const {
      collectionId = savedItem?.collectionId ?? getDefaultCollectionId(database, userId),
      variantId = savedItem?.variantId ?? null,
    } = input;
    if (variantId !== null && !isVariantOfProduct(database, variantId, productId)) {
      throw createValidationError('variantId', `must be a variant of product ${productId}`);
    }
    upsertWishlistItem(database, {
      userId,
      productId,
      collectionId: getCollection(database, userId, collectionId).id,
      variantId,
      addedAt: getTimestamp(clock),
    });
    if (variantId !== savedItem?.variantId) {
      resetAlertBaseline(database, { userId, productId });
    }
    if (savedItem === undefined) {
      recordPopularitySignal(context, 'save', productId);
    }
  });
}
