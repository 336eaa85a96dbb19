const getRealTimeMs = Date.now;

afterEach(() => {
  Date.now = getRealTimeMs;
});

/** Moves the phone's clock forward for the rest of the test. Timers are unaffected. */
export function advanceClock(durationMs: number) {
  const getTimeMs = Date.now;
  Date.now = () => getTimeMs() + durationMs;
}
