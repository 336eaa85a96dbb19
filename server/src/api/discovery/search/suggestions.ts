import { stemWord } from '#text/morphology.js';
import { hasArabicLetter, splitWords } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { sampleProductIds } from './phrase-matching.js';
import { buildClauses, isRequiredClause } from './query-clauses.js';
import { listNamePhrases, type Phrase } from './query-phrases.js';
import { getSearchLexicon, parseQueryTerms } from './query-terms.js';
import { getProductTitle } from './search-index.repository.js';

const SUGGESTION_COUNT = 8;
const COMPLETION_COUNT = 5;
const MAX_CANDIDATE_COUNT = 10;
const MAX_PHRASE_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 7;
const MIN_WORD_LENGTH = 3;
// A shorter prefix in Latin letters is more likely the start of an English word.
const MIN_FRENCH_PREFIX_LENGTH = 4;

interface Completion {
  text: string;
  /** A product that has one of these is a result for text. */
  phrases: Phrase[];
  titleCount: number;
}

function listPhraseGroups(index: CatalogIndex, text: string): Phrase[][] {
  return buildClauses(index, parseQueryTerms(index, text))
    .filter(isRequiredClause)
    .map(({ phrases }) => phrases.slice(0, MAX_PHRASE_COUNT));
}

/** Lists the Arabic and French concept names and the title words that start with prefix, the most frequent first. */
function listCompletions(index: CatalogIndex, prefix: string): Completion[] {
  const names = getSearchLexicon()
    .namesByFirstLetter.get(prefix.charAt(0))
    .filter(({ words }) => words[0]?.startsWith(prefix));
  const stopwords = new Set(
    names.filter(({ concept }) => concept.kind === 'stopword').map(({ words }) => words[0]),
  );
  const languages = prefix.length < MIN_FRENCH_PREFIX_LENGTH ? ['ar'] : ['ar', 'fr'];
  const nameCompletions = names
    .filter(({ words, language }) => languages.includes(language) && !stopwords.has(words[0]))
    // A concept's other names would lead to the same results.
    .filter(({ concept }, nameIndex, others) => others[nameIndex - 1]?.concept !== concept)
    .map(({ concept, text, language }) => {
      const phrases = listNamePhrases(index, concept);
      const titleCounts = phrases.map(({ words }) => index.getTitleCount(words.join(' ')));
      return { text, phrases, titleCount: language === 'ar' ? Math.max(0, ...titleCounts) : 0 };
    });
  const wordCompletions = index.titleWordsByFirstLetter
    .get(prefix.charAt(0))
    .filter((word) => word.startsWith(prefix) && word.length >= MIN_WORD_LENGTH && !stopwords.has(word))
    .map((word) => ({
      text: word,
      phrases: [{ words: [word], weight: 1 }],
      titleCount: index.getTitleCount(word),
    }));
  return [...nameCompletions, ...wordCompletions]
    .filter(({ phrases }) => phrases.length > 0)
    .sort((first, second) => second.titleCount - first.titleCount)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Completes the last word of text, then adds matching titles. Every suggestion has at least one result. */
export function buildSuggestions(index: CatalogIndex, text: string): string[] {
  const precedingText = text.slice(0, text.lastIndexOf(' ') + 1);
  const precedingGroups = listPhraseGroups(index, precedingText);
  const prefix = splitWords(text.slice(precedingText.length)).join('');
  const suggestionsByStems = new Map<string, string>();
  function addSuggestion(suggestion: string): void {
    const stems = splitWords(suggestion).map(stemWord).join(' ');
    suggestionsByStems.set(stems, suggestionsByStems.get(stems) ?? suggestion);
  }

  let titleGroups: Phrase[][] | undefined;
  for (const completion of listCompletions(index, prefix)) {
    const groups = [...precedingGroups, completion.phrases];
    if (suggestionsByStems.size < COMPLETION_COUNT && sampleProductIds(index, groups, 1).length > 0) {
      addSuggestion(precedingText + completion.text);
      titleGroups ??= groups;
    }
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
