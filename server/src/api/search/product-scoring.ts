import type { CatalogIndex } from './catalog-index.js';
import { ClauseMatches, GRADE } from './clause-matching.js';
import type { Clause } from './query-clauses.js';

const WEIGHT_BY_ROLE: Record<Clause['role'], number> = {
  subject: 1,
  modifier: 0.8,
  excluded: -0.3,
  absent: 0.7,
};
const ADJACENCY_WEIGHT = 0.2;

/** How each product matches a whole query. The typed arrays are indexed by product id. */
export class ProductScores {
  /** The products that match a subject: a red mug is no result for "red dress". */
  readonly productIds: number[] = [];
  private readonly isResult: Uint8Array;
  private readonly scores: Float32Array;
  private readonly matchedWordCounts: Uint8Array;
  private readonly hasWeakSubject: Uint8Array;
  private readonly wordCount: number;

  constructor(index: CatalogIndex, clauses: Clause[]) {
    const { length } = index.documents;
    this.isResult = new Uint8Array(length);
    this.scores = new Float32Array(length);
    this.matchedWordCounts = new Uint8Array(length);
    this.hasWeakSubject = new Uint8Array(length);
    const requiredClauses = clauses.filter(({ role }) => role === 'subject' || role === 'modifier');
    this.wordCount = requiredClauses.length;

    const subjectRole = clauses.some(({ role }) => role === 'subject') ? 'subject' : 'modifier';
    let previousMatches: ClauseMatches | undefined;
    for (const clause of clauses) {
      const matches = new ClauseMatches(index, clause);
      this.addScores(matches, WEIGHT_BY_ROLE[clause.role], previousMatches);
      if (requiredClauses.includes(clause)) {
        this.countMatches(matches, clause.role === subjectRole);
        previousMatches = matches;
      }
    }
  }

  getScore(productId: number): number {
    return Math.max(0, this.scores[productId] ?? 0);
  }

  matchesEveryWord(productId: number): boolean {
    return this.matchedWordCounts[productId] === this.wordCount;
  }

  /** Lists the products that match the most words; if any has the subjects in its title or details, only those. */
  listBestMatchIds(): number[] {
    const getTier = (productId: number): number =>
      2 * (this.matchedWordCounts[productId] ?? 0) - (this.hasWeakSubject[productId] ?? 0);
    const bestTier = this.productIds.reduce((tier, productId) => Math.max(tier, getTier(productId)), 0);
    return this.productIds.filter((productId) => getTier(productId) === bestTier);
  }

  private addScores(matches: ClauseMatches, roleWeight: number, previousMatches?: ClauseMatches): void {
    const weight = roleWeight * matches.calculateRarity();
    for (const productId of matches.productIds) {
      const previousMask = previousMatches?.titleMasks[productId] ?? 0;
      const neighbourMask = previousMask | (previousMask << 1) | (previousMask >> 1);
      const isAdjacent = ((matches.titleMasks[productId] ?? 0) & neighbourMask) !== 0;
      const score = matches.getScore(productId) + (isAdjacent ? ADJACENCY_WEIGHT : 0);
      this.scores[productId] = (this.scores[productId] ?? 0) + weight * score;
    }
  }

  private countMatches(matches: ClauseMatches, isSubject: boolean): void {
    for (const productId of matches.productIds) {
      const grade = matches.grades[productId];
      if (grade !== GRADE.related) {
        this.matchedWordCounts[productId] = (this.matchedWordCounts[productId] ?? 0) + 1;
      }
      if (isSubject && grade === GRADE.weak) {
        this.hasWeakSubject[productId] = 1;
      }
      if (isSubject && this.isResult[productId] === 0) {
        this.isResult[productId] = 1;
        this.productIds.push(productId);
      }
    }
  }
}
