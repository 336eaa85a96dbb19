import { createProgram } from '#cli/program.js';
import { runEntryPoint } from '#run-entry-point.js';
import { DEV_DATA_DIRECTORY } from './dev-context.js';

// npm runs a script in the package's directory; file arguments are relative to where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await runEntryPoint(() => createProgram(() => DEV_DATA_DIRECTORY).parseAsync());
