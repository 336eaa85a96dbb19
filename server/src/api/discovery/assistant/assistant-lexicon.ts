import type { Concept } from '#text/concepts.js';
import { Lexicon } from '#text/lexicon.js';
import { createLazyGetter } from '#text/vocabulary-files.js';

export const getAssistantLexicon = createLazyGetter(() => new Lexicon(['shopping', 'assistant']));

export function getConcept(conceptId: string): Concept {
  const concept = getAssistantLexicon().conceptsById.get(conceptId);
  if (concept === undefined) {
    throw new Error(`the assistant's vocabulary has no concept "${conceptId}"`);
  }
  return concept;
}
