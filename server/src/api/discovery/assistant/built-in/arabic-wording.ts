import { createLazyGetter, readVocabularyFile } from '#text/vocabulary-files.js';

const MAX_PHRASE_WORD_COUNT = 6;
// A number with its sign, an abbreviation such as U.S.A, a word, or a punctuation mark other than a hyphen.
const TOKEN_PATTERN = /\d+(?:[.,/-]\d+)*%?|(?:[a-z]\.)+[a-z]\b|[a-z]+|[^\s-]/g;
const ARABIC_BY_PUNCTUATION: Record<string, string> = {
  ',': '،',
  ';': '؛',
  '.': '.',
  '!': '.',
  ':': ':',
  '(': '(',
  ')': ')',
  '/': '/',
  '&': 'و',
  '×': '×',
};

interface Phrase {
  arabic: string;
  /** A term cannot follow another term, because Arabic orders the words of a compound differently. */
  isTerm: boolean;
}

function splitTokens(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/(?<=\d)["”″]/g, ' inch')
      .replace(/[°º]/g, ' degrees ')
      .match(TOKEN_PATTERN) ?? []
  );
}

const getPhrasesByEnglish = createLazyGetter(() => {
  const phrasesByEnglish = new Map<string, Phrase>();
  for (const { section, columns } of readVocabularyFile('assistant/tables/arabic-phrases.txt')) {
    const [englishPhrases = [], [arabic = ''] = []] = columns;
    for (const english of englishPhrases) {
      phrasesByEnglish.set(splitTokens(english).join(' '), { arabic, isTerm: section === 'term' });
    }
  }
  return phrasesByEnglish;
});

function findLongestPhrase(tokens: string[]): (Phrase & { tokenCount: number }) | undefined {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
    const phrase = getPhrasesByEnglish().get(tokens.slice(0, tokenCount).join(' '));
    if (phrase !== undefined) {
      return { ...phrase, tokenCount };
    }
  }
  const [token = ''] = tokens;
  const arabic = /^\d/.test(token) ? token : ARABIC_BY_PUNCTUATION[token.charAt(0)];
  return arabic === undefined ? undefined : { arabic, isTerm: false, tokenCount: 1 };
}

/** Returns undefined unless text consists wholly of known phrases and numbers: a partial translation could mislead. */
export function translateToArabic(text: string): string | undefined {
  const tokens = splitTokens(text);
  const phrases: Phrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = findLongestPhrase(tokens.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (phrase === undefined || (phrase.isTerm && phrases.at(-1)?.isTerm)) {
      return undefined;
    }
    phrases.push(phrase);
    index += phrase.tokenCount;
  }
  return phrases
    .map(({ arabic }) => arabic)
    .join(' ')
    .replace(/ (?=[،؛.:)])|(?<=\(| و) /g, '');
}
