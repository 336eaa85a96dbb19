import type { LocalizedText } from '#text/localized-text.js';

const MAX_SENTENCE_COUNT = 80;
const MAX_SENTENCE_LENGTH = 600;
const SENTENCE_BOUNDARY_PATTERN =
  /\n+|(?<=[.!?؟])(?<!\b(?:approx|e\.g|i\.e|no|vs|fl|min|max)\.)\s+(?![a-z])|(?<=[a-z]{3} ?\.)(?=[A-Z][a-z])/;
// A shop's advertisement for itself or for another product, or a rhetorical question.
const PROMOTION_PATTERN =
  /^(?:shop|visit|follow us|click|check out|(?:shown|pictured|paired|styled) (?:here )?with)\b|\byou can (?:purchase|buy) products\b|\?$/i;
// Two or more rows of three or more cells, as the importer writes them.
const TABLE_PATTERN = /(?:^[^|\n]*(?:\|[^|\n]*){2,}$\n?){2,}/gm;

// Applied in order, so that a label and its value read "Label: value" on one line.
const LAYOUT_REPLACEMENTS: [RegExp, string][] = [
  [/^[ \t]*[-*•] /gm, ''],
  [/^\[([^\]\n]{1,40})\]: ?/gm, '$1: '],
  [/^([^|\n]{1,40}) \| (?=[^|\n]+$)/gm, '$1: '],
  [/^([^:.\n]{1,40}:)\n+(?=[^:\n]+$)/gm, '$1 '],
];

/** Gives each cell its column's heading, so that a row reads "Chest: S 36, M 39" by itself. */
function flattenTable(table: string): string {
  const [headings = [], ...rows] = table
    .trim()
    .split('\n')
    .map((row) => row.split(' | '));
  return rows
    .map(([label, ...cells]) => {
      const headedCells = cells.map((cell, index) => `${headings[index + 1] ?? ''} ${cell}`);
      return `${label ?? ''}: ${headedCells.join(', ')}\n`;
    })
    .join('');
}

function splitSentences(text: string): string[] {
  return LAYOUT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(TABLE_PATTERN, flattenTable),
  )
    .split(SENTENCE_BOUNDARY_PATTERN, MAX_SENTENCE_COUNT)
    .map((sentence) => sentence.trim().slice(0, MAX_SENTENCE_LENGTH))
    .filter((sentence) => sentence !== '');
}

/** Descriptions with equal sentence counts are aligned as translations, so a term can match in either language. */
export function listSentences(description: LocalizedText): LocalizedText[] {
  const englishSentences = splitSentences(description.en);
  const arabicSentences = splitSentences(description.ar);
  const sentences =
    englishSentences.length === arabicSentences.length
      ? englishSentences.map((en, index) => ({ en, ar: arabicSentences[index] ?? '' }))
      : [...englishSentences.map((en) => ({ en, ar: '' })), ...arabicSentences.map((ar) => ({ en: '', ar }))];
  return sentences.filter(({ en }) => !PROMOTION_PATTERN.test(en));
}
