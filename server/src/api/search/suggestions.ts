import { hasArabicLetter, splitWords } from '../../text/words.js';
import { stemWord } from '../../text/morphology.js';
import type { CatalogIndex } from './catalog-index.js';
import { buildClauses } from './query-clauses.js';
import { listNamePhrases, type Phrase } from './query-phrases.js';
import { getSearchLexicon, parseQueryTerms } from './query-terms.js';
import { listMatchingTitles } from './search-index.repository.js';

const SUGGESTION_COUNT = 8;
const COMPLETION_COUNT = 5;
const MAX_CANDIDATE_COUNT = 12;
const MAX_PHRASE_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 7;

interface Completion {
  text: string;
  /** A product that has one of these is a result for text. */
  phrases: string[];
  titleCount: number;
}

function formatPhrases(phrases: Phrase[]): string[] {
  return phrases.slice(0, MAX_PHRASE_COUNT).map((phrase) => phrase.words.join(' '));
}

function listPhraseGroups(index: CatalogIndex, text: string): string[][] {
  return buildClauses(index, parseQueryTerms(index, text))
    .filter(({ role }) => role === 'subject' || role === 'modifier')
    .map(({ phrases }) => formatPhrases(phrases));
}

/** Lists the concept names and title words that start with prefix, the most frequent in titles first. */
function listCompletions(index: CatalogIndex, prefix: string): Completion[] {
  const names = getSearchLexicon()
    .namesByFirstLetter.get(prefix.charAt(0))
    .filter(({ words }) => words[0]?.startsWith(prefix));
  const stopwords = new Set(
    names.filter(({ concept }) => concept.kind === 'stopword').map(({ words }) => words[0]),
  );
  // English words come from the titles. A concept's other names would repeat the same results.
  const nameCompletions = names
    .filter(
      ({ concept, language }) =>
        concept.kind !== 'stopword' && (language === 'ar' || (language === 'fr' && prefix.length > 3)),
    )
    .filter(({ concept }, nameIndex, others) => others[nameIndex - 1]?.concept !== concept)
    .map(({ concept, text }) => {
      const phrases = formatPhrases(listNamePhrases(index, concept));
      return {
        text,
        phrases,
        titleCount: hasArabicLetter(text)
          ? Math.max(0, ...phrases.map((phrase) => index.getTitleCount(phrase)))
          : 0,
      };
    });
  const wordCompletions = index.titleWordsByFirstLetter
    .get(prefix.charAt(0))
    .filter((word) => word.startsWith(prefix) && word.length > 2 && !stopwords.has(word))
    .map((word) => ({ text: word, phrases: [word], titleCount: index.getTitleCount(word) }));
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

  let titleGroups: string[][] | undefined;
  for (const completion of listCompletions(index, prefix)) {
    const groups = [...precedingGroups, completion.phrases];
    if (
      suggestionsByStems.size < COMPLETION_COUNT &&
      listMatchingTitles(index.database, groups, { isTitleOnly: false, limit: 1 }).length > 0
    ) {
      addSuggestion(precedingText + completion.text);
      titleGroups ??= groups;
    }
  }

  titleGroups ??= listPhraseGroups(index, text);
  for (const { ar, en } of listMatchingTitles(index.database, titleGroups, {
    isTitleOnly: true,
    limit: SUGGESTION_COUNT,
  })) {
    const title = hasArabicLetter(text) ? ar || en : en || ar;
    addSuggestion(title.split(/\s+/, MAX_TITLE_WORD_COUNT).join(' '));
  }
  return [...suggestionsByStems.values()].slice(0, SUGGESTION_COUNT);
}
