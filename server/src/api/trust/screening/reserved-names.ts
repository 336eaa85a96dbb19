import { splitWords } from '#text/words.js';

// Each letter of "wislet", with the vowels that sound like it and the characters that look like it; then its Arabic spellings.
const BRAND_PATTERN = /(w|vv|ԝ|ω)[ail1!|ıіιӏ]+[s5$ѕ]+[li1!|іӏ]+[aei3еε]+[t7тτ]|وصلت|وي?[سص]لي?ت/;

const STAFF_WORDS = splitWords(`admin administrator moderator operator staff support helpdesk
  دعم الدعم إدارة الإدارة أدمن الأدمن مشرف المشرف`);
const STAFF_PHRASE_PATTERN =
  /customer (service|care|support)|service client|خدمه (الزباين|العملاء)|فريق الدعم/;
/** These also occur in honest names, such as `support.local.makers`, so a name with one waits for review. */
export const STAFF_LIKE_TERMS = [
  ...STAFF_WORDS,
  'official',
  'help desk',
  'help center',
  'help centre',
  'delivery',
  'customs',
  'رسمي',
  'توصيل',
  'جمارك',
  'جمرك',
];
const FILLER_WORDS = splitWords('the official app shop store team tech technical فريق الفني الرسمي التطبيق');

/** The brand counts inside a word, or across words from the start of one: `Wis let`, but not `Lewis Leto`. */
function hasBrand(name: string): boolean {
  const parts = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|\p{Default_Ignorable_Code_Point}|ـ/gu, '')
    .split(/[^\p{L}\p{N}!|$]+/u);
  return parts.some(
    (part, index) => BRAND_PATTERN.test(part) || parts.slice(index).join('').search(BRAND_PATTERN) === 0,
  );
}

/** Whether a shopper with this name could be taken for Wislet or its staff. */
export function isReservedName(name: string): boolean {
  const words = splitWords(name);
  const titleWords = words.filter((word) => !FILLER_WORDS.includes(word));
  return (
    hasBrand(name) ||
    STAFF_PHRASE_PATTERN.test(words.join(' ')) ||
    (titleWords.length > 0 && titleWords.every((word) => STAFF_WORDS.includes(word)))
  );
}
