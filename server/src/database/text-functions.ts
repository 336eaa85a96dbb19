import type Sqlite from 'better-sqlite3';
import { foldText, separateWords } from '#text/words.js';

// A compound name is written with or without this space: عبد الله, أبو علي, نور الدين.
const COMPOUND_NAME_SPACE_PATTERN = /(?<=عبد|ابو) | (?=ال)/g;

function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/);
}

/** Returns a function that tests whether text contains every word of query, however either is spelt. */
function createWordMatcher(): (text: string | null, query: string) => number {
  // A statement passes the same query for every row.
  let lastQuery = '';
  let queryWords: string[] = [];
  return (text, query) => {
    if (query !== lastQuery) {
      lastQuery = query;
      queryWords = splitQuery(query);
    }
    const foldedText = foldText(text ?? '').replace(COMPOUND_NAME_SPACE_PATTERN, '');
    return Number(queryWords.every((word) => foldedText.includes(word)));
  };
}

/**
 * `contains_words(columnSql, @q)` for a large table, with the parameters of getWordParameters(query).
 * LIKE rejects most ASCII text first, because each call from SQLite into JavaScript costs several times as much.
 */
export function buildContainsWordsSql(columnSql: string, query: string): string {
  const likeSql = splitQuery(query)
    .map((_word, index) => `${columnSql} LIKE @wordPattern${index}`)
    .join(' AND ');
  return `(${likeSql} OR octet_length(${columnSql}) > length(${columnSql})) AND contains_words(${columnSql}, @q)`;
}

export function getWordParameters(query: string): object {
  const patterns = splitQuery(query).map((word, index) => [`wordPattern${index}`, `%${word}%`] as const);
  return { q: query, ...Object.fromEntries(patterns) };
}

/** SQLite's own lower() and LIKE fold only ASCII letters. A migration calls separate_words. */
export function defineTextFunctions(connection: Sqlite.Database): void {
  connection.function('contains_words', { deterministic: true }, createWordMatcher());
  connection.function('separate_words', { deterministic: true }, separateWords);
}
