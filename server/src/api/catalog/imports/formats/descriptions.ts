import { compile, type HtmlToTextOptions } from 'html-to-text';
import { Parser } from 'htmlparser2';
import { MAX_DESCRIPTION_LENGTH } from '#api/catalog/products/product-limits.js';
import { assertWithinLimit, MAX_HTML_DEPTH } from '../import-limits.js';

const SKIPPED_SELECTORS = ['img', 'script', 'style', 'iframe', 'noscript', 'svg', 'title', 'hr'];
const BLOCK_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'];
const LATER_CELL_SELECTORS = ['td + td', 'td + th', 'th + td', 'th + th'];
// Marks a cell's start until the line breaks of its paragraphs are removed.
const CELL_MARK = '\u241f';
const CELL_START_PATTERN = new RegExp(` ?\\n*${CELL_MARK} ?\\n*`, 'g');

const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...LATER_CELL_SELECTORS.map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: CELL_MARK },
    })),
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
    ...BLOCK_SELECTORS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
};

const convertIgnoringNewlines = compile(OPTIONS);
const convertKeepingNewlines = compile({ ...OPTIONS, preserveNewlines: true });

/** Parsing takes time in the square of the depth. */
function assertShallowNesting(html: string, rowNumber: number): void {
  let depth = 0;
  new Parser({
    onopentagname: () => assertWithinLimit(++depth, MAX_HTML_DEPTH, 'nested HTML tags', rowNumber),
    onclosetag: () => depth--,
  }).end(html);
}

/** Returns plain text with line breaks. By default, the line breaks of html are kept only if it has no tags. */
export function convertDescription(
  html: string,
  rowNumber: number,
  keepNewlines = !/<[a-z]/i.test(html),
): string {
  if (html === '') {
    return '';
  }
  if (html.split('<', MAX_HTML_DEPTH + 1).length > MAX_HTML_DEPTH) {
    assertShallowNesting(html, rowNumber);
  }
  return (keepNewlines ? convertKeepingNewlines(html) : convertIgnoringNewlines(html))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(CELL_START_PATTERN, ' | ')
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .trim();
}
