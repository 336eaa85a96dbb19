import { expect, it } from 'vitest';
import { mergeFields, mergeValues } from '#merging/merge-values.js';

const base = { title: { en: 'Shirt', ar: 'قميص' } };
const withTitle = (title: object) => ({ title: { ...base.title, ...title } });

it('keeps edits to different members', () => {
  const merge = mergeValues({
    base,
    submitted: withTitle({ en: 'Top' }),
    stored: withTitle({ ar: 'بلوزة' }),
  });

  expect(merge).toEqual({ value: { title: { en: 'Top', ar: 'بلوزة' } }, conflicts: [] });
});

it('reports both values of a member that both sides changed', () => {
  const merge = mergeValues({ base, submitted: withTitle({ en: 'Top' }), stored: withTitle({ en: 'Tee' }) });

  expect(merge.conflicts).toEqual([
    { path: 'title.en', basePath: 'title.en', submittedValue: 'Top', storedValue: 'Tee' },
  ]);
});

it('accepts a change that is already stored', () => {
  const stored = withTitle({ en: 'Top', ar: 'بلوزة' });

  expect(mergeValues({ base, submitted: withTitle({ en: 'Top' }), stored })).toEqual({
    value: stored,
    conflicts: [],
  });
});

it('removes a member that one side removed', () => {
  const merge = mergeValues<object>({
    base: { size: 'M', fit: 'Slim' },
    submitted: { size: 'M' },
    stored: { size: 'L', fit: 'Slim' },
  });

  expect(merge).toStrictEqual({ value: { size: 'L' }, conflicts: [] });
});

it('writes a field that base leaves out', () => {
  expect(mergeFields({ floor: '2', city: 'Tyre' }, { floor: '3' }, { city: 'Sidon' })).toEqual({
    value: { floor: '3', city: 'Tyre' },
    conflicts: [],
  });
});
