import { expect, it } from 'vitest';
import { Database } from '#database/database.js';

function createFixture() {
  const database = new Database(':memory:');
  database.connection.exec(`
    CREATE VIRTUAL TABLE names USING fts5 (name);
    INSERT INTO names (names, rank) VALUES ('automerge', 0)`);
  const sql = 'INSERT INTO names VALUES (@name)';
  return {
    database,
    sql,
    deferName: (name: string) =>
      database.deferFullTextWrite({ tableName: 'names', sql, parameters: { name } }),
    listNames: () => database.connection.prepare('SELECT name FROM names').pluck().all(),
  };
}

it('runs a deferred write last in the outermost transaction', () => {
  const { database, sql, deferName, listNames } = createFixture();

  database.runTransaction(() => {
    database.runTransaction(() => deferName('deferred'));
    database.runStatement(sql, { name: 'direct' });
  });

  expect(listNames()).toEqual(['direct', 'deferred']);
});

it('drops a deferred write with its savepoint', () => {
  const { database, deferName, listNames } = createFixture();

  database.runTransaction(() => {
    expect(() =>
      database.runTransaction(() => {
        deferName('deferred');
        throw new Error('failure');
      }),
    ).toThrow('failure');
  });

  expect(listNames()).toEqual([]);
});

it('refuses a write outside a transaction', () => {
  const { deferName } = createFixture();

  expect(() => deferName('deferred')).toThrow('inside runTransaction');
});

it('merges the segments that its transactions write', () => {
  const { database, deferName } = createFixture();
  const transactionCount = 12;

  for (let index = 0; index < transactionCount; index++) {
    database.runTransaction(() => deferName(`name ${index}`));
  }

  expect(database.countRows('SELECT count(DISTINCT segid) AS rowCount FROM names_idx')).toBeLessThan(
    transactionCount / 2,
  );
});
