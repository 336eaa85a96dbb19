import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';
import { LRUCache } from 'lru-cache';
import { convertToLatinDigits } from '#numbers.js';
import { splitWords } from '#text/words.js';
import { type Hold, MAX_LISTED_WORD_COUNT } from './screening.schema.js';

const REPEATED_LETTER_PATTERN = /(\p{L})\1{2,}/gu;
// Arabic attaches "and", "the" and the vocative to the next word.
const ARABIC_PREFIX_PATTERN = /(?<= )(و?(يا|[بف]?ال|لل)|و)/g;
const PHONE_START_PATTERN = /^\(?([+0]|[78](\D*\d){7})/;
const DATE_PATTERN = /^\d\d?([-/.])\d\d?\1\d{4}$/;
const LINK_PATTERN = /[/@]|^www\.|\.(com|net|org|info|biz|io|co|lb|ly|xyz|app|link|shop|store|site|online)$/i;

/** Puts a space on both sides of each word, so that a substring match is a match of whole words. */
function normalizeWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

const normalizedListedWords = new LRUCache<string, string>({
  max: MAX_LISTED_WORD_COUNT,
  memoMethod: normalizeWords,
});

function findListedWord(text: string, listedWords: string[]): string | undefined {
  const words = normalizeWords(text);
  const shortenedWords = words.replace(REPEATED_LETTER_PATTERN, '$1');
  const spellings = [words, shortenedWords, shortenedWords.replace(ARABIC_PREFIX_PATTERN, '')].join('\n');
  return listedWords.find((word) => spellings.includes(normalizedListedWords.memo(word)));
}

/** A price in pounds can look like a landline or an 03 number, so those count only with their 0 or country code. */
function findPhoneNumber(text: string): string | undefined {
  return findPhoneNumbersInText(text, 'LB')
    .map(({ startsAt, endsAt }) => text.slice(startsAt, endsAt))
    .find((match) => PHONE_START_PATTERN.test(match) && !DATE_PATTERN.test(match));
}

/** Many words are top-level domains, so `nice.it fits` would count without the pattern. */
function findLink(text: string): string | undefined {
  return findLinks(text).find(({ value }) => LINK_PATTERN.test(value))?.value;
}

/** Returns why text must wait for review, or null if it can be published. */
export function findHold(text: string, listedWords: string[]): Hold | null {
  const visibleText = convertToLatinDigits(text.normalize('NFKC')).replace(/\p{Cf}/gu, '');
  const candidates = [
    { reason: 'listed_word', match: findListedWord(visibleText, listedWords) },
    { reason: 'link', match: findLink(visibleText) },
    { reason: 'phone_number', match: findPhoneNumber(visibleText) },
  ];
  return candidates.find((candidate): candidate is Hold => candidate.match !== undefined) ?? null;
}
