import { setImmediate } from 'node:timers/promises';

/** Gives each client one request per event-loop iteration, so that other clients are served within its burst. */
export class TurnScheduler {
  private readonly nextTurnsByClientKey = new Map<string, Promise<void>>();

  /** Returns undefined if the client has had no request in this iteration. */
  waitForTurn(clientKey: string): Promise<void> | undefined {
    const turn = this.nextTurnsByClientKey.get(clientKey);
    const nextTurn = Promise.resolve(turn).then(async () => {
      await setImmediate();
      if (this.nextTurnsByClientKey.get(clientKey) === nextTurn) {
        this.nextTurnsByClientKey.delete(clientKey);
      }
    });
    this.nextTurnsByClientKey.set(clientKey, nextTurn);
    return turn;
  }
}
