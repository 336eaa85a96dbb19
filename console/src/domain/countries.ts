const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
// Intl also names groupings and test regions.
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

export function getCountryName(code: string): string {
  return code && (regionNames.of(code) ?? '');
}

/** A retired code, such as SU, resolves to its successor. */
function isCurrentCountryCode(code: string): boolean {
  return new Intl.Locale(`en-${code}`).region === code && !NON_COUNTRY_CODES.includes(code);
}

export const COUNTRY_CHOICES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .map((id) => ({ id, name: getCountryName(id) }))
  .filter(({ id, name }) => name !== '' && isCurrentCountryCode(id))
  .sort((first, second) => first.name.localeCompare(second.name));
