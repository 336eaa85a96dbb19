import { findTransliterations } from '#text/arabizi.js';
import { formPlural, stemWord } from '#text/morphology.js';
import { hasArabicLetter, splitWords } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { sampleProductIds } from './phrase-matching.js';
import { buildClauses, isRequiredClause } from './query-clauses.js';
import { estimateTitleCount, listNamePhrases, type Phrase } from './query-phrases.js';
import { parseQueryTerms } from './query-terms.js';
import { getProductTitle } from './search-index.repository.js';
import { getSearchLexicon } from './search-lexicon.js';
import { listCloseCorrections } from './spelling-correction.js';

const SUGGESTION_COUNT = 8;
const COMPLETION_COUNT = 5;
const MAX_CANDIDATE_COUNT = 10;
const MAX_PHRASE_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 7;
const MIN_WORD_LENGTH = 3;
// A shorter prefix in Latin letters is more likely the start of an English word.
const MIN_FOREIGN_PREFIX_LENGTH = 4;
const MAX_ARABIZI_PREFIX_COST = 0.12;
// Arabizi completions follow this many others.
const ARABIZI_POSITION = 2;
// A word of the vocabulary is this many times likelier than a model's name that as many titles have.
const VOCABULARY_WEIGHT = 10;

interface Completion {
  text: string;
  /** A product that has one of these is a result for text. */
  phrases: Phrase[];
  /** The number of titles that have text, weighted. */
  likelihood: number;
}

function listPhraseGroups(index: CatalogIndex, text: string): Phrase[][] {
  return buildClauses(index, parseQueryTerms(index, text))
    .filter(isRequiredClause)
    .map(({ phrases }) => phrases.slice(0, MAX_PHRASE_COUNT));
}

function getWordWeight(word: string): number {
  const { dictionary } = getSearchLexicon();
  return dictionary.hasWord(word) || dictionary.hasWord(formPlural(word)) ? VOCABULARY_WEIGHT : 1;
}

/** Keeps those that the catalogue has, the likeliest first. */
function sortCompletions(completions: Completion[]): Completion[] {
  return completions
    .filter(({ phrases }) => phrases.length > 0)
    .sort((first, second) => second.likelihood - first.likelihood);
}

/** False for the start or a typo of a word of the vocabulary, such as `shir` or `tabel`. */
function mayBeArabizi(index: CatalogIndex, prefix: string, completions: Completion[]): boolean {
  const { dictionary } = getSearchLexicon();
  return (
    prefix.length >= MIN_FOREIGN_PREFIX_LENGTH &&
    !hasArabicLetter(prefix) &&
    !completions.some(({ text }) => dictionary.hasWord(text)) &&
    !listCloseCorrections(dictionary, prefix).some(({ word }) => index.getTitleCount(word) > 0)
  );
}

/** Lists, in English, the concepts whose Arabic name starts with the sound of prefix: "dress" for `fost`. */
function listArabiziCompletions(index: CatalogIndex, prefix: string): Completion[] {
  const { dictionary, namesByFirstLetter } = getSearchLexicon();
  const hasArabicPrefix = (text: string): boolean => dictionary.hasArabicPrefix(text);
  const concepts = findTransliterations(
    prefix,
    { hasWord: hasArabicPrefix, hasArabicPrefix },
    MAX_ARABIZI_PREFIX_COST,
  )
    .flatMap(({ word: start }) =>
      namesByFirstLetter
        .get(start.charAt(0))
        .filter(({ words }) => words.length === 1 && words[0] !== start && words[0]?.startsWith(start)),
    )
    .map(({ concept }) => concept)
    .filter(({ kind }) => kind !== 'stopword' && kind !== 'negation');
  return sortCompletions(
    [...new Set(concepts)].map((concept) => ({
      text: concept.id,
      phrases: listNamePhrases(index, concept),
      likelihood: estimateTitleCount(index, concept),
    })),
  );
}

/** Lists the Arabic, Arabizi and French concept names and the title words that start with prefix, the likeliest first. */
function listCompletions(index: CatalogIndex, prefix: string): Completion[] {
  const names = getSearchLexicon()
    .namesByFirstLetter.get(prefix.charAt(0))
    .filter(({ words }) => words[0]?.startsWith(prefix));
  const stopwords = new Set(
    names.filter(({ concept }) => concept.kind === 'stopword').map(({ words }) => words[0]),
  );
  const languages = prefix.length < MIN_FOREIGN_PREFIX_LENGTH ? ['ar'] : ['ar', 'fr'];
  const nameCompletions = names
    .filter(({ words, language }) => languages.includes(language) && !stopwords.has(words[0]))
    // A concept's other names would lead to the same results.
    .filter(({ concept }, nameIndex, others) => others[nameIndex - 1]?.concept !== concept)
    .map(({ concept, text, language }) => {
      const phrases = listNamePhrases(index, concept);
      const titleCounts = phrases.map(({ words }) => index.getTitleCount(words.join(' ')));
      return {
        text,
        phrases,
        likelihood: language === 'ar' ? VOCABULARY_WEIGHT * Math.max(0, ...titleCounts) : 0,
      };
    });
  const wordCompletions = index.titleWordsByFirstLetter
    .get(prefix.charAt(0))
    .filter((word) => word.startsWith(prefix) && word.length >= MIN_WORD_LENGTH && !stopwords.has(word))
    .map((word) => ({
      text: word,
      phrases: [{ words: [word], weight: 1 }],
      likelihood: getWordWeight(word) * index.getTitleCount(word),
    }));
  const completions = sortCompletions([...nameCompletions, ...wordCompletions]);
  const arabiziCompletions = mayBeArabizi(index, prefix, completions)
    ? listArabiziCompletions(index, prefix)
    : [];
  return completions.toSpliced(ARABIZI_POSITION, 0, ...arabiziCompletions).slice(0, MAX_CANDIDATE_COUNT);
}

/** Completes the last word of text, then adds matching store names and titles. Every suggestion has at least one result. */
export function buildSuggestions(index: CatalogIndex, text: string): string[] {
  const precedingText = text.slice(0, text.lastIndexOf(' ') + 1);
  const prefix = splitWords(text.slice(precedingText.length)).join('');
  const completions = listCompletions(index, prefix);
  const precedingGroups = completions.length > 0 ? listPhraseGroups(index, precedingText) : [];
  const suggestionsByStems = new Map<string, string>();
  function addSuggestion(suggestion: string): void {
    const stems = splitWords(suggestion).map(stemWord).join(' ');
    suggestionsByStems.set(stems, suggestionsByStems.get(stems) ?? suggestion);
  }

  let titleGroups: Phrase[][] | undefined;
  for (const completion of completions) {
    const groups = [...precedingGroups, completion.phrases];
    if (suggestionsByStems.size < COMPLETION_COUNT && sampleProductIds(index, groups, 1).length > 0) {
      addSuggestion(precedingText + completion.text);
      titleGroups ??= groups;
    }
  }

  if (text.length >= MIN_WORD_LENGTH && prefix !== '') {
    index.storeNames.listStoresWithPrefix(splitWords(text)).forEach(({ name }) => addSuggestion(name));
  }

  const productIds = sampleProductIds(
    index,
    titleGroups ?? listPhraseGroups(index, text),
    SUGGESTION_COUNT - suggestionsByStems.size,
  );
  for (const productId of productIds) {
    const title = getProductTitle(index.database, productId);
    const titleText = hasArabicLetter(text) ? title.ar || title.en : title.en || title.ar;
    addSuggestion(titleText.split(/\s+/, MAX_TITLE_WORD_COUNT).join(' '));
  }
  return [...suggestionsByStems.values()];
}
