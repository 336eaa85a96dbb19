import { expect, it } from 'vitest';
import { collapseLineBreaks } from '../src/text';

it('keeps lines and paragraphs', () => {
  expect(collapseLineBreaks('a\nb\n\nc')).toBe('a\nb\n\nc');
});

it.each(['\n', '\r\n', '\r', ' \n', '\u2028'])('collapses 480 of %j into one blank line', (lineBreak) => {
  expect(collapseLineBreaks(`a${lineBreak.repeat(480)}b`)).toBe('a\n\nb');
});

it('fits 250 one-letter lines into 20, and drops no letter', () => {
  const text = collapseLineBreaks('a\n'.repeat(250));

  expect(text.split('\n')).toHaveLength(20);
  expect(text.match(/a/g)).toHaveLength(250);
});

it('joins every line for a maxLineCount of 1', () => {
  expect(collapseLineBreaks('a\n\n\nb', 1)).toBe('a b');
});
