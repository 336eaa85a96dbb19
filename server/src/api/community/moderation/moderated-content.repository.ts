import type { ContentKey, ContentKind } from '#api/trust/cases/moderation-case.js';
import type { Database } from '#database/database.js';
import type { ModerationCase } from './moderation.schema.js';

export interface ModeratedContent extends Pick<
  ModerationCase,
  'text' | 'contextText' | 'photoUrl' | 'isHidden'
> {
  authorId: string;
  productId: number | null;
  /** The path of the screen on which the author sees the content. */
  target: string;
}

const SELECT_SQL_BY_KIND: Record<ContentKind, string> = {
  post: `
    SELECT author_id AS authorId, caption AS text, '' AS contextText, photo_url AS photoUrl, product_id AS productId,
      hidden AS isHidden, 'posts/' || id AS target
    FROM posts WHERE id = @contentId`,
  comment: `
    SELECT comments.author_id AS authorId, text, caption AS contextText, photo_url AS photoUrl, product_id AS productId,
      comments.hidden AS isHidden, 'posts/' || post_id AS target
    FROM comments JOIN posts ON posts.id = post_id WHERE comments.id = @contentId`,
  review: `
    SELECT author_id AS authorId, text, rating || ' of 5 stars' AS contextText, NULL AS photoUrl, product_id AS productId,
      hidden AS isHidden, 'products/' || product_id || '/reviews' AS target
    FROM reviews WHERE id = @contentId`,
  profile: `
    SELECT id AS authorId, display_name AS text, '' AS contextText, NULL AS photoUrl, NULL AS productId,
      is_name_hidden AS isHidden, 'profile' AS target
    FROM users WHERE id = @contentId`,
  answer: `
    SELECT answer.user_id AS authorId, answer.text, question.text AS contextText, NULL AS photoUrl,
      answer.product_id AS productId, 0 AS isHidden, 'products/' || answer.product_id AS target
    FROM ai_chat_messages AS answer JOIN ai_chat_messages AS question ON question.id = answer.id - 1
    WHERE answer.id = @contentId`,
};

export function findModeratedContent(
  database: Database,
  { kind, contentId }: ContentKey,
): ModeratedContent | undefined {
  const row = database.findRow<
    Omit<ModeratedContent, 'authorId' | 'isHidden'> & { authorId: number; isHidden: number }
  >(SELECT_SQL_BY_KIND[kind], { contentId });
  return row && { ...row, authorId: String(row.authorId), isHidden: row.isHidden === 1 };
}
