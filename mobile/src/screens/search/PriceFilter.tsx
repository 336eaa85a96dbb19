import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from 'wislet-client/numbers';
import type { FilterProps } from '../../components/filters/filterProps';
import { FormTextField } from '../../components/forms/FormTextField';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { useSheetDiscardGuard } from '../../components/ui/useSheetDiscardGuard';
import { useFormatters } from '../../i18n/useFormatters';

const MAX_PRICE_USD = 1_000_000;

function PriceRangeForm({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, getValues } = useForm({
    defaultValues: { min: String(filters.minPriceUsd ?? ''), max: String(filters.maxPriceUsd ?? '') },
  });
  useSheetDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ min, max }) =>
    onChange({ minPriceUsd: parseDecimal(min), maxPriceUsd: parseDecimal(max) }),
  );

  function validatePrice(text: string): string | undefined {
    const priceUsd = parseDecimal(text);
    if (priceUsd === undefined || priceUsd < 0 || priceUsd > MAX_PRICE_USD) {
      return t('validation.price');
    }
    return priceUsd < (parseDecimal(getValues('min')) ?? 0) ? t('validation.priceRange') : undefined;
  }

  return (
    <>
      <Row align="flex-start">
        {(['min', 'max'] as const).map((name) => (
          <Column key={name} isFlexible>
            <FormTextField
              control={control}
              name={name}
              label={t(`search.${name}Price`)}
              validateText={validatePrice}
              keyboardType="decimal-pad"
              isOptional
            />
          </Column>
        ))}
      </Row>
      <Row>
        <Button
          variant="secondary"
          isFlexible
          label={t('common.clear')}
          onPress={() => onChange({ minPriceUsd: undefined, maxPriceUsd: undefined })}
        />
        <Button isFlexible label={t('search.apply')} onPress={() => void submitForm()} />
      </Row>
    </>
  );
}

export function PriceFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const sheet = useSheet();
  const [min, max] = [filters.minPriceUsd, filters.maxPriceUsd].map((usd) =>
    typeof usd === 'number' ? formatCash({ usd, lbp: 0 }) : undefined,
  );

  function describeRange(): string {
    if (max !== undefined) {
      return min === undefined ? t('search.priceUnder', { max }) : t('search.priceBetween', { min, max });
    }
    return min === undefined ? t('search.price') : t('search.priceOver', { min });
  }

  return (
    <>
      <Chip
        label={describeRange()}
        endIcon="chevron-down"
        isSelected={min !== undefined || max !== undefined}
        onPress={sheet.openSheet}
      />
      <Sheet controller={sheet} title={t('search.price')}>
        <PriceRangeForm
          filters={filters}
          onChange={(range) => {
            onChange(range);
            sheet.closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
