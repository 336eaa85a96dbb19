import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ProductList } from '#api/catalog/products/products.schema.js';
import type { StorageContext } from '#storage.js';
import { splitWords } from '#text/words.js';
import { createSetProduct, localizeText, readJsonFile, type SetText } from './catalog.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';
import { createTypoCase, listFrequentWords, type TypoCase } from './typos.js';

const RESULT_COUNT = 10;

interface SetProduct {
  id: string;
  title: SetText;
  description?: SetText | null;
  brand?: string | null;
}

interface SetQuery {
  query: string;
  /** Grades from 0 to 3, by product id. */
  labels: Record<string, number>;
}

function readProducts(directory: string): SetProduct[] {
  const lines = readFileSync(path.join(directory, 'products.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as SetProduct);
}

function joinTexts(...texts: (SetText | null | undefined)[]): string {
  return texts.flatMap((text) => Object.values(localizeText(text ?? ''))).join(' ');
}

/** Returns the set's product ids by the server's. */
function loadProducts(context: StorageContext, products: SetProduct[]): Map<string, string> {
  const entries = context.database.runTransaction(() =>
    products.map(({ id, title, description, brand }): [string, string] => {
      const productId = createSetProduct(context, {
        handle: id,
        title: localizeText(title),
        description: localizeText(description ?? ''),
        attributes: brand ? [{ name: localizeText('Brand'), value: localizeText(brand) }] : [],
      });
      return [productId, id];
    }),
  );
  return new Map(entries);
}

function calculateDiscountedGain(grades: number[]): number {
  return grades
    .slice(0, RESULT_COUNT)
    .reduce((sum, grade, index) => sum + (2 ** grade - 1) / Math.log2(index + 2), 0);
}

function searchProducts(server: EvaluationServer, query: string): Promise<ProductList> {
  return server.requestJson(`/products?limit=${RESULT_COUNT}&q=${encodeURIComponent(query)}`);
}

/** A typo is recovered if its first result is among the first RESULT_COUNT of the correct query. */
async function measureTypoRecovery(
  server: EvaluationServer,
  cases: TypoCase[],
): Promise<{ successRate: string; failures: string[] }> {
  const successes: boolean[] = [];
  const failures: string[] = [];
  for (const { query, misspeltQueries } of cases.filter((typoCase) => typoCase.misspeltQueries.length > 0)) {
    const expectedIds = (await searchProducts(server, query)).items.map(({ id }) => id);
    for (const misspeltQuery of misspeltQueries) {
      const { items, interpretation } = await searchProducts(server, misspeltQuery);
      const isRecovered = expectedIds.includes(items[0]?.id ?? '');
      successes.push(isRecovered);
      if (!isRecovered) {
        failures.push(`${misspeltQuery} [${interpretation?.en ?? 'as typed'}], expected ${query}`);
      }
    }
  }
  return { successRate: successes.length > 0 ? formatSuccessRate(successes) : 'no cases', failures };
}

export async function evaluateSearch(server: EvaluationServer, directory: string): Promise<EvaluationReport> {
  const products = readProducts(directory);
  const setIdsByProductId = loadProducts(server.context, products);
  const queries = readJsonFile<SetQuery[]>(directory, 'queries.json');
  const firstResultSuccesses: boolean[] = [];
  const failures: string[] = [];
  let ndcgSum = 0;

  for (const { query, labels } of queries) {
    const { items, interpretation } = await searchProducts(server, query);
    const grades = items.map((item) => labels[setIdsByProductId.get(item.id) ?? ''] ?? 0);
    const idealGrades = Object.values(labels).sort((first, second) => second - first);
    ndcgSum += calculateDiscountedGain(grades) / (calculateDiscountedGain(idealGrades) || 1);
    firstResultSuccesses.push(grades[0] === idealGrades[0]);
    if (grades[0] !== idealGrades[0]) {
      failures.push(
        `${query} [${interpretation?.en ?? 'as typed'}] → ${Object.values(items[0]?.title ?? {}).join(' ')}`,
      );
    }
  }

  const catalogWords = new Set(
    products.flatMap(({ title, description, brand }) => splitWords(joinTexts(title, description, brand))),
  );
  const queryTypos = await measureTypoRecovery(
    server,
    queries.map(({ query }) => createTypoCase(query, catalogWords)),
  );
  const titleWords = listFrequentWords(products.map(({ title }) => joinTexts(title)));
  const wordTypos = await measureTypoRecovery(
    server,
    titleWords.map((word) => createTypoCase(word, catalogWords)),
  );
  const metrics = {
    'nDCG@10': (ndcgSum / queries.length).toFixed(3),
    'best product first': formatSuccessRate(firstResultSuccesses),
    'typos recovered in queries': queryTypos.successRate,
    'typos recovered in single words': wordTypos.successRate,
  };
  return { metrics, failures: [...failures, ...queryTypos.failures, ...wordTypos.failures] };
}
