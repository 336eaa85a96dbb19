import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { indexProductImageJob } from '#api/discovery/image-search/image-search.jobs.js';
import type { ImageSearchPage } from '#api/discovery/image-search/image-search.schema.js';
import { storeImage } from '#api/platform/media/media.service.js';
import { hasJob } from '#jobs/jobs.repository.js';
import type { StorageContext } from '#storage.js';
import { PHOTO_DIRECTORY } from '../dev/demo-images.js';
import { drawNonProductImage, NON_PRODUCT_KINDS, TRAINING_SEED_COUNT } from '../dev/non-product-images.js';
import { createSetProduct, localizeText, readJsonFile } from './catalog.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';

const POLL_INTERVAL_MS = 250;
const RECALL_DEPTHS = [1, 10];
const DRAWINGS_PER_KIND = 8;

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

function searchByImage(server: EvaluationServer, content: Buffer): Promise<ImageSearchPage> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  return server.requestJson<ImageSearchPage>('/search/image', { method: 'POST', body });
}

async function evaluateQueries(
  server: EvaluationServer,
  directory: string,
  productIdsBySetId: Map<string, string>,
): Promise<EvaluationReport> {
  const results: (SetQuery & { rank: number; isRefused: boolean; isRecognized: boolean })[] = [];
  for (const query of readJsonFile<SetQuery[]>(directory, 'queries.json')) {
    const { items, isRecognized } = await searchByImage(
      server,
      await readFile(path.join(directory, query.file)),
    );
    const index = items.findIndex((item) => item.id === productIdsBySetId.get(query.expectedProductId));
    results.push({
      ...query,
      rank: index === -1 ? Infinity : index + 1,
      isRefused: items.length === 0,
      isRecognized,
    });
  }

  const metrics: EvaluationReport['metrics'] = {};
  for (const kind of new Set(results.map((result) => result.kind))) {
    const kindResults = results.filter((result) => result.kind === kind);
    for (const depth of RECALL_DEPTHS) {
      metrics[`${kind} recall@${depth}`] = formatSuccessRate(kindResults.map(({ rank }) => rank <= depth));
    }
    metrics[`${kind} recall@1 when recognised`] = formatSuccessRate(
      kindResults.filter((result) => result.isRecognized).map(({ rank }) => rank === 1),
    );
    metrics[`${kind} refused`] = formatSuccessRate(kindResults.map((result) => result.isRefused));
  }
  const failures = results
    .filter((result) => result.rank > 1)
    .map(
      ({ file, kind, expectedProductId, rank, isRefused }) =>
        `${file} [${kind}] ${expectedProductId}: ${isRefused ? 'refused' : `rank ${rank}`}`,
    );
  return { metrics, failures };
}

async function evaluateNonProductImages(server: EvaluationServer): Promise<EvaluationReport> {
  const results: { name: string; isRefused: boolean }[] = [];
  for (const kind of NON_PRODUCT_KINDS) {
    for (let seed = TRAINING_SEED_COUNT; seed < TRAINING_SEED_COUNT + DRAWINGS_PER_KIND; seed++) {
      const { items } = await searchByImage(server, await drawNonProductImage(kind, seed));
      results.push({ name: `${kind}, seed ${seed}`, isRefused: items.length === 0 });
    }
  }
  return {
    metrics: { 'non-product refused': formatSuccessRate(results.map((result) => result.isRefused)) },
    failures: results.filter((result) => !result.isRefused).map(({ name }) => `${name}: not refused`),
  };
}

/** Searches with the demo's photos, whose products are in no evaluation set. */
async function evaluateUnstockedPhotos(server: EvaluationServer): Promise<EvaluationReport['metrics']> {
  const pages: ImageSearchPage[] = [];
  for (const fileName of await readdir(PHOTO_DIRECTORY)) {
    pages.push(await searchByImage(server, await readFile(path.join(PHOTO_DIRECTORY, fileName))));
  }
  return {
    'unstocked refused': formatSuccessRate(pages.map((page) => page.items.length === 0)),
    'unstocked not recognised': formatSuccessRate(pages.map((page) => !page.isRecognized)),
  };
}

export async function evaluateImageSearch(
  server: EvaluationServer,
  directory: string,
): Promise<EvaluationReport> {
  const queries = await evaluateQueries(server, directory, await loadProducts(server.context, directory));
  const nonProducts = await evaluateNonProductImages(server);
  return {
    metrics: { ...queries.metrics, ...nonProducts.metrics, ...(await evaluateUnstockedPhotos(server)) },
    failures: [...queries.failures, ...nonProducts.failures],
  };
}
