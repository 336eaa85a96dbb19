import { describe, expect, it } from 'vitest';
import { parseDecimal } from '#numbers.js';

describe('parseDecimal', () => {
  it.each([
    ['19,99', 19.99],
    ['89,500', 89_500],
    ['1,299.50', 1299.5],
    ['1.299,50', 1299.5],
    ['1 299,5', 1299.5],
    ['.5', 0.5],
    ['-3', -3],
    ['1.2E+02', 120],
    ['١٩٫٩٩', 19.99],
  ])('reads %s as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', '.', 'ten', '0,454', '1,2,3', '1.2.3', '0x10'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeUndefined();
  });
});
