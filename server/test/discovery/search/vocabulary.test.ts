import { expect, it } from 'vitest';
import { loadConcepts } from '#text/concepts.js';
import { hasArabicLetter } from '#text/words.js';

const conceptsById = loadConcepts(['shopping', 'search', 'assistant']);
const concepts = [...conceptsById.values()];

it('has Arabic names in the Arabic column only', () => {
  const misplacedNames = concepts.flatMap(({ names }) => [
    ...[...names.en, ...names.fr].filter(hasArabicLetter),
    ...names.ar.filter((name) => !hasArabicLetter(name)),
  ]);

  expect(misplacedNames).toEqual([]);
});

it('has a single word or a concept id for each evidence', () => {
  const evidence = concepts.flatMap((concept) => concept.evidence);

  expect(evidence.filter((text) => /\W/.test(text) && !conceptsById.has(text))).toEqual([]);
});
