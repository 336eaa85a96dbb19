import type { ReactElement } from 'react';
import { AutocompleteInput, required } from 'react-admin';
import { useCategoriesQuery } from '../../api/queries';
import { ConflictField } from '../forms/ConflictField';

interface CategoryInputProps {
  isRequired?: boolean;
  helperText?: string;
}

export function CategoryInput({ isRequired, helperText }: CategoryInputProps): ReactElement {
  const { data: categories = [], isPending } = useCategoriesQuery();
  const choices = categories.map(({ id, name, parentId }) => {
    const parent = categories.find((category) => category.id === parentId);
    return { id, name: parent === undefined ? name.en : `${parent.name.en} › ${name.en}` };
  });

  return (
    <ConflictField
      source="categoryId"
      renderValue={(categoryId) => choices.find(({ id }) => id === categoryId)?.name ?? String(categoryId)}
    >
      <AutocompleteInput
        source="categoryId"
        label="Category"
        choices={choices}
        isPending={isPending}
        validate={isRequired ? required() : undefined}
        helperText={helperText ?? false}
        autoHighlight
      />
    </ConflictField>
  );
}
