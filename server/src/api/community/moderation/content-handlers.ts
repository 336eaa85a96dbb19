import { setNameHidden, updateUser } from '#api/accounts/users/users.repository.js';
import { deleteAnswerWithQuestion, hasAnswer } from '#api/discovery/assistant/chats.repository.js';
import { deleteActorNotifications } from '#api/platform/notifications/notifications.repository.js';
import type { ContentKind } from '#api/trust/cases/moderation-case.js';
import type { Database } from '#database/database.js';
import { assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { changeCommentHidden, getComment, removeComment } from '../comments/comments.service.js';
import { setPostHidden } from '../posts/posts.repository.js';
import { getPost, removePost } from '../posts/posts.service.js';
import { getShopperProfile } from '../profiles/profiles.service.js';
import { setReviewHidden } from '../reviews/reviews.repository.js';
import { getReview, removeReview } from '../reviews/reviews.service.js';

interface ContentHandler {
  /** Throws a 404 unless the viewer can see the content. */
  getAuthorId(database: Database, viewerId: string, contentId: string): string;
  /** Absent for content that only one shopper can see. */
  setHidden?(context: StorageContext, contentId: string, isHidden: boolean): void;
  removeContent(context: StorageContext, contentId: string): void;
}

export const HANDLERS_BY_KIND: Record<ContentKind, ContentHandler> = {
  post: {
    getAuthorId: (database, viewerId, postId) => getPost(database, viewerId, postId).authorId,
    setHidden: ({ database }, postId, isHidden) => setPostHidden(database, postId, isHidden),
    removeContent: removePost,
  },
  comment: {
    getAuthorId: (database, viewerId, commentId) => getComment(database, viewerId, commentId).authorId,
    setHidden: changeCommentHidden,
    removeContent: ({ database }, commentId) => removeComment(database, commentId),
  },
  review: {
    getAuthorId: (database, viewerId, reviewId) => getReview(database, viewerId, reviewId).author.id,
    setHidden: ({ database }, reviewId, isHidden) => setReviewHidden(database, reviewId, isHidden),
    removeContent: removeReview,
  },
  profile: {
    getAuthorId: (database, viewerId, userId) => getShopperProfile(database, viewerId, userId).id,
    setHidden: ({ database }, userId, isHidden) => setNameHidden(database, userId, isHidden),
    removeContent({ database }, userId) {
      updateUser(database, userId, { displayName: '' });
      setNameHidden(database, userId, false);
      deleteActorNotifications(database, userId);
    },
  },
  answer: {
    getAuthorId(database, viewerId, answerId) {
      assertFound(hasAnswer(database, viewerId, answerId), `answer ${answerId}`);
      return viewerId;
    },
    removeContent: ({ database }, answerId) => deleteAnswerWithQuestion(database, answerId),
  },
};
