import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { indexProductImageJob } from '#api/discovery/image-search/image-search.jobs.js';
import { storeImage } from '#api/platform/media/media.service.js';
import type { Page } from '#database/pages.js';
import { hasJob } from '#jobs/jobs.repository.js';
import type { StorageContext } from '#storage.js';
import { createSetProduct, localizeText, readJsonFile } from './catalog.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';

const POLL_INTERVAL_MS = 250;
const RECALL_DEPTHS = [1, 10];

interface SetImage {
  productId: string;
  title: string;
  image: string;
}

interface SetQuery {
  file: string;
  kind: string;
  expectedProductId: string;
}

/** Returns the server's product ids by the set's, once every image is indexed. */
async function loadProducts(context: StorageContext, directory: string): Promise<Map<string, string>> {
  const rows = readJsonFile<SetImage[]>(directory, 'catalog.json');
  const productIdsBySetId = new Map<string, string>();
  for (const [handle, title] of new Map(rows.map((row) => [row.productId, row.title]))) {
    const pendingUrls = rows
      .filter((row) => row.productId === handle)
      .map(async (row) => {
        const content = await readFile(path.join(directory, row.image));
        return storeImage(context, { ownerId: null, purpose: 'product' }, content);
      });
    const productId = createSetProduct(context, {
      handle,
      title: localizeText(title),
      description: localizeText(''),
      attributes: [],
      images: await Promise.all(pendingUrls),
    });
    productIdsBySetId.set(handle, productId);
  }
  while (hasJob(context.database, indexProductImageJob.type)) {
    await sleep(POLL_INTERVAL_MS);
  }
  return productIdsBySetId;
}

async function searchProductIds(server: EvaluationServer, filePath: string): Promise<string[]> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(filePath)]), path.basename(filePath));
  const { items } = await server.requestJson<Page<ProductSummary>>('/search/image', { method: 'POST', body });
  return items.map((item) => item.id);
}

export async function evaluateImageSearch(
  server: EvaluationServer,
  directory: string,
): Promise<EvaluationReport> {
  const productIdsBySetId = await loadProducts(server.context, directory);
  const results: (SetQuery & { rank: number })[] = [];
  for (const query of readJsonFile<SetQuery[]>(directory, 'queries.json')) {
    const productIds = await searchProductIds(server, path.join(directory, query.file));
    const index = productIds.indexOf(productIdsBySetId.get(query.expectedProductId) ?? '');
    results.push({ ...query, rank: index === -1 ? Infinity : index + 1 });
  }

  const metrics: EvaluationReport['metrics'] = {};
  for (const kind of new Set(results.map((result) => result.kind))) {
    const ranks = results.filter((result) => result.kind === kind).map((result) => result.rank);
    for (const depth of RECALL_DEPTHS) {
      metrics[`${kind} recall@${depth}`] = formatSuccessRate(ranks.map((rank) => rank <= depth));
    }
  }
  const failures = results
    .filter((result) => result.rank > 1)
    .map(({ file, kind, expectedProductId, rank }) => `${file} [${kind}] ${expectedProductId}: rank ${rank}`);
  return { metrics, failures };
}
