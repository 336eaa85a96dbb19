import type { CatalogIndex } from './catalog-index.js';
import { ClauseMatches, GRADE } from './clause-matching.js';
import { isRequiredClause, type Clause } from './query-clauses.js';

const WEIGHT_BY_ROLE: Record<Clause['role'], number> = {
  subject: 1,
  qualifier: 0.6,
  modifier: 0.8,
  excluded: -0.3,
  absent: 0.7,
};
const ADJACENCY_SCORE = 2000;

/** How each product matches a whole query. Its arrays, indexed by product id, are valid until the next instance is created. */
export class ProductScores {
  /** The products that match a noun clause. A match of only a modifier, such as `red`, is not a result. */
  readonly productIds: Int32Array;
  private readonly selectedIds: Int32Array;
  private readonly isResult: Uint8Array;
  private readonly scores: Int32Array;
  private readonly matchedWordCounts: Uint8Array;
  private readonly hasWeakNoun: Uint8Array;
  private readonly isRequestedKind: Uint8Array;
  private readonly wordCount: number;
  private resultCount = 0;

  constructor(index: CatalogIndex, clauses: Clause[]) {
    this.productIds = index.scratchArrays.getIntegers('resultIds');
    this.selectedIds = index.scratchArrays.getIntegers('selectedIds');
    this.isResult = index.scratchArrays.resetBytes('isResult');
    this.scores = index.scratchArrays.resetIntegers('scores');
    this.matchedWordCounts = index.scratchArrays.resetBytes('matchedWordCounts');
    this.hasWeakNoun = index.scratchArrays.resetBytes('hasWeakNoun');
    this.isRequestedKind = index.scratchArrays.resetBytes('isRequestedKind');
    const requiredClauses = clauses.filter(isRequiredClause);
    this.wordCount = requiredClauses.length;

    const hasSubject = clauses.some(({ role }) => role === 'subject');
    const previousTitleMasks = index.scratchArrays.resetIntegers('previousTitleMasks');
    for (const clause of clauses) {
      const matches = new ClauseMatches(index, clause);
      this.addScores(matches, WEIGHT_BY_ROLE[clause.role], previousTitleMasks);
      if (requiredClauses.includes(clause)) {
        this.countMatches(matches, clause, clause.role !== 'modifier' || !hasSubject);
        previousTitleMasks.set(matches.titleMasks);
      }
    }
    if (this.isRequestedKind.includes(1)) {
      this.removeOtherKinds(clauses);
    }
    this.productIds = this.productIds.subarray(0, this.resultCount);
  }

  getScore(productId: number): number {
    return Math.max(0, this.scores[productId] ?? 0);
  }

  matchesEveryWord(productId: number): boolean {
    return this.matchedWordCounts[productId] === this.wordCount;
  }

  /** Rises with the number of words matched, and is one lower if a noun is matched only weakly. */
  getTier(productId: number): number {
    return 2 * (this.matchedWordCounts[productId] ?? 0) - (this.hasWeakNoun[productId] ?? 0);
  }

  /** Lists the products of minTier and above. The next call reuses the array. */
  listProductIds(minTier: number): Int32Array {
    let count = 0;
    for (let position = 0; position < this.productIds.length; position++) {
      const productId = this.productIds[position] ?? 0;
      if (this.getTier(productId) >= minTier) {
        this.selectedIds[count++] = productId;
      }
    }
    return this.selectedIds.subarray(0, count);
  }

  private addScores(matches: ClauseMatches, roleWeight: number, previousTitleMasks: Int32Array): void {
    const weight = roleWeight * matches.calculateRarity();
    for (let position = 0; position < matches.productIds.length; position++) {
      const productId = matches.productIds[position] ?? 0;
      const previousMask = previousTitleMasks[productId] ?? 0;
      const neighbourMask = previousMask | (previousMask << 1) | (previousMask >> 1);
      const isAdjacent = ((matches.titleMasks[productId] ?? 0) & neighbourMask) !== 0;
      const score = matches.getScore(productId) + (isAdjacent ? ADJACENCY_SCORE : 0);
      this.scores[productId] = (this.scores[productId] ?? 0) + weight * score;
    }
  }

  /**
   * "Fits a laptop" does not make a bag a result for `laptop`. A noun outside the vocabulary may identify a product
   * whose title omits its kind, so such a query also keeps the products that match every word.
   */
  private removeOtherKinds(clauses: Clause[]): void {
    const hasUnknownNoun = clauses.some(({ role, isProductKind }) => role === 'subject' && !isProductKind);
    let count = 0;
    for (let position = 0; position < this.resultCount; position++) {
      const productId = this.productIds[position] ?? 0;
      if (this.isRequestedKind[productId] === 1 || (hasUnknownNoun && this.matchesEveryWord(productId))) {
        this.productIds[count++] = productId;
      }
    }
    this.resultCount = count;
  }

  private countMatches(matches: ClauseMatches, { isProductKind }: Clause, isNoun: boolean): void {
    for (let position = 0; position < matches.productIds.length; position++) {
      const productId = matches.productIds[position] ?? 0;
      const grade = matches.grades[productId];
      if (grade !== GRADE.related) {
        this.matchedWordCounts[productId] = (this.matchedWordCounts[productId] ?? 0) + 1;
      }
      if (isProductKind && grade === GRADE.strong) {
        this.isRequestedKind[productId] = 1;
      }
      if (isNoun && grade === GRADE.weak) {
        this.hasWeakNoun[productId] = 1;
      }
      if (isNoun && this.isResult[productId] === 0) {
        this.isResult[productId] = 1;
        this.productIds[this.resultCount++] = productId;
      }
    }
  }
}
