import { getUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page, PageQuery } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { getPost } from '../posts/posts.service.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import { notifySocialEvent } from '../profiles/social-notifications.service.js';
import { insertComment, listVisibleComments } from './comments.repository.js';
import type { Comment } from './comments.schema.js';

export function listComments(
  database: Database,
  viewerId: ViewerId,
  postId: string,
  query: PageQuery,
): Page<Comment> {
  return listVisibleComments(database, viewerId, getPost(database, viewerId, postId).id, query);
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
    const fields = { postId, authorId, text, createdAt: getTimestamp(clock) };
    const id = insertComment(database, fields);
    notifySocialEvent(context, {
      action: 'comment',
      actorId: authorId,
      recipientId: post.authorId,
      target: `posts/${postId}`,
    });
    return { id, ...fields, author: { id: authorId, displayName: getUser(database, authorId).displayName } };
  });
}
