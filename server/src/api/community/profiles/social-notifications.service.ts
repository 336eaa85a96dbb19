import { getUser } from '#api/accounts/users/users.repository.js';
import { deleteDeduplicatedNotification } from '#api/platform/notifications/notifications.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';

type SocialAction = 'like' | 'comment' | 'answer' | 'follow';

interface SocialEvent {
  action: SocialAction;
  actorId: string;
  recipientId: string;
  target: string;
  /** The comment that was written or answered. */
  commentId?: string;
}

const UNNAMED_ACTOR: LocalizedText = { en: 'A shopper', ar: 'أحد المتسوّقين' };

const TITLES: Record<SocialAction, LocalizedText> = {
  like: { en: 'New like', ar: 'إعجاب جديد' },
  comment: { en: 'New comment', ar: 'تعليق جديد' },
  answer: { en: 'New reply', ar: 'ردّ جديد' },
  follow: { en: 'New follower', ar: 'متابعة جديدة' },
};

/** A name in the other script is wrapped in a bidirectional isolate, so that it cannot reorder the sentence. */
function formatActorName(displayName: string): LocalizedText {
  if (displayName === '') {
    return UNNAMED_ACTOR;
  }
  const isolatedName = `\u2068${displayName}\u2069`;
  return {
    en: /\p{Script=Arabic}/u.test(displayName) ? isolatedName : displayName,
    ar: /\p{Script=Latin}/u.test(displayName) ? isolatedName : displayName,
  };
}

function createBodies(name: LocalizedText): Record<SocialAction, LocalizedText> {
  return {
    like: { en: `${name.en} liked your post.`, ar: `وصلك إعجاب على منشورك من ${name.ar}` },
    comment: { en: `${name.en} commented on your post.`, ar: `وصلك تعليق على منشورك من ${name.ar}` },
    answer: { en: `${name.en} replied on a post you commented on.`, ar: `وصلك ردّ على تعليقك من ${name.ar}` },
    follow: { en: `${name.en} started following you.`, ar: `وصلتك متابعة من ${name.ar}` },
  };
}

/** An action notifies once per comment, or else once per target, however often it is undone and repeated. */
export function notifySocialEvent(
  context: StorageContext,
  { action, actorId, recipientId, target, commentId }: SocialEvent,
): void {
  if (actorId === recipientId) {
    return;
  }
  const { displayName, isNameHidden } = getUser(context.database, actorId);
  sendNotification(context, {
    userId: recipientId,
    actorId,
    kind: 'social',
    target,
    title: TITLES[action],
    body: createBodies(formatActorName(isNameHidden ? '' : displayName))[action],
    deduplicationKey: `${action}:${commentId ?? target}`,
  });
}

export function deleteCommentNotification(database: Database, authorId: string, commentId: string): void {
  deleteDeduplicatedNotification(database, authorId, `comment:${commentId}`);
}
