import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { NO_MEASUREMENTS } from '../products/guide-charts.js';
import type { SizeGuide, SizeGuideInput, SizeGuideListQuery, SizeLabelRow } from './size-guides.schema.js';

interface GuideRow extends Omit<SizeGuide, 'id' | 'rows'> {
  id: number;
  sizeRows: string;
}

const SELECT_GUIDE_SQL = `
  SELECT size_guides.id, CAST(store_id AS TEXT) AS storeId, name AS storeName, category_id AS categoryId, audience,
    size_rows AS sizeRows
  FROM size_guides CROSS JOIN stores ON stores.id = store_id`;

function mapGuideRow({ id, sizeRows, ...fields }: GuideRow): SizeGuide {
  return {
    ...fields,
    id: String(id),
    rows: (JSON.parse(sizeRows) as SizeLabelRow[]).map((row) => ({ ...NO_MEASUREMENTS, ...row })),
  };
}

export function findSizeGuide(database: Database, guideId: string): SizeGuide | undefined {
  const row = database.findRow<GuideRow>(`${SELECT_GUIDE_SQL} WHERE size_guides.id = @guideId`, { guideId });
  return row && mapGuideRow(row);
}

/** Returns the id of the guide with the same store, category and audience. */
export function findSizeGuideId(database: Database, guide: SizeGuideInput): string | undefined {
  return database.findRow<{ id: string }>(
    `SELECT CAST(id AS TEXT) AS id FROM size_guides
     WHERE store_id = @storeId AND category_id = @categoryId AND audience = @audience`,
    guide,
  )?.id;
}

export function listSizeGuides(database: Database, query: SizeGuideListQuery): Page<SizeGuide> {
  const rows = database.listRows<GuideRow>(
    `${SELECT_GUIDE_SQL} WHERE size_guides.id < @beforeId AND (@storeId IS NULL OR store_id = @storeId)
     ORDER BY size_guides.id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), storeId: query.storeId },
  );
  return createPage(rows, query.limit, mapGuideRow);
}

export function insertSizeGuide(database: Database, guide: SizeGuideInput): string {
  return database.insertRow(
    'INSERT INTO size_guides (store_id, category_id, audience, size_rows) VALUES (@storeId, @categoryId, @audience, @rows)',
    { ...guide, rows: JSON.stringify(guide.rows) },
  );
}

export function updateSizeGuideFields(database: Database, guide: SizeGuide): void {
  database.runStatement(
    'UPDATE size_guides SET category_id = @categoryId, audience = @audience, size_rows = @rows WHERE id = @id',
    { ...guide, rows: JSON.stringify(guide.rows) },
  );
}

export function deleteSizeGuide(database: Database, guideId: string): void {
  database.runStatement('DELETE FROM size_guides WHERE id = @guideId', { guideId });
}
