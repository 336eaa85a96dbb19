import { expect, it } from 'vitest';
import { parsePastedSizeTable } from '../src/domain/pastedSizeTable';

it.each([
  ['sizes down the side', 'Size\tWaist\tChest\r\nM\t80\t96,5\r\n'],
  ['sizes across the top', 'Guide\n\tM\nالصدر\t٩٦٫٥\nالخصر\t٨٠'],
  ['ranges', 'Taille\tTour de poitrine\tTour de taille\nM\t95–98 cm\t78-82'],
  ['inches', 'Size\tChest (in)\tWaist\nM\t38\t31.5"'],
])('reads %s', (_name, text) => {
  expect(parsePastedSizeTable(text)).toEqual([
    { size: 'M', chestCm: 96.5, waistCm: 80, hipsCm: null, footCm: null },
  ]);
});

it.each([
  ['M\t96\t80', 'with their headers'],
  ['Size\tChest\nM\twide', '“wide”, of size M'],
])('explains why it cannot read %j', (text, expectedCause) => {
  expect(parsePastedSizeTable(text)).toContain(expectedCause);
});
