import type { Database } from '#database/database.js';
import { generateArabicLabel } from './arabic-label.js';
import { findLabelSource, updateProductLabel } from './labels.repository.js';

export function refreshProductLabel(database: Database, productId: string): void {
  const source = findLabelSource(database, productId);
  updateProductLabel(database, productId, source === undefined ? null : generateArabicLabel(source));
}
