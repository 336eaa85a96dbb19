import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getPost } from '../posts/posts.service.js';
import {
  deletePendingReports,
  dismissReports,
  insertReport,
  listPendingReports,
  setPostHidden,
} from './post-reports.repository.js';

const HIDING_REPORT_COUNT = 3;

function refreshPostVisibility(database: Database, postId: string): void {
  setPostHidden(database, postId, listPendingReports(database, postId).length >= HIDING_REPORT_COUNT);
}

export function reportPost(
  { database, clock }: StorageContext,
  reporterId: string,
  postId: string,
  reason: string,
): void {
  database.runTransaction(() => {
    if (getPost(database, reporterId, postId).authorId === reporterId) {
      throw new ApiError('invalid_state', 'a shopper cannot report their own post');
    }
    insertReport(database, { postId, reporterId, reason, createdAt: getTimestamp(clock) });
    refreshPostVisibility(database, postId);
  });
}

export function restorePost(database: Database, postId: string): void {
  database.runTransaction(() => {
    assertFound(setPostHidden(database, postId, false), `post ${postId}`);
    dismissReports(database, postId);
  });
}

/** A post that falls below HIDING_REPORT_COUNT is shown again. */
export function discardShopperReports(database: Database, reporterId: string): void {
  database.assertInTransaction();
  for (const postId of deletePendingReports(database, reporterId)) {
    refreshPostVisibility(database, postId);
  }
}
