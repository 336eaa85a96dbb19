import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page, PageQuery } from '#database/pages.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getPost } from '../posts/posts.service.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import { notifySocialEvent } from '../profiles/social-notifications.service.js';
import {
  findComment,
  insertComment,
  listRecentCommenters,
  listVisibleComments,
} from './comments.repository.js';
import type { Comment } from './comments.schema.js';

export function listComments(
  database: Database,
  viewerId: ViewerId,
  postId: string,
  query: PageQuery,
): Page<Comment> {
  return listVisibleComments(database, viewerId, getPost(database, viewerId, postId).id, query);
}

export function getComment(database: Database, commentId: string): Comment {
  return requireFound(findComment(database, commentId), `comment ${commentId}`);
}

/** A comment by the post's author answers the recent commenters. Any other comment notifies the post's author. */
function notifyParticipants(
  context: StorageContext,
  { id, postId, authorId }: Comment,
  postAuthorId: string,
): void {
  const event = { actorId: authorId, target: `posts/${postId}` };
  if (authorId !== postAuthorId) {
    notifySocialEvent(context, { ...event, action: 'comment', recipientId: postAuthorId, commentId: id });
    return;
  }
  for (const { commenterId, commentId } of listRecentCommenters(context.database, authorId, postId)) {
    notifySocialEvent(context, { ...event, action: 'answer', recipientId: commenterId, commentId });
  }
}

export function createComment(
  context: StorageContext,
  authorId: string,
  postId: string,
  text: string,
): Comment {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const post = getPost(database, authorId, postId);
    const commentId = insertComment(database, { postId, authorId, text, createdAt: getTimestamp(clock) });
    const comment = getComment(database, commentId);
    notifyParticipants(context, comment, post.authorId);
    return comment;
  });
}
