import type { VariantOptions } from './products.schema.js';

const STANDARD_OPTION_PATTERNS = {
  colour: /^(colou?rs?|couleurs?|coloris|renk|rengi|farbe|colore|kleur|cor|(ال)?(لون|ألوان))$/,
  size: /^(((euro?|us|uk|shoe|clothing) )?sizes?|tailles?|pointures?|grandeurs?|beden|numara|gr(ö|oe)(ß|ss)e|talla|taglia|tama(ñ|nh)o|maat|(ال)?((مقاس|قياس)(ات)?|حجم|نمرة))$/,
};

/** Lower-cases the names, and renames every spelling of size and colour. */
export function normalizeOptions(entries: [name: string, value: string][]): VariantOptions {
  const valuesByName = new Map<string, string>();
  const names = entries.map(([name]) => name.toLowerCase());
  for (const [name, value] of entries) {
    const lowerCaseName = name.toLowerCase();
    const standardName = Object.entries(STANDARD_OPTION_PATTERNS).find(([, pattern]) =>
      pattern.test(lowerCaseName.replace(/^pa_|\s*:$/g, '')),
    )?.[0];
    // A variant with both Size and Shoe size keeps two options.
    const canRename =
      standardName !== undefined && !names.includes(standardName) && !valuesByName.has(standardName);
    valuesByName.set(canRename ? standardName : lowerCaseName, value);
  }
  return Object.fromEntries(valuesByName);
}
