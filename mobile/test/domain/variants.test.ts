import { findSelectedVariant, listOptionGroups, mergeSelection } from '../../src/domain/variants';

const VARIANTS = [
  { id: '1', options: { size: 'M', colour: 'Red' }, stock: 1 },
  { id: '2', options: { size: 'L', colour: 'Red' }, stock: 1 },
  { id: '3', options: { size: 'L', colour: 'Blue' }, stock: 1 },
];

it('needs no selection for a product with one variant', () => {
  expect(findSelectedVariant(VARIANTS.slice(0, 1), {}).id).toBe('1');
});

it('selects no variant while two match', () => {
  expect(findSelectedVariant(VARIANTS, { size: 'L' })).toBeUndefined();
});

it('keeps an earlier choice that still exists', () => {
  expect(mergeSelection(VARIANTS, { size: 'L', colour: 'Red' }, { colour: 'Blue' })).toEqual({
    size: 'L',
    colour: 'Blue',
  });
});

it('drops an earlier choice that no variant combines with the new one', () => {
  expect(mergeSelection(VARIANTS, { size: 'M', colour: 'Red' }, { colour: 'Blue' })).toEqual({
    colour: 'Blue',
  });
});

it('offers an empty value for a variant that lacks an option', () => {
  const variants = [{ options: {} }, { options: { material: 'Steel' } }];

  expect(listOptionGroups(variants)).toEqual([{ name: 'material', values: ['', 'Steel'] }]);
});
