const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const MAX_LINE_COUNT = 20;

/**
 * Bounds the height of text that a person typed, and drops no word: consecutive blank lines become one,
 * and the lines past maxLineCount are joined to the last.
 */
export function collapseLineBreaks(text: string, maxLineCount = MAX_LINE_COUNT): string {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trimEnd())
    .filter((line, index, allLines) => line !== '' || allLines[index - 1] !== '');
  const lastLine = lines
    .splice(maxLineCount - 1)
    .filter((line) => line !== '')
    .join(' ');
  return [...lines, lastLine].join('\n').trim();
}
