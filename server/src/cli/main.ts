import { parseStorageEnvironment } from '#config.js';
import { runEntryPoint } from '#run-entry-point.js';
import { createProgram } from './program.js';

await runEntryPoint(() =>
  createProgram(() => parseStorageEnvironment(process.env).DATA_DIRECTORY).parseAsync(),
);
