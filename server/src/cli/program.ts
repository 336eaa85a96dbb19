import { Command } from 'commander';
import { DEFAULT_STOCK } from '#api/catalog/imports/catalog-import.schema.js';
import { systemClock } from '#clock.js';
import { closeStorage, openStorage, type StorageContext } from '#storage.js';
import { createBackup } from './create-backup.js';
import { importCatalog, type ImportFlags } from './import-catalog.js';
import { removeOperator } from './remove-operator.js';
import { restoreBackup } from './restore-backup.js';

/** getDataDirectory is called only when a command runs, so `--help` needs no configuration. */
export function createProgram(getDataDirectory: () => string): Command {
  async function runWithStorage(command: (context: StorageContext) => void | Promise<void>): Promise<void> {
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
    .action(async (email: string) => {
      // Imported on use, because its libraries would add a quarter to every command's start-up.
      const { createOperator } = await import('./create-operator.js');
      await runWithStorage((context) => createOperator(context, email));
    });

  program
    .command('remove-operator')
    .description("end an operator's access to the console")
    .argument('<email>')
    .action((email: string) => runWithStorage((context) => removeOperator(context, email)));

  program
    .command('import-catalog')
    .description("create or update a store's products from a Shopify or WooCommerce product CSV")
    .argument('<file>')
    .requiredOption('--store <name>', 'the store; it is created if no store has this name')
    .requiredOption('--category <id>', 'for new products whose type or category column names no category')
    .requiredOption('--price-multiplier <number>', "US dollars charged per unit of the file's currency")
    .option('--default-stock <count>', 'for new variants whose stock is not tracked', String(DEFAULT_STOCK))
    .option('--dry-run', 'print the report and write nothing')
    .action((filePath: string, flags: ImportFlags) =>
      runWithStorage((context) => importCatalog(context, filePath, flags)),
    );

  program
    .command('create-backup')
    .description('copy the database and media into a new or empty directory; the server may keep running')
    .argument('<directory>')
    .action((backupDirectory: string) => createBackup(getDataDirectory(), backupDirectory));

  program
    .command('restore-backup')
    .description('copy a backup into DATA_DIRECTORY, which must be absent or empty')
    .argument('<directory>')
    .action((backupDirectory: string) => restoreBackup(getDataDirectory(), backupDirectory));

  return program;
}
