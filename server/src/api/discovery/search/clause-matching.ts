import type { CatalogIndex } from './catalog-index.js';
import {
  encodeOccurrence,
  FIELD,
  getField,
  getPosition,
  getProductId,
  isInTitle,
  type Occurrences,
} from './occurrences.js';
import { findPhrase, findScatteredPhrase } from './phrase-matching.js';
import type { Clause } from './query-clauses.js';

const SCORE = { title: 13_000, details: 7000, description: 4000, headNoun: 3000 };
const SECOND_FIELD_WEIGHT = 0.3;
const TITLE_LENGTH_PENALTY = 0.08;
const SCATTERED_PHRASE_WEIGHT = 0.8;
const OTHER_SENSE_WEIGHT = 0.65;
const MIN_EQUIVALENT_WEIGHT = 0.45;
const MIN_STRONG_WEIGHT = 0.62;
const TITLE_MASK_BIT_COUNT = 31;

/** related: only a broader concept. weak: in the description, or a loose equivalent. strong: in the title or details. */
export const GRADE = { related: 1, weak: 2, strong: 3 };

/** How each product matches one clause. Its arrays, indexed by product id, are valid until the next instance is created. */
export class ClauseMatches {
  readonly productIds: Int32Array;
  readonly grades: Uint8Array;
  /** Bit n is set if the clause matches the title's word n. */
  readonly titleMasks: Int32Array;
  private readonly titleScores: Int32Array;
  private readonly bodyScores: Int32Array;
  private matchCount = 0;
  private equivalentMatchCount = 0;

  constructor(
    private readonly index: CatalogIndex,
    private readonly clause: Clause,
  ) {
    this.productIds = index.scratchArrays.getIntegers('matchIds');
    this.grades = index.scratchArrays.resetBytes('grades');
    this.titleMasks = index.scratchArrays.resetIntegers('titleMasks');
    this.titleScores = index.scratchArrays.resetIntegers('titleScores');
    this.bodyScores = index.scratchArrays.resetIntegers('bodyScores');

    for (const { words, weight } of clause.phrases) {
      const occurrences = findPhrase(index, words);
      if (weight < MIN_EQUIVALENT_WEIGHT && clause.isProductKind) {
        // A game console is related to `ps5`, but a console table is not.
        const headNouns = occurrences.filter((occurrence) => this.isHeadNoun(occurrence, words.length));
        this.addOccurrences(headNouns, words.length, weight);
        continue;
      }
      this.addOccurrences(occurrences, words.length, weight);
      if (words.length > 1 && clause.role === 'subject') {
        this.addOccurrences(findScatteredPhrase(index, words), 1, weight * SCATTERED_PHRASE_WEIGHT);
      }
    }
    const encodeDetail = (productId: number): number => encodeOccurrence(productId, FIELD.details, 0);
    this.addOccurrences(Uint32Array.from(clause.productIds ?? [], encodeDetail), 1, 1);
    for (const { words } of clause.otherSensePhrases ?? []) {
      this.lowerTitleScores(findPhrase(index, words));
    }
    this.productIds = this.productIds.subarray(0, this.matchCount);
  }

  getScore(productId: number): number {
    const titleScore = this.titleScores[productId] ?? 0;
    const bodyScore = this.bodyScores[productId] ?? 0;
    return Math.max(titleScore, bodyScore) + SECOND_FIELD_WEIGHT * Math.min(titleScore, bodyScore);
  }

  /** BM25's inverse document frequency: the fewer products match, the higher the weight. */
  calculateRarity(): number {
    const matchCount = this.equivalentMatchCount || this.matchCount;
    return Math.log(1 + (this.grades.length - matchCount + 0.5) / (matchCount + 0.5));
  }

  private addOccurrences(occurrences: Occurrences, wordCount: number, weight: number): void {
    const { grades, bodyScores } = this;
    const descriptionGrade = weight >= MIN_EQUIVALENT_WEIGHT ? GRADE.weak : GRADE.related;
    const otherFieldGrade = weight >= MIN_STRONG_WEIGHT ? GRADE.strong : descriptionGrade;
    // Over a typed array, an index loop is faster than for…of.
    for (let position = 0; position < occurrences.length; position++) {
      const occurrence = occurrences[position] ?? 0;
      const productId = getProductId(occurrence);
      const previousGrade = grades[productId];
      // The rest were committed during this query, and have no document yet.
      if (previousGrade === undefined) {
        return;
      }
      const isInDescription = getField(occurrence) === FIELD.description;
      const grade = isInDescription ? descriptionGrade : otherFieldGrade;
      if (grade > previousGrade) {
        this.raiseGrade(productId, previousGrade, grade);
      }
      if (isInTitle(occurrence)) {
        this.addTitleMatch(occurrence, wordCount, weight);
      } else {
        const score = weight * (isInDescription ? SCORE.description : SCORE.details);
        bodyScores[productId] = Math.max(bodyScores[productId] ?? 0, score);
      }
    }
  }

  private lowerTitleScores(occurrences: Occurrences): void {
    for (const occurrence of occurrences.filter((candidate) => getField(candidate) === FIELD.titleEn)) {
      const productId = getProductId(occurrence);
      this.titleScores[productId] = (this.titleScores[productId] ?? 0) * OTHER_SENSE_WEIGHT;
    }
  }

  private raiseGrade(productId: number, previousGrade: number, grade: number): void {
    this.grades[productId] = grade;
    if (previousGrade === 0) {
      this.productIds[this.matchCount++] = productId;
    }
    if (previousGrade <= GRADE.related && grade > GRADE.related) {
      this.equivalentMatchCount++;
    }
  }

  /** True if the phrase of wordCount words that ends at occurrence includes the head noun of a title. */
  private isHeadNoun(occurrence: number, wordCount: number): boolean {
    const isEnglish = getField(occurrence) === FIELD.titleEn;
    // An Arabic noun phrase starts with its head.
    const headPosition = isEnglish ? (this.index.headPositions[getProductId(occurrence)] ?? 0) : 0;
    const lastPosition = getPosition(occurrence);
    return isInTitle(occurrence) && lastPosition - wordCount < headPosition && headPosition <= lastPosition;
  }

  private addTitleMatch(occurrence: number, wordCount: number, weight: number): void {
    const { index, titleScores, titleMasks } = this;
    const productId = getProductId(occurrence);
    const isEnglish = getField(occurrence) === FIELD.titleEn;
    const lastPosition = getPosition(occurrence);
    const firstPosition = lastPosition - wordCount + 1;
    const isHeadNoun = this.clause.role === 'subject' && this.isHeadNoun(occurrence, wordCount);
    const titleWordCount = (isEnglish ? index.titleEnWordCounts : index.titleArWordCounts)[productId] ?? 0;
    const lengthFactor = 1 / (1 + TITLE_LENGTH_PENALTY * Math.sqrt(titleWordCount));
    const score = weight * lengthFactor * (SCORE.title + (isHeadNoun ? SCORE.headNoun : 0));

    titleScores[productId] = Math.max(titleScores[productId] ?? 0, score);
    if (lastPosition < TITLE_MASK_BIT_COUNT && weight >= MIN_EQUIVALENT_WEIGHT) {
      titleMasks[productId] = (titleMasks[productId] ?? 0) | (1 << firstPosition) | (1 << lastPosition);
    }
  }
}
