import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useSizesQuery } from '../../queries/products';
import { Chip } from '../ui/Chip';
import { ChoiceChip } from './ChoiceChip';
import type { FilterProps } from './filterProps';

const AUDIENCES = ['women', 'men', 'kids'] as const;

function SizeFilter({
  filters: { size, q, categoryId, storeId },
  onChange,
}: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const sizes = useSizesQuery({ q, categoryId, storeId }).data ?? [];

  // A chosen size stays removable in a category that has no sizes.
  return sizes.length === 0 && size === undefined ? null : (
    <ChoiceChip
      label={size === undefined ? t('filters.size') : joinFacts([t('filters.size'), size])}
      sheetTitle={t('filters.sizesInStock')}
      options={sizes.map((value) => ({ value, label: value }))}
      isSelected={size !== undefined}
      onChange={(value) => onChange({ size: value })}
    />
  );
}

function AudienceFilter({ filters: { audience }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChoiceChip
      label={t(audience === undefined ? 'filters.audience' : `filters.audiences.${audience}`)}
      sheetTitle={t('filters.audienceTitle')}
      options={AUDIENCES.map((value) => ({ value, label: t(`filters.audiences.${value}`) }))}
      isSelected={audience !== undefined}
      onChange={(value) => onChange({ audience: value })}
    />
  );
}

function ToggleFilter({
  name,
  filters,
  onChange,
}: FilterProps & { name: 'isLocal' | 'isOnSale' }): ReactElement {
  const { t } = useTranslation();
  const isSelected = filters[name] === true;

  return (
    <Chip
      label={t(`filters.${name}`)}
      isSelected={isSelected}
      endIcon={isSelected ? 'close' : undefined}
      accessibilityHint={isSelected ? t('filters.remove') : undefined}
      onPress={() => onChange({ [name]: isSelected ? undefined : true })}
    />
  );
}

/** Chips for a ChipRow. A single store is in one country, so its list has no "In Lebanon". */
export function FacetFilters({
  isSingleStore,
  ...filterProps
}: FilterProps & { isSingleStore?: boolean }): ReactElement {
  return (
    <>
      <SizeFilter {...filterProps} />
      <AudienceFilter {...filterProps} />
      {!isSingleStore && <ToggleFilter name="isLocal" {...filterProps} />}
      <ToggleFilter name="isOnSale" {...filterProps} />
    </>
  );
}
