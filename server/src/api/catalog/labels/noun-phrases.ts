import type { Sense } from './label-vocabulary.js';
import type { SenseResolver } from './senses.js';
import type { Language } from './term-index.js';
import { isQualifier, readTerms, type Term } from './terms.js';

export interface NounPhrase {
  /** Absent when the word in the head's position is not in the vocabulary, or its sense is unclear. */
  head: Sense | undefined;
  /** Every noun, starting from the head's end of the phrase. */
  nouns: Sense[];
  hasOnlyQualifiers: boolean;
}

// Its nouns, such as "holder", name a product only together with another noun.
const RELATIONAL_DOMAIN = 'relational';

/** Drops "with strap" from "Case with strap", and keeps "Lot de 2 tasses" whole. */
function dropComplements(terms: Term[]): Term[] {
  const startIndex = terms.findIndex((term) => !isQualifier(term) || term.senses.length > 0);
  const endIndex = terms.findIndex(
    ({ role }, index) => role === 'accompaniment' || (role === 'preposition' && index > startIndex),
  );
  return endIndex === -1 ? terms : terms.slice(0, endIndex);
}

function joinRelationalNoun(head: Sense, complement: Sense | undefined): Sense | undefined {
  if (complement === undefined || complement.domain === RELATIONAL_DOMAIN) {
    return undefined;
  }
  return complement.arabic.startsWith(head.arabic)
    ? complement
    : { ...head, arabic: `${head.arabic} ${complement.arabic}`, isAlwaysHead: true };
}

/** The head is the last noun of an English or Turkish phrase and the first of a French one, qualifiers aside. */
export function parseNounPhrase(text: string, language: Language, resolveSense: SenseResolver): NounPhrase {
  const terms = dropComplements(readTerms(text, language));
  const candidates = (language === 'fr' ? terms : terms.toReversed())
    .map((term) => ({ isQualifier: isQualifier(term), sense: resolveSense(term) }))
    .filter((candidate) => !candidate.isQualifier || candidate.sense !== undefined);
  // "Cream" is a colour in "Linen shirt cream", and the product in "Foot cream".
  const nextSense = candidates[1]?.sense;
  const startsWithShade =
    candidates[0]?.isQualifier && nextSense && (nextSense.takesColour || nextSense.isAlwaysHead);
  const [first, second] = startsWithShade ? candidates.slice(1) : candidates;
  const head = first?.sense;

  return {
    head: head?.domain === RELATIONAL_DOMAIN ? joinRelationalNoun(head, second?.sense) : head,
    nouns: candidates.flatMap(({ sense }) =>
      sense === undefined || sense.domain === RELATIONAL_DOMAIN ? [] : sense,
    ),
    hasOnlyQualifiers: candidates.length === 0,
  };
}
