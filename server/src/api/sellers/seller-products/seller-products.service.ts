import { getOperatorProduct } from '#api/catalog/operator-products/operator-products.service.js';
import { searchOperatorProducts } from '#api/catalog/operator-products/product-search.service.js';
import type { Database } from '#database/database.js';
import { mapPage, type Page } from '#database/pages.js';
import { assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { previewChanges } from '../submissions/product-changes.js';
import { findSubmission, type Submission } from '../submissions/submissions.repository.js';
import type { SubmissionState } from '../submissions/submissions.schema.js';
import type {
  SellerProduct,
  SellerProductListQuery,
  SellerProductSummary,
} from './seller-products.schema.js';

function mapSubmission({ id, isNew, rejectionNote, submittedAt }: Submission): SubmissionState {
  return { id, isNew, rejectionNote, submittedAt };
}

/** Throws a 404 for another store's product. */
export function getSellerProduct(database: Database, storeId: string, productId: string): SellerProduct {
  const product = getOperatorProduct(database, productId);
  assertFound(product.storeId === storeId, `product ${productId}`);
  const submission = findSubmission(database, productId);
  return submission
    ? { ...previewChanges(product, submission.changes), submission: mapSubmission(submission) }
    : product;
}

export async function listSellerProducts(
  context: StorageContext,
  storeId: string,
  query: SellerProductListQuery,
): Promise<Page<SellerProductSummary>> {
  return mapPage(await searchOperatorProducts(context, { ...query, storeId }), (product) => {
    const submission = findSubmission(context.database, product.id);
    return { ...product, submission: submission && mapSubmission(submission) };
  });
}
