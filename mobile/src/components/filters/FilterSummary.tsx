import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { countActiveFilters, createClearingChange } from './activeFilters';
import type { FilterProps } from './filterProps';

/** Says that a list is filtered, because the active chips may have scrolled out of view. */
export function FilterSummary({ filters, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const filterCount = countActiveFilters(filters);

  return filterCount === 0 ? null : (
    <Row>
      <Column isFlexible>
        <AppText color="textMuted">{t('filters.activeCount', { count: filterCount })}</AppText>
      </Column>
      <TextLink label={t('filters.clear')} onPress={() => onChange(createClearingChange(filters))} />
    </Row>
  );
}
