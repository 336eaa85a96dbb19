import { listOptionGroups, selectVariant } from '../../src/domain/variants';

const VARIANTS = [
  { id: '1', options: { size: 'M', colour: 'Red' }, stock: 1 },
  { id: '2', options: { size: 'L', colour: 'Red' }, stock: 1 },
  { id: '3', options: { size: 'L', colour: 'Blue' }, stock: 1 },
];

it('needs no selection for a product with one variant', () => {
  expect(selectVariant(VARIANTS.slice(0, 1), []).variant.id).toBe('1');
});

it('selects no variant while two match', () => {
  expect(selectVariant(VARIANTS, [['size', 'L']])).toMatchObject({
    variant: undefined,
    missingOptionName: 'colour',
  });
});

it('keeps an earlier choice that still exists', () => {
  expect(selectVariant(VARIANTS, Object.entries({ colour: 'Blue', size: 'L' })).variant.id).toBe('3');
});

it('drops an earlier choice that no variant combines with the new one, and selects no other', () => {
  expect(selectVariant(VARIANTS, Object.entries({ colour: 'Blue', size: 'M' }))).toMatchObject({
    options: { colour: 'Blue' },
    droppedOptions: { size: 'M' },
    variant: undefined,
  });
});

it('does not replace a withdrawn size with the only one left', () => {
  expect(selectVariant(VARIANTS.slice(2), [['size', 'M']]).missingOptionName).toBe('size');
});

it('offers an empty value for a variant that lacks an option', () => {
  const variants = [{ options: {} }, { options: { material: 'Steel' } }];

  expect(listOptionGroups(variants)).toEqual([{ name: 'material', values: ['', 'Steel'] }]);
});
