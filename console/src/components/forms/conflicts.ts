import { createContext, useState } from 'react';
import { set, type FieldValues } from 'react-hook-form';
import type { EditConflict } from 'wislet-client/types';

interface FormConflicts {
  /** Those of the last submit that are still open. A path is an input's source. */
  conflicts: EditConflict[];
  /** Records that the operator has seen the stored value, so the next submit can replace it. */
  resolveConflict: (conflict: EditConflict) => void;
  setConflicts: (conflicts: EditConflict[]) => void;
}

/** It is undefined outside an ActionForm, as in a list's filters. */
export const ConflictsContext = createContext<FormConflicts | undefined>(undefined);

/** getBaseValues returns what the operator has seen of the record: initialValues, and each resolved stored value. */
export function useFormConflicts<Values extends FieldValues>(
  initialValues: Values,
): FormConflicts & { getBaseValues: () => Values } {
  const [conflicts, setConflicts] = useState<EditConflict[]>([]);
  const [resolvedConflicts, setResolvedConflicts] = useState<EditConflict[]>([]);

  function getBaseValues(): Values {
    const baseValues = structuredClone(initialValues);
    for (const { basePath, storedValue } of resolvedConflicts) {
      set(baseValues, basePath, structuredClone(storedValue));
    }
    return baseValues;
  }

  return {
    conflicts: conflicts.filter((conflict) => !resolvedConflicts.includes(conflict)),
    resolveConflict: (conflict) => setResolvedConflicts((earlier) => [...earlier, conflict]),
    setConflicts,
    getBaseValues,
  };
}
