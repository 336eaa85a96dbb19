const BASIS_POINTS_PER_PERCENT = 100;

/** Rounds half up. percent has at most two decimal places. */
export function calculatePercentCents(amountCents: number, percent: number): number {
  const basisPoints = Math.round(percent * BASIS_POINTS_PER_PERCENT);
  return Math.round((amountCents * basisPoints) / (100 * BASIS_POINTS_PER_PERCENT));
}

/**
 * Divides amountCents in proportion to weights, by the largest remainder method, so the shares sum to
 * amountCents. A tie goes to the earlier weight. All the numbers are non-negative integers.
 */
export function prorateCents(amountCents: number, weights: number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (totalWeight <= 0) {
    throw new Error(`weights must have a positive sum, received ${totalWeight}`);
  }
  const shares = weights.map((weight) => {
    // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
    const numerator = BigInt(amountCents) * BigInt(weight);
    return {
      cents: Number(numerator / BigInt(totalWeight)),
      remainder: Number(numerator % BigInt(totalWeight)),
    };
  });
  const unassignedCents = amountCents - shares.reduce((sum, share) => sum + share.cents, 0);
  const sharesByRemainder = shares.toSorted((first, second) => second.remainder - first.remainder);
  for (const share of sharesByRemainder.slice(0, unassignedCents)) {
    share.cents += 1;
  }
  return shares.map((share) => share.cents);
}
