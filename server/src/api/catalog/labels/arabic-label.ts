import { hasArabicLetter } from '#text/words.js';
import type { Colour } from './label-vocabulary.js';
import { findProductNoun } from './product-noun.js';
import type { SupplierText } from './senses.js';
import type { Language } from './term-index.js';
import { detectLanguage, readTerms, type Term } from './terms.js';

export interface LabelSource extends SupplierText {
  /** The distinct colour options of the active variants. */
  colours: string[];
}

const COLOUR_COMBINATION_PATTERN = /\p{L}{3}\s?[/+]\s?\p{L}{3}/u;

function getOnlyValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = [...new Set(values)].filter((value) => value !== undefined);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

/** Leaves out "with leather straps" and "for red wine", which describe something else. */
function listDescribingTerms(title: string, language: Language): Term[] {
  const terms = readTerms(title, language);
  const endIndex = terms.findIndex(({ role }) => role === 'accompaniment');
  // In "gold buckle belt" the colour is the buckle's. French names the part first.
  const partOffset = language === 'fr' ? -1 : 1;
  return (endIndex === -1 ? terms : terms.slice(0, endIndex)).filter(
    (_term, index) => terms[index + partOffset]?.role !== 'part',
  );
}

function findColour({ title, colours }: LabelSource, terms: Term[], language: Language): Colour | undefined {
  const [option] = colours;
  if (colours.length > 1 || COLOUR_COMBINATION_PATTERN.test(option ?? title)) {
    return undefined;
  }
  return getOnlyValue(
    (option === undefined ? terms : readTerms(option, language)).map(({ colour }) => colour),
  );
}

/** Returns the product's kind, material and colour, such as «فستان كتان أسود», or null when the kind is unclear. */
export function generateArabicLabel(source: LabelSource): string | null {
  if (hasArabicLetter(source.title)) {
    return null;
  }
  const language = detectLanguage(`${source.title} ${source.productType}`, source.background);
  const noun = findProductNoun(source, language);
  if (noun === undefined) {
    return null;
  }
  const terms = listDescribingTerms(source.title, language).filter(({ senses }) => !senses.includes(noun));
  const material = getOnlyValue(
    terms.map((term) => term.material).filter((value) => value?.domains.includes(noun.domain)),
  );
  const colour = noun.takesColour ? findColour(source, terms, language) : undefined;
  const modifiers = [material?.arabic, colour?.[noun.gender]].filter(
    (word) => word !== undefined && !noun.arabic.includes(word),
  );
  return [noun.arabic, ...modifiers].join(' ');
}
