import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { TurnScheduler } from '#http/limits/turn-scheduler.js';

it("serves a later client within another's burst", async () => {
  const scheduler = new TurnScheduler();
  const servedKeys: string[] = [];
  async function serveRequest(clientKey: string) {
    await scheduler.waitForTurn(clientKey);
    servedKeys.push(clientKey);
  }

  await Promise.all([
    ...Array.from({ length: 20 }, () => serveRequest('burst')),
    setImmediate().then(() => serveRequest('other')),
  ]);

  expect(servedKeys.indexOf('other')).toBe(1);
});
