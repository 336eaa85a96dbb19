/** Tells a photo that the server stores from one that is only on the phone. */
export function isMediaPath(uri: string): boolean {
  return uri.startsWith('/media/');
}
