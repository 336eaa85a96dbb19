import type { FeedCandidate } from './feed.repository.js';

// About one screen of product cards.
const WINDOW_LENGTH = 6;
const REPETITION_PENALTY = 0.6;

interface ScoredCandidate extends Pick<FeedCandidate, 'id' | 'storeId' | 'categoryId'> {
  score: number;
}

function countRepetitions(candidate: ScoredCandidate, recentCandidates: ScoredCandidate[]): number {
  let repetitionCount = 0;
  for (const { storeId, categoryId } of recentCandidates) {
    repetitionCount += Number(storeId === candidate.storeId) + Number(categoryId === candidate.categoryId);
  }
  return repetitionCount;
}

/** candidates are sorted by descending score, so the search ends at the first whose score is at most the best so far. */
function findBestIndex(candidates: ScoredCandidate[], recentCandidates: ScoredCandidate[]): number {
  let best = { index: 0, score: -Infinity };
  for (const [index, candidate] of candidates.entries()) {
    if (candidate.score <= best.score) {
      break;
    }
    const score = candidate.score - REPETITION_PENALTY * countRepetitions(candidate, recentCandidates);
    if (score > best.score) {
      best = { index, score };
    }
  }
  return best.index;
}

/** Selects greedily by score, with a penalty for each recent selection from the same store or category. */
export function selectDiverseIds(candidates: ScoredCandidate[], limit: number): number[] {
  const remaining = candidates.toSorted((first, second) => second.score - first.score);
  const selected: ScoredCandidate[] = [];
  while (selected.length < limit && remaining.length > 0) {
    selected.push(...remaining.splice(findBestIndex(remaining, selected.slice(-WINDOW_LENGTH)), 1));
  }
  return selected.map((candidate) => candidate.id);
}
