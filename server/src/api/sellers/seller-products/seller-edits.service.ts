import { isDeepStrictEqual } from 'node:util';
import type { OperatorProduct } from '#api/catalog/operator-products/operator-products.schema.js';
import {
  createOperatorProduct,
  updateOperatorProduct,
} from '#api/catalog/operator-products/operator-products.service.js';
import type {
  ProductUpdate,
  VariantChangeInput,
} from '#api/catalog/operator-products/product-input.schema.js';
import { mergeProductUpdate } from '#api/catalog/operator-products/product-merge.js';
import { assertValidFields } from '#api/catalog/product-writer/product-writer.service.js';
import { isProductTakenDown } from '#api/catalog/product-writer/stored-products.repository.js';
import { publishProductChange } from '#api/catalog/products/product-publishing.service.js';
import { normalizeOptions } from '#api/catalog/products/variant-options.js';
import { getOptionsKey } from '#api/catalog/products/variants.repository.js';
import { adoptProductImage } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import type { Seller } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { findChanges, previewChanges, type ProductChanges } from '../submissions/product-changes.js';
import { findSubmission, isStoreImage } from '../submissions/submissions.repository.js';
import { removeSubmission, submitForApproval } from '../submissions/submissions.service.js';
import type { SellerProduct, SellerProductInput } from './seller-products.schema.js';
import { getSellerProduct } from './seller-products.service.js';

const MAX_SELLER_VARIANT_COUNT = 300;

/** A seller can use their own uploads and their store's images, and no others. */
function adoptImages(database: Database, seller: Seller, urls: string[] = []): void {
  for (const url of new Set(urls)) {
    if (!isStoreImage(database, seller.storeId, url)) {
      adoptProductImage(database, seller, url, `images.${urls.indexOf(url)}`);
    }
  }
}

function assertVariantLimit(storedCount: number, variants: VariantChangeInput[] = []): void {
  const addedCount = variants.filter(({ id }) => id === undefined).length;
  if (addedCount > 0 && storedCount + addedCount > MAX_SELLER_VARIANT_COUNT) {
    throw createValidationError('variants', `must leave at most ${MAX_SELLER_VARIANT_COUNT} variants`);
  }
}

export function createSellerProduct(
  context: StorageContext,
  seller: Seller,
  input: SellerProductInput,
): SellerProduct {
  const { database } = context;
  return database.runTransaction(() => {
    assertVariantLimit(0, input.variants);
    adoptImages(database, seller, input.images);
    const { id: productId } = createOperatorProduct(context, { ...input, storeId: seller.storeId }, 'seller');
    submitForApproval(context, { productId, isNew: true, changes: {} });
    publishProductChange(database, productId);
    return getSellerProduct(database, seller.storeId, productId);
  });
}

function listTerms({ variants }: OperatorProduct): unknown[] {
  return variants.map(({ priceUsd, weightGrams }) => [priceUsd, weightGrams]);
}

/** No shopper sees the product, so the edit is written whole. A new price or weight can answer a rejection too. */
function editUnapprovedProduct(context: StorageContext, product: SellerProduct, update: ProductUpdate): void {
  const edited = updateOperatorProduct(context, product.id, update, 'seller');
  const answersRejection =
    product.submission?.rejectionNote && !isDeepStrictEqual(listTerms(product), listTerms(edited));
  if (answersRejection || Object.keys(findChanges(product, edited)).length > 0) {
    submitForApproval(context, { productId: product.id, isNew: true, changes: {} });
  }
}

/**
 * Returns the part of each change that needs no approval. A new variant is stored at once, but not for sale.
 * The variants that it replaces stay on sale until it is approved.
 */
function pickImmediateChanges(
  product: SellerProduct,
  changes: VariantChangeInput[] = [],
): VariantChangeInput[] {
  const activeIds = new Set<string | undefined>(
    product.variants.filter(({ active }) => active).map(({ id }) => id),
  );
  const addsVariants = changes.some(({ id, active }) => id === undefined || (active && !activeIds.has(id)));
  return changes.map((change) => {
    const isRemoved = change.active === false && activeIds.has(change.id) && !addsVariants;
    return change.id === undefined
      ? { ...change, active: false }
      : { ...change, options: undefined, sku: undefined, active: isRemoved ? false : undefined };
  });
}

/** addedIds are the ids that the new variants of update received, in order. */
function listVariantProposals({ variants }: ProductUpdate, addedIds: string[]): ProductChanges['variants'] {
  const addedVariants = variants?.filter(({ id }) => id === undefined) ?? [];
  return [
    ...addedIds.map((id, index) => ({ id, active: addedVariants[index]?.active ?? true })),
    ...(variants ?? []).flatMap(({ id, options, sku, active }) =>
      id === undefined
        ? []
        : { id, options: options && normalizeOptions(Object.entries(options)), sku, active },
    ),
  ];
}

/** Refuses now what the product writer would refuse on approval. */
function assertValidProposal(database: Database, product: OperatorProduct): void {
  assertValidFields(database, product);
  if (new Set(product.variants.map(({ options }) => getOptionsKey(options))).size < product.variants.length) {
    throw createValidationError('variants', 'must all have different options');
  }
}

function editApprovedProduct(context: StorageContext, product: SellerProduct, update: ProductUpdate): void {
  const { database } = context;
  const { active, sizeChart } = update;
  const immediateUpdate = {
    ...(active !== undefined && !isProductTakenDown(database, product.id) && { active }),
    sizeChart,
    variants: pickImmediateChanges(product, update.variants),
  };
  const published = updateOperatorProduct(context, product.id, immediateUpdate, 'seller');

  const earlierIds = new Set(product.variants.map(({ id }) => id));
  const addedIds = published.variants.map(({ id }) => id).filter((id) => !earlierIds.has(id));
  const earlierChanges = findSubmission(database, product.id)?.changes ?? {};
  const earlierProposal = previewChanges(published, earlierChanges);
  const proposal = previewChanges(earlierProposal, {
    ...update,
    variants: listVariantProposals(update, addedIds),
  });
  if (isDeepStrictEqual(proposal, earlierProposal)) {
    return;
  }
  assertValidProposal(database, proposal);
  const changes = findChanges(published, proposal);
  if (Object.keys(changes).length === 0) {
    removeSubmission(database, product.id);
  } else {
    submitForApproval(context, { productId: product.id, isNew: false, changes });
  }
}

export function updateSellerProduct(
  context: StorageContext,
  seller: Seller,
  productId: string,
  edit: ProductUpdate,
): SellerProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const product = getSellerProduct(database, seller.storeId, productId);
    const update = edit.base ? mergeProductUpdate(product, edit) : edit;
    assertVariantLimit(product.variants.length, update.variants);
    adoptImages(database, seller, update.images);
    const editProduct = product.submission?.isNew ? editUnapprovedProduct : editApprovedProduct;
    editProduct(context, product, update);
    return getSellerProduct(database, seller.storeId, productId);
  });
}

export function withdrawProductChanges(
  database: Database,
  storeId: string,
  productId: string,
): SellerProduct {
  return database.runTransaction(() => {
    if (getSellerProduct(database, storeId, productId).submission?.isNew) {
      throw new ApiError('invalid_state', `product ${productId} has no approved version to return to`);
    }
    removeSubmission(database, productId);
    return getSellerProduct(database, storeId, productId);
  });
}
