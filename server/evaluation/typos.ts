import { hash } from 'node:crypto';
import { splitWords } from '#text/words.js';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const MISSPELLABLE_WORD_PATTERN = /^[a-z]{5,}$/;
const MIN_TITLE_COUNT = 20;

/** Each edit changes the start of rest, the part of a word from the position of the typo. */
const EDITS: Record<string, (rest: string, letter: string) => string> = {
  deletion: (rest) => rest.slice(1),
  insertion: (rest, letter) => letter + rest,
  substitution: (rest, letter) => letter + rest.slice(1),
  transposition: (rest) => rest.charAt(1) + rest.charAt(0) + rest.slice(2),
};

export interface TypoCase {
  query: string;
  misspeltQueries: string[];
}

/** Makes one typo of each kind. A hash selects the position and the letter, so every run has the same cases. */
function misspellWord(word: string, seed: string): string[] {
  return Object.entries(EDITS).map(([kind, applyEdit]) => {
    const digest = hash('md5', `${seed} ${word} ${kind}`, 'buffer');
    const position = digest.readUInt16BE(0) % (word.length + Number(kind === 'insertion'));
    const letter = LETTERS.charAt(digest.readUInt16BE(2) % LETTERS.length);
    return word.slice(0, position) + applyEdit(word.slice(position), letter);
  });
}

/** Misspells one word of query at a time. An edit that gives one of catalogWords is a valid query, and is left out. */
export function createTypoCase(query: string, catalogWords: Set<string>): TypoCase {
  const words = splitWords(query);
  const misspeltQueries = words.flatMap((word, wordIndex) =>
    (MISSPELLABLE_WORD_PATTERN.test(word) ? misspellWord(word, query) : [])
      .filter((typo) => typo !== word && !catalogWords.has(typo) && catalogWords.has(word))
      .map((typo) => words.with(wordIndex, typo).join(' ')),
  );
  return { query: words.join(' '), misspeltQueries };
}

export function listFrequentWords(titles: string[]): string[] {
  const titleCountsByWord = new Map<string, number>();
  for (const word of titles.flatMap((title) => [...new Set(splitWords(title))])) {
    titleCountsByWord.set(word, (titleCountsByWord.get(word) ?? 0) + 1);
  }
  return [...titleCountsByWord].filter(([, count]) => count >= MIN_TITLE_COUNT).map(([word]) => word);
}
