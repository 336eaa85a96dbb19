import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeFieldErrors } from '../../i18n/describeFieldErrors';

/**
 * Shows the server's refusal of a field under that field. Returns mutation, without its error if the
 * fields show all of it, so that SubmitFooter does not repeat it.
 */
export function useFieldErrors<Values extends FieldValues, FormMutation extends { error: Error | null }>(
  { getValues, setError }: UseFormReturn<Values>,
  mutation: FormMutation,
): FormMutation {
  const { error } = mutation;
  const fieldErrors = describeFieldErrors(error);
  const isShownInFields = fieldErrors.length > 0 && fieldErrors.every(({ name }) => name in getValues());

  useEffect(() => {
    for (const [index, { name, message }] of describeFieldErrors(error).entries()) {
      // An error on a name that no field has would block every later submit.
      if (name in getValues()) {
        setError(name as Path<Values>, { message }, { shouldFocus: index === 0 });
      }
    }
  }, [error, getValues, setError]);

  return isShownInFields ? { ...mutation, error: null } : mutation;
}
