import { isProductListed } from '#api/catalog/products/products.repository.js';
import { discardMedia } from '#api/platform/media/media.jobs.js';
import { attachMedia } from '#api/platform/media/media.service.js';
import { deleteTargetNotifications } from '#api/platform/notifications/notifications.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page } from '#database/pages.js';
import { ApiError, assertFound, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { holdIfFlagged } from '../moderation-notices/moderation-notices.service.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import { notifySocialEvent } from '../profiles/social-notifications.service.js';
import {
  deletePostRow,
  findVisiblePost,
  insertLike,
  insertPost,
  listVisiblePosts,
  setPostHidden,
} from './posts.repository.js';
import type { Post, PostInput, PostListQuery } from './posts.schema.js';

/** Throws a 404 if a review, a block or its author's suspension or deletion hides the post from the viewer. */
export function getPost(database: Database, viewerId: ViewerId, postId: string): Post {
  return requireFound(findVisiblePost(database, viewerId, postId), `post ${postId}`);
}

export function listPosts(database: Database, viewerId: ViewerId, query: PostListQuery): Page<Post> {
  if (query.feed === 'following' && viewerId === undefined) {
    throw new ApiError('unauthenticated', 'feed "following" requires a bearer token');
  }
  return listVisiblePosts(database, viewerId, query);
}

export function createPost(context: StorageContext, authorId: string, input: PostInput): Post {
  const { database, clock } = context;
  return database.runTransaction(() => {
    assertFound(isProductListed(database, input.productId), `product ${input.productId}`);
    if (input.photoUrl !== null) {
      attachMedia(database, { url: input.photoUrl, ownerId: authorId, purpose: 'post' }, 'photoUrl');
    }
    const postId = insertPost(database, { ...input, authorId, createdAt: getTimestamp(clock) });
    const subject = { kind: 'post', contentId: postId, authorId } as const;
    if (holdIfFlagged(context, subject, { text: input.caption, target: `posts/${postId}` })) {
      setPostHidden(database, postId, true);
    }
    return getPost(database, authorId, postId);
  });
}

/** Deletes the post with its likes, comments, reports, notifications and photo. */
export function removePost(context: StorageContext, postId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { authorId, photoUrl } = requireFound(deletePostRow(database, postId), `post ${postId}`);
    deleteTargetNotifications(database, authorId, `posts/${postId}`);
    if (photoUrl !== null) {
      discardMedia(context, photoUrl);
    }
  });
}

export function deleteOwnPost(context: StorageContext, userId: string, postId: string): void {
  context.database.runTransaction(() => {
    assertFound(getPost(context.database, userId, postId).authorId === userId, `post ${postId}`);
    removePost(context, postId);
  });
}

export function likePost(context: StorageContext, userId: string, postId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { authorId } = getPost(database, userId, postId);
    insertLike(database, userId, postId);
    notifySocialEvent(context, {
      action: 'like',
      actorId: userId,
      recipientId: authorId,
      target: `posts/${postId}`,
    });
  });
}
