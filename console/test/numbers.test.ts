import { describe, expect, it } from 'vitest';
import { parseDecimal } from '../src/domain/numbers';

describe('parseDecimal', () => {
  it.each([
    ['19,99', 19.99],
    ['89,500', 89_500],
    ['1,299.5', 1299.5],
    ['٨٩٬٥٠٠', 89_500],
    ['٣٫٥', 3.5],
  ])('reads %s as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['.', '-1', '0,500', '1,2,3', '12 kg'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeUndefined();
  });
});
