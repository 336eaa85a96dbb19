// The defaults keep `npm test` short; docs/deployment.md shows a long run.
export const SEED = Number(process.env.TEST_SEED ?? 1);
/** How many valid requests, and how many invalid ones, are generated for each operation. */
export const REQUEST_COUNT = Number(process.env.TEST_REQUEST_COUNT ?? 12);
export const SEQUENCE_COUNT = Number(process.env.TEST_SEQUENCE_COUNT ?? 8);
export const CRASH_ROUND_COUNT = Number(process.env.TEST_CRASH_ROUND_COUNT ?? 2);
