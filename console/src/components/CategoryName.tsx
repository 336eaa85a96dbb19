import type { ReactNode } from 'react';
import { useCategoriesQuery } from '../api/queries';

export function CategoryName({ categoryId }: { categoryId: string }): ReactNode {
  return useCategoriesQuery().data?.find(({ id }) => id === categoryId)?.name.en;
}
