import { LANGUAGES, loadConcepts, type Concept, type Language } from './concepts.js';
import { Dictionary } from './dictionary.js';
import { Multimap } from './multimap.js';
import type { Reading } from './reading.js';
import { splitWords } from './words.js';

export interface ConceptName {
  concept: Concept;
  language: Language;
  text: string;
  words: string[];
}

export interface NameMatch extends ConceptName {
  cost: number;
}

const MAX_EXTRA_COST = 0.45;

/** readings are sorted by cost. A high-cost reading of one word must not make a longer name match. */
function findLikelyReading(readings: Reading[], word: string): Reading | undefined {
  const maxCost = (readings[0]?.cost ?? 0) + MAX_EXTRA_COST;
  return readings.find((reading) => reading.word === word && reading.cost <= maxCost);
}

/** The concepts of some vocabulary directories, indexed by their names. */
export class Lexicon {
  readonly dictionary = new Dictionary();
  readonly conceptsById: Map<string, Concept>;
  readonly namesByConcept = new Multimap<Concept, ConceptName>();
  readonly namesByFirstLetter = new Multimap<string, ConceptName>();
  readonly namesByLastWord = new Multimap<string, ConceptName>();
  private readonly namesByFirstWord = new Multimap<string, ConceptName>();

  constructor(directoryNames: string[]) {
    this.conceptsById = loadConcepts(directoryNames);
    for (const concept of this.conceptsById.values()) {
      for (const language of LANGUAGES) {
        for (const text of new Set(concept.names[language])) {
          // An article inside a name is optional for the shopper: غسالة الصحون or غسالة صحون.
          this.addName({
            concept,
            language,
            text,
            words: splitWords(text.replace(/ (?:ال|لل)(?=\S\S)/g, ' ')),
          });
        }
      }
    }
  }

  /** Lists the names that start at startIndex: the longest first, and the cheapest first among equally long ones. */
  matchNames(readingsByIndex: Reading[][], startIndex: number): NameMatch[] {
    const matches: NameMatch[] = [];
    for (const firstReading of readingsByIndex[startIndex] ?? []) {
      for (const name of this.namesByFirstWord.get(firstReading.word)) {
        const readings = name.words.map((word, offset) =>
          findLikelyReading(readingsByIndex[startIndex + offset] ?? [], word),
        );
        if (readings.every((reading) => reading !== undefined)) {
          matches.push({
            ...name,
            cost: Math.max(...readings.map((reading) => reading.cost)),
          });
        }
      }
    }
    return matches.sort(
      (first, second) => second.words.length - first.words.length || first.cost - second.cost,
    );
  }

  /** Lists the longest names that start at startIndex and cost at most costMargin more than the cheapest. */
  matchBestNames(readingsByIndex: Reading[][], startIndex: number, costMargin: number): NameMatch[] {
    const matches = this.matchNames(readingsByIndex, startIndex);
    const [best] = matches;
    if (best === undefined) {
      return [];
    }
    // An exact match excludes the rest: `shorts` is not read as `short`.
    const maxCost = best.cost === 0 ? 0 : best.cost + costMargin;
    return matches.filter((match) => match.words.length === best.words.length && match.cost <= maxCost);
  }

  private addName(name: ConceptName): void {
    const [firstWord = ''] = name.words;
    this.namesByConcept.add(name.concept, name);
    this.namesByFirstWord.add(firstWord, name);
    this.namesByLastWord.add(name.words.at(-1) ?? '', name);
    this.namesByFirstLetter.add(firstWord.charAt(0), name);
    for (const word of name.words) {
      this.dictionary.addWord(word);
    }
  }
}
