import { readFileSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { requestAccountDeletion } from '#api/admin/account-deletion/account-deletion.service.js';
import { createTestServer } from '../../support/test-server.js';
import { createShopper } from '../../support/users.js';

async function createVacuumFixture(deletionCount: number) {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const runCall = vi.mocked(server.context.workerPools.runCall);

  /** Returns how many VACUUM statements have run in total. */
  async function runJobsAt(timestamp: string) {
    server.clock.setTime(timestamp);
    await server.runDueJobs();
    return runCall.mock.calls.filter(([{ functionName }]) => functionName === 'vacuumDatabase').length;
  }

  for (let index = 0; index < deletionCount; index++) {
    requestAccountDeletion(server.context, createShopper(server).id);
  }
  await runJobsAt('2027-01-08T12:00+02:00');
  return { server, runCall, runJobsAt };
}

it("runs one VACUUM for a day's erasures, at 04:00 in Beirut", async () => {
  const { runJobsAt } = await createVacuumFixture(2);

  expect(await runJobsAt('2027-01-09T03:59+02:00')).toBe(0);
  expect(await runJobsAt('2027-01-09T04:00+02:00')).toBe(1);
  expect(await runJobsAt('2027-01-10T04:00+02:00')).toBe(1);
});

it('runs no VACUUM without an erasure', async () => {
  const { runJobsAt } = await createVacuumFixture(0);

  expect(await runJobsAt('2027-01-09T04:00+02:00')).toBe(0);
});

it('retries a failed VACUUM the next night', async () => {
  const { runCall, runJobsAt } = await createVacuumFixture(1);
  runCall.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await runJobsAt('2027-01-09T04:00+02:00');

  expect(await runJobsAt('2027-01-10T03:59+02:00')).toBe(1);
  expect(await runJobsAt('2027-01-10T04:00+02:00')).toBe(2);
});

it("removes a stale copy from the database file's unused space", async () => {
  const { server, runJobsAt } = await createVacuumFixture(1);
  const { connection } = server.context.database;
  connection.exec(`
    PRAGMA secure_delete = OFF;
    INSERT INTO sign_in_failures (email_hash, created_at) VALUES ('hash of zqxmarker', '9999'), ('other', '9999');
    DELETE FROM sign_in_failures WHERE email_hash <> 'other';
    PRAGMA secure_delete = ON;
    PRAGMA wal_checkpoint(TRUNCATE);`);
  expect(readFileSync(connection.name).includes('zqxmarker')).toBe(true);

  await runJobsAt('2027-01-09T04:00+02:00');

  expect(readFileSync(connection.name).includes('zqxmarker')).toBe(false);
});
