import type { ReactElement } from 'react';
import { BooleanInput, SelectInput } from 'react-admin';
import { createCategory, updateCategory } from 'wislet-client/api';
import { CategoryInputSchema } from 'wislet-client/schemas';
import type { Category, CategoryInput } from 'wislet-client/types';
import { useCategoriesQuery } from '../../api/queries';
import { EditDialogButton } from '../../components/EditDialogButton';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';

const NEW_CATEGORY: CategoryInput = {
  name: { ar: '', en: '' },
  parentId: null,
  sizeSupported: false,
  returnsOnlyIfFaulty: false,
};

function ParentInput(): ReactElement {
  const { data: categories = [] } = useCategoriesQuery();

  return (
    <SelectInput
      source="parentId"
      label="Inside"
      choices={categories.filter(({ parentId }) => parentId === null)}
      optionText="name.en"
      emptyText="None"
      helperText="Leave empty for a top-level category. It cannot be moved later."
    />
  );
}

/** Edits category, or creates one if it is absent. */
export function CategoryDialogButton({ category }: { category?: Category }): ReactElement {
  async function saveCategory(body: CategoryInput, base: CategoryInput): Promise<string> {
    await (category
      ? updateCategory({ path: { id: category.id }, body: { ...body, base } })
      : createCategory({ body }));
    return 'Category saved.';
  }

  return (
    <EditDialogButton
      noun="category"
      isNew={!category}
      initialValues={category ?? NEW_CATEGORY}
      onSubmit={saveCategory}
    >
      <LocalizedInput
        source="name"
        label="Name"
        maxLength={CategoryInputSchema.properties.name.properties.en.maxLength}
        isRequired
      />
      {!category && <ParentInput />}
      <BooleanInput source="sizeSupported" label="Offer Find my size" helperText={false} />
      <BooleanInput
        source="returnsOnlyIfFaulty"
        label="Returnable only when damaged or wrong"
        helperText="Also applies to its subcategories, from their next order on."
      />
    </EditDialogButton>
  );
}
