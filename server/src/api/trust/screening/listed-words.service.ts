import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import { deleteListedWord, getListedWords, insertListedWord } from './listed-words.repository.js';
import { type ListedWordsChange, MAX_LISTED_WORD_COUNT } from './screening.schema.js';

export function changeListedWords(database: Database, { added, removed }: ListedWordsChange): string[] {
  return database.runTransaction(() => {
    removed.forEach((text) => deleteListedWord(database, text));
    added.forEach((text) => insertListedWord(database, text));
    const words = getListedWords(database);
    if (words.length > MAX_LISTED_WORD_COUNT) {
      throw createValidationError('added', `would take the list past ${MAX_LISTED_WORD_COUNT} entries`);
    }
    return words;
  });
}
