import { createLazyGetter, readVocabularyDirectory, readVocabularyFile } from '#text/vocabulary-files.js';
import { type Language, LANGUAGES, TermIndex } from './term-index.js';

type Gender = 'masculine' | 'feminine';

/** One meaning of a name. vocabulary/labels/README.md describes the files. */
export interface Sense {
  arabic: string;
  gender: Gender;
  domain: string;
  /** The name has this meaning only where other words point to the domain. */
  needsContext: boolean;
  /** The name is the product wherever it stands in a title, since it seldom describes another noun. */
  isAlwaysHead: boolean;
  takesColour: boolean;
}

export type Colour = Record<Gender, string>;

export interface Material {
  arabic: string;
  domains: string[];
}

export type Meaning =
  | { kind: 'noun'; sense: Sense }
  | { kind: 'colour'; colour: Colour }
  | { kind: 'material'; material: Material }
  | { kind: 'function'; role: string };

interface LabelVocabulary {
  meanings: Record<Language, TermIndex<Meaning>>;
  domainCues: TermIndex<string>;
}

// Elsewhere these words say what the product is for or tastes of: leather polish, orange juice.
const DOMAINS_BY_MATERIAL_SECTION: Record<string, string[]> = {
  'soft material': ['fashion', 'jewellery', 'home'],
  'hard material': ['jewellery', 'home'],
};
const COLOUR_DOMAINS = ['fashion', 'jewellery', 'home', 'electronics', 'sports', 'cycling', 'snow', 'baby'];

const NAME_FLAGS_PATTERN = /[?!]+$/;
const FEMININE_FIRST_WORD_PATTERN = /^\S+(?:ة|ات)(?: |$)/;

function getGender([arabic = '', marker]: string[]): Gender {
  const isFeminine = marker === undefined ? FEMININE_FIRST_WORD_PATTERN.test(arabic) : marker === 'f';
  return isFeminine ? 'feminine' : 'masculine';
}

function listNames(nameColumns: string[][]): { language: Language; name: string }[] {
  return LANGUAGES.flatMap((language, index) =>
    (nameColumns[index] ?? []).map((name) => ({ language, name })),
  );
}

function addNouns({ meanings }: LabelVocabulary): void {
  for (const { section, columns } of readVocabularyDirectory('labels/nouns')) {
    const [arabicColumn = [], ...nameColumns] = columns;
    const noun = {
      arabic: arabicColumn[0] ?? '',
      gender: getGender(arabicColumn),
      domain: section,
      takesColour: COLOUR_DOMAINS.includes(section),
    };
    for (const { language, name } of listNames(nameColumns)) {
      const sense = { ...noun, needsContext: name.includes('?'), isAlwaysHead: name.includes('!') };
      meanings[language].addInflectedTerm(name.replace(NAME_FLAGS_PATTERN, ''), language, {
        kind: 'noun',
        sense,
      });
    }
  }
}

function addModifiers({ meanings }: LabelVocabulary): void {
  for (const { section, columns } of readVocabularyFile('labels/modifiers.txt')) {
    const [[masculine = '', feminine = masculine] = [], ...nameColumns] = columns;
    const meaning: Meaning =
      section === 'colour'
        ? { kind: 'colour', colour: { masculine, feminine } }
        : {
            kind: 'material',
            material: { arabic: masculine, domains: DOMAINS_BY_MATERIAL_SECTION[section] ?? [] },
          };
    listNames(nameColumns).forEach(({ language, name }) => meanings[language].addTerm(name, meaning));
  }
}

function addFunctionWords({ meanings }: LabelVocabulary): void {
  for (const { section, columns } of readVocabularyFile('labels/function-words.txt')) {
    listNames(columns).forEach(({ language, name }) =>
      meanings[language].addTerm(name, { kind: 'function', role: section }),
    );
  }
}

function addDomainCues({ domainCues }: LabelVocabulary): void {
  for (const { section, columns } of readVocabularyFile('labels/domain-cues.txt')) {
    listNames(columns).forEach(({ language, name }) => domainCues.addInflectedTerm(name, language, section));
  }
}

export const getLabelVocabulary = createLazyGetter((): LabelVocabulary => {
  const vocabulary: LabelVocabulary = {
    meanings: { en: new TermIndex(), fr: new TermIndex(), tr: new TermIndex() },
    domainCues: new TermIndex(),
  };
  addNouns(vocabulary);
  addModifiers(vocabulary);
  addFunctionWords(vocabulary);
  addDomainCues(vocabulary);
  return vocabulary;
});
