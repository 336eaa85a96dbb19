import { separateWords } from '#text/words.js';

// A shorter prefix matches unrelated titles, and is slow to look up.
const MIN_PREFIX_LENGTH = 3;
const FIRST_PART_LENGTHS = [1, 2, 3];
const ARTICLE = 'ال';

/** Lists word with and without the Arabic article, and split after a short first part: "t shirt" for `tshirt`. */
function listSpellings(word: string): string[] {
  const hasLongRest = (startLength: number): boolean => word.length - startLength >= MIN_PREFIX_LENGTH;
  const hasArticle = word.startsWith(ARTICLE) && hasLongRest(ARTICLE.length);
  return [
    word,
    ARTICLE + word,
    ...(hasArticle ? [word.slice(ARTICLE.length)] : []),
    ...FIRST_PART_LENGTHS.filter(hasLongRest).map(
      (length) => `${word.slice(0, length)} ${word.slice(length)}`,
    ),
  ];
}

/** Returns an FTS5 query that needs every word of text. Each spelling is quoted, so FTS5 reads no operators in it. */
export function buildTitleQuery(text: string): string {
  const conditions = text
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(separateWords)
    .filter(Boolean)
    .map((word) => listSpellings(word).map((spelling) => `"${spelling}"*`))
    .map((prefixQueries) => `(${prefixQueries.join(' OR ')})`);
  return conditions.join(' AND ') || '""';
}
