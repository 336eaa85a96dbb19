import { type Concept, listDescendants } from '#text/concepts.js';
import { INFLECTION_COST } from '#text/morphology.js';
import { hasDigit } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { getSearchLexicon, getUninflectedWords, listUnambiguousNames } from './search-lexicon.js';

const WEIGHT = {
  firstName: 0.95,
  otherName: 0.88,
  narrowerConcept: 0.85,
  broaderConcept: 0.35,
};
// Of the titles that have the rarest word of a longer name, about this share have the name.
const LONG_NAME_SHARE = 0.2;

/** Consecutive words of the catalogue. weight is 1 for what the shopper typed, and less for a looser equivalent. */
export interface Phrase {
  words: string[];
  weight: number;
}

export function scalePhrases(phrases: Phrase[], factor: number): Phrase[] {
  return phrases.map(({ words, weight }) => ({ words, weight: weight * factor }));
}

/** Lists every combination of the inflections that the catalogue has of words. */
export function inflectPhrase(
  index: CatalogIndex,
  words: string[],
  maxCost = INFLECTION_COST.plural,
): Phrase[] {
  let phrases: Phrase[] = [{ words: [], weight: 1 }];
  for (const word of words) {
    const maxWordCost = getUninflectedWords().has(word) ? 0 : maxCost;
    const inflections = hasDigit(word)
      ? []
      : index.dictionary.findInflections(word).filter((form) => form.cost <= maxWordCost);
    const forms = index.acceptsWord(word) ? inflections : [{ word, cost: 0 }, ...inflections];
    phrases = phrases.flatMap((phrase) =>
      forms.map((form) => ({ words: [...phrase.words, form.word], weight: phrase.weight * (1 - form.cost) })),
    );
  }
  return phrases;
}

/** The stemmer is English, and would take `porte` for a form of "port". */
function isFrenchForm(phrase: Phrase, nameWords: string[]): boolean {
  const formatSingular = (words: string[]): string => words.join(' ').replace(/s\b/g, '');
  return formatSingular(phrase.words) === formatSingular(nameWords);
}

const namePhraseCache = new WeakMap<Concept, { index: CatalogIndex; revision: number; phrases: Phrase[] }>();

export function listNamePhrases(index: CatalogIndex, concept: Concept): Phrase[] {
  const cached = namePhraseCache.get(concept);
  if (cached?.index === index && cached.revision === index.revision) {
    return cached.phrases;
  }
  const phrases = listUnambiguousNames(concept).flatMap(({ words, text, language }) =>
    scalePhrases(
      inflectPhrase(index, words).filter((phrase) => language !== 'fr' || isFrenchForm(phrase, words)),
      text === concept.names[language][0] ? WEIGHT.firstName : WEIGHT.otherName,
    ),
  );
  namePhraseCache.set(concept, { index, revision: index.revision, phrases });
  return phrases;
}

/** Estimates how many titles have the commonest name of concept, or of a narrower concept. */
export function estimateTitleCount(index: CatalogIndex, concept: Concept): number {
  const titleCounts = [concept, ...concept.narrowerConcepts]
    .flatMap((other) => listNamePhrases(index, other))
    .map(
      ({ words }) =>
        Math.min(...words.map((word) => index.getTitleCount(word))) *
        (words.length > 1 ? LONG_NAME_SHARE : 1),
    );
  return Math.max(0, ...titleCounts);
}

/** `shoes` matches sneakers well; `sneakers` matches other shoes weakly. */
export function listConceptPhrases(index: CatalogIndex, concept: Concept): Phrase[] {
  const listPhrases = (concepts: Concept[]): Phrase[] =>
    concepts.flatMap((other) => listNamePhrases(index, other));
  return [
    ...listNamePhrases(index, concept),
    ...scalePhrases(listPhrases(listDescendants(concept)), WEIGHT.narrowerConcept),
    ...scalePhrases(listPhrases(concept.broaderConcepts), WEIGHT.broaderConcept),
  ];
}

/** Lists the names of other products that end in a name of concept: "coffee pot" for `pot`. */
export function listOtherSensePhrases(index: CatalogIndex, concept: Concept): Phrase[] {
  const relatedConcepts = [concept, ...listDescendants(concept)];
  return concept.names.en
    .flatMap((name) => getSearchLexicon().namesByLastWord.get(name))
    .filter((name) => name.words.length > 1 && !relatedConcepts.includes(name.concept))
    .flatMap((name) => inflectPhrase(index, name.words));
}

/** Drops repeated phrases, and those that end in a word that matches at least as well alone. */
export function removeRedundantPhrases(phrases: Phrase[]): Phrase[] {
  const phrasesByText = new Map<string, Phrase>();
  for (const phrase of phrases.toSorted((first, second) => second.weight - first.weight)) {
    const text = phrase.words.join(' ');
    if (!phrasesByText.has(text) && !phrasesByText.has(phrase.words.at(-1) ?? '')) {
      phrasesByText.set(text, phrase);
    }
  }
  return [...phrasesByText.values()];
}
