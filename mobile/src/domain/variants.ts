import type { Variant, VariantOptions } from 'wislet-client/types';

const LEADING_OPTION_NAMES = ['colour', 'size'];

export interface OptionGroup {
  name: string;
  /** An empty string stands for the variants that lack this option. */
  values: string[];
}

export type OptionChoice = [name: string, value: string];

export interface VariantSelection {
  options: VariantOptions;
  /** The earlier choices that no variant combines with options. */
  droppedOptions: VariantOptions;
  /** The next option that the shopper must choose. variant is undefined until there is none. */
  missingOptionName: string | undefined;
  variant: Variant | undefined;
  /** The total over the variants that match options. */
  stock: number;
}

function matchesSelection(variant: Variant, selection: VariantOptions): boolean {
  return Object.entries(selection).every(([name, value]) => (variant.options[name] ?? '') === value);
}

export function listOptionGroups(variants: Variant[]): OptionGroup[] {
  const names = new Set([
    ...LEADING_OPTION_NAMES,
    ...variants.flatMap((variant) => Object.keys(variant.options)),
  ]);
  return [...names]
    .map((name) => ({ name, values: [...new Set(variants.map((variant) => variant.options[name] ?? ''))] }))
    .filter((group) => group.values.some((value) => value !== ''));
}

export function isSelectionInStock(variants: Variant[], selection: VariantOptions): boolean {
  return variants.some((variant) => variant.stock > 0 && matchesSelection(variant, selection));
}

/** choices are newest first. Keeps each one that some variant combines with those already kept. */
function resolveChoices(variants: Variant[], choices: OptionChoice[]): VariantOptions {
  let selection: VariantOptions = {};
  for (const [name, value] of choices) {
    const candidate = { ...selection, [name]: value };
    if (variants.some((variant) => matchesSelection(variant, candidate))) {
      selection = candidate;
    }
  }
  return selection;
}

/** An option needs a choice if it has several values, or if its only value is not the one that was chosen. */
export function selectVariant(variants: Variant[], choices: OptionChoice[]): VariantSelection {
  const options = resolveChoices(variants, choices);
  const droppedOptions = Object.fromEntries(choices.filter(([name]) => !(name in options)));
  const missingOptionName = listOptionGroups(variants).find(
    ({ name, values }) => options[name] === undefined && (values.length > 1 || name in droppedOptions),
  )?.name;
  const matches = variants.filter((variant) => matchesSelection(variant, options));

  return {
    options,
    droppedOptions,
    missingOptionName,
    variant: missingOptionName === undefined ? matches[0] : undefined,
    stock: matches.reduce((sum, variant) => sum + variant.stock, 0),
  };
}
