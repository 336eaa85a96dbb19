import { expect, it } from 'vitest';
import { Database } from '#database/database.js';
import { buildContainsWordsSql, getWordParameters } from '#database/text-functions.js';

const database = new Database(':memory:');

it.each([
  ['Rana Haddad', 'hadd RANA', true],
  ['Rana Haddad', 'rana khoury', false],
  ['Rana Haddad', 'r_na %', false],
  ['Helene', 'Hélène', true],
  ['Hélène', 'helene', true],
  ['Hélène', 'rana', false],
  ['عبد الله', 'عبدالله', true],
])('tests whether %s contains the words %s: %s', (name, query, expected) => {
  const row = database.findRow(`SELECT 1 WHERE ${buildContainsWordsSql('@name', query)}`, {
    name,
    ...getWordParameters(query),
  });

  expect(row !== undefined).toBe(expected);
});
