/** An imported image's source is an http(s) URL or, on the command line, a file path. */
export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}
