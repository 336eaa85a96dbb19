import type Sqlite from 'better-sqlite3';
import { foldText, separateWords } from '#text/words.js';

// A compound name is written with or without this space: عبد الله, أبو علي, نور الدين.
const COMPOUND_NAME_SPACE_PATTERN = /(?<=عبد|ابو) | (?=ال)/g;

/** Returns a function that tests whether text contains every word of query, however either is spelt. */
function createWordMatcher(): (text: string | null, query: string) => number {
  // A statement passes the same query for every row.
  let lastQuery = '';
  let queryWords: string[] = [];
  return (text, query) => {
    if (query !== lastQuery) {
      lastQuery = query;
      queryWords = foldText(query).split(/\s+/);
    }
    const foldedText = foldText(text ?? '').replace(COMPOUND_NAME_SPACE_PATTERN, '');
    return Number(queryWords.every((word) => foldedText.includes(word)));
  };
}

/** SQLite's own lower() and LIKE fold only ASCII letters. A migration calls separate_words. */
export function defineTextFunctions(connection: Sqlite.Database): void {
  connection.function('contains_words', { deterministic: true }, createWordMatcher());
  connection.function('separate_words', { deterministic: true }, separateWords);
}
