import { createLazyGetter } from '#text/vocabulary-files.js';
import { getLabelVocabulary, type Sense } from './label-vocabulary.js';
import { splitLabelWords } from './term-index.js';
import type { Term } from './terms.js';

export interface SupplierText {
  title: string;
  /** Types and category paths, separated by ` | `. */
  productType: string;
  tags: string;
  /** The store's name and the start of the description. */
  background: string;
}

export type SenseResolver = (term: Term) => Sense | undefined;

function listCuedDomains(text: string): string[] {
  const { domainCues } = getLabelVocabulary();
  const words = splitLabelWords(text);
  return words.flatMap((_word, index) => domainCues.findTerm(words, index)?.values ?? []);
}

/** A domain gets three votes from the type, two from the title and one from the tags. */
function listDomainVotes({ productType, title, tags }: SupplierText): string[] {
  return [tags, title, productType].flatMap((text, index) =>
    [...new Set(listCuedDomains(text))].flatMap((domain) => Array<string>(index + 1).fill(domain)),
  );
}

function pickSense(senses: Sense[], domainVotes: string[]): Sense | undefined {
  const voteCounts = senses.map((sense) => domainVotes.filter((domain) => domain === sense.domain).length);
  const maxVoteCount = Math.max(...voteCounts);
  const leaders = senses.filter((_sense, index) => voteCounts[index] === maxVoteCount);
  return maxVoteCount > 0 && leaders.length === 1 ? leaders[0] : senses.find((sense) => !sense.needsContext);
}

/** The resolver picks the sense whose domain text supports most. The background, which is noisy, is the last resort. */
export function createSenseResolver(text: SupplierText): SenseResolver {
  const getVotes = createLazyGetter(() => listDomainVotes(text));
  const getVotesWithBackground = createLazyGetter(() => [...getVotes(), ...listCuedDomains(text.background)]);

  return ({ senses }) =>
    senses.some((sense) => sense.needsContext)
      ? (pickSense(senses, getVotes()) ?? pickSense(senses, getVotesWithBackground()))
      : senses[0];
}
