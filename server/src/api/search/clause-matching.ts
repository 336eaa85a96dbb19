import type { CatalogIndex } from './catalog-index.js';
import {
  FIELD,
  filterByNeighbour,
  getField,
  getPosition,
  getProductId,
  type Occurrences,
} from './occurrences.js';
import type { Clause } from './query-clauses.js';
import type { SearchDocument } from './search-index.repository.js';

const SCORE = { title: 1.3, details: 0.7, description: 0.4, headNoun: 0.3, secondField: 0.3 };
const TITLE_LENGTH_PENALTY = 0.08;
const SCATTERED_PHRASE_WEIGHT = 0.8;
const MAX_SCATTER_DISTANCE = 3;
const MIN_EQUIVALENT_WEIGHT = 0.45;
const MIN_STRONG_WEIGHT = 0.62;
const TITLE_MASK_BIT_COUNT = 31;

/** related: only a broader concept. weak: in the description, or a loose equivalent. strong: in the title or details. */
export const GRADE = { related: 1, weak: 2, strong: 3 };

/** How each product matches one clause. The typed arrays are indexed by product id. */
export class ClauseMatches {
  readonly productIds: number[] = [];
  readonly grades: Uint8Array;
  /** Bit n is set if the clause matches the title's word n. */
  readonly titleMasks: Int32Array;
  private readonly titleScores: Float32Array;
  private readonly bodyScores: Float32Array;

  constructor(
    private readonly index: CatalogIndex,
    private readonly clause: Clause,
  ) {
    const { length } = index.documents;
    this.grades = new Uint8Array(length);
    this.titleMasks = new Int32Array(length);
    this.titleScores = new Float32Array(length);
    this.bodyScores = new Float32Array(length);

    for (const { words, weight } of clause.phrases) {
      this.addOccurrences(this.findPhrase(words, false), words.length, weight);
      if (words.length > 1 && clause.role === 'subject') {
        this.addOccurrences(this.findPhrase(words, true), 1, weight * SCATTERED_PHRASE_WEIGHT);
      }
    }
  }

  getScore(productId: number): number {
    const titleScore = this.titleScores[productId] ?? 0;
    const bodyScore = this.bodyScores[productId] ?? 0;
    return Math.max(titleScore, bodyScore) + SCORE.secondField * Math.min(titleScore, bodyScore);
  }

  /** BM25's inverse document frequency: a rare word says more about a product than a common one. */
  calculateRarity(): number {
    const matchCount =
      this.productIds.filter((productId) => this.grades[productId] !== GRADE.related).length ||
      this.productIds.length;
    return Math.log(1 + (this.index.documents.length - matchCount + 0.5) / (matchCount + 0.5));
  }

  /** Returns the occurrences of the last word. A scattered `phone case` also matches "case for phones". */
  private findPhrase(words: string[], isScattered: boolean): Occurrences {
    const [lastWord = '', ...precedingWords] = words.toReversed();
    let occurrences = this.index.getOccurrences(lastWord);
    for (const [wordIndex, word] of precedingWords.entries()) {
      const neighbours = this.index.getOccurrences(word);
      occurrences = isScattered
        ? filterByNeighbour(occurrences, neighbours, -MAX_SCATTER_DISTANCE, MAX_SCATTER_DISTANCE)
        : filterByNeighbour(occurrences, neighbours, -wordIndex - 1, -wordIndex - 1);
    }
    return occurrences;
  }

  private addOccurrences(occurrences: Occurrences, wordCount: number, weight: number): void {
    for (const occurrence of occurrences) {
      const productId = getProductId(occurrence);
      const field = getField(occurrence);
      const document = this.index.documents[productId];
      // A product that was committed during this query has no document yet.
      if (document === undefined) {
        continue;
      }
      this.raiseGrade(productId, field, weight);
      if (field === FIELD.titleEn || field === FIELD.titleAr) {
        this.addTitleMatch(document, occurrence, wordCount, weight);
      } else {
        const score = weight * (field === FIELD.details ? SCORE.details : SCORE.description);
        this.bodyScores[productId] = Math.max(this.bodyScores[productId] ?? 0, score);
      }
    }
  }

  private raiseGrade(productId: number, field: number, weight: number): void {
    const previousGrade = this.grades[productId] ?? 0;
    if (previousGrade === 0) {
      this.productIds.push(productId);
    }
    const isStrong = field !== FIELD.description && weight >= MIN_STRONG_WEIGHT;
    const otherGrade = weight >= MIN_EQUIVALENT_WEIGHT ? GRADE.weak : GRADE.related;
    this.grades[productId] = Math.max(previousGrade, isStrong ? GRADE.strong : otherGrade);
  }

  private addTitleMatch(
    document: SearchDocument,
    occurrence: number,
    wordCount: number,
    weight: number,
  ): void {
    const { productId } = document;
    const isEnglish = getField(occurrence) === FIELD.titleEn;
    const lastPosition = getPosition(occurrence);
    const firstPosition = lastPosition - wordCount + 1;
    // An Arabic noun phrase starts with its head.
    const headPosition = isEnglish ? document.headPosition : 0;
    const isHeadNoun =
      this.clause.role === 'subject' && firstPosition <= headPosition && headPosition <= lastPosition;
    const titleWordCount = isEnglish ? document.titleEnWordCount : document.titleArWordCount;
    const score =
      (weight * (SCORE.title + (isHeadNoun ? SCORE.headNoun : 0))) /
      (1 + TITLE_LENGTH_PENALTY * Math.sqrt(titleWordCount));

    this.titleScores[productId] = Math.max(this.titleScores[productId] ?? 0, score);
    if (lastPosition < TITLE_MASK_BIT_COUNT && weight >= MIN_EQUIVALENT_WEIGHT) {
      this.titleMasks[productId] =
        (this.titleMasks[productId] ?? 0) | (1 << firstPosition) | (1 << lastPosition);
    }
  }
}
