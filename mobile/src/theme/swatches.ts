/** The product colours that get a dot and a translation. Any other colour name is shown as the store wrote it. */
export const swatches = {
  black: '#17201C',
  white: '#FFFFFF',
  grey: '#9A9F9C',
  silver: '#C8CCD0',
  gold: '#D2A93F',
  beige: '#E3D3B6',
  cream: '#F6EDD8',
  brown: '#7A4E2D',
  tan: '#C69C6D',
  red: '#C8342B',
  burgundy: '#73202F',
  pink: '#F0A1BC',
  orange: '#EC8A2E',
  yellow: '#F2CB3C',
  green: '#3E8E55',
  olive: '#737A3C',
  teal: '#238585',
  blue: '#3F76C4',
  navy: '#1E2F55',
  purple: '#7B4DA8',
} as const;
export type SwatchName = keyof typeof swatches;

export function findSwatchName(colour: string): SwatchName | undefined {
  const name = colour
    .trim()
    .toLowerCase()
    .replace(/^gray$/, 'grey');
  return Object.keys(swatches).includes(name) ? (name as SwatchName) : undefined;
}
