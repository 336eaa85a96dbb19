const getRealTimeMs = Date.now;

afterEach(() => {
  Date.now = getRealTimeMs;
});

/** Moves the phone's clock forward for the rest of the test. Timers are unaffected. */
export function advanceClock(durationMs: number) {
  const getTimeMs = Date.now;
  Date.now = () => getTimeMs() + durationMs;
}

/** Stops the phone's clock, except for advanceClock, for the rest of the test. */
export function freezeClock() {
  const timeMs = Date.now();
  Date.now = () => timeMs;
}
