import { getInflectionCost, listArabicBaseForms, stemWord } from './morphology.js';
import { Multimap } from './multimap.js';
import { rankReadings, type Reading } from './reading.js';
import { hasArabicLetter } from './words.js';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ARABIC_LETTERS = 'ابتثجحخدذرزسشصضطظعغفقكلمنهويء';
const CORRECTABLE_WORD_PATTERN = /^\p{L}{1,24}$/u;

export interface TypoRules {
  minWordLength: number;
  /** firstLetter is added to the cost of an error that changes the first letter. */
  costs: Record<'omission' | 'transposition' | 'insertion' | 'substitution' | 'firstLetter', number>;
}

const DEFAULT_TYPO_RULES: TypoRules = {
  // Nearly every shorter word is one edit away from another word.
  minWordLength: 4,
  costs: { omission: 0.45, transposition: 0.45, insertion: 0.55, substitution: 0.65, firstLetter: 0.15 },
};

/** A set of normalised words that finds the ones that a typed word may stand for. */
export class Dictionary {
  private readonly words = new Set<string>();
  private readonly wordsByStem = new Multimap<string, string>();
  private readonly arabicPrefixes = new Set<string>();

  addWord(word: string): void {
    if (this.words.has(word)) {
      return;
    }
    this.words.add(word);
    this.wordsByStem.add(stemWord(word), word);
    if (hasArabicLetter(word)) {
      for (let length = 1; length <= word.length; length++) {
        this.arabicPrefixes.add(word.slice(0, length));
      }
    }
  }

  getWordCount(): number {
    return this.words.size;
  }

  hasWord(word: string): boolean {
    return this.words.has(word);
  }

  hasArabicPrefix(prefix: string): boolean {
    return this.arabicPrefixes.has(prefix);
  }

  /** Lists the words that share the stem of word, itself included. */
  findInflections(word: string): Reading[] {
    return this.wordsByStem
      .get(stemWord(word))
      .map((form) => ({ word: form, cost: getInflectionCost(word, form), method: 'inflection' }));
  }

  /** Extends findInflections to Arabic words with attached prepositions, pronouns and verb prefixes. */
  findBaseWords(word: string): Reading[] {
    const baseWords = (hasArabicLetter(word) ? listArabicBaseForms(word) : [])
      .filter((form) => this.words.has(form.word))
      .map((form): Reading => ({ ...form, method: 'inflection' }));
    return rankReadings([...this.findInflections(word), ...baseWords]);
  }

  /** Lists the words that are one typing error away. */
  findCorrections(word: string, { minWordLength, costs } = DEFAULT_TYPO_RULES): Reading[] {
    if (word.length < minWordLength || !CORRECTABLE_WORD_PATTERN.test(word)) {
      return [];
    }
    const readings: Reading[] = [];
    const addCandidate = (candidate: string, typoCost: number): void => {
      if (candidate !== word && this.words.has(candidate)) {
        const cost = typoCost + (candidate.startsWith(word.charAt(0)) ? 0 : costs.firstLetter);
        readings.push({ word: candidate, cost, method: 'correction' });
      }
    };
    for (let index = 0; index <= word.length; index++) {
      const [start, rest] = [word.slice(0, index), word.slice(index)];
      addCandidate(start + rest.slice(1), costs.insertion);
      addCandidate(start + rest.charAt(1) + rest.charAt(0) + rest.slice(2), costs.transposition);
      for (const letter of hasArabicLetter(word) ? ARABIC_LETTERS : LATIN_LETTERS) {
        addCandidate(start + letter + rest, costs.omission);
        addCandidate(start + letter + rest.slice(1), costs.substitution);
      }
    }
    return rankReadings(readings);
  }
}
