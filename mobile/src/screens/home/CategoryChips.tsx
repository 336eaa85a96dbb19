import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from 'wislet-client/types';
import { getCategoryIcon } from '../../components/product/categoryIcons';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Skeleton } from '../../components/ui/Skeleton';
import { useFormatters } from '../../i18n/useFormatters';
import { useBrowsableCategories, useCategoriesQuery } from '../../queries/products';
import { radii } from '../../theme/tokens';

const SKELETON_CHIP_WIDTHS = [104, 132, 120];

interface CategoryChipsProps<Selection> {
  category: Selection;
  onChange: (category: Category | undefined) => void;
}

function getRootId(category: Category): string {
  return category.parentId ?? category.id;
}

export function RootCategoryChips({
  category,
  onChange,
}: CategoryChipsProps<Category | undefined>): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const roots = useBrowsableCategories(null);
  const { isLoading } = useCategoriesQuery();

  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={category === undefined} onPress={() => onChange(undefined)} />
      {isLoading &&
        SKELETON_CHIP_WIDTHS.map((width) => <Skeleton key={width} width={width} borderRadius={radii.pill} />)}
      {roots.map((root) => (
        <Chip
          key={root.id}
          label={localizeText(root.name)}
          icon={getCategoryIcon(root.id)}
          isSelected={category !== undefined && getRootId(category) === root.id}
          onPress={() => onChange(root)}
        />
      ))}
    </ChipRow>
  );
}

export function SubcategoryChips({ category, onChange }: CategoryChipsProps<Category>): ReactElement | null {
  const { localizeText } = useFormatters();
  const rootId = getRootId(category);
  const root = useBrowsableCategories(null).find(({ id }) => id === rootId);
  const subcategories = useBrowsableCategories(rootId);

  return subcategories.length === 0 ? null : (
    <ChipRow key={rootId}>
      {subcategories.map((subcategory) => {
        const isSelected = subcategory.id === category.id;
        return (
          <Chip
            key={subcategory.id}
            label={localizeText(subcategory.name)}
            isSelected={isSelected}
            endIcon={isSelected ? 'close' : undefined}
            onPress={() => onChange(isSelected ? root : subcategory)}
          />
        );
      })}
    </ChipRow>
  );
}
