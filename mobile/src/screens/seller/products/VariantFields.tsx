import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VariantInputSchema } from 'wislet-client/schemas';
import type { SellerProduct, VariantOptions } from 'wislet-client/types';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import type { FormFieldProps } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/ui/layout';
import { findByOptions, getOptionsKey, type ProductDraft } from '../../../domain/productDraft';
import { useFormatters } from '../../../i18n/useFormatters';

const FIELD_SCHEMAS = VariantInputSchema.properties;

interface PriceFieldProps extends FormFieldProps<ProductDraft> {
  label?: string;
  hint?: string;
  isOptional?: boolean;
}

export function PriceField({ label, ...props }: PriceFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormNumberField
      {...props}
      label={label ?? t('seller.form.price')}
      limits={FIELD_SCHEMAS.priceUsd}
      isPrice
    />
  );
}

interface VariantFieldsProps {
  control: Control<ProductDraft>;
  product: SellerProduct | undefined;
  initialDraft: ProductDraft;
  hasOwnPrices?: boolean;
}

/** The stock of each variant, and with hasOwnPrices its price. */
export function VariantFields({
  control,
  product,
  initialDraft,
  hasOwnPrices,
}: VariantFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { joinFacts, listOptionValues } = useFormatters();
  const optionSets = useWatch({
    control,
    name: 'variants',
    compute: (variants) => variants.map(({ options }) => options),
  });

  /** A sale can change the stock while the form is open. */
  function describeStockChange(options: VariantOptions): string | undefined {
    const stock = findByOptions(product?.variants ?? [], options)?.stock;
    const initialStock = findByOptions(initialDraft.variants, options)?.stock;
    const hasChanged = stock !== undefined && initialStock !== undefined && String(stock) !== initialStock;
    return hasChanged ? t('seller.form.currentStock', { stock }) : undefined;
  }

  return (
    <Row align="flex-start" isWrapping>
      {optionSets.map((options, index) => (
        // A field's name holds its index, so the field is mounted again when that changes.
        <Row
          key={`${index} ${getOptionsKey(options)}`}
          align="flex-start"
          style={hasOwnPrices ? styles.fullWidth : styles.halfWidth}
        >
          {hasOwnPrices && (
            <Column isFlexible>
              <PriceField
                control={control}
                name={`variants.${index}.price`}
                label={joinFacts([t('seller.form.price'), ...listOptionValues(options)])}
              />
            </Column>
          )}
          <Column isFlexible>
            <FormNumberField
              control={control}
              name={`variants.${index}.stock`}
              label={joinFacts([t('seller.form.stock'), ...listOptionValues(options)])}
              hint={describeStockChange(options)}
              limits={FIELD_SCHEMAS.stock}
            />
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
