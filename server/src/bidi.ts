/** Wraps text in Unicode isolates, so that a number, price or phone keeps its order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lays text out in the direction of its first letter, whatever the direction of the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
