import type { Database } from '#database/database.js';
import type { Category, CategoryInput } from './categories.schema.js';

interface CategoryRow {
  id: string;
  parentId: string | null;
  nameAr: string;
  nameEn: string;
  sizeSupported: number;
  returnsOnlyIfFaulty: number;
  hasProducts: number;
}

const SELECT_CATEGORY_SQL = `
  SELECT id, parent_id AS parentId, name_ar AS nameAr, name_en AS nameEn, size_supported AS sizeSupported,
    returns_only_if_faulty AS returnsOnlyIfFaulty,
    EXISTS (SELECT 1 FROM products WHERE is_listed = 1 AND category_id = categories.id)
      OR EXISTS (SELECT 1 FROM products WHERE is_listed = 1 AND root_category_id = categories.id) AS hasProducts
  FROM categories`;

/** The flag of a product's category or of its root, in a query on products. */
export const RETURNS_ONLY_IF_FAULTY_SQL = `(
  SELECT max(returns_only_if_faulty) FROM categories AS own WHERE own.id = category_id OR own.id = root_category_id)`;

function mapCategoryRow(row: CategoryRow): Category {
  return {
    id: row.id,
    name: { ar: row.nameAr, en: row.nameEn },
    parentId: row.parentId,
    sizeSupported: row.sizeSupported === 1,
    returnsOnlyIfFaulty: row.returnsOnlyIfFaulty === 1,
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
    `INSERT INTO categories (id, parent_id, name_ar, name_en, size_supported, returns_only_if_faulty, position)
     VALUES (@categoryId, @parentId, @ar, @en, @sizeSupported, @returnsOnlyIfFaulty,
       (SELECT max(position) + 1 FROM categories))`,
    {
      ...category.name,
      categoryId,
      parentId: category.parentId,
      sizeSupported: Number(category.sizeSupported),
      returnsOnlyIfFaulty: Number(category.returnsOnlyIfFaulty ?? false),
    },
  );
}

export function updateCategoryFields(database: Database, categoryId: string, update: Category): void {
  database.runStatement(
    `UPDATE categories SET name_ar = @ar, name_en = @en, size_supported = @sizeSupported,
       returns_only_if_faulty = @returnsOnlyIfFaulty
     WHERE id = @categoryId`,
    {
      ...update.name,
      categoryId,
      sizeSupported: Number(update.sizeSupported),
      returnsOnlyIfFaulty: Number(update.returnsOnlyIfFaulty),
    },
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
