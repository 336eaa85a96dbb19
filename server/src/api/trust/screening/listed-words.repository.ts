import type { Database } from '#database/database.js';

export function getListedWords(database: Database): string[] {
  return database
    .listRows<{ text: string }>('SELECT text FROM listed_words ORDER BY text')
    .map(({ text }) => text);
}

export function insertListedWord(database: Database, text: string): void {
  database.runStatement('INSERT INTO listed_words VALUES (@text) ON CONFLICT DO NOTHING', { text });
}

export function deleteListedWord(database: Database, text: string): void {
  database.runStatement('DELETE FROM listed_words WHERE text = @text', { text });
}
