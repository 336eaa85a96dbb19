import type { Category } from '#api/catalog/categories/categories.schema.js';
import { readVocabularyFile } from '#text/vocabulary-files.js';
import { normalizeSpelling } from '../sheets/spellings.js';

const AUDIENCE_PATTERN = /\b((wo)?men|ladies|kid|girl|boy|unisex)(['’]?s)?\b/g;

const NAME_SEPARATOR_PATTERN = /[,&/]| (?:and|et|ve) | و/i;

const SYNONYMS = new Map(
  readVocabularyFile('import/categories.txt').map(({ columns: [ids, names] }) => [ids?.[0], names]),
);

/** Ignores case, punctuation, the audience and the English plural: `Women's T-Shirts` equals `tshirt`. */
function normalizeName(name: string): string {
  return normalizeSpelling(
    name
      .toLowerCase()
      .replace(AUDIENCE_PATTERN, '')
      .replace(/\band\b/g, ''),
  ).replace(/(?<=ss|ch|sh|x)es$|(?<!s)s$/, '');
}

/** Returns a function that finds the most specific category that one of categoryPaths names. */
export function createCategoryMatcher(
  categories: Category[],
): (categoryPaths: string[]) => string | undefined {
  const categoriesByName = new Map<string, Category>();
  function addNames(listNames: (category: Category) => string[]): void {
    for (const category of categories) {
      for (const name of listNames(category)) {
        categoriesByName.set(normalizeName(name), category);
      }
    }
  }
  // Later names win, so an operator's own Sneakers category overrides that synonym of Shoes.
  addNames(({ id, name }) => [id, ...name.en.split(' & '), ...name.ar.split(' و')]);
  addNames(({ id }) => SYNONYMS.get(id) ?? []);
  addNames(({ name }) => [name.en, name.ar]);
  categoriesByName.delete('');

  /** A name such as `Perfumes & Colognes` matches by its first part that does. */
  function findCategory(name: string): Category | undefined {
    return [name, ...name.split(NAME_SEPARATOR_PATTERN)]
      .map((part) => categoriesByName.get(normalizeName(part)))
      .find(Boolean);
  }

  return (categoryPaths) => {
    const matches = categoryPaths
      .flatMap((categoryPath) => categoryPath.split('>').reverse())
      .flatMap((name) => findCategory(name) ?? []);
    return (matches.find(({ parentId }) => parentId !== null) ?? matches[0])?.id;
  };
}
