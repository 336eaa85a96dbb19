import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateText } from '#bidi.js';
import type { LocalizedText } from '#text/localized-text.js';

export type SocialAction = 'like' | 'comment' | 'answer' | 'follow';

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
  const isolatedName = isolateText(displayName);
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

/** actorName is empty if the actor has no public name. */
export function createSocialMessage(action: SocialAction, actorName: string): NotificationContent {
  return { title: TITLES[action], body: createBodies(formatActorName(actorName))[action] };
}
