import { Command, Option } from 'commander';
import { DEFAULT_STOCK, MAPPED_FIELDS } from '#api/catalog/imports/catalog-import.schema.js';
import { priceRoundingSchema } from '#api/catalog/stores/store-settings.schema.js';
import { systemClock } from '#clock.js';
import { closeStorage, openStorage, type StorageContext } from '#storage.js';
import { createBackup } from './create-backup.js';
import { importCatalog, type ImportFlags } from './import-catalog.js';
import { removeOperator } from './remove-operator.js';
import { resetSecondFactor } from './reset-second-factor.js';
import { restoreBackup } from './restore-backup.js';
import {
  changeStorePause,
  type RepriceFlags,
  repriceStore,
  writeImportTemplate,
  writeProductExport,
} from './store-commands.js';

function createRoundingOption(): Option {
  return new Option('--price-rounding <rule>', 'how prices are rounded up').choices(
    priceRoundingSchema.options,
  );
}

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
    .command('reset-second-factor')
    .description('let an operator who lost their authenticator set up another; it signs them out')
    .argument('<email>')
    .action((email: string) => runWithStorage((context) => resetSecondFactor(context, email)));

  program
    .command('import-catalog')
    .description("create or update a store's products from a CSV or XLSX file")
    .argument('<file>')
    .requiredOption('--store <name>', 'the store; it is created if no store has this name')
    .requiredOption('--category <id>', 'for new products whose type or category column names no category')
    .option(
      '--price-multiplier <number>',
      "US dollars charged per unit of the file's currency; the store remembers it",
    )
    .addOption(createRoundingOption())
    .option(
      '--column <field=header...>',
      `the columns of a sheet with unknown headers: ${MAPPED_FIELDS.join(', ')}`,
    )
    .option('--deactivate-missing', 'switch off the imported products that the file no longer has')
    .option('--default-stock <count>', 'for new variants whose stock is not tracked', String(DEFAULT_STOCK))
    .option('--dry-run', 'print the report and write nothing')
    .action((filePath: string, flags: ImportFlags) =>
      runWithStorage((context) => importCatalog(context, filePath, flags)),
    );

  program
    .command('create-import-template')
    .description('write a plain sheet for a supplier to fill in')
    .argument('<file>')
    .action(writeImportTemplate);

  program
    .command('export-products')
    .description("write a store's products, in both languages, as a CSV file to edit and import")
    .argument('<store>')
    .argument('<file>')
    .action((storeName: string, filePath: string) =>
      runWithStorage((context) => writeProductExport(context, storeName, filePath)),
    );

  program
    .command('reprice-store')
    .description("change a store's pricing, and reprice its products from their supplier's prices")
    .argument('<store>')
    .option('--price-multiplier <number>', "US dollars charged per unit of the supplier's currency")
    .option('--cost-multiplier <number>', "US dollars paid per unit of the supplier's currency")
    .addOption(createRoundingOption())
    .option('--dry-run', 'print the changes and write nothing')
    .action((storeName: string, flags: RepriceFlags) =>
      runWithStorage((context) => repriceStore(context, storeName, flags)),
    );

  program
    .command('pause-store')
    .description("take a store's products off sale")
    .argument('<store>')
    .action((storeName: string) => runWithStorage((context) => changeStorePause(context, storeName, true)));

  program
    .command('resume-store')
    .description("put a paused store's products back on sale")
    .argument('<store>')
    .action((storeName: string) => runWithStorage((context) => changeStorePause(context, storeName, false)));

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
