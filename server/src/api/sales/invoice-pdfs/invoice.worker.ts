import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import type { Database } from '#database/database.js';
import type { DocumentData } from './invoice-data.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../../../assets/', import.meta.url));

const require = createRequire(import.meta.url);
const fontBlobs = ['400Regular', '700Bold'].map((weight) =>
  readFileSync(
    require.resolve(`@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`),
  ),
);
const compiler = NodeCompiler.create({ workspace: ASSETS_DIRECTORY, fontArgs: [{ fontBlobs }] });

export function renderDocument(_database: Database, data: DocumentData): Uint8Array {
  try {
    // The data is JSON, never Typst source, so no text in an order can run as markup.
    const inputs = { data: JSON.stringify(data) };
    return compiler.pdf({ mainFilePath: path.join(ASSETS_DIRECTORY, 'invoice.typ'), inputs });
  } finally {
    // Typst memoises every layout, so its cache would grow with each invoice.
    compiler.evictCache(1);
  }
}
