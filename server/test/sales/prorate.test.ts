import fc from 'fast-check';
import { expect, it } from 'vitest';
import { prorateCents } from '#api/sales/totals/prorate.js';

it.each([
  [100, [1, 1, 1], [34, 33, 33]],
  [500, [250, 750], [125, 375]],
  [10, [1, 2, 4], [1, 3, 6]],
  [1, [0, 5, 5], [0, 1, 0]],
  [0, [3, 4], [0, 0]],
])('divides %d cents by the weights %j into %j', (amountCents, weights, expectedShares) => {
  expect(prorateCents(amountCents, weights)).toEqual(expectedShares);
});

it('returns shares that sum to the amount', () => {
  const centsArbitrary = fc.integer({ min: 1, max: 100_000_000_000 });

  fc.assert(
    fc.property(centsArbitrary, fc.array(centsArbitrary, { minLength: 1 }), (amountCents, weights) => {
      expect(prorateCents(amountCents, weights).reduce((sum, share) => sum + share)).toBe(amountCents);
    }),
  );
});

it('refuses weights that sum to 0', () => {
  expect(() => prorateCents(100, [0, 0])).toThrow('weights must have a positive sum, received 0');
});
