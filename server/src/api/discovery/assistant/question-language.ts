import { findTransliterations } from '#text/arabizi.js';
import type { Locale } from '#text/localized-text.js';
import { hasArabicLetter, hasDigit, splitWords } from '#text/words.js';
import { getAssistantLexicon } from './assistant-lexicon.js';

const MAX_ARABIZI_EVIDENCE_COST = 0.5;
const ENGLISH_NOUN_VOTE = 0.4;

/** Returns a positive number for an English word, a negative one for Arabizi or French, and 0 if unsure. */
function getEnglishVote(word: string): number {
  const lexicon = getAssistantLexicon();
  const names = lexicon.matchBestNames([lexicon.dictionary.findInflections(word)], 0, 0);
  if (names.length > 0) {
    const vote =
      Number(names.some((name) => name.language === 'en')) -
      Number(names.some((name) => name.language === 'fr'));
    // Arabizi borrows English nouns freely, but not English function words.
    return vote < 0 || names.some(({ concept }) => concept.kind === 'stopword')
      ? vote
      : vote * ENGLISH_NOUN_VOTE;
  }
  const [transliteration] = findTransliterations(word, lexicon.dictionary);
  if (transliteration !== undefined && hasDigit(word)) {
    return -2;
  }
  return transliteration !== undefined && transliteration.cost <= MAX_ARABIZI_EVIDENCE_COST ? -0.75 : 0;
}

/** Returns undefined for Arabizi, French and text without words, which are answered in the interface language. */
export function detectLocale(text: string): Locale | undefined {
  if (hasArabicLetter(text)) {
    return 'ar';
  }
  const voteSum = splitWords(text)
    .filter((word) => word.length > 1)
    .reduce((sum, word) => sum + getEnglishVote(word), 0);
  return voteSum > 0 || (voteSum === 0 && /^\D*[a-z]{2}\D*$/i.test(text)) ? 'en' : undefined;
}
