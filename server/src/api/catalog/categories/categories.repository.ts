import type { Database } from '#database/database.js';
import type { Category, CategoryInput, CategoryUpdate } from './categories.schema.js';

interface CategoryRow {
  id: string;
  parentId: string | null;
  nameAr: string;
  nameEn: string;
  sizeSupported: number;
  hasProducts: number;
}

const SELECT_CATEGORY_SQL = `
  SELECT id, parent_id AS parentId, name_ar AS nameAr, name_en AS nameEn, size_supported AS sizeSupported,
    EXISTS (SELECT 1 FROM products WHERE is_listed = 1 AND category_id = categories.id)
      OR EXISTS (SELECT 1 FROM products WHERE is_listed = 1 AND root_category_id = categories.id) AS hasProducts
  FROM categories`;

function mapCategoryRow(row: CategoryRow): Category {
  return {
    id: row.id,
    name: { ar: row.nameAr, en: row.nameEn },
    parentId: row.parentId,
    sizeSupported: row.sizeSupported === 1,
    hasProducts: row.hasProducts === 1,
  };
}

export function listCategories(database: Database): Category[] {
  return database.listRows<CategoryRow>(`${SELECT_CATEGORY_SQL} ORDER BY position`).map(mapCategoryRow);
}

export function isRootCategory(database: Database, categoryId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM categories WHERE id = @categoryId AND parent_id IS NULL', {
      categoryId,
    }) !== undefined
  );
}

export function findCategoryById(database: Database, categoryId: string): Category | undefined {
  const row = database.findRow<CategoryRow>(`${SELECT_CATEGORY_SQL} WHERE id = @categoryId`, { categoryId });
  return row && mapCategoryRow(row);
}

export function insertCategory(database: Database, categoryId: string, category: CategoryInput): void {
  database.insertRow(
    `INSERT INTO categories (id, parent_id, name_ar, name_en, size_supported, position)
     VALUES (@categoryId, @parentId, @ar, @en, @sizeSupported, (SELECT max(position) + 1 FROM categories))`,
    {
      ...category.name,
      categoryId,
      parentId: category.parentId,
      sizeSupported: Number(category.sizeSupported),
    },
  );
}

export function updateCategoryFields(database: Database, categoryId: string, update: CategoryUpdate): void {
  database.runStatement(
    'UPDATE categories SET name_ar = @ar, name_en = @en, size_supported = @sizeSupported WHERE id = @categoryId',
    { ...update.name, categoryId, sizeSupported: Number(update.sizeSupported) },
  );
}

/** Includes the products of its subcategories. */
export function listCategoryProductIds(
  database: Database,
  query: { categoryId: string; afterId: string; limit: number },
): string[] {
  const column = isRootCategory(database, query.categoryId) ? 'root_category_id' : 'category_id';
  return database
    .listRows<{ id: number }>(
      `SELECT id FROM products WHERE ${column} = @categoryId AND id > @afterId ORDER BY id LIMIT @limit`,
      query,
    )
    .map(({ id }) => String(id));
}
