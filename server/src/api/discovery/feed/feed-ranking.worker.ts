import { hash } from 'node:crypto';
import type { Database } from '#database/database.js';
import { calculateAffinities } from './affinities.js';
import { selectDiverseIds } from './diversification.js';
import {
  type FeedCandidate,
  listFeedCandidates,
  listNewestProductIds,
  listPopularProductIds,
  listShuffledProducts,
  SHUFFLE_KEY_COUNT,
} from './feed.repository.js';
import { MAX_RANKED_COUNT } from './feed.schema.js';
import { listInterestSignals } from './interests.repository.js';

const CANDIDATE_COUNTS = { popular: 40, newest: 20, sampled: 100, perInterest: 15 };
const MAX_INTEREST_COUNT = 5;
// Stock and an image each outweigh all the other terms and the repetition penalty together.
const SCORE_WEIGHTS = { inStock: 40, hasImage: 20, category: 2, store: 2, popularity: 1.5, newness: 0.5 };

interface FeedVisit {
  /** undefined for a guest. */
  userId: string | undefined;
  date: string;
}

interface RankingInputs {
  /** Fixes the random choices for one shopper and day, so that a refresh does not reorder the feed. */
  seed: string;
  categoryAffinities: Map<string, number>;
  storeAffinities: Map<number, number>;
  popularIds: number[];
  newestIds: number[];
}

/** Returns a number from 0 to 1 that depends only on seed. */
function hashToFraction(seed: string): number {
  return Number.parseInt(hash('sha256', seed).slice(0, 8), 16) / 2 ** 32;
}

/** Returns 1 for the first of rankedIds, falling towards 0 for the last, and 0 for an absent id. */
function getRankScore(rankedIds: number[], id: number): number {
  const index = rankedIds.indexOf(id);
  return index === -1 ? 0 : 1 - index / rankedIds.length;
}

/** Reads the shuffled order from a random key, wrapping around at its end. */
function sampleProductIds(database: Database, seed: string): number[] {
  const afterShuffleKey = Math.floor(hashToFraction(seed) * SHUFFLE_KEY_COUNT);
  const products = listShuffledProducts(
    database,
    { afterShuffleKey, rankedIds: [] },
    CANDIDATE_COUNTS.sampled,
  );
  const missingCount = CANDIDATE_COUNTS.sampled - products.length;
  products.push(...listShuffledProducts(database, { afterShuffleKey: 0, rankedIds: [] }, missingCount));
  return products.map((product) => product.id);
}

function collectCandidates(database: Database, inputs: RankingInputs): FeedCandidate[] {
  const interests = [
    ...[...inputs.categoryAffinities.keys()]
      .slice(0, MAX_INTEREST_COUNT)
      .map((categoryId) => ({ categoryId })),
    ...[...inputs.storeAffinities.keys()].slice(0, MAX_INTEREST_COUNT).map((storeId) => ({ storeId })),
  ];
  return listFeedCandidates(database, [
    ...inputs.popularIds,
    ...inputs.newestIds,
    ...sampleProductIds(database, inputs.seed),
    ...interests.flatMap((interest) =>
      listNewestProductIds(database, interest, CANDIDATE_COUNTS.perInterest),
    ),
  ]);
}

function scoreCandidate(candidate: FeedCandidate, inputs: RankingInputs): number {
  return (
    SCORE_WEIGHTS.inStock * candidate.inStock +
    SCORE_WEIGHTS.hasImage * candidate.hasImage +
    SCORE_WEIGHTS.category * (inputs.categoryAffinities.get(candidate.categoryId) ?? 0) +
    SCORE_WEIGHTS.store * (inputs.storeAffinities.get(candidate.storeId) ?? 0) +
    SCORE_WEIGHTS.popularity * getRankScore(inputs.popularIds, candidate.id) +
    SCORE_WEIGHTS.newness * getRankScore(inputs.newestIds, candidate.id) +
    hashToFraction(`${inputs.seed}:${candidate.id}`)
  );
}

function rankProducts(database: Database, { userId, date }: FeedVisit): number[] {
  const signals = userId === undefined ? [] : listInterestSignals(database, userId);
  const inputs: RankingInputs = {
    seed: `${date}:${userId ?? ''}`,
    categoryAffinities: calculateAffinities(signals, (signal) => signal.categoryId),
    storeAffinities: calculateAffinities(signals, (signal) => signal.storeId),
    popularIds: listPopularProductIds(database, CANDIDATE_COUNTS.popular),
    newestIds: listNewestProductIds(database, {}, CANDIDATE_COUNTS.newest),
  };
  const candidates = collectCandidates(database, inputs).map((candidate) => ({
    id: candidate.id,
    storeId: candidate.storeId,
    categoryId: candidate.categoryId,
    score: scoreCandidate(candidate, inputs),
  }));
  return selectDiverseIds(candidates, MAX_RANKED_COUNT);
}

/** Returns the ids of the products that open the feed, best first. It reads about a thousand scattered rows. */
export function rankFeedProducts(database: Database, visit: FeedVisit): number[] {
  return database.runReadTransaction(() => rankProducts(database, visit));
}
