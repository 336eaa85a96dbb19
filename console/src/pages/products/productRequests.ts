import type { ProductInput, ProductUpdate, VariantChange, VariantInput } from 'wislet-client/types';
import { pickChangedFields } from '../../domain/changes';
import type { ProductValues, VariantValues } from './productValues';
import { hasMeasurement, listSizeRows } from './sizeRows';

interface VariantEdit {
  index: number;
  change: VariantChange;
  /** Absent for a new variant. */
  base?: VariantChange & { id: string };
}

interface ProductEdit {
  body: ProductUpdate;
  /** The form's index of each of body.variants. */
  variantIndexes: number[];
}

function buildVariantInput(
  { variantId, measuredSize, optionValues, ...fields }: VariantValues,
  optionNames: string[],
): VariantInput {
  const options = optionNames.map((name, index) => [name.trim(), optionValues[index]?.trim() ?? ''] as const);
  return {
    ...fields,
    options: Object.fromEntries(options.filter(([name, value]) => name !== '' && value !== '')),
  };
}

/** Only the variant that a size chart row edits sends measurements, and a new one only if any were typed. */
function buildVariantInputs(values: ProductValues): VariantInput[] {
  const chartIndexes = new Set(listSizeRows(values).map(({ variantIndex }) => variantIndex));
  return values.variants.map((variant, index) => {
    const { measurements, ...input } = buildVariantInput(variant, values.optionNames);
    const hasChartRow =
      chartIndexes.has(index) && (variant.variantId !== null || hasMeasurement(variant.measurements));
    return hasChartRow ? { ...input, measurements } : input;
  });
}

function pickOwnFields({
  optionNames,
  variants,
  ...fields
}: ProductValues): Omit<ProductValues, 'optionNames' | 'variants'> {
  return fields;
}

export function buildProductInput(values: ProductValues): ProductInput {
  return { ...pickOwnFields(values), variants: buildVariantInputs(values) };
}

/** The body holds only the fields that the operator changed, each with its value in baseValues. */
export function buildProductEdit(values: ProductValues, baseValues: ProductValues): ProductEdit {
  // A resolved conflict can give a base variant a value for an option that was added in this form.
  const baseOptionNames = values.optionNames.map((name, index) => baseValues.optionNames[index] ?? name);
  const edits = buildVariantInputs(values).flatMap((input, index): VariantEdit | [] => {
    const baseVariant = baseValues.variants[index];
    if (!baseVariant?.variantId) {
      return { index, change: input };
    }
    const id = baseVariant.variantId;
    const baseInput = buildVariantInput(baseVariant, baseOptionNames);
    const change = pickChangedFields(baseInput, input);
    const base = pickChangedFields({ ...baseInput, ...input }, baseInput);
    return Object.keys(change).length === 0
      ? []
      : { index, change: { ...change, id }, base: { ...base, id } };
  });
  const fields = pickOwnFields(values);
  const baseFields = pickOwnFields(baseValues);
  return {
    body: {
      ...pickChangedFields(baseFields, fields),
      variants: edits.map(({ change }) => change),
      base: { ...pickChangedFields(fields, baseFields), variants: edits.flatMap(({ base }) => base ?? []) },
    },
    variantIndexes: edits.map(({ index }) => index),
  };
}
