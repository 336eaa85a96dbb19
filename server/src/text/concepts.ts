import { readVocabularyDirectory } from './vocabulary-files.js';

// The section names of the vocabulary files; docs/search.md and docs/assistant.md describe them.
const CONCEPT_KINDS = [
  'product',
  'colour',
  'size',
  'modifier',
  'stopword',
  'negation',
  'generic',
  'relation',
  'subject',
  'property',
  'quantity',
  'field',
] as const;
export type ConceptKind = (typeof CONCEPT_KINDS)[number];

export const LANGUAGES = ['en', 'ar', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Concept {
  /** The first English name. */
  id: string;
  kind: ConceptKind;
  names: Record<Language, string[]>;
  broaderConcepts: Concept[];
  narrowerConcepts: Concept[];
  /** Concept ids and English words whose presence in a sentence answers a question about this concept. */
  evidence: string[];
  /** Concepts that a question about this one may name without changing its topic: `water` in "does it leak water?". */
  impliedConceptIds: string[];
}

function parseConceptKind(section: string): ConceptKind {
  const kind = CONCEPT_KINDS.find((candidate) => candidate === section);
  if (kind === undefined) {
    throw new Error(`vocabulary section must be one of ${CONCEPT_KINDS.join(', ')}, received "${section}"`);
  }
  return kind;
}

/** A row that repeats an id adds its names to that concept and replaces its kind. */
export function loadConcepts(directoryNames: string[]): Map<string, Concept> {
  const conceptsById = new Map<string, Concept>();
  const links: { concept: Concept; broaderId: string }[] = [];

  for (const { section, columns } of directoryNames.flatMap(readVocabularyDirectory)) {
    const [en = [], ar = [], fr = [], broaderIds = [], evidence = [], impliedConceptIds = []] = columns;
    const [id = ''] = en;
    const kind = parseConceptKind(section);
    const concept: Concept = conceptsById.get(id) ?? {
      id,
      kind,
      names: { en: [], ar: [], fr: [] },
      broaderConcepts: [],
      narrowerConcepts: [],
      evidence: [],
      impliedConceptIds: [],
    };
    concept.kind = kind;
    concept.names.en.push(...en);
    concept.names.ar.push(...ar);
    concept.names.fr.push(...fr);
    concept.evidence.push(...evidence);
    concept.impliedConceptIds.push(...impliedConceptIds);
    conceptsById.set(id, concept);
    links.push(...broaderIds.map((broaderId) => ({ concept, broaderId })));
  }

  for (const { concept, broaderId } of links) {
    const broaderConcept = conceptsById.get(broaderId);
    if (broaderConcept === undefined) {
      throw new Error(
        `concept "${concept.id}" names the broader concept "${broaderId}", which does not exist`,
      );
    }
    concept.broaderConcepts.push(broaderConcept);
    broaderConcept.narrowerConcepts.push(concept);
  }
  return conceptsById;
}

export function listDescendants(concept: Concept): Concept[] {
  return concept.narrowerConcepts.flatMap((narrower) => [narrower, ...listDescendants(narrower)]);
}

export function listAncestors(concept: Concept): Concept[] {
  return concept.broaderConcepts.flatMap((broader) => [broader, ...listAncestors(broader)]);
}
