import { createLazyGetter, readVocabularyFile } from '#text/vocabulary-files.js';
import { splitWords } from '#text/words.js';

export type Audience = 'women' | 'men' | 'kids' | 'unisex';

export interface AudienceSources {
  productType: string;
  title: string;
  categoryId: string;
  categoryName: string;
  tags: string;
}

const WOMENS_CATEGORY_IDS = ['dresses', 'skirts'];

const getPatternsByAudience = createLazyGetter(
  () =>
    new Map(
      readVocabularyFile('audiences.txt').map(({ columns: [names, phrases = []] }) => [
        names?.[0],
        new RegExp(` (${phrases.map((phrase) => splitWords(phrase).join(' ')).join('|')})(?= )`, 'g'),
      ]),
    ),
);

function findNamedAudience(text: string): Audience | undefined {
  const patterns = getPatternsByAudience();
  const words = ` ${splitWords(text).join(' ')} `.replace(patterns.get('none') ?? '', '');
  const isNamed = (audience: Audience): boolean => words.search(patterns.get(audience) ?? audience) !== -1;
  if (isNamed('kids')) {
    return 'kids';
  }
  if (isNamed('unisex') || (isNamed('women') && isNamed('men'))) {
    return 'unisex';
  }
  return (['women', 'men'] as const).find(isNamed);
}

/** Tags are the least reliable source, so they come last. */
export function findAudience({
  productType,
  title,
  categoryId,
  categoryName,
  tags,
}: AudienceSources): Audience | undefined {
  const namedAudience = findNamedAudience(productType) ?? findNamedAudience(`${title} ${categoryName}`);
  if (namedAudience !== undefined) {
    return namedAudience;
  }
  const taggedAudience = findNamedAudience(tags);
  return taggedAudience !== 'kids' && WOMENS_CATEGORY_IDS.includes(categoryId) ? 'women' : taggedAudience;
}
