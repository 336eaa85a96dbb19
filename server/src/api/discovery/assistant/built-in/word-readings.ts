import { findTransliterations } from '#text/arabizi.js';
import type { Dictionary } from '#text/dictionary.js';
import { listConjugations } from '#text/morphology.js';
import { rankReadings, type Reading } from '#text/reading.js';

// The vocabulary lacks most English words, so a short unknown word is more often correct than mistyped.
const MAX_TYPO_COST_PER_LETTER = 0.092;
const CONJUGATION_COST = 0.15;
// The Lebanese verb prefix, attached or as a word of its own: `bteshef`, `bi shef`.
const ARABIZI_VERB_PREFIX_PATTERN = /^(?:\S* b(?:y|[ei]?t)|b[ei]t? )(?=...)/;
const ARABIZI_VERB_PREFIXES = ['y', 't', 'by', 'bt'];

function readConjugations(word: string, previousWord: string, dictionary: Dictionary): Reading[] {
  const phrase = `${previousWord} ${word}`;
  if (ARABIZI_VERB_PREFIX_PATTERN.test(phrase)) {
    return ARABIZI_VERB_PREFIXES.flatMap((prefix) =>
      findTransliterations(phrase.replace(ARABIZI_VERB_PREFIX_PATTERN, prefix), dictionary),
    ).map((reading) => ({ ...reading, cost: reading.cost + CONJUGATION_COST }));
  }
  return listConjugations(word)
    .filter((form) => dictionary.hasWord(form))
    .map((form) => ({ word: form, cost: CONJUGATION_COST, method: 'inflection' }));
}

/** Lists, for each word, the words of dictionaries that it may stand for. */
export function readWords(words: string[], dictionaries: Dictionary[], isEnglish: boolean): Reading[][] {
  return words.map((word, index) => {
    const baseWords = dictionaries.flatMap((dictionary) => dictionary.findBaseWords(word));
    const arabicWords = (isEnglish ? [] : dictionaries).flatMap((dictionary) => [
      ...findTransliterations(word, dictionary),
      ...readConjugations(word, words[index - 1] ?? '', dictionary),
    ]);
    const corrections = (baseWords.length > 0 ? [] : dictionaries)
      .flatMap((dictionary) => dictionary.findCorrections(word))
      .filter(({ cost }) => cost <= word.length * MAX_TYPO_COST_PER_LETTER);
    return rankReadings([...baseWords, ...arabicWords, ...corrections]);
  });
}
