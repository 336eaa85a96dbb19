import type { Database } from '#database/database.js';
import { createValidationError, requireFound } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { readVocabularyFile } from '#text/vocabulary-files.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { compareSizeLabels } from '../products/size-labels.js';
import { getStore } from '../stores/stores.service.js';
import {
  findSizeGuide,
  findSizeGuideId,
  insertSizeGuide,
  updateSizeGuideFields,
} from './size-guides.repository.js';
import type {
  SizeGuide,
  SizeGuideFields,
  SizeGuideInput,
  SizeLabelRow,
  SizeNumbering,
} from './size-guides.schema.js';

export function getSizeGuide(database: Database, guideId: string): SizeGuide {
  return requireFound(findSizeGuide(database, guideId), `size guide ${guideId}`);
}

function assertValidGuide(database: Database, guide: SizeGuideInput, guideId?: string): void {
  assertCategoryExists(database, guide.categoryId);
  if ((findSizeGuideId(database, guide) ?? guideId) !== guideId) {
    throw createValidationError('audience', 'already has a guide in this store and category; edit that one');
  }
}

export function createSizeGuide(database: Database, input: SizeGuideInput): SizeGuide {
  return database.runTransaction(() => {
    const guide = { ...input, storeId: getStore(database, input.storeId).id };
    assertValidGuide(database, guide);
    return getSizeGuide(database, insertSizeGuide(database, guide));
  });
}

export function updateSizeGuide(database: Database, guideId: string, edit: Edit<SizeGuideFields>): SizeGuide {
  return database.runTransaction(() => {
    const stored = getSizeGuide(database, guideId);
    const guide = { ...stored, ...applyEdit<SizeGuideFields>(stored, edit) };
    assertValidGuide(database, guide, guideId);
    updateSizeGuideFields(database, guide);
    return guide;
  });
}

/** A size of one of numberSystems, such as `FR 38`, also gets a row for its bare number. */
export function listStandardSizeGuides(numberSystems: string[] = []): SizeGuideFields[] {
  const fileRows = readVocabularyFile('standard-sizes.txt');
  function listRows(sectionName: string): SizeLabelRow[] {
    return fileRows
      .filter(({ section }) => section === sectionName)
      .flatMap(({ columns: [sizes = [], ...cells] }) => {
        const [chestCm, waistCm, hipsCm, footCm] = cells.map(([text]) =>
          text === undefined ? undefined : Number(text),
        );
        const bareSizes = sizes
          .map((size) => size.split(' '))
          .flatMap(([system = '', number = []]) => (numberSystems.includes(system) ? number : []));
        return [...new Set([...sizes, ...bareSizes])].map((size) => ({
          size,
          chestCm,
          waistCm,
          hipsCm,
          footCm,
        }));
      })
      .sort((first, second) => compareSizeLabels(first.size, second.size));
  }
  return [
    ...(['women', 'men', 'all'] as const).map((audience) => ({
      categoryId: 'fashion',
      audience,
      rows: listRows(audience),
    })),
    ...(['women', 'men'] as const).map((audience) => ({
      categoryId: 'trousers',
      audience,
      rows: listRows(`${audience}'s trousers`),
    })),
    { categoryId: 'shoes', audience: 'all', rows: listRows('shoes') },
  ];
}

/** Gives the store each standard guide that it has no guide of its own for. Returns how many. */
export function addStandardSizeGuides(
  database: Database,
  storeId: string,
  { smallNumbers, largeNumbers }: SizeNumbering,
): number {
  return database.runTransaction(() => {
    const guides = listStandardSizeGuides([smallNumbers ?? '', largeNumbers ?? ''])
      .map((guide) => ({ ...guide, storeId }))
      .filter((guide) => findSizeGuideId(database, guide) === undefined);
    guides.forEach((guide) => createSizeGuide(database, guide));
    return guides.length;
  });
}
