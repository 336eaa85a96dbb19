import { Multimap } from './multimap.js';
import { rankReadings, type Reading } from './reading.js';
import { createLazyGetter, readVocabularyFile } from './vocabulary-files.js';
import { splitQuantity } from './words.js';

// Above 0, so that an exact dictionary match always has the lowest cost.
const MIN_COST = 0.01;
const MAX_COST = 0.9;
/** Above this cost, a transliteration assumes an affix or an unusual spelling. */
export const MAX_USUAL_SPELLING_COST = 0.2;
const ARABIZI_PATTERN = /^(?=.*[a-z])(?!.*\d{3})[a-z2356789]{2,20}$/;

interface SoundRule {
  position: string;
  latin: string;
  arabic: string;
  cost: number;
}

interface ArabicWordSet {
  hasWord(word: string): boolean;
  hasArabicPrefix(prefix: string): boolean;
}

const getRulesByFirstLetter = createLazyGetter(() => {
  const rules = new Multimap<string, SoundRule>();
  for (const { section, columns } of readVocabularyFile('arabizi.txt')) {
    const [spellings = [], sounds = []] = columns;
    for (const latin of spellings.map((spelling) => spelling.replace('-', ''))) {
      for (const [arabic = '', cost] of sounds.map((sound) => sound.replace('-', '').split(' '))) {
        rules.add(latin.charAt(0), { position: section, latin, arabic, cost: Number(cost) });
      }
    }
  }
  return rules;
});

function isRuleApplicable(rule: SoundRule, word: string, index: number, arabicPrefix: string): boolean {
  const isAtEnd = index + rule.latin.length === word.length;
  switch (rule.position) {
    case 'prefix':
      return index === 0;
    case 'start':
      return arabicPrefix === '';
    case 'end':
    case 'suffix':
      return isAtEnd;
    default:
      // Arabic omits short vowels only inside a word.
      return rule.arabic !== '' || (arabicPrefix !== '' && !isAtEnd);
  }
}

/** Lists the Arabic words that a word in Latin letters sounds like. A quantity such as `5g` or `3xl` has none. */
export function findTransliterations(
  word: string,
  arabicWords: ArabicWordSet,
  maxCost = MAX_COST,
): Reading[] {
  if (!ARABIZI_PATTERN.test(word) || splitQuantity(word).length > 1) {
    return [];
  }
  const rules = getRulesByFirstLetter();
  const rulesByIndex = Array.from(word, (letter, index) =>
    rules
      .get(letter)
      .filter((rule) => word.startsWith(rule.latin, index))
      .concat(rules.get('')),
  );
  const readings: Reading[] = [];
  const lowestCostsByState = new Map<string, number>();

  function extendPrefix(index: number, arabicPrefix: string, cost: number): void {
    if (cost > maxCost || (arabicPrefix !== '' && !arabicWords.hasArabicPrefix(arabicPrefix))) {
      return;
    }
    // Without this check, a run of vowels has exponentially many paths to each prefix.
    const stateKey = `${index} ${arabicPrefix}`;
    if (cost >= (lowestCostsByState.get(stateKey) ?? Infinity)) {
      return;
    }
    lowestCostsByState.set(stateKey, cost);
    if (index === word.length && arabicWords.hasWord(arabicPrefix)) {
      readings.push({ word: arabicPrefix, cost, method: 'transliteration' });
    }
    // Arabic writes a doubled letter once.
    if (index > 0 && word[index] === word[index - 1]) {
      extendPrefix(index + 1, arabicPrefix, cost);
    }
    for (const rule of rulesByIndex[index] ?? rules.get('')) {
      if (isRuleApplicable(rule, word, index, arabicPrefix)) {
        extendPrefix(index + rule.latin.length, arabicPrefix + rule.arabic, cost + rule.cost);
      }
    }
  }

  extendPrefix(0, '', MIN_COST);
  return rankReadings(readings);
}
