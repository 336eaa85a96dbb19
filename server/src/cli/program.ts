import { Command } from 'commander';
import { systemClock } from '../clock.js';
import { closeStorage, openStorage, type StorageContext } from '../storage.js';
import { createOperator } from './create-operator.js';

/** getDataDirectory is called only when a command runs, so `--help` needs no configuration. */
export function createProgram(getDataDirectory: () => string): Command {
  async function runWithStorage(command: (context: StorageContext) => Promise<void>): Promise<void> {
    const context = await openStorage({ dataDirectory: getDataDirectory(), clock: systemClock });
    try {
      await command(context);
    } finally {
      await closeStorage(context);
    }
  }

  const program = new Command('wislet').description('Administers the data in DATA_DIRECTORY.');

  program
    .command('create-operator')
    .description(
      'create a console account; reads the password from a prompt, or from standard input when piped',
    )
    .argument('<email>')
    .action((email: string) => runWithStorage((context) => createOperator(context, email)));

  return program;
}
