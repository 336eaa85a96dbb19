import { convertToLatinDigits } from '#numbers.js';

export const ONE_SIZE = 'ONE SIZE';

const LETTER_SIZES = [
  '4XS',
  '3XS',
  'XXS',
  'XS',
  'XS/S',
  'S',
  'S/M',
  'M',
  'M/L',
  'L',
  'L/XL',
  'XL',
  'XXL',
  '3XL',
  '4XL',
  '5XL',
];

// Applied in order, to a lower-case label without spaces.
const REPLACEMENTS: [RegExp, string][] = [
  [/^(o\/?s|onesize.*|freesize|tailleunique|tekbeden|مقاسواحد|قياسواحد)$/, 'one size'],
  [/(?<=x|extra)-/g, ''],
  [/extra/g, 'x'],
  [/small|صغير/g, 's'],
  [/medium|وسط|متوسط/g, 'm'],
  [/large|كبير/g, 'l'],
  [/(?<=^x*[sml])-(?=x*[sml]$)/, '/'],
  [/^2x(?=[sl]$)/, 'xx'],
  [/(?<=\d)(1\/2|½|,5)$/, '.5'],
  [/^([\d.]+)(eu|it|fr|de|uk|us)$/, '$2$1'],
  [/^(european|euro?|eu)(?=\d)/, ''],
  [/^(italian|it)(?=\d)/, 'it '],
  [/^(french|fr)(?=\d)/, 'fr '],
  [/^(german|de)(?=\d)/, 'de '],
  [/^(uk|us)(?=\d)/, '$1 '],
];

/** Stores spell one size in several ways: `2XL` and `XX-Large` are `XXL`, and `Italian 40` is `IT 40`. */
export function normalizeSizeLabel(label: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    convertToLatinDigits(label).toLowerCase().replace(/[\s|]/g, ''),
  )
    .replace(/^x{3,}(?=[sl]$)/, (letters) => `${letters.length}x`)
    .toUpperCase();
}

export function isLetterSize(label: string): boolean {
  return LETTER_SIZES.includes(normalizeSizeLabel(label));
}

const numericCollator = new Intl.Collator('en', { numeric: true });

/** Orders normalised labels: letter sizes from small to large, then numbers, then the rest. */
export function compareSizeLabels(first: string, second: string): number {
  const getRank = (label: string): number =>
    LETTER_SIZES.includes(label) ? LETTER_SIZES.indexOf(label) : LETTER_SIZES.length;
  return getRank(first) - getRank(second) || numericCollator.compare(first, second);
}

/** Returns them in display order. */
export function listCommonestSizes(countsBySize: Map<string, number>, maxCount: number): string[] {
  return [...countsBySize]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, maxCount)
    .map(([size]) => size)
    .sort(compareSizeLabels);
}
