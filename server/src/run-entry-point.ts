/** Runs a program's main function; a failure prints its message and exits with status 1. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
