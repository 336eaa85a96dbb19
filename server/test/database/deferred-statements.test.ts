import { expect, it } from 'vitest';
import { Database } from '#database/database.js';

function createFixture() {
  const database = new Database(':memory:');
  database.connection.exec('CREATE TABLE names (name TEXT)');
  const sql = 'INSERT INTO names VALUES (@name)';
  const listNames = () => database.connection.prepare('SELECT name FROM names').pluck().all();
  return { database, sql, listNames };
}

it('runs a deferred statement last in the outermost transaction', () => {
  const { database, sql, listNames } = createFixture();

  database.runTransaction(() => {
    database.runTransaction(() => database.deferStatement(sql, { name: 'deferred' }));
    database.runStatement(sql, { name: 'direct' });
  });

  expect(listNames()).toEqual(['direct', 'deferred']);
});

it('drops a deferred statement with its savepoint', () => {
  const { database, sql, listNames } = createFixture();

  database.runTransaction(() => {
    expect(() =>
      database.runTransaction(() => {
        database.deferStatement(sql, { name: 'deferred' });
        throw new Error('failure');
      }),
    ).toThrow('failure');
  });

  expect(listNames()).toEqual([]);
});
