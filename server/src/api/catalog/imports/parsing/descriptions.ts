import { compile, type HtmlToTextOptions } from 'html-to-text';
import { MAX_DESCRIPTION_LENGTH } from '#api/catalog/products/product-limits.js';

const SKIPPED_SELECTORS = ['img', 'script', 'style', 'iframe', 'noscript', 'svg', 'title', 'hr'];
const BLOCK_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'];
const LATER_CELL_SELECTORS = ['td + td', 'th + td', 'th + th'];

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
      options: { prefix: ' | ' },
    })),
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
    ...BLOCK_SELECTORS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
};

const convertIgnoringNewlines = compile(OPTIONS);
const convertKeepingNewlines = compile({ ...OPTIONS, preserveNewlines: true });

/** Returns plain text with line breaks. */
export function convertDescription(html: string, { keepNewlines }: { keepNewlines: boolean }): string {
  return (keepNewlines ? convertKeepingNewlines(html) : convertIgnoringNewlines(html))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .trim();
}
