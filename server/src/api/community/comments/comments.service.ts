import { moveReportsToAuthor } from '#api/trust/cases/cases.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page, PageQuery } from '#database/pages.js';
import { assertFound, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { holdIfFlagged } from '../moderation-notices/moderation-notices.service.js';
import { getPost } from '../posts/posts.service.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import { deleteCommentNotification, notifySocialEvent } from '../profiles/social-notifications.service.js';
import {
  type CommentParties,
  deleteCommentRow,
  findCommentParties,
  findVisibleComment,
  getCommentText,
  insertComment,
  listRecentCommenters,
  listVisibleComments,
  setCommentHidden,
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

export function getComment(database: Database, viewerId: string, commentId: string): Comment {
  return requireFound(findVisibleComment(database, viewerId, commentId), `comment ${commentId}`);
}

function getCommentParties(database: Database, commentId: string): CommentParties {
  return requireFound(findCommentParties(database, commentId), `comment ${commentId}`);
}

/** A comment by the post's author answers the recent commenters. Any other comment notifies the post's author. */
function notifyParticipants(context: StorageContext, id: string): void {
  const { postId, authorId, postAuthorId } = getCommentParties(context.database, id);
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
    const comment = { postId: getPost(database, authorId, postId).id, authorId, text };
    const commentId = insertComment(database, { ...comment, createdAt: getTimestamp(clock) });
    const subject = { kind: 'comment', contentId: commentId, authorId } as const;
    if (holdIfFlagged(context, subject, { text, target: `posts/${comment.postId}` })) {
      setCommentHidden(database, commentId, true);
    } else {
      notifyParticipants(context, commentId);
    }
    return getComment(database, authorId, commentId);
  });
}

/** A held comment notifies when it is first shown. */
export function changeCommentHidden(context: StorageContext, commentId: string, isHidden: boolean): void {
  setCommentHidden(context.database, commentId, isHidden);
  if (!isHidden) {
    notifyParticipants(context, commentId);
  }
}

export function removeComment(database: Database, commentId: string): void {
  database.assertInTransaction();
  deleteCommentNotification(database, getCommentParties(database, commentId).authorId, commentId);
  deleteCommentRow(database, commentId);
}

/** A shopper deletes their own comments, and any under their posts. */
export function deleteComment(context: StorageContext, userId: string, commentId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { authorId, postAuthorId } = getCommentParties(database, commentId);
    assertFound(userId === authorId || userId === postAuthorId, `comment ${commentId}`);
    if (userId !== authorId) {
      moveReportsToAuthor(
        context,
        { kind: 'comment', contentId: commentId },
        getCommentText(database, commentId),
      );
    }
    removeComment(database, commentId);
  });
}
