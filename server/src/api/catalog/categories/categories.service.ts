import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import { enqueueJob } from '#jobs/job.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import type { StorageContext } from '#storage.js';
import { reindexCategoryProductsJob } from './categories.jobs.js';
import {
  findCategoryById,
  insertCategory,
  isRootCategory,
  listCategories,
  updateCategoryFields,
} from './categories.repository.js';
import type { Category, CategoryInput, CategoryUpdate } from './categories.schema.js';

export function getCategory(database: Database, categoryId: string): Category {
  return requireFound(findCategoryById(database, categoryId), `category ${categoryId}`);
}

export function assertCategoryExists(database: Database, categoryId: string): void {
  if (findCategoryById(database, categoryId) === undefined) {
    const categoryIds = listCategories(database).map(({ id }) => id);
    throw createValidationError(
      'categoryId',
      `must be one of ${categoryIds.join(', ')}; received ${categoryId}`,
    );
  }
}

function assertNameAvailable(
  database: Database,
  { id, parentId, name }: Pick<Category, 'id' | 'parentId' | 'name'>,
): void {
  const siblings = listCategories(database).filter((other) => other.parentId === parentId && other.id !== id);
  if (siblings.some((sibling) => sibling.name.en.toLowerCase() === name.en.toLowerCase())) {
    throw new ApiError('name_taken', `another category with the same parent is named "${name.en}"`);
  }
}

function generateCategoryId(database: Database, englishName: string): string {
  const slug =
    englishName
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? 'category';
  let categoryId = slug;
  for (let suffix = 2; findCategoryById(database, categoryId) !== undefined; suffix++) {
    categoryId = `${slug}-${suffix}`;
  }
  return categoryId;
}

export function createCategory(database: Database, category: CategoryInput): Category {
  return database.runTransaction(() => {
    if (category.parentId !== null && !isRootCategory(database, category.parentId)) {
      throw createValidationError('parentId', `must be a root category, received ${category.parentId}`);
    }
    const id = generateCategoryId(database, category.name.en);
    assertNameAvailable(database, { ...category, id });
    insertCategory(database, id, category);
    return getCategory(database, id);
  });
}

export function updateCategory(
  context: StorageContext,
  categoryId: string,
  edit: Edit<CategoryUpdate>,
): Category {
  const { database } = context;
  return database.runTransaction(() => {
    const category = getCategory(database, categoryId);
    const update = applyEdit(category, edit);
    assertNameAvailable(database, update);
    updateCategoryFields(database, categoryId, update);
    if (!isDeepStrictEqual(category.name, update.name)) {
      enqueueJob(context, reindexCategoryProductsJob, { categoryId, afterId: '0' });
    }
    return getCategory(database, categoryId);
  });
}
