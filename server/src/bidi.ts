/** Wraps text in Unicode isolates, so that a number, price or phone keeps its order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
