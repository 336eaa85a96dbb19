import { RequestError } from '../../api/RequestError';
import type { ProductValues } from './productValues';

/** Checks the rules that span several inputs, before any part of the product is saved. */
export function assertValidOptions({ optionNames, variants }: ProductValues): void {
  const names = optionNames.map((name) => name.trim().toLowerCase());
  const valueRows = variants.map(({ optionValues }) =>
    names.map((_, index) => optionValues[index]?.trim().toLowerCase() ?? ''),
  );

  for (const [index, name] of names.entries()) {
    const isUsed = valueRows.some((values) => values[index] !== '');
    if (isUsed && (name === '' || names.indexOf(name) !== index)) {
      throw new RequestError(`Option ${index + 1} needs a name of its own.`);
    }
  }

  const optionsKeys = valueRows.map((values) => JSON.stringify(values));
  for (const [index, optionsKey] of optionsKeys.entries()) {
    const firstIndex = optionsKeys.indexOf(optionsKey);
    if (firstIndex !== index) {
      throw new RequestError(`Variants ${firstIndex + 1} and ${index + 1} have the same options.`);
    }
  }
}
