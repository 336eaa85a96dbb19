import { useState } from 'react';
import type { Variant, VariantOptions } from 'wislet-client/types';
import { selectVariant, type OptionChoice, type VariantSelection } from '../../domain/variants';

/** The selection is derived on each render, so it follows a refetch that changes variants. */
export function useVariantSelection(variants: Variant[]): {
  selection: VariantSelection;
  selectOptions: (change: VariantOptions) => void;
} {
  const [choices, setChoices] = useState<OptionChoice[]>([]);
  const selection = selectVariant(variants, choices);

  function selectOptions(change: VariantOptions): void {
    const earlierChoices = choices.filter(([name]) => !(name in change));
    setChoices([...Object.entries(change), ...earlierChoices]);
  }

  return { selection, selectOptions };
}
