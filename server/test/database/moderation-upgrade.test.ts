import { expect, it } from 'vitest';
import { listModerationCases } from '#api/community/moderation/queue.service.js';
import { getListedWords } from '#api/trust/screening/listed-words.repository.js';
import { runMigrations } from '#database/migrations.js';
import { createReleasedDatabase } from './released-database.js';

async function listUpgradedCases(releasedSql: string) {
  const database = await createReleasedDatabase();
  database.connection.exec(releasedSql);
  await runMigrations(database);
  return listModerationCases(database, { limit: 10 }).items;
}

it('keeps a hidden post in the queue although its reporters are gone', async () => {
  expect(await listUpgradedCases('DELETE FROM reports; UPDATE posts SET hidden = 1')).toMatchObject([
    { kind: 'post', isHidden: true },
  ]);
});

it('keeps a dismissed report out of the queue', async () => {
  expect(await listUpgradedCases('UPDATE reports SET is_pending = 0')).toEqual([]);
});

it('holds an existing name that poses as Wislet', async () => {
  expect(
    await listUpgradedCases("UPDATE users SET display_name = 'WISLET support' WHERE id = 2"),
  ).toMatchObject([
    { kind: 'post', reports: [{ reason: 'Spam' }] },
    { kind: 'profile', text: 'WISLET support', isHidden: true },
  ]);
});

it.each([
  ['changeOrderStatus', false],
  ['changeListedWords', true],
])('after an operator has called %s, lists the refund services: %s', async (operationId, isListed) => {
  const database = await createReleasedDatabase();
  database.runStatement('UPDATE audit_entries SET operation_id = @operationId', { operationId });

  await runMigrations(database);

  const words = getListedWords(database);
  expect(['omt', 'whish', 'ويش'].map((word) => words.includes(word))).toEqual([isListed, isListed, isListed]);
});
