import { getUser } from '#api/accounts/users/users.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';

type SocialAction = 'like' | 'comment' | 'follow';

interface SocialEvent {
  action: SocialAction;
  actorId: string;
  recipientId: string;
  target: string;
}

const UNNAMED_ACTOR: LocalizedText = { en: 'A shopper', ar: 'أحد المتسوّقين' };

const TITLES: Record<SocialAction, LocalizedText> = {
  like: { en: 'New like', ar: 'إعجاب جديد' },
  comment: { en: 'New comment', ar: 'تعليق جديد' },
  follow: { en: 'New follower', ar: 'متابعة جديدة' },
};

function createBodies(name: LocalizedText): Record<SocialAction, LocalizedText> {
  return {
    like: { en: `${name.en} liked your post.`, ar: `وصلك إعجاب على منشورك من ${name.ar}` },
    comment: { en: `${name.en} commented on your post.`, ar: `وصلك تعليق على منشورك من ${name.ar}` },
    follow: { en: `${name.en} started following you.`, ar: `وصلتك متابعة من ${name.ar}` },
  };
}

/** A like or a follow notifies once, however often it is undone and repeated. */
export function notifySocialEvent(
  context: StorageContext,
  { action, actorId, recipientId, target }: SocialEvent,
): void {
  if (actorId === recipientId) {
    return;
  }
  const { displayName } = getUser(context.database, actorId);
  sendNotification(context, {
    userId: recipientId,
    actorId,
    kind: 'social',
    target,
    title: TITLES[action],
    body: createBodies(displayName === '' ? UNNAMED_ACTOR : { en: displayName, ar: displayName })[action],
    deduplicationKey: action === 'comment' ? undefined : `${action}:${target}`,
  });
}
