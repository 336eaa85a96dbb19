import { listChartSizes, recommendSize } from '../../src/domain/sizeRecommendation';

function createSizes(
  ...rows: { size: string; colour?: string; stock?: number; chestCm?: number; waistCm?: number }[]
) {
  return listChartSizes({
    variants: rows.map(({ size, colour = 'Blue', stock = 1 }, index) => ({
      id: String(index),
      options: { size, colour },
      stock,
    })),
    sizeChart: rows.map(({ chestCm, waistCm }, index) => ({ variantId: String(index), chestCm, waistCm })),
  });
}

function createBody(chestCm: number | null, waistCm: number | null) {
  return { chestCm, waistCm, hipsCm: null, footCm: null };
}

const MEDIUM = { size: 'M', chestCm: 96, waistCm: 80 };
const LARGE = { size: 'L', chestCm: 102, waistCm: 88 };

it.each([
  [98, 82, 2, 'high'],
  [96.1, 83.9, 2, 'high'],
  [98, 82.2, 2.1, 'medium'],
  [101, 85, 5, 'medium'],
  [101, 85.2, 5.1, 'low'],
])('scores chest %d and waist %d against M as %d, %s confidence', (chestCm, waistCm, scoreCm, confidence) => {
  expect(recommendSize(createBody(chestCm, waistCm), createSizes(MEDIUM))).toMatchObject({
    scoreCm,
    confidence,
  });
});

it('gives a tie to the larger size', () => {
  expect(recommendSize(createBody(99, 84), createSizes(MEDIUM, LARGE)).size.label).toBe('L');
});

it('recommends nothing from one shared measurement', () => {
  expect(recommendSize(createBody(96, null), createSizes(MEDIUM, LARGE))).toBeUndefined();
});

it('treats the colours of a size as one size, in stock if any colour is', () => {
  expect(createSizes({ ...MEDIUM, colour: 'Red', stock: 0 }, MEDIUM)).toMatchObject([
    { label: 'M', isInStock: true },
  ]);
});
