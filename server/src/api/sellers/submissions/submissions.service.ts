import type { OperatorProduct } from '#api/catalog/operator-products/operator-products.schema.js';
import {
  getOperatorProduct,
  updateOperatorProduct,
} from '#api/catalog/operator-products/operator-products.service.js';
import { notifyStoreMembers } from '#api/catalog/stores/store-members.service.js';
import { releaseMedia } from '#api/platform/media/media.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { mapPage, type Page, type PageQuery } from '#database/pages.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { previewChanges } from './product-changes.js';
import { createDecisionMessage } from './submissions.messages.js';
import {
  deleteSubmission,
  findSubmission,
  insertSubmission,
  listPendingSubmissions,
  markSubmissionRejected,
  type Submission,
} from './submissions.repository.js';
import type { ProductApproval, ProductRejection, ProductSubmission } from './submissions.schema.js';

export function removeSubmission(database: Database, productId: string): void {
  const submission = findSubmission(database, productId);
  if (submission !== undefined) {
    deleteSubmission(database, submission.id);
    submission.changes.images?.forEach((url) => releaseMedia(database, url));
  }
}

/** Replaces the product's submission, and puts it at the end of the queue. */
export function submitForApproval(
  { database, clock }: StorageContext,
  submission: Pick<Submission, 'productId' | 'isNew' | 'changes'>,
): void {
  const earlier = findSubmission(database, submission.productId);
  const earlierRejectionNote = earlier?.rejectionNote ?? earlier?.earlierRejectionNote ?? null;
  removeSubmission(database, submission.productId);
  insertSubmission(database, { ...submission, earlierRejectionNote, submittedAt: getTimestamp(clock) });
}

export function listProductSubmissions(database: Database, query: PageQuery): Page<ProductSubmission> {
  return mapPage(
    listPendingSubmissions(database, query),
    ({ id, productId, isNew, changes, earlierRejectionNote, submittedAt }) => {
      const product = getOperatorProduct(database, productId);
      return {
        id,
        submittedAt,
        earlierRejectionNote,
        published: isNew ? undefined : product,
        proposed: previewChanges(product, changes),
      };
    },
  );
}

function getPendingSubmission(
  database: Database,
  productId: string,
  { expectedSubmissionId }: ProductApproval,
): Submission {
  const submission = findSubmission(database, getOperatorProduct(database, productId).id);
  if (submission?.rejectionNote !== null) {
    throw new ApiError('submission_changed', `product ${productId} has no pending submission`);
  }
  if (expectedSubmissionId !== undefined && expectedSubmissionId !== submission.id) {
    throw new ApiError(
      'submission_changed',
      `product ${productId} has submission ${submission.id}, expected ${expectedSubmissionId}`,
    );
  }
  return submission;
}

function notifyOfDecision(context: StorageContext, product: OperatorProduct, submission: Submission): void {
  notifyStoreMembers(context, product.storeId, {
    target: 'seller/products',
    ...createDecisionMessage(submission, product.title),
  });
}

export function approveProduct(
  context: StorageContext,
  productId: string,
  approval: ProductApproval,
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const submission = getPendingSubmission(database, productId, approval);
    removeSubmission(database, productId);
    const product = updateOperatorProduct(context, productId, submission.changes);
    notifyOfDecision(context, product, submission);
    return product;
  });
}

export function rejectProduct(
  context: StorageContext,
  productId: string,
  rejection: ProductRejection,
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const submission = getPendingSubmission(database, productId, rejection);
    markSubmissionRejected(database, submission.id, rejection.note);
    const product = getOperatorProduct(database, productId);
    notifyOfDecision(context, product, { ...submission, rejectionNote: rejection.note });
    return product;
  });
}
