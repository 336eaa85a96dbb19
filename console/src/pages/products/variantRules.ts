import { VariantInputSchema } from 'wislet-client/schemas';
import { RequestError } from '../../api/RequestError';
import { validateNumber, type NumberRules } from '../../domain/numberRules';
import type { ProductValues, VariantValues } from './productValues';

const FIELD_SCHEMAS = VariantInputSchema.properties;
const PRICE_RULES = {
  min: FIELD_SCHEMAS.priceUsd.minimum,
  max: FIELD_SCHEMAS.priceUsd.maximum,
  decimalCount: 2,
};

export const NUMBER_RULES = {
  priceUsd: { ...PRICE_RULES, isRequired: true },
  compareAtPriceUsd: PRICE_RULES,
  stock: { max: FIELD_SCHEMAS.stock.maximum, isRequired: true },
  weightGrams: { min: FIELD_SCHEMAS.weightGrams.minimum, max: FIELD_SCHEMAS.weightGrams.maximum },
} satisfies Record<string, NumberRules>;

type NumberField = keyof typeof NUMBER_RULES;

function validateField(variant: VariantValues, name: NumberField): string | undefined {
  const { priceUsd, compareAtPriceUsd } = variant;
  if (name === 'compareAtPriceUsd' && compareAtPriceUsd !== null && compareAtPriceUsd <= priceUsd) {
    return 'Must be above the price';
  }
  return validateNumber(variant[name], NUMBER_RULES[name]);
}

function assertValidNumbers({ variants }: ProductValues): void {
  const errors = variants.flatMap((variant, index) =>
    (Object.keys(NUMBER_RULES) as NumberField[]).flatMap((name) => {
      const message = validateField(variant, name);
      return message === undefined ? [] : { index, source: `variants.${index}.${name}`, message };
    }),
  );
  if (errors[0] !== undefined) {
    const fieldErrors = Object.fromEntries(errors.map(({ source, message }) => [source, message]));
    throw new RequestError(`Check variant ${errors[0].index + 1}.`, 'validation_failed', fieldErrors);
  }
}

function assertValidOptions({ optionNames, variants }: ProductValues): void {
  const names = optionNames.map((name) => name.trim().toLowerCase());
  const valueRows = variants.map(({ optionValues }) =>
    names.map((_, index) => optionValues[index]?.trim().toLowerCase() ?? ''),
  );

  for (const [index, name] of names.entries()) {
    const isUsed = valueRows.some((values) => values[index] !== '');
    if (isUsed && (name === '' || names.indexOf(name) !== index)) {
      throw new RequestError(`Option ${index + 1} needs a name of its own.`, 'validation_failed', {
        [`optionNames.${index}`]: name === '' ? 'Required' : 'Already used',
      });
    }
  }

  const optionsKeys = valueRows.map((values) => JSON.stringify(values));
  for (const [index, optionsKey] of optionsKeys.entries()) {
    const firstIndex = optionsKeys.indexOf(optionsKey);
    if (firstIndex !== index) {
      throw new RequestError(
        `Variants ${firstIndex + 1} and ${index + 1} have the same options.`,
        'validation_failed',
        {
          [`variants.${index}.optionValues.0`]: `Same as variant ${firstIndex + 1}`,
        },
      );
    }
  }
}

/** Checks the rules that span several inputs, and the variants on other pages, whose inputs are not mounted. */
export function assertValidVariants(values: ProductValues): void {
  assertValidOptions(values);
  assertValidNumbers(values);
}
