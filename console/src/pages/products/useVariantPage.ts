import { use, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ConflictsContext } from '../../components/forms/conflicts';
import type { ProductValues } from './productValues';

// A product can have 2,048 variants, far more inputs than a form renders quickly.
export const VARIANT_PAGE_SIZE = 20;

interface VariantPage {
  page: number;
  pageCount: number;
  setPage: (page: number) => void;
}

/** Pages count from 1. A refused submit turns to the page of the first variant with an error or a conflict. */
export function useVariantPage(variantCount: number): VariantPage {
  const { errors, submitCount } = useFormState<ProductValues>();
  const conflicts = use(ConflictsContext)?.conflicts ?? [];
  const [requestedPage, setPage] = useState(1);
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);

  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    const markedIndexes = [
      ...Object.keys(errors.variants ?? {}),
      ...conflicts.map(({ path }) => /^variants\.(\d+)/.exec(path)?.[1]),
    ]
      .map(Number)
      .filter(Number.isInteger);
    if (markedIndexes.length > 0) {
      setPage(Math.floor(Math.min(...markedIndexes) / VARIANT_PAGE_SIZE) + 1);
    }
  }

  const pageCount = Math.ceil(variantCount / VARIANT_PAGE_SIZE);
  return { page: Math.min(requestedPage, pageCount), pageCount, setPage };
}
