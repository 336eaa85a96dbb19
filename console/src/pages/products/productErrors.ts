import type { EditConflict } from 'wislet-client/types';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import type { ProductValues } from './productValues';

const VARIANT_PATH_PATTERN = /^variants\.(\d+)\.(.+)$/s;
// The form refuses its own duplicates, so one that the server finds is not in the form.
const DUPLICATE_OPTIONS_MESSAGE = 'Already saved elsewhere. Change or remove this variant';

/** The API has `options.size` where the form has `optionValues.0`. nameLists are the option names, old and new. */
function getVariantSource(variantIndex: number, field: string, nameLists: string[][]): string {
  if (!field.startsWith('options')) {
    return `variants.${variantIndex}.${field}`;
  }
  const optionName = field.slice('options.'.length).toLowerCase();
  const optionIndex = nameLists
    .map((names) => names.findIndex((name) => name.trim().toLowerCase() === optionName))
    .find((index) => index !== -1);
  // The server respells a name such as Color, which is then most likely the option that was added last.
  const lastIndex = Math.max(...nameLists.map(({ length }) => length)) - 1;
  return `variants.${variantIndex}.optionValues.${optionIndex ?? lastIndex}`;
}

/** Points a refused edit's errors, which name a variant by its index in the request, and conflicts at their inputs. */
export function mapProductError(
  error: unknown,
  values: ProductValues,
  baseValues: ProductValues,
  variantIndexes: number[],
): RequestError {
  const { message, code, fieldErrors, conflicts, status } = convertToRequestError(error);
  const nameLists = [baseValues.optionNames, values.optionNames];

  function mapErrorPath(path: string): string {
    return path.replace(VARIANT_PATH_PATTERN, (_path, requestIndex: string, field: string) =>
      getVariantSource(variantIndexes[Number(requestIndex)] ?? 0, field, nameLists),
    );
  }

  function mapConflict(conflict: EditConflict): EditConflict {
    const [, id, field] = VARIANT_PATH_PATTERN.exec(conflict.path) ?? [];
    if (field === undefined) {
      return conflict;
    }
    const variantIndex = values.variants.findIndex(({ variantId }) => variantId === id);
    const path = getVariantSource(variantIndex, field, nameLists);
    return { ...conflict, path, basePath: path };
  }

  const errorEntries = Object.entries(fieldErrors).map(
    ([path, text]) =>
      [mapErrorPath(path), path.endsWith('.options') ? DUPLICATE_OPTIONS_MESSAGE : text] as const,
  );
  return new RequestError(message, code, Object.fromEntries(errorEntries), {
    conflicts: conflicts.map(mapConflict),
    status,
  });
}
