import type { Category } from '#api/catalog/categories/categories.schema.js';

const AUDIENCE_PATTERN = /\b((wo)?men|ladies|kid|girl|boy|unisex)(['’]?s)?\b/g;

/** Names that stores use for the built-in categories, by category id. */
const SYNONYMS = new Map(
  Object.entries({
    fashion: ['clothing', 'apparel', 'ملابس'],
    accessories: ['belt', 'clothing accessories'],
    dresses: ['فستان'],
    tops: ['t-shirt', 'tee', 'blouse', 'button-up', 'tank top', 'polo', 'قميص'],
    knitwear: ['knit', 'cardigan', 'sweatshirt', 'كنزة'],
    trousers: ['pants', 'jeans', 'بنطلون'],
    shoes: ['footwear', 'sneaker', 'boot', 'sandal', 'حذاء'],
    bags: ['handbag', 'backpack', 'حقيبة'],
    jewellery: ['jewelry', 'necklace', 'bracelet', 'earring', 'ring'],
    eyewear: ['sunglasses'],
    hats: ['beanie'],
    scarves: ['scarf'],
    phones: ['smartphone', 'mobile phone'],
    computers: ['laptop'],
    audio: ['headphone', 'speaker'],
    fragrance: ['perfume', 'عطر'],
  }),
);

/** Ignores case, punctuation, the audience and the English plural: `Women's T-Shirts` equals `tshirt`. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(AUDIENCE_PATTERN, '')
    .replace(/\band\b|[^\p{L}\d]/gu, '')
    .replace(/(?<=ss|ch|sh|x)es$|(?<!s)s$/, '');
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

  return (categoryPaths) => {
    const matches = categoryPaths
      .flatMap((categoryPath) => categoryPath.split('>').reverse())
      .flatMap((name) => categoriesByName.get(normalizeName(name)) ?? []);
    return (matches.find(({ parentId }) => parentId !== null) ?? matches[0])?.id;
  };
}
