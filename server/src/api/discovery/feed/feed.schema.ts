import { z } from 'zod';
import { decodeCursor, encodeCursor } from '#database/pages.js';
import { pageQuerySchema } from '#http/pagination.js';

export const MAX_RANKED_COUNT = 100;

/** The feed is rankedIds, followed by every other product in shuffle key order. */
export interface FeedCursor {
  /** The index in rankedIds of the next product. */
  rankedOffset: number;
  afterShuffleKey: number;
  /** Ranked once, on the first page, so that later views and saves cannot reorder a feed that is being scrolled. */
  rankedIds: number[];
}

const CURSOR_PATTERN = new RegExp(`^\\d{1,15}(_\\d{1,15}){1,${MAX_RANKED_COUNT + 1}}$`);

export function encodeFeedCursor({ rankedOffset, afterShuffleKey, rankedIds }: FeedCursor): string {
  return encodeCursor([rankedOffset, afterShuffleKey, ...rankedIds]);
}

function decodeFeedCursor(cursor: string): FeedCursor {
  const [rankedOffset = 0, afterShuffleKey = 0, ...rankedIds] = decodeCursor(cursor);
  return { rankedOffset, afterShuffleKey, rankedIds };
}

export const feedQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, 'must be the nextCursor of an earlier page')
    .transform(decodeFeedCursor)
    .optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;
