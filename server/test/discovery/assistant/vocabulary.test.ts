import { expect, it } from 'vitest';
import { getAssistantLexicon } from '#api/discovery/assistant/assistant-lexicon.js';
import { analyzeQuestion } from '#api/discovery/assistant/built-in/question-analysis.js';
import { Dictionary } from '#text/dictionary.js';

function listContentConceptIds(text: string): string[] {
  return analyzeQuestion(text, new Dictionary())
    .terms.filter((term) => term.kind !== 'stopword')
    .flatMap((term) => term.concepts.map((concept) => concept.id));
}

it('has a concept for each implied concept id', () => {
  const { conceptsById } = getAssistantLexicon();

  const impliedConceptIds = [...conceptsById.values()].flatMap((concept) => concept.impliedConceptIds);

  expect(impliedConceptIds.filter((id) => !conceptsById.has(id))).toEqual([]);
});

// A new name can hide an older one that is spelt or pronounced like it.
it.each([
  ['shu se3ra', 'price'],
  ['ade 7a22a', 'price'],
  ['كم سعره', 'price'],
  ['ade 3arda', 'width'],
  ['hayda souf', 'wool'],
  ['hayda asle', 'genuine'],
  ['3laya kafele', 'warranty'],
])('reads the common question "%s" as %s', (text, expectedId) => {
  expect(listContentConceptIds(text)).toContain(expectedId);
});

it('reads a phrasal verb around its object', () => {
  expect(listContentConceptIds('can I take them apart')).toEqual(['removable']);
});

it('reads an Arabizi name around its article', () => {
  expect(listContentConceptIds('fiya da2at l 2aleb')).toEqual(['heart rate']);
});

it('reads a verb that the vocabulary lists with another prefix', () => {
  expect(listContentConceptIds('هل تبوخ')).toContain('fade');
});
