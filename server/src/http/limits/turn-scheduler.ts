import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const SLOW_TURN_MS = 5;

/** Call it as a turn starts. After a slow turn, other clients get as much time as it took. */
async function waitForNextTurn(): Promise<void> {
  const startTimeMs = performance.now();
  // This resolves once the microtasks, which run the turn's handler, have ended.
  await new Promise((resolve) => process.nextTick(resolve));
  const durationMs = performance.now() - startTimeMs;
  await (durationMs > SLOW_TURN_MS ? sleep(durationMs) : setImmediate());
}

/** Gives each client one request per event-loop iteration, so that other clients are served within its burst. */
export class TurnScheduler {
  private readonly nextTurnsByClientKey = new Map<string, Promise<void>>();

  /** Returns undefined if the client has had no request in this iteration. */
  waitForTurn(clientKey: string): Promise<void> | undefined {
    const turn = this.nextTurnsByClientKey.get(clientKey);
    const nextTurn = Promise.resolve(turn).then(async () => {
      await waitForNextTurn();
      if (this.nextTurnsByClientKey.get(clientKey) === nextTurn) {
        this.nextTurnsByClientKey.delete(clientKey);
      }
    });
    this.nextTurnsByClientKey.set(clientKey, nextTurn);
    return turn;
  }
}
