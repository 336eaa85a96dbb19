import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeLists } from '#merging/merge-lists.js';

/** Each letter is an item. */
function mergeLetters(base: string, submitted: string, stored: string) {
  const lists = { base: base.split(''), submitted: submitted.split(''), stored: stored.split('') };
  const { value, conflicts } = mergeLists(lists, 'list', (letter) => [letter]);
  return { letters: value.join(''), conflictPaths: conflicts.map(({ path }) => path) };
}

/** Each member of an object is an item, identified by its name. */
function mergeEntries(base: object, submitted: object, stored: object) {
  const listItems = (members: object) => Object.entries(members).map(([name, value]) => ({ name, value }));
  const lists = { base: listItems(base), submitted: listItems(submitted), stored: listItems(stored) };
  return mergeLists(lists, 'list', ({ name }) => [name]);
}

const lettersArbitrary = fc.shuffledSubarray('abcdef'.split('')).map((letters) => letters.join(''));

it.each([
  ['two additions', 'ab', 'aby', 'abx', 'abxy'],
  ['two removals', 'abc', 'bc', 'ab', 'b'],
  ['a move and an addition', 'ab', 'ba', 'abx', 'bax'],
  ['an addition and a move', 'ab', 'aby', 'ba', 'bay'],
  ['a new first item and an addition', 'ab', 'yab', 'abx', 'yabx'],
  ['replacements of different items', 'abc', 'ayc', 'xbc', 'yxc'],
  ['additions to an empty list', '', 'y', 'x', 'xy'],
])('merges %s', (_name, base, submitted, stored, letters) => {
  expect(mergeLetters(base, submitted, stored)).toEqual({ letters, conflictPaths: [] });
});

it.each([
  ['two different moves', 'abc', 'bac', 'cab'],
  ['two new first items', 'ab', 'yab', 'xab'],
  ['two replacements of one item', 'ab', 'ay', 'ax'],
])('reports %s on the whole list', (_name, base, submitted, stored) => {
  expect(mergeLetters(base, submitted, stored).conflictPaths).toEqual(['list']);
});

it('returns the only side that changed, or the change that both made', () => {
  fc.assert(
    fc.property(lettersArbitrary, lettersArbitrary, (base, letters) => {
      expect(mergeLetters(base, letters, base)).toEqual({ letters, conflictPaths: [] });
      expect(mergeLetters(base, base, letters)).toEqual({ letters, conflictPaths: [] });
      expect(mergeLetters(base, letters, letters)).toEqual({ letters, conflictPaths: [] });
    }),
    { numRuns: 1000 },
  );
});

it('applies an edit to its item after the other side removed an earlier one', () => {
  expect(mergeEntries({ a: 1, b: 1 }, { a: 1, b: 2 }, { b: 1 })).toEqual({
    value: [{ name: 'b', value: 2 }],
    conflicts: [],
  });
});

it("names a conflicting field by its item's index in each list", () => {
  expect(mergeEntries({ a: 1, b: 1 }, { b: 2 }, { a: 1, b: 3 }).conflicts).toEqual([
    { path: 'list.0.value', basePath: 'list.1.value', submittedValue: 2, storedValue: 3 },
  ]);
});

it("reports an edit of a removed item, with the other side's additions in both lists", () => {
  const addedItem = { name: 'x', value: 1 };

  expect(mergeEntries({ a: 1 }, { a: 2 }, { x: 1 }).conflicts).toMatchObject([
    { path: 'list', submittedValue: [addedItem, { name: 'a', value: 2 }], storedValue: [addedItem] },
  ]);
});
