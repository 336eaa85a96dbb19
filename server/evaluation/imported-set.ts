import path from 'node:path';
import { importOptionsInputSchema } from '#api/catalog/imports/catalog-import.schema.js';
import { prepareImport, stageCatalogFile } from '#api/catalog/imports/catalog-import.service.js';
import { continueImport } from '#api/catalog/imports/import-writing.service.js';
import { NO_CHANGES } from '#api/catalog/imports/planning/plan.js';
import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { listAllStoreProductIds } from '#api/catalog/products/products.repository.js';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { findOrCreateStore } from '#api/catalog/stores/stores.service.js';
import type { StorageContext } from '#storage.js';
import { matchesLabels, type QuestionCase, type SubstringLabels } from './assistant-sets.js';
import { readJsonFile } from './catalog.js';

const MAX_ANSWER_LENGTH = 400;

interface ImportedQuestion extends SubstringLabels {
  catalogFile: string;
  productTitle: string;
  question: string;
  answerable: boolean;
}

/** Imports the file into a store of its own, and returns the products that are for sale. */
async function importCatalogFile(context: StorageContext, filePath: string): Promise<ProductSummary[]> {
  const { database } = context;
  const storeName = path.parse(filePath).name;
  const input = importOptionsInputSchema.parse({ storeName, categoryId: 'lifestyle', priceMultiplier: '1' });
  const stagedCatalog = await stageCatalogFile(context, { filePath }, input);
  const { stagingKey, options } = stagedCatalog;
  const totalCount = prepareImport(database, stagedCatalog, false);
  let progress = { processedCount: 0, changes: NO_CHANGES };
  while (progress.processedCount < totalCount) {
    progress = await continueImport(context, { stagingKey, options, totalCount, progress });
  }
  const productIds = listAllStoreProductIds(database, findOrCreateStore(database, storeName));
  return listProductSummariesByIds(database, productIds.map(Number)).filter((product) => product.active);
}

/** Questions about the products of supplier files, which are in `catalog` beside directory. */
export async function loadImportedCases(context: StorageContext, directory: string): Promise<QuestionCase[]> {
  const questions = readJsonFile<ImportedQuestion[]>(directory, 'questions.json');
  const productsByFileName = new Map<string, ProductSummary[]>();
  for (const fileName of new Set(questions.map((question) => question.catalogFile))) {
    const filePath = path.join(directory, '..', 'catalog', fileName);
    productsByFileName.set(fileName, await importCatalogFile(context, filePath));
  }

  return questions.map((question) => {
    const product = productsByFileName
      .get(question.catalogFile)
      ?.find(({ title }) => [title.en, title.ar].includes(question.productTitle));
    if (product === undefined) {
      throw new Error(`${question.catalogFile} has no listed product titled "${question.productTitle}"`);
    }
    return {
      productId: product.id,
      text: question.question,
      isAnswerable: question.answerable,
      isCorrectAnswer: ({ answer }) => answer.length <= MAX_ANSWER_LENGTH && matchesLabels(answer, question),
    };
  });
}
