import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ProductList } from '#api/catalog/products/products.schema.js';
import type { StorageContext } from '#storage.js';
import { createSetProduct, localizeText, readJsonFile, type SetText } from './catalog.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';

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

/** Returns the set's product ids by the server's. */
function loadProducts(context: StorageContext, directory: string): Map<string, string> {
  const lines = readFileSync(path.join(directory, 'products.jsonl'), 'utf8').trim().split('\n');
  const entries = context.database.runTransaction(() =>
    lines.map((line): [string, string] => {
      const { id, title, description, brand } = JSON.parse(line) as SetProduct;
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

export async function evaluateSearch(server: EvaluationServer, directory: string): Promise<EvaluationReport> {
  const setIdsByProductId = loadProducts(server.context, directory);
  const queries = readJsonFile<SetQuery[]>(directory, 'queries.json');
  const firstResultSuccesses: boolean[] = [];
  const failures: string[] = [];
  let ndcgSum = 0;

  for (const { query, labels } of queries) {
    const { items, interpretation } = await server.requestJson<ProductList>(
      `/products?limit=${RESULT_COUNT}&q=${encodeURIComponent(query)}`,
    );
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
  const metrics = {
    'nDCG@10': (ndcgSum / queries.length).toFixed(3),
    'best product first': formatSuccessRate(firstResultSuccesses),
  };
  return { metrics, failures };
}
