import type { Variant, VariantOptions } from 'wislet-client/types';

const LEADING_OPTION_NAMES = ['colour', 'size'];

export interface OptionGroup {
  name: string;
  /** An empty string stands for the variants that lack this option. */
  values: string[];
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

/** Returns the variant once the selection leaves only one. */
export function findSelectedVariant(variants: Variant[], selection: VariantOptions): Variant | undefined {
  const matches = variants.filter((variant) => matchesSelection(variant, selection));
  return matches.length === 1 ? matches[0] : undefined;
}

export function findUnselectedOptionName(variants: Variant[], selection: VariantOptions): string | undefined {
  return listOptionGroups(variants).find(
    ({ name, values }) => values.length > 1 && selection[name] === undefined,
  )?.name;
}

export function isSelectionInStock(variants: Variant[], selection: VariantOptions): boolean {
  return variants.some((variant) => variant.stock > 0 && matchesSelection(variant, selection));
}

/** Applies change, and keeps each earlier choice that some variant still combines with it. */
export function mergeSelection(
  variants: Variant[],
  selection: VariantOptions,
  change: VariantOptions,
): VariantOptions {
  let mergedSelection = change;
  for (const [name, value] of Object.entries(selection)) {
    const candidate = { [name]: value, ...mergedSelection };
    if (variants.some((variant) => matchesSelection(variant, candidate))) {
      mergedSelection = candidate;
    }
  }
  return mergedSelection;
}
