import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getPost, removePost } from '../posts/posts.service.js';
import { MODERATION_MESSAGES, type ModerationOutcome } from './moderation.messages.js';
import {
  deletePendingReports,
  dismissReports,
  findModeratedPost,
  hasDismissedReport,
  insertReport,
  listPendingReports,
  type ModeratedPost,
  setPostHidden,
} from './post-reports.repository.js';

const HIDING_REPORT_COUNT = 3;

function hasEnoughReportsToHide(database: Database, postId: string): boolean {
  return listPendingReports(database, postId).length >= HIDING_REPORT_COUNT;
}

function getModeratedPost(database: Database, postId: string): ModeratedPost {
  return requireFound(findModeratedPost(database, postId), `post ${postId}`);
}

function notifyAuthor(context: StorageContext, post: ModeratedPost, outcome: ModerationOutcome): void {
  sendNotification(context, {
    userId: post.authorId,
    kind: 'update',
    target: outcome === 'removed' ? `shoppers/${post.authorId}` : `posts/${post.id}`,
    ...MODERATION_MESSAGES[outcome],
  });
}

export function reportPost(
  context: StorageContext,
  reporterId: string,
  postId: string,
  reason: string,
): void {
  const { database, clock } = context;
  database.runTransaction(() => {
    const post = getPost(database, reporterId, postId);
    if (post.authorId === reporterId) {
      throw new ApiError('invalid_state', 'a shopper cannot report their own post');
    }
    if (hasDismissedReport(database, postId, reporterId)) {
      throw new ApiError(
        'report_already_reviewed',
        `an operator has dismissed this shopper's report of post ${postId}`,
      );
    }
    insertReport(database, { postId, reporterId, reason, createdAt: getTimestamp(clock) });
    if (hasEnoughReportsToHide(database, postId)) {
      setPostHidden(database, postId, true);
      notifyAuthor(context, post, 'hidden');
    }
  });
}

/** The author is notified only if the post was hidden, so a dismissed report stays confidential. */
export function restorePost(context: StorageContext, postId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const post = getModeratedPost(database, postId);
    dismissReports(database, postId);
    if (post.hidden) {
      setPostHidden(database, postId, false);
      notifyAuthor(context, post, 'restored');
    }
  });
}

export function removeReviewedPost(context: StorageContext, postId: string): void {
  context.database.runTransaction(() => {
    const post = getModeratedPost(context.database, postId);
    removePost(context, postId);
    notifyAuthor(context, post, 'removed');
  });
}

/** A post that falls below HIDING_REPORT_COUNT is shown again. */
export function discardShopperReports(context: StorageContext, reporterId: string): void {
  const { database } = context;
  database.assertInTransaction();
  for (const postId of deletePendingReports(database, reporterId)) {
    const post = findModeratedPost(database, postId);
    if (!hasEnoughReportsToHide(database, postId)) {
      setPostHidden(database, postId, false);
      if (post?.hidden) {
        notifyAuthor(context, post, 'restored');
      }
    }
  }
}
