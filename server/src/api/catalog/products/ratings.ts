const RANKS_PER_TENTH = 1_000_000;

/** ratingRank is the average rating in tenths, times RANKS_PER_TENTH, plus the number of reviews. */
export function decodeRatingRank(ratingRank: number): { ratingAverage: number | null; reviewCount: number } {
  return {
    ratingAverage: ratingRank === 0 ? null : Math.floor(ratingRank / RANKS_PER_TENTH) / 10,
    reviewCount: ratingRank % RANKS_PER_TENTH,
  };
}
