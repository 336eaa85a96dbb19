import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import type { CatalogImport, ImportOptions } from './catalog-import.schema.js';
import { parseCatalog } from './parsing/parse-catalog.js';
import { calculateImportChanges } from './product-plan.js';
import { writeStagedProducts } from './staged-products.js';

interface StagingRequest {
  content: Uint8Array;
  options: ImportOptions;
  stagingDirectory: string;
}

/** An ApiError loses its class between threads, so an unreadable file is a result. */
type StagingResult = Pick<CatalogImport, 'report' | 'changes' | 'totalCount'> | { fileError: string };

export async function stageCatalog(
  database: Database,
  { content, options, stagingDirectory }: StagingRequest,
): Promise<StagingResult> {
  try {
    const { products, report } = parseCatalog(database, { content, options, allowsImagePaths: false });
    await writeStagedProducts(stagingDirectory, products);
    return {
      report,
      changes: calculateImportChanges(database, products, options),
      totalCount: products.length,
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return { fileError: error.message };
    }
    throw error;
  }
}
