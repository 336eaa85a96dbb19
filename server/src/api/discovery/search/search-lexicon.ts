import type { Concept } from '#text/concepts.js';
import { type ConceptName, Lexicon } from '#text/lexicon.js';
import { createLazyGetter, readVocabularyFile } from '#text/vocabulary-files.js';
import { splitWords } from '#text/words.js';

export const getSearchLexicon = createLazyGetter(() => new Lexicon(['shopping', 'search']));

function readWordSet(fileName: string): Set<string> {
  return new Set(readVocabularyFile(fileName).flatMap(({ columns }) => splitWords(columns.join(' '))));
}

const getListedHomographs = createLazyGetter(() => readWordSet('homographs.txt'));
export const getUninflectedWords = createLazyGetter(() => readWordSet('uninflected.txt'));

/** Lists the names that consist of word alone, or of its singular or plural. */
function listSingleWordNames(word: string): ConceptName[] {
  const lexicon = getSearchLexicon();
  return [word, `${word}s`, word.replace(/s$/, '')]
    .flatMap((form) => lexicon.namesByLastWord.get(form))
    .filter(({ words }) => words.length === 1);
}

/** True for a name that usually means something else in a product's text, as `baskets`, French for sneakers, does. */
export function isHomograph({ words, language }: ConceptName): boolean {
  const text = words.join(' ');
  const isEnglishName = language === 'fr' && listSingleWordNames(text).some((name) => name.language === 'en');
  return isEnglishName || (language !== 'en' && getListedHomographs().has(text));
}

/** Lists the names that stand for concept in a product's text. */
export function listUnambiguousNames(concept: Concept): ConceptName[] {
  return getSearchLexicon()
    .namesByConcept.get(concept)
    .filter((name) => !isHomograph(name));
}
