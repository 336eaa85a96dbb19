import type { Sense } from './label-vocabulary.js';
import { type NounPhrase, parseNounPhrase } from './noun-phrases.js';
import { createSenseResolver, type SupplierText } from './senses.js';
import type { Language } from './term-index.js';

type PhraseParser = (text: string) => NounPhrase;

const BRACKETS_PATTERN = /\([^()]*\)|\[[^[\]]*\]|【[^【】]*】/g;
const TITLE_PART_SEPARATOR_PATTERN = /\s[-/]+\s|-\s|\s-|[–—|:•]/;
const CLAUSE_END_PATTERN = /,(?!\d)|[;(，]|\sw\//i;
const LIST_SEPARATOR_PATTERN = /[,&/+]|\s(?:and|et|ve)\s/i;

function getOnlyNoun(nouns: (Sense | undefined)[]): Sense | undefined {
  return new Set(nouns.map((noun) => noun?.arabic)).size === 1 ? nouns[0] : undefined;
}

/** Returns the head of each item of the path's last level: two for "Women > Coats & jackets", one for "Shoes > Men". */
function listPathHeads(path: string, parsePhrase: PhraseParser): (Sense | undefined)[] {
  for (const level of path.split('>').toReversed()) {
    const phrases = level
      .split(LIST_SEPARATOR_PATTERN)
      .map(parsePhrase)
      .filter((phrase) => !phrase.hasOnlyQualifiers);
    if (phrases.length > 0) {
      return phrases.map(({ head }) => head);
    }
  }
  return [];
}

/** A head from another domain than the type's may be a model's name, as in a candle called "Vanilla Cupcake". */
function reconcileNouns(titleNoun: Sense, typeNoun: Sense | undefined): Sense | undefined {
  if (typeNoun === undefined || typeNoun.domain === titleNoun.domain || titleNoun.isAlwaysHead) {
    return titleNoun;
  }
  return typeNoun.isAlwaysHead ? typeNoun : undefined;
}

/** Returns what kind of product text describes, or undefined when unsure. */
export function findProductNoun(text: SupplierText, language: Language): Sense | undefined {
  const resolveSense = createSenseResolver(text);
  const parsePhrase: PhraseParser = (phrase) => parseNounPhrase(phrase, language, resolveSense);
  const [title, subtitle] = text.title
    .replace(BRACKETS_PATTERN, ' ')
    .split(CLAUSE_END_PATTERN, 1)
    .flatMap((clause) => clause.split(TITLE_PART_SEPARATOR_PATTERN, 2))
    .map(parsePhrase);
  const titleNouns = title?.nouns ?? [];
  const headsByPath = text.productType.split('|').map((path) => listPathHeads(path, parsePhrase));
  const typeNoun = getOnlyNoun(headsByPath.flatMap((heads) => getOnlyNoun(heads) ?? []));

  if (title?.head !== undefined) {
    const isTypeInTitle = titleNouns.some(({ arabic }) => arabic === typeNoun?.arabic);
    return isTypeInTitle ? title.head : reconcileNouns(title.head, typeNoun);
  }
  if (titleNouns.length > 0) {
    const typeNames = new Set(headsByPath.flat().map((head) => head?.arabic));
    return titleNouns.find(({ arabic, isAlwaysHead }) => isAlwaysHead || typeNames.has(arabic)) ?? typeNoun;
  }
  if (subtitle?.head !== undefined) {
    return reconcileNouns(subtitle.head, typeNoun);
  }
  return typeNoun ?? getOnlyNoun(text.tags.split(/[,|]/).flatMap((tag) => parsePhrase(tag).head ?? []));
}
